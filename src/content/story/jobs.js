import { options } from './options.js';

export const JOBS = options(`
  accountant | könyvelő; actor | színész; administrator | ügyintéző; agronomist | agrármérnök
  analyst | elemző; archaeologist | régész; architect | építész; artist | művész; athlete | sportoló
  auditor | könyvvizsgáló; baker | pék; bank clerk | banki ügyintéző; banker | bankár
  barber | borbély; bartender | pultos; beautician | kozmetikus; beekeeper | méhész
  biologist | biológus; blacksmith | kovács; bookseller | könyvkereskedő; bricklayer | kőműves
  builder | építőmunkás; bus driver | buszsofőr; business owner | cégtulajdonos; butcher | hentes
  care worker | gondozó; caretaker | gondnok; carpenter | ács; cashier | pénztáros; chef | séf
  chemical engineer | vegyészmérnök; chemist | vegyész; civil engineer | építőmérnök
  civil servant | köztisztviselő; cleaner | takarító; clerk | hivatalnok; coach | edző
  coachman | kocsis; company director | cégvezető; composer | zeneszerző; consultant | tanácsadó
  cook | szakács; cooper | kádár; courier | futár; customer service agent | ügyfélszolgálati munkatárs
  customs officer | vámtiszt; dancer | táncos; data analyst | adatelemző; day labourer | napszámos
  dental assistant | fogászati asszisztens; dentist | fogorvos; designer | tervező
  dietitian | dietetikus; diplomat | diplomata; doctor | orvos; domestic servant | cseléd
  dressmaker | varrónő; driver | sofőr; economist | közgazdász; editor | szerkesztő
  electrical engineer | villamosmérnök; electrician | villanyszerelő; engineer | mérnök
  entrepreneur | vállalkozó; estate agent | ingatlanközvetítő; event organiser | rendezvényszervező
  factory worker | gyári munkás; family doctor | háziorvos; farm worker | mezőgazdasági munkás
  farmer | gazdálkodó; fashion designer | divattervező; film director | filmrendező
  financial adviser | pénzügyi tanácsadó; firefighter | tűzoltó; fisherman | halász
  flight attendant | légiutas-kísérő; florist | virágkötő; forester | erdész; furrier | szűcs
  gardener | kertész; geologist | geológus; graphic designer | grafikus; hairdresser | fodrász
  head teacher | iskolaigazgató; historian | történész; house painter | szobafestő
  housekeeper | házvezető; HR specialist | személyügyi szakember; innkeeper | fogadós
  insurance agent | biztosítási ügynök; interior designer | lakberendező; interpreter | tolmács
  IT specialist | informatikus; jeweller | ékszerész; joiner | asztalos; journalist | újságíró
  judge | bíró; kindergarten teacher | óvodapedagógus; lab technician | laboráns
  labourer | segédmunkás; language teacher | nyelvtanár; lawyer | ügyvéd; legal adviser | jogász
  librarian | könyvtáros; locksmith | lakatos; logistics specialist | logisztikus
  lorry driver | kamionsofőr; machine operator | gépkezelő; manager | menedzser
  marketing specialist | marketinges; massage therapist | masszőr; mathematician | matematikus
  mechanic | autószerelő; mechanical engineer | gépészmérnök; merchant | kereskedő
  midwife | szülésznő; military officer | katonatiszt; miller | molnár; miner | bányász
  musician | zenész; nanny | dada; notary | közjegyző; nurse | ápoló; office worker | irodai alkalmazott
  optician | látszerész; paediatrician | gyermekorvos; painter | festő; paramedic | mentős
  pastor | lelkész; pastry cook | cukrász; peasant farmer | földműves
  personal trainer | személyi edző; pharmacist | gyógyszerész; photographer | fényképész
  physicist | fizikus; physiotherapist | gyógytornász; pilot | pilóta; plumber | vízvezeték-szerelő
  police officer | rendőr; postal worker | postás; potter | fazekas; priest | pap
  primary school teacher | tanító; printer | nyomdász; product manager | termékmenedzser
  professor | egyetemi tanár; programmer | programozó; project manager | projektmenedzser
  prosecutor | ügyész; psychiatrist | pszichiáter; psychologist | pszichológus; rabbi | rabbi
  railway worker | vasutas; receptionist | recepciós; researcher | kutató; roofer | tetőfedő
  sailor | tengerész; sales representative | értékesítő; scientist | tudós; sculptor | szobrász
  secretary | titkár; security guard | biztonsági őr; shepherd | juhász; shoemaker | cipész
  shop assistant | eladó; shopkeeper | boltos; singer | énekes; social worker | szociális munkás
  software developer | szoftverfejlesztő; soldier | katona; speech therapist | logopédus
  steelworker | kohász; surgeon | sebész; surveyor | földmérő; system administrator | rendszergazda
  tailor | szabó; tax adviser | adótanácsadó; taxi driver | taxisofőr; teacher | tanár
  technician | technikus; tiler | burkoló; tour guide | idegenvezető; train driver | mozdonyvezető
  translator | fordító; university lecturer | egyetemi oktató; upholsterer | kárpitos
  vet | állatorvos; waiter | pincér; warehouse worker | raktáros; watchmaker | órás; weaver | takács
  web developer | webfejlesztő; welder | hegesztő; winemaker | borász; writer | író`);

/** What a relative may be. The learner's own status is a field to itself. */
export const OCCUPATIONS = [
  ...JOBS,
  ...options(`homemaker | háztartásbeli; jobseeker | álláskereső; student | diák
    university student | egyetemista`),
].sort((a, b) => (a.label.toLowerCase() < b.label.toLowerCase() ? -1 : 1));
