export const PREFIX_PAGES = [
  {
    id: 'prefixes',
    title: 'What prefixes mean',
    summary: '*meg-* · *el-* · *ki-* · *be-*',
    body: `
A prefix gives a verb a **direction**, or shows that the action is **completed**. The verb conjugates as it does alone, and the prefix plays no part in harmony.

| prefix | sense | example |
| --- | --- | --- |
| *meg-* | completed | *megír*, writes to the end |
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
| after a stressed word | *Anna írja meg.* (Anna does, not Péter.) |
| in a command | *Írd meg!* |

## Before a helping verb

With *fog*, *akar*, *tud*, *kell* and *szeretne*, the prefix of the infinitive jumps to the front, as a word of its own. After *nem* or a question word it stays on the infinitive: *Nem fogom megírni.*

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
];
