import band01 from './band01.js';
import band02 from './band02.js';
import band03 from './band03.js';
import band04 from './band04.js';
import band05 from './band05.js';
import band06 from './band06.js';
import band07 from './band07.js';
import band08 from './band08.js';
import band09 from './band09.js';
import band10 from './band10.js';
import band11 from './band11.js';
import band12 from './band12.js';
import band13 from './band13.js';
import band14 from './band14.js';
import band15 from './band15.js';
import band16 from './band16.js';
import band17 from './band17.js';
import band18 from './band18.js';
import band19 from './band19.js';
import band20 from './band20.js';
import band21 from './band21.js';
import band22 from './band22.js';
import band23 from './band23.js';
import band24 from './band24.js';
import band25 from './band25.js';
import band26 from './band26.js';
import band27 from './band27.js';
import band28 from './band28.js';
import band29 from './band29.js';
import band30 from './band30.js';
import phrases from './phrases.js';
import places from './places.js';
import reading from './reading.js';

/** The dictionary's text, an entry a line, the commonest first. docs/dictionary.md has the format. */
export default [
  band01,
  band02,
  band03,
  band04,
  band05,
  band06,
  band07,
  band08,
  band09,
  band10,
  band11,
  band12,
  band13,
  band14,
  band15,
  band16,
  band17,
  band18,
  band19,
  band20,
  band21,
  band22,
  band23,
  band24,
  band25,
  band26,
  band27,
  band28,
  band29,
  band30,
  phrases,
  places,
  reading,
];
