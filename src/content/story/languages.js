import { options } from './options.js';

export const LANGUAGES = options(
  `Afrikaans | afrikaans; Albanian | albán; Arabic | arab; Armenian | örmény; Bengali | bengáli
  Bosnian | bosnyák; Bulgarian | bolgár; Catalan | katalán; Chinese | kínai; Croatian | horvát
  Czech | cseh; Danish | dán; Dutch | holland; English | angol; Estonian | észt; Finnish | finn
  French | francia; Georgian | grúz; German | német; Greek | görög; Hebrew | héber; Hindi | hindi
  Hungarian | magyar; Icelandic | izlandi; Indonesian | indonéz; Irish | ír; Italian | olasz
  Japanese | japán; Kazakh | kazah; Korean | koreai; Kurdish | kurd; Latvian | lett
  Lithuanian | litván; Macedonian | macedón; Malay | maláj; Mongolian | mongol; Norwegian | norvég
  Persian | perzsa; Polish | lengyel; Portuguese | portugál; Romani | cigány; Romanian | román
  Russian | orosz; Rusyn | ruszin; Serbian | szerb; Slovak | szlovák; Slovene | szlovén
  Spanish | spanyol; Swahili | szuahéli; Swedish | svéd; Tagalog | filippínó; Tamil | tamil
  Thai | thai; Turkish | török; Ukrainian | ukrán; Urdu | urdu; Vietnamese | vietnámi
  Welsh | walesi; Yiddish | jiddis`,
);

export const OTHER_LANGUAGES = [
  ...options('!none (No other language)'),
  ...LANGUAGES.filter(({ value }) => value !== 'Hungarian'),
];

/** By country. A citizen of any other is called so without an adjective: Tonga állampolgára. */
export const NATIONALITIES = options(`
  Albania | albán; Argentina | argentin; Australia | ausztrál; Austria | osztrák; Belgium | belga
  Brazil | brazil; Bulgaria | bolgár; Canada | kanadai; Chile | chilei; China | kínai
  Colombia | kolumbiai; Croatia | horvát; Czechia | cseh; Denmark | dán; Egypt | egyiptomi
  Estonia | észt; Finland | finn; France | francia; Germany | német; Greece | görög
  Hungary | magyar; India | indiai; Iran | iráni; Ireland | ír; Israel | izraeli; Italy | olasz
  Japan | japán; Latvia | lett; Lithuania | litván; Mexico | mexikói; Moldova | moldovai
  Montenegro | montenegrói; Netherlands | holland; New Zealand | új-zélandi; Norway | norvég
  Peru | perui; Poland | lengyel; Portugal | portugál; Romania | román; Russia | orosz
  Serbia | szerb; Slovakia | szlovák; Slovenia | szlovén; South Africa | dél-afrikai
  Spain | spanyol; Sweden | svéd; Switzerland | svájci; Turkey | török; Ukraine | ukrán
  United Kingdom | brit; United States | amerikai; Uruguay | uruguayi; Venezuela | venezuelai
  England | brit; Scotland | brit; Wales | brit; Northern Ireland | brit; Great Britain | brit`);

export const SPEAKING = options(
  `native (As a native) | anyanyelvi szinten beszél | speaks Hungarian as a native | anyanyelvi szinten beszélnek | speak Hungarian as natives
  well | jól beszél | speaks Hungarian well | jól beszélnek | speak Hungarian well
  a little | beszél egy kicsit | speaks a little Hungarian | beszélnek egy kicsit | speak a little Hungarian
  learning | most tanul | is learning Hungarian | most tanulnak | are learning Hungarian
  no (Not at all) | nem beszél | does not speak Hungarian | nem beszélnek | do not speak Hungarian`,
  ['hu', 'en', 'huPlural', 'enPlural'],
);

export const WAYS_TO_LEARN = options(`
  tutor (With a tutor) | magántanárral | with a tutor
  school (At a language school) | nyelviskolában | at a language school
  course (On an online course) | online tanfolyamon | on an online course
  university (At university) | az egyetemen | at university
  books (From books) | könyvekből | from books
  app (With an app) | egy alkalmazással | with an app
  films (From films) | filmekből | from films
  family (From my family) | a családomtól | from my family
  friends (From friends) | a barátaimtól | from my friends
  alone (On my own) | önállóan | on my own`);

export const HOW_OFTEN = options(`
  every day | naponta; most days | szinte naponta; three times a week | hetente háromszor
  twice a week | hetente kétszer; once a week | hetente egyszer; at weekends | hétvégenként`);

export const SPEAKS_WITH = options(`
  !nobody | Sajnos nincs kivel magyarul beszélnem. | Sadly I have nobody to speak Hungarian with.
  teacher | a tanárommal | my teacher; wife | a feleségemmel | my wife
  husband | a férjemmel | my husband; partner | a párommal | my partner
  mother | az édesanyámmal | my mother; father | az édesapámmal | my father
  grandmother | a nagymamámmal | my grandmother; grandfather | a nagyapámmal | my grandfather
  children | a gyerekeimmel | my children; relatives | a rokonaimmal | my relatives
  friends | a barátaimmal | my friends; colleagues | a kollégáimmal | my colleagues`);

export const HARD_THINGS = options(`
  endings (The endings) | a ragozás | the endings; word order | a szórend
  pronunciation | a kiejtés; grammar | a nyelvtan; spelling | a helyesírás
  new words | az új szavak megtanulása | learning new words
  fast speech | a gyors beszéd megértése | understanding fast speech
  prefixes (Verb prefixes) | az igekötők használata | using verb prefixes`);
