import { options } from './options.js';

/** Each follows szeretek. */
export const HOBBIES = options(`
  baking | sütni; birdwatching | madarakat megfigyelni; board games | társasjátékozni
  camping | sátorozni; cards | kártyázni; chess | sakkozni; cinema | moziba járni | going to the cinema
  computer games | számítógépen játszani; concerts | koncertre járni | going to concerts
  cooking | főzni; crosswords | keresztrejtvényt fejteni; cycling | biciklizni; dancing | táncolni
  DIY | barkácsolni; drawing | rajzolni; family history | családfát kutatni
  films | filmeket nézni | watching films; fishing | horgászni; football | focizni
  gardening | kertészkedni; guitar | gitározni | playing the guitar; hiking | túrázni
  hunting | vadászni; knitting | kötni; languages | nyelveket tanulni | learning languages
  museums | múzeumba járni | going to museums; music | zenét hallgatni | listening to music
  painting | festeni; photography | fényképezni; piano | zongorázni | playing the piano
  reading | olvasni; riding | lovagolni; running | futni; sailing | vitorlázni; sewing | varrni
  singing | énekelni; skiing | síelni; swimming | úszni; tennis | teniszezni
  theatre | színházba járni | going to the theatre; travelling | utazni
  violin | hegedülni | playing the violin; volunteering | önkénteskedni; walking | sétálni
  writing | írni; yoga | jógázni`);

export const WEEKENDS = options(`
  resting | pihenek | rest; outings | kirándulok | go on outings; shopping | bevásárolok | do the shopping
  cleaning | takarítok | clean; cooking | főzök | cook; reading | olvasok | read
  sport | sportolok | do sport; studying | tanulok | study; working | dolgozom | work
  gardening | a kertben dolgozom | work in the garden
  family (Time with family) | a családommal vagyok | spend time with my family
  friends (Meeting friends) | a barátaimmal találkozom | meet my friends
  church | templomba megyek | go to church; synagogue | zsinagógába megyek | go to synagogue
  market | piacra megyek | go to the market`);

export const SPORTS = options(`
  !none | Mostanában nem sportolok. | I do no sport these days.
  basketball | kosárlabdázom | play basketball; boxing | bokszolok | box; cycling | biciklizem | cycle
  football | focizom | play football; golf | golfozom | play golf
  gym | edzőterembe járok | go to the gym; ice hockey | jégkorongozom | play ice hockey
  riding | lovagolok | ride; rowing | evezek | row; running | futok | run; skiing | síelek | ski
  swimming | úszom | swim; tennis | teniszezem | play tennis
  volleyball | röplabdázom | play volleyball; walking | gyalogolok | walk; yoga | jógázom | do yoga`);

export const PETS = options(`
  !none | Nincs háziállatom. | I have no pets.
  a dog | egy kutyám; two dogs | két kutyám; several dogs | több kutyám
  a cat | egy macskám; two cats | két macskám; several cats | több macskám
  a rabbit | egy nyulam; a hamster | egy hörcsögöm; a parrot | egy papagájom
  a tortoise | egy teknősöm; a horse | egy lovam; some fish | néhány halam`);

export const DISHES = options(`
  goulash | a gulyás; chicken paprikash | a paprikás csirke; stew (Pörkölt) | a pörkölt | pörkölt
  stuffed cabbage | a töltött káposzta; stuffed peppers | a töltött paprika; fish soup | a halászlé
  bean soup | a bableves; meat soup | a húsleves; lecsó | a lecsó; lángos | a lángos
  layered potatoes | a rakott krumpli; cottage cheese pasta | a túrós csusza; pancakes | a palacsinta
  strudel | a rétes; chimney cake | a kürtőskalács; Dobos cake | a dobostorta; bejgli | a bejgli
  plum dumplings | a szilvás gombóc; Somló sponge | a somlói galuska`);

export const NEXT_VISITS = options(`
  soon | hamarosan; in spring | tavasszal; in summer | nyáron; in autumn | ősszel
  at Christmas | karácsonykor; next year | jövőre
  !unknown (I do not know yet) | Még nem tudom, mikor utazom Magyarországra. | I do not know yet when I will travel to Hungary.`);

/** Each follows mert, or stands alone. */
export const MOTIVES = options(`
  roots (My roots matter to me) | fontosak nekem a magyar gyökereim | my Hungarian roots matter to me
  identity (I feel Hungarian) | magyarnak érzem magam | I feel Hungarian
  ancestors (To honour my ancestors) | tisztelegni szeretnék az őseim előtt | I would like to honour my ancestors
  heritage (To pass the heritage on) | tovább szeretném adni a magyar örökséget | I would like to pass on the Hungarian heritage
  culture (I love the language and culture) | szeretem a magyar nyelvet és kultúrát | I love the Hungarian language and culture
  family (My family is Hungarian) | a családom magyar | my family is Hungarian
  spouse (To share my spouse's citizenship) | a házastársam is magyar állampolgár | my spouse is a Hungarian citizen too
  home (I feel at home in Hungary) | otthon érzem magam Magyarországon | I feel at home in Hungary
  living (To live in Hungary) | Magyarországon szeretnék élni | I would like to live in Hungary
  belonging (To belong to the nation) | a magyar nemzethez szeretnék tartozni | I would like to belong to the Hungarian nation
  relatives (To be closer to relatives) | közelebb szeretnék kerülni a magyar rokonaimhoz | I would like to be closer to my Hungarian relatives`);

export const PLANS = options(`
  language (Keep learning Hungarian) | Szeretnék még jobban megtanulni magyarul. | I would like to learn Hungarian even better.
  visits (Visit often) | Szeretnék gyakran Magyarországra utazni. | I would like to travel to Hungary often.
  travel (See the whole country) | Szeretném bejárni az egész országot. | I would like to travel around the whole country.
  study (Study in Hungary) | Magyarországon szeretnék tanulni. | I would like to study in Hungary.
  work (Work in Hungary) | Magyarországon szeretnék dolgozni. | I would like to work in Hungary.
  house (Buy a home in Hungary) | Szeretnék lakást venni Magyarországon. | I would like to buy a flat in Hungary.
  business (Start a business) | Szeretnék saját vállalkozást indítani. | I would like to start my own business.
  children (Teach my children Hungarian) | Szeretném megtanítani a gyerekeimet magyarul. | I would like to teach my children Hungarian.
  research (Research my family) | Szeretném felkutatni a családom történetét. | I would like to research my family's history.
  birthplace (See where my ancestors lived) | Szeretném megnézni, hol éltek az őseim. | I would like to see where my ancestors lived.
  community (Join a Hungarian community) | Szeretnék részt venni a magyar közösség életében. | I would like to take part in the Hungarian community.`);

export const MOVING = options(`
  yes | Szeretnék Magyarországra költözni. | I would like to move to Hungary.
  later (In a few years) | Néhány év múlva szeretnék Magyarországra költözni. | I would like to move to Hungary in a few years.
  retirement (When I retire) | Nyugdíjasként szeretnék Magyarországra költözni. | I would like to move to Hungary when I retire.
  perhaps | Lehet, hogy egyszer Magyarországra költözöm. | I may move to Hungary one day.
  no (Not for now) | Egyelőre nem tervezem, hogy Magyarországra költözöm. | For now I do not plan to move to Hungary.`);
