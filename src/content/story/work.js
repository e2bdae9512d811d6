import { options } from './options.js';

export const LEVELS = options(
  `primary school | általános iskolát végeztem | I finished primary school | általános iskolába | általános iskolai
  vocational school | szakképző iskolát végeztem | I finished vocational school | szakképző iskolába | szakmai
  secondary school | középiskolát végeztem | I finished secondary school | középiskolába | középiskolai
  college | főiskolát végeztem | I have a college degree | főiskolára | főiskolai
  university | egyetemet végeztem | I have a university degree | egyetemre | egyetemi
  graduate school (Doctorate) | doktori fokozatot szereztem | I have a doctorate | doktori képzésre | doktori`,
  ['hu', 'en', 'goingTo', 'adjective'],
);

/** Each is an object: jogot tanultam. */
export const SUBJECTS = options(`
  accounting | számvitelt; agriculture | mezőgazdasági ismereteket; architecture | építészetet
  art | képzőművészetet; biology | biológiát; business | üzleti ismereteket; carpentry | asztalosmesterséget
  catering | vendéglátást; chemistry | kémiát; communication | kommunikációt
  computing | informatikát; cookery | szakácsmesterséget; dentistry | fogászatot
  design | formatervezést; economics | közgazdaságtant; education | pedagógiát
  electrical work | villanyszerelést; electronics | elektronikát; engineering | műszaki tudományokat
  finance | pénzügyet; geography | földrajzot; hairdressing | fodrászatot; history | történelmet
  international relations | nemzetközi kapcsolatokat; journalism | újságírást; languages | nyelveket
  law | jogot; linguistics | nyelvészetet; literature | irodalmat; marketing | marketinget
  mathematics | matematikát; mechanical engineering | gépészetet; medicine | orvostudományt
  motor mechanics | autószerelést; music | zenét; nursing | betegápolást; pharmacy | gyógyszerészetet
  philosophy | filozófiát; physics | fizikát; politics | politológiát; psychology | pszichológiát
  social work | szociális munkát; sociology | szociológiát; theology | teológiát
  tourism | turizmust; trade | kereskedelmet; veterinary medicine | állatorvoslást`);

export const WORK_STATUSES = options(`
  employed | Alkalmazottként dolgozom. | I am an employee.
  self-employed | Önálló vállalkozó vagyok. | I am self-employed.
  student | Jelenleg tanulok. | I am studying at present.
  retired | Nyugdíjas vagyok. | I am retired.
  looking for work | Jelenleg munkát keresek. | I am looking for work at present.
  homemaker | Háztartásbeli vagyok. | I am a homemaker.
  parental leave (On parental leave) | Jelenleg gyermekgondozási szabadságon vagyok. | I am on parental leave at present.
  not working | Jelenleg nem dolgozom. | I am not working at present.`);

export const WORKPLACES = options(`
  home (From home) | otthonról | from home; own firm (My own firm) | a saját cégemben | in my own firm
  airport | egy repülőtéren | at an airport; army (The army) | a hadseregben | in the army
  bank | egy bankban | in a bank; big company | egy nagy cégnél | for a big company
  building sites | építkezéseken | on building sites; charity | egy alapítványnál | for a charity
  church | egy egyházközségben | in a parish; factory | egy gyárban | in a factory
  farm | egy gazdaságban | on a farm; hospital | egy kórházban | in a hospital
  hotel | egy szállodában | in a hotel; kindergarten | egy óvodában | in a kindergarten
  laboratory | egy laboratóriumban | in a laboratory; law firm | egy ügyvédi irodában | in a law firm
  library | egy könyvtárban | in a library; museum | egy múzeumban | in a museum
  office | egy irodában | in an office; pharmacy | egy gyógyszertárban | in a pharmacy
  police (The police) | a rendőrségen | for the police
  public office | egy állami hivatalban | in a public office
  restaurant | egy étteremben | in a restaurant; salon | egy szalonban | in a salon
  school | egy iskolában | in a school; shop | egy üzletben | in a shop
  small company | egy kis cégnél | for a small company; surgery | egy rendelőben | in a surgery
  theatre | egy színházban | in a theatre; university | az egyetemen | at the university
  warehouse | egy raktárban | in a warehouse; workshop | egy műhelyben | in a workshop`);

export const WORK_LIKES = options(`
  !nothing (Not much) | Nem nagyon szeretem a munkámat. | I do not much like my job.
  interesting (It is interesting) | érdekes | it is interesting
  varied (It is varied) | változatos | it is varied
  creative (It is creative) | kreatív | it is creative
  helping (Helping people) | segíthetek az embereknek | I can help people
  learning (Learning new things) | mindig tanulok valami újat | I am always learning something new
  colleagues (Kind colleagues) | kedvesek a kollégáim | my colleagues are kind
  hours (Flexible hours) | rugalmas a munkaidőm | my hours are flexible
  travel | sokat utazhatok | I can travel a lot`);

export const TRANSPORT = options(`on foot | gyalog; by car | autóval; by bus | busszal
  by train | vonattal; by tram | villamossal; by metro | metróval; by bicycle | kerékpárral
  by motorbike | motorral`);
