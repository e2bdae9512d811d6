import { options } from './options.js';

export const SETTINGS = options(`
  big city | egy nagyvárosban | in a big city
  town (Mid-sized town) | egy közepes méretű városban | in a mid-sized town
  small town | egy kisvárosban | in a small town
  suburb | egy kertvárosban | in a suburb
  village | egy faluban | in a village
  farm | egy tanyán | on a farm`);

export const HOME_LIKES = options(`
  quiet (It is quiet) | csendes a környék | the area is quiet
  safe (It is safe) | jó a közbiztonság | the area is safe
  people (Kind people) | kedvesek az emberek | the people are kind
  parks (Many parks) | sok a park | there are many parks
  sea (Near the sea) | közel van a tenger | the sea is near
  mountains (Near the mountains) | közel vannak a hegyek | the mountains are near
  nature (Near nature) | közel van a természet | nature is near
  family (Near my family) | a közelben él a családom | my family lives nearby
  transport (Good transport) | jó a közlekedés | transport is good
  culture (Much to do) | sok a kulturális program | there are many cultural events
  weather (Good weather) | kellemes az éghajlat | the climate is pleasant`);

export const DWELLINGS = options(`
  house | családi házban | in a house
  terraced house | sorházban | in a terraced house
  flat | egy társasházi lakásban | in a flat
  rented flat | bérelt lakásban | in a rented flat
  student hall | kollégiumban | in a student hall`);

export const HOUSEHOLD = options(`
  !alone (Nobody) | Egyedül élek. | I live alone.
  wife | a feleségemmel | my wife; husband | a férjemmel | my husband
  partner | a párommal | my partner; son | a fiammal | my son; daughter | a lányommal | my daughter
  children | a gyerekeimmel | my children; parents | a szüleimmel | my parents
  mother | az édesanyámmal | my mother; father | az édesapámmal | my father
  sibling (A brother or sister) | a testvéremmel | my sibling
  siblings (Brothers or sisters) | a testvéreimmel | my siblings
  grandparents | a nagyszüleimmel | my grandparents
  flatmate | egy lakótárssal | a flatmate; flatmates | a lakótársaimmal | my flatmates`);
