import { options } from './options.js';

export const SEXES = options('woman; man');

export const STATUSES = options(`
  single (Single, never married) | Egyedülálló vagyok. | I am single.
  partnered (With a partner) | Párkapcsolatban élek. | I am in a relationship.
  engaged | Jegyben járok. | I am engaged.
  married | Házas vagyok. | I am married.
  divorced | Elvált vagyok. | I am divorced.
  widowed | Özvegy vagyok. | I am widowed.`);

export const MEETINGS = options(`
  at school | az iskolában; at university | az egyetemen; at work | a munkahelyen
  online | az interneten; through friends | közös barátokon keresztül
  at a party | egy buliban; at a wedding | egy esküvőn; at a concert | egy koncerten
  on holiday | egy nyaraláson; at church | a templomban; on a course | egy tanfolyamon`);

export const CHILD_KINDS = options('son | fiú; daughter | lány');

export const CHILD_STAGES = options(`
  at home (Still at home) | még otthon van | is still at home
  nursery | bölcsődébe jár | goes to nursery
  kindergarten | óvodába jár | goes to kindergarten
  primary school | általános iskolába jár | goes to primary school
  secondary school | középiskolába jár | goes to secondary school
  university | egyetemre jár | goes to university
  working | már dolgozik | is working`);

export const SIBLING_KINDS = options(`older brother | báty; older sister | nővér
  younger brother | öcs; younger sister | húg; twin | ikertestvér`);

export const LIVES = options('alive (Living); dead (Has died)');
export const PARENT_LIVES = [...LIVES, ...options('unknown (Never knew them)')];

export const BASES = options(`
  ancestor (A Hungarian ancestor) | a magyar származásom alapján | my Hungarian descent
  spouse (A Hungarian spouse) | a házasságom alapján | my marriage`);

/** Each generation's father and mother, from the parents up. */
export const FOREBEARS = [
  ['édesapa', 'édesanya'],
  ['nagyapa', 'nagymama'],
  ['dédapa', 'dédanya'],
  ['ükapa', 'ükanya'],
  ['szépapa', 'szépanya'],
];

export const CITIZEN_BY = options(`
  birth | születése óta magyar állampolgár | has been a Hungarian citizen since birth
  naturalisation | honosítással lett magyar állampolgár | became a Hungarian citizen by naturalisation`);

export const REASONS_TO_LEAVE = options(`
  work (To find work) | azért ment el, mert munkát keresett | left to look for work
  better life (For a better life) | a jobb élet reményében ment el | left in the hope of a better life
  poverty | a szegénység miatt ment el | left because of poverty
  war (The war) | a háború miatt ment el | left because of the war
  revolution (The 1956 revolution) | az ötvenhatos forradalom után menekült el | fled after the 1956 revolution
  persecution | az üldöztetés elől menekült el | fled from persecution
  politics | politikai okokból ment el | left for political reasons
  expelled (Was expelled) | a kitelepítés miatt hagyta el a szülőföldjét | left home because of the expulsions
  borders (The borders changed) | a határok megváltozása miatt ment el | left because the borders changed
  parents (As a child, with the parents) | gyerekként, a szüleivel ment el | left as a child, with the family
  family (To join family) | a családja után ment | followed the family
  marriage | a házassága miatt költözött el | moved because of marriage
  study (To study) | azért ment el, hogy külföldön tanuljon | left to study abroad`);

export const DOCUMENTS = options(`
  birth certificate | születési anyakönyvi kivonata
  marriage certificate | házassági anyakönyvi kivonata
  death certificate | halotti anyakönyvi kivonata
  baptism certificate | keresztlevele; passport | útlevele; school report | iskolai bizonyítványa
  military record | katonakönyve; work book | munkakönyve`);

export const TRADITIONS = options(`
  !none | A családomban nincsenek magyar hagyományok. | There are no Hungarian traditions in my family.
  cooking (Hungarian cooking) | gyakran főzünk magyar ételeket | we often cook Hungarian dishes
  music (Hungarian music) | magyar zenét hallgatunk | we listen to Hungarian music
  Christmas (Bejgli at Christmas) | karácsonykor bejglit sütünk | we bake bejgli at Christmas
  Easter (Painted eggs at Easter) | húsvétkor tojást festünk | we paint eggs at Easter
  name days | megünnepeljük a névnapokat | we celebrate name days
  St Nicholas | decemberben várjuk a Mikulást | we wait for St Nicholas in December
  dancing (Folk dancing) | magyar néptáncot táncolunk | we go folk dancing
  club (A Hungarian club) | magyar klubba járunk | we go to a Hungarian club
  photographs (Old photographs) | őrizzük a régi családi fényképeket | we keep the old family photographs`);
