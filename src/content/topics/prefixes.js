export const PREFIX_PAGES = [
  {
    id: 'prefixes',
    title: 'What prefixes mean',
    summary: '*meg-* · *el-* · *ki-* · *be-*',
    body: `
A prefix gives a verb a **direction**, or shows that the action is **completed**. The verb conjugates as it does alone, and the prefix plays no part in harmony.

| prefix | sense | example |
| --- | --- | --- |
| *meg-* | a result, a start or one act | *megír*, writes to the end |
| *el-* | away; completed | *elmegy*, goes away |
| *be-* | in | *bejön*, comes in |
| *ki-* | out | *kimegy*, goes out |
| *fel-*, *föl-* | up | *feláll*, stands up |
| *le-* | down | *leül*, sits down |
| *át-* | across | *átmegy*, crosses |
| *vissza-* | back | *visszaad*, gives back |
| *haza-* | home | *hazajön*, comes home |
| *ide-* | to here | *idehoz*, brings here |
| *oda-* | to there | *odamegy*, goes there |
| *össze-* | together | *összead*, adds up |
| *szét-* | apart | *szétszed*, takes apart |
| *rá-* | onto | *ránéz*, looks at |
| *alá-* | under | *aláír*, signs |
| *körül-* | around | *körülnéz*, looks around |

## What meg- does

*meg-* has no direction. It makes one whole event of an activity, in any tense: its **result** (*megfőz*, cooks until done), its **start** (*megszeret*, comes to love) or a **single act** (*megnéz*, takes a look). What is still going on has no *meg-*.

Many pairs have a meaning of their own, and are best learnt as words: *kitölt* is “fills in”, and *bemutat* is “introduces”.

Some verbs only look prefixed, and never split: *beszél*, *felel*, *kiált*, *ellenőriz*.`,
    examples: [
      ['Bemegyek a házba.', 'I go into the house.'],
      ['Megírtam a levelet.', 'I have written the letter.'],
      ['Holnap visszajövök.', 'I will come back tomorrow.'],
      ['Kitöltöttem az űrlapot.', 'I have filled in the form.'],
    ],
    mistake:
      'Letting the prefix replace the case ending. You need both: *Bemegyek a házba*, not ~~Bemegyek a ház~~.',
  },
  {
    id: 'prefixes-splitting',
    title: 'When a prefix splits',
    summary: '*megírom* · *nem írom meg*',
    body: `
The place just before the verb holds the most important word. In a plain statement or a yes-or-no question, that is the prefix. When something else needs the place, the prefix moves **behind** the verb.

| when | example |
| --- | --- |
| plain | *Megírom.* |
| after *nem* | *Nem írom meg.* |
| after a question word | *Mikor írod meg?* |
| after a word in focus | *Anna írja meg.* (Anna does, not Péter.) |
| after *csak* and its word | *Csak Anna írja meg.* |
| in a command | *Írd meg!* |

Not every stressed word is a focus. After *is*, “too”, and words for “all”, such as *mindenki*, *minden* and *mindig*, the prefix **stays**: *Anna is megírja. Mindenki megírja. Mindig megírom.*

## Before a helping verb

With *fog*, *akar*, *tud*, *kell* and *szeretne*, the prefix of the infinitive jumps to the front, as a word of its own. After *nem*, a question word or a focus it stays on the infinitive: *Nem fogom megírni.*

{{forms future.definite.1sg imperative.definite.2sg: megír, elolvas, kinyit}}

The prefix alone can answer “yes”: *Megírtad? Meg.*`,
    examples: [
      ['Nem megyek el.', 'I am not leaving.'],
      ['Mikor jössz haza?', 'When are you coming home?'],
      ['Töltse ki az űrlapot!', 'Fill in the form.'],
      ['Alá kell írnom?', 'Do I have to sign it?'],
    ],
    mistake:
      'Leaving the prefix on after a question word. Say *Mikor jössz vissza?* and not ~~Mikor visszajössz?~~',
  },
  {
    id: 'prefixes-auxiliaries',
    title: 'Prefixes and helping verbs',
    summary: '*meg akarom nézni*',
    body: `
In a plain sentence, the prefix of an infinitive jumps **in front of** *akar*, *tud*, *fog*, *kell*, *lehet*, *szeretne* and *szokott*. The three words are written apart. With *szeretne* it may just as well stay: *Szeretném megnézni.*

When *nem*, a question word or a focus takes that place, the prefix stays on its own verb.

| when | example |
| --- | --- |
| plain | *Meg akarom nézni.* |
| yes or no | *Meg akarod nézni?* |
| after *nem* | *Nem akarom megnézni.* |
| after a question word | *Mikor akarod megnézni?* |
| after a focus | *Csak ezt akarom megnézni.* |

Verbs with a stress of their own never part the prefix from the infinitive. They include *szeret*, *utál*, *sikerül* and *elfelejt*: *Sikerült megjavítani.*`,
    examples: [
      ['Ki kell tölteni az űrlapot.', 'The form has to be filled in.'],
      ['Meg tudná ismételni?', 'Could you repeat it?'],
      ['Hol kell átszállni?', 'Where does one have to change?'],
      ['Elfelejtettem aláírni.', 'I forgot to sign it.'],
    ],
    mistake:
      'Moving the prefix after *nem* too. Say *Nem tudok elmenni*, not ~~Nem el tudok menni~~.',
  },
  {
    id: 'aspect',
    title: 'Doing and getting done',
    summary: '*írtam* · *megírtam*',
    body: `
Hungarian has one past tense, and a prefix does the work of several English ones. The bare verb tells of the **activity**. With a prefix it tells of the **result**.

| activity | result |
| --- | --- |
| *ír*, is writing | *megír*, gets written |
| *olvas*, is reading | *elolvas*, reads through |
| *eszik*, is eating | *megeszik*, eats up |
| *tanul*, studies | *megtanul*, masters |

An activity lasts **for** a time, *egy óráig*. A result is reached **in** a time, *egy óra alatt*. In the present, a verb with such a prefix often means the future: *Megírom*, “I will write it.”

On a verb for a state, the prefix marks its **start**: *alszik* is “sleeps” and *elalszik* is “falls asleep”; *tud* is “knows” and *megtud* is “finds out”.`,
    examples: [
      ['Egész este a levelet írtam.', 'I was writing the letter all evening.'],
      ['Egy óra alatt megírtam a levelet.', 'I wrote the letter in an hour.'],
      ['Megszerettem Budapestet.', 'I have come to love Budapest.'],
      ['A gyerek végre elaludt.', 'The child has fallen asleep at last.'],
    ],
    mistake:
      'Taking *meg-* for a sign of the past. “I studied for two hours” is *Két óráig tanultam*, not ~~Két óráig megtanultam~~.',
  },
];
