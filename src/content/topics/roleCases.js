export const ROLE_CASE_PAGES = [
  {
    id: 'case-nominative',
    body: `
The dictionary form, with no case ending. It is used for the **subject**, and before words such as *mellett*, “beside”, and *után*, “after”.

## The plural

Add *-k* after a vowel, and usually *-ok/-ek/-ök* after a consonant. A final a or e lengthens, and some nouns change their stem or take *-ak*. A case ending comes after it.

{{decline nominative.pl: autó, alma, asztal, kert, gyümölcs, ház}}`,
    examples: [
      ['A gyerek alszik.', 'The child is asleep.'],
      ['A gyerekek alszanak.', 'The children are asleep.'],
      ['Három gyerek játszik.', 'Three children are playing.'],
      ['A ház mellett állunk.', 'We are standing beside the house.'],
    ],
    mistake:
      'Using the plural after a number or *sok*, “many”. Say *két könyv*, not ~~két könyvek~~.',
  },
  {
    id: 'case-accusative',
    body: `
The **direct object** takes *-t*.

- After a vowel, add *-t*. A final a or e lengthens.
- After a vowel plus l, r, n, ny, j, ly, s, sz, z or zs, most nouns add a bare *-t*. Lowering nouns do not, nor those whose stem changes: *tejet*, *fejet*, *helyet*, *házat*, *vizet*, *cukrot*.
- Other nouns use the linking vowel of their plural. A few need none after two consonants: *pénzt*.
- After a plural, the ending is always *-at/-et*.

{{decline accusative accusative.pl: autó, alma, asztal, kert, gyümölcs, ház, víz}}

The pronouns are *engem*, *téged*, *őt*, *minket*, *titeket*, *őket* and *Önt*.`,
    examples: [
      ['Egy kávét kérek.', 'I would like a coffee.'],
      ['Keresem az állomást.', 'I am looking for the station.'],
      ['Könyveket olvas.', 'She reads books.'],
      ['Jó napot kívánok!', 'Good day! (I wish a good day.)'],
    ],
    mistake:
      'Leaving the *-t* off, because English has none. Say *Kérek egy almát*, not ~~Kérek egy alma~~.',
  },
  {
    id: 'case-dative',
    body: `
The person **to** or **for** whom something is given, said or done.

It also marks the person who has something, likes something (*tetszik*) or has to do something (*kell*).

{{decline dative dative.pl: tanár, anya, gyerek, rendőr}}

The pronouns are *nekem*, *neked*, *neki*, *nekünk*, *nektek*, *nekik* and *Önnek*.`,
    examples: [
      ['Virágot adok Annának.', 'I give Anna flowers.'],
      ['Segítek a szüleimnek.', 'I help my parents.'],
      ['Péternek van egy húga.', 'Péter has a younger sister.'],
      ['Tetszik Önnek Budapest?', 'Do you like Budapest?'],
    ],
    mistake:
      'Using it for going “to” someone. That is *-hoz*: *Az orvoshoz megyek*, not ~~Az orvosnak megyek~~.',
  },
  {
    id: 'case-instrumental',
    body: `
**With** a person or a tool, and **by** a means of transport.

After a consonant the **v** turns into that consonant. A two-part letter doubles its first part, and a letter is never written three times. After a vowel the v stays, and a final a or e lengthens.

{{decline instrumental instrumental.pl: autó, vonat, busz, kéz, lány, toll}}

The pronouns are *velem*, *veled*, *vele*, *velünk*, *veletek*, *velük* and *Önnel*.`,
    examples: [
      ['A családommal élek.', 'I live with my family.'],
      ['Busszal járok dolgozni.', 'I go to work by bus.'],
      ['Tollal írjon!', 'Write with a pen.'],
      ['Találkozom Annával.', 'I am meeting Anna.'],
    ],
    mistake: 'Keeping the v after a consonant. Say *vonattal*, not ~~vonatval~~.',
  },
  {
    id: 'case-causal',
    body: `
**For** in the sense of a reason, a price, or something that you go to fetch. It is the ending of *miért?*, “why?”

It has one shape only.

{{decline causal causal.pl: család, munka, kenyér, gyerek}}`,
    examples: [
      ['A családomért dolgozom.', 'I work for the sake of my family.'],
      ['Elmegyek kenyérért.', 'I am going out to get bread.'],
      ['Ezer forintért vettem.', 'I bought it for a thousand forints.'],
      ['Elnézést a késésért!', 'Sorry for the delay.'],
    ],
    mistake:
      'Making it harmonise. Back words take it unchanged: *a családért*, not ~~a családárt~~.',
  },
  {
    id: 'case-translative',
    body: `
What something **turns into**. It goes with *válik*, “becomes”, *változik*, “changes”, and *tesz*, “makes”.

After a consonant the **v** turns into that consonant, as in *-val/-vel*.

{{decline translative translative.pl: kő, barát, ember, város}}`,
    examples: [
      ['A víz jéggé fagyott.', 'The water froze into ice.'],
      ['Barátokká váltunk.', 'We became friends.'],
      ['A falu várossá nőtt.', 'The village grew into a town.'],
      ['Ez boldoggá tesz.', 'This makes me happy.'],
    ],
    mistake: 'Keeping the v after a consonant. Say *jéggé*, not ~~jégvé~~.',
  },
  {
    id: 'case-terminative',
    body: `
**As far as** a place, **until** a time, or **for** a length of time. It answers *meddig?*

It has one shape only. A final a or e lengthens before it.

{{decline terminative terminative.pl: ház, utca, híd, év}}`,
    examples: [
      ['Menjen a hídig!', 'Go as far as the bridge.'],
      ['Ötig dolgozom.', 'I work until five.'],
      ['Két évig éltem Bécsben.', 'I lived in Vienna for two years.'],
      ['Péntekig maradunk.', 'We are staying until Friday.'],
    ],
    mistake: 'Forgetting to lengthen a final a or e. Say *az iskoláig*, not ~~az iskolaig~~.',
  },
  {
    id: 'case-formal',
    body: `
**As**, in the role of. It is the usual way to say what you work as.

It has one shape only, and a final a or e stays **short** before it.

{{decline formal formal.pl: tanár, mérnök, turista, gyerek}}`,
    examples: [
      ['Tanárként dolgozom.', 'I work as a teacher.'],
      ['Turistaként jártam ott.', 'I went there as a tourist.'],
      ['Gyerekként Szegeden éltem.', 'As a child I lived in Szeged.'],
      ['Vendégként érkezett.', 'She arrived as a guest.'],
    ],
    mistake: 'Lengthening the last vowel out of habit. Say *turistaként*, not ~~turistáként~~.',
  },
  {
    id: 'case-essive',
    body: `
You will meet this ending mostly on the names of **languages**, for speaking, learning or understanding them.

On other nouns it means “as” or “by way of”, and lives mainly in set phrases. Learn those, and do not make up new ones.

{{decline essive: magyar, angol, német, feleség, példa}}`,
    examples: [
      ['Beszélek magyarul.', 'I speak Hungarian.'],
      ['Hogy mondják ezt németül?', 'How do you say this in German?'],
      ['Feleségül vette Annát.', 'He married Anna. (He took her as his wife.)'],
      ['Szeretem a gyümölcsöt, például az almát.', 'I like fruit, for example apples.'],
    ],
    mistake: 'Making the language an object. Say *Beszélek magyarul*, not ~~Beszélek magyart~~.',
  },
];
