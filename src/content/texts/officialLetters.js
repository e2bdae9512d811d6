export default [
  {
    id: 'missing-papers',
    level: 'B1',
    title: 'Hiánypótlás',
    english: 'A letter about missing papers',
    body: `
Tisztelt Kérelmező! | Dear Applicant,

Tájékoztatjuk, hogy honosítási kérelmét 2025. február 10-én átvettük. | We inform you that we received your application for naturalisation on 10 February 2025.
Az iratok vizsgálata során megállapítottuk, hogy a kérelem hiányos. | In examining the documents we found that the application is incomplete.
Nagyapja születési anyakönyvi kivonatát csatolta, szülei házassági anyakönyvi kivonata azonban hiányzik. | You enclosed your grandfather's birth certificate, but your parents' marriage certificate is missing.
Ezenkívül édesanyja utóneve két okiratban eltérően szerepel. | In addition, your mother's given name appears differently in two documents.

Kérjük, hogy a hiányzó okiratot hiteles magyar fordítással együtt negyvenöt napon belül nyújtsa be. | Please submit the missing document, with a certified Hungarian translation, within forty-five days.
Az eltérés okáról írásban nyilatkozzon. | Give a written statement on the reason for the difference.
Az iratokat személyesen vagy postai úton juttathatja el hozzánk, elektronikus másolatot nem tudunk elfogadni. | You may get the documents to us in person or by post; we cannot accept an electronic copy.
Ha a határidőt nem tudja betartani, kérjük, jelezze ezt telefonon. | If you cannot meet the deadline, please let us know by telephone.
Válaszában minden esetben hivatkozzon az ügyszámra. | Always quote the case number in your reply.

Tisztelettel: dr. Horváth Ilona konzul | Yours faithfully, Dr Ilona Horváth, consul`,
    questions: `
Which certificate is missing? | The parents' marriage | The grandfather's birth | The mother's birth | The grandparents' marriage
What differs between two documents? | The mother's given name | The mother's date of birth | The father's given name | The father's date of birth
How should a delay be reported? | By telephone | By post | By e-mail | In person`,
  },
  {
    id: 'oath',
    level: 'B1',
    title: 'Meghívó az eskütételre',
    english: 'An invitation to the oath',
    body: `
Tisztelt Szabó Úr! | Dear Mr Szabó,

Örömmel értesítjük, hogy a köztársasági elnök helyt adott honosítási kérelmének. | We are pleased to inform you that the President of the Republic has granted your application for naturalisation.
A magyar állampolgárságot az eskü vagy a fogadalom letételének napján szerzi meg. | You acquire Hungarian citizenship on the day on which you take the oath or the pledge.

Az ünnepségre 2025. szeptember 18-án tizenegy órakor kerül sor. | The ceremony will take place on 18 September 2025 at eleven o'clock.
Mivel épületünket felújítják, a helyszín ezúttal a városi múzeum nagyterme lesz. | As our building is being renovated, the venue this time will be the great hall of the town museum.
Kérjük, hogy negyven perccel a kezdés előtt érkezzen meg, és hozza magával érvényes útlevelét. | Please arrive forty minutes before the start, and bring your valid passport with you.
Az eskü szövegét nem kell kívülről megtanulnia. | You need not learn the words of the oath by heart.
Az eseményre legfeljebb három vendéget hívhat meg, akiknek a nevét előre közölnie kell. | You may invite at most three guests to the event, whose names you must give in advance.

Ha az időpont nem felel meg Önnek, a következő ünnepségen, novemberben is részt vehet. | If the date does not suit you, you may attend the next ceremony, in November.

Üdvözlettel: a konzuli osztály munkatársai | With kind regards, the staff of the consular section`,
    questions: `
Where will the ceremony be held? | In a museum | In a library | In a theatre | In a school
By what time should Mr Szabó arrive? | 10.20 | 10.40 | 11.20 | 11.40
What must he tell the office beforehand? | His guests' names | His passport number | His choice of wording | His time of arrival`,
  },
  {
    id: 'registry-office',
    level: 'B1',
    title: 'Válasz az anyakönyvi hivataltól',
    english: 'A reply from the registry office',
    body: `
Tisztelt Asszonyom! | Dear Madam,

Levelében nagyanyja, Németh Rozália születési anyakönyvi kivonatát kérte. | In your letter you asked for the birth certificate of your grandmother, Rozália Németh.
Sajnálattal közöljük, hogy az Ön által megadott évben ilyen nevű gyermeket nem jegyeztek be. | We regret to say that no child of that name was registered in the year that you gave.
Átnéztük azonban a szomszédos évek bejegyzéseit is, és két évvel korábban találtunk egy azonos nevű személyt. | However, we also looked through the entries of the years around it, and found a person of the same name two years earlier.
Az apa foglalkozása a bejegyzés szerint cipész volt. | According to the entry, the father was a shoemaker by occupation.

A kivonatot csak akkor tudjuk kiállítani, ha biztosan ugyanarról a személyről van szó. | We can issue the certificate only if it is certainly the same person.
Ezért kérjük, írja meg, hogy{adverb} hívták a nagyanyja édesanyját. | Please therefore write and tell us what your grandmother's mother was called.
Ha ezt nem tudja, érdemes a helyi plébániához fordulnia, ahol a keresztelési adatokat őrzik. | If you do not know, it is worth turning to the local parish, where the baptismal records are kept.
Az elkészült okiratot a lakóhelye szerint illetékes konzulátusra fogjuk elküldeni. | We will send the finished document to the consulate responsible for your place of residence.

Tisztelettel: Farkas Judit anyakönyvvezető | Yours faithfully, Judit Farkas, registrar`,
    questions: `
When was the child that they found registered? | Two years earlier | Two years later | Five years earlier | Five years later
What was that child's father? | A shoemaker | A blacksmith | A carpenter | A shopkeeper
What does the office need to be told? | Rozália's mother's name | Rozália's husband's name | Rozália's last address | Rozália's date of death`,
  },
  {
    id: 'passport',
    level: 'B1',
    title: 'Elkészült az útlevele',
    english: 'Your passport is ready',
    body: `
Tisztelt Ügyfelünk! | Dear Customer,

Értesítjük, hogy az Ön útlevele elkészült, és hivatalunkban átvehető. | We inform you that your passport is ready, and can be collected at our office.
Kislánya útlevelét sajnos még nem tudtuk kiállítani, mert a beküldött fénykép túl sötét volt. | Unfortunately we have not yet been able to issue your little daughter's passport, because the photograph sent in was too dark.
Új felvételt a helyszínen is készíthetünk, ehhez a gyermeknek személyesen meg kell jelennie. | We can take a new picture here, for which the child must appear in person.

Ügyfélfogadás hétfőn és szerdán délelőtt, valamint csütörtökön délután van. | The office is open to the public on Monday and Wednesday mornings, and on Thursday afternoon.
Az átvételhez nem szükséges időpontot foglalni, a fényképezéshez viszont igen. | You need not book an appointment to collect, but you must for the photograph.
Kérjük, hozza magával a régi útlevelét, amelyet érvénytelenítés után visszaadunk. | Please bring your old passport, which we will return after cancelling it.
Amennyiben nem tud eljönni, az okmányt írásbeli meghatalmazással más is átveheti. | If you cannot come, someone else may collect the document with a written authorisation.

Felhívjuk figyelmét, hogy hivatalunk augusztus első két hetében zárva tart. | Please note that our office is closed in the first two weeks of August.
Megértését köszönjük. | Thank you for your understanding.`,
    questions: `
What was wrong with the daughter's photograph? | It was too dark | It was too old | It was too small | It was too blurred
On which afternoon is the office open? | Thursday | Monday | Wednesday | Tuesday
When is the office closed? | Early August | Late August | Early July | Late July`,
  },
  {
    id: 'cv',
    level: 'B1',
    title: 'Önéletrajz',
    english: 'A curriculum vitae',
    body: `
Alulírott Tóth Mihály 1979. április 6-án születtem Buenos Airesben. | I, the undersigned Mihály Tóth, was born in Buenos Aires on 6 April 1979.
Édesapám autószerelő volt, édesanyám ápolónőként dolgozott. | My father was a car mechanic, and my mother worked as a nurse.
Apai nagyszüleim Győrből származtak, és a második világháború után vándoroltak ki Argentínába. | My paternal grandparents came from Győr, and emigrated to Argentina after the Second World War.

A középiskola után jogot kezdtem tanulni, de két év múlva abbahagytam, és építészként szereztem diplomát. | After secondary school I began to study law, but gave it up after two years, and graduated as an architect.
Tíz évig egy nagy cégnél dolgoztam, jelenleg saját irodámat vezetem. | I worked for a large firm for ten years, and at present I run my own practice.
2008-ban nősültem meg, feleségem zenetanár. | I married in 2008, and my wife is a music teacher.
Két fiunk van, mindketten magyar néptáncot tanulnak. | We have two sons, who are both learning Hungarian folk dance.

Gyermekkoromban értettem magyarul, de beszélni csak felnőttként tanultam meg, amikor egy évet Pécsen töltöttem. | As a child I understood Hungarian, but I learnt to speak it only as an adult, when I spent a year in Pécs.
Szabadidőmben a helyi magyar egyesület könyvtárát gondozom. | In my free time I look after the library of the local Hungarian association.
Azért kérem a honosításomat, mert szeretném továbbadni a gyermekeimnek azt, amit a nagyszüleimtől kaptam. | I am applying for naturalisation because I would like to pass on to my children what I received from my grandparents.`,
    questions: `
What did Mihály study first? | Law | Music | Medicine | Architecture
Where did he learn to speak Hungarian? | In Pécs | In Győr | In Szeged | In Eger
What does he do for the Hungarian association? | He keeps its library | He teaches its dancers | He edits its paper | He does its accounts`,
  },
];
