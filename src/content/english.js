// What the app must know of English: to find a word from any of its forms, and to say "I went".

/** Each row is a dictionary form, and then its forms that no rule gives, a verb's past first. */
export const IRREGULAR = {
  verb: `admit admitted; arise arose arisen; awake awoke awoken; be was were am is are been being;
  bear bore borne; beat beat beaten; become became; begin began begun; bend bent; bet bet;
  bind bound; bite bit bitten; bleed bled; blow blew blown; break broke broken; breed bred;
  bring brought; broadcast broadcast; build built; burn burnt; burst burst; buy bought;
  can could cannot can't cant couldn't; cast cast; catch caught; choose chose chosen; cling clung; come came;
  commit committed; control controlled; cost cost; creep crept; cut cut; deal dealt;
  die died dying; dig dug; do did does done; draw drew drawn; dream dreamt; drink drank drunk;
  drive drove driven; eat ate eaten; fall fell fallen; feed fed; feel felt; fight fought;
  find found; flee fled; fling flung; fly flew flown; forbid forbade forbidden;
  foresee foresaw foreseen; forget forgot forgotten; forgive forgave forgiven; freeze froze frozen;
  get got gotten; give gave given; go went goes gone; grind ground; grow grew grown; hang hung;
  have had has; hear heard; hide hid hidden; hit hit; hold held; hurt hurt; keep kept; kneel knelt;
  know knew known; lay laid; lead led; lean leant; leap leapt; learn learnt; leave left; lend lent;
  let let; lie lay lain lying; light lit; lose lost; make made; may might; mean meant; meet met;
  mislead misled; mistake mistook mistaken; misunderstand misunderstood; occur occurred;
  omit omitted; outgrow outgrew outgrown; overcome overcame; overhear overheard;
  oversleep overslept; overtake overtook overtaken; pay paid; permit permitted; prefer preferred;
  prove proved proven; put put; quit quit; read read; rebuild rebuilt; refer referred;
  regret regretted; repay repaid; rewrite rewrote rewritten; ride rode ridden; ring rang rung;
  rise rose risen; run ran; say said; see saw seen; seek sought; sell sold; send sent; set set;
  sew sewed sewn; shake shook shaken; shed shed; shine shone; shoot shot; show showed shown;
  shrink shrank shrunk; shut shut; sing sang sung; sink sank sunk; sit sat; sleep slept;
  slide slid; smell smelt; sow sowed sown; speak spoke spoken; speed sped; spell spelt;
  spend spent; spill spilt; spin spun; spit spat; split split; spoil spoilt; spread spread;
  spring sprang sprung; stand stood; steal stole stolen; stick stuck; sting stung;
  stink stank stunk; strike struck; strive strove striven; submit submitted; swear swore sworn;
  sweep swept; swell swelled swollen; swim swam swum; swing swung; take took taken; teach taught;
  tear tore torn; tell told; think thought; throw threw thrown; tie tied tying;
  transfer transferred; tread trod trodden; undergo underwent undergone; understand understood;
  undertake undertook undertaken; undo undid undone; upset upset; wake woke woken; wear wore worn;
  weave wove woven; weep wept; win won; wind wound; withdraw withdrew withdrawn;
  withstand withstood; wring wrung; write wrote written`,
  noun: `child children; crisis crises; criterion criteria; foot feet; goose geese;
  grandchild grandchildren; louse lice; mouse mice; ox oxen; person people; tooth teeth`,
  adjective: `bad worse worst; far farther farthest further furthest; good better best`,
};

/** [an ending, what the dictionary form may have in its place, the parts of speech that take it] */
export const ENDINGS = [
  [/'s?$/, [''], 'noun'],
  [/ies$/, ['y'], 'noun verb'],
  [/ves$/, ['f', 'fe'], 'noun'],
  [/([sxzho])es$/, ['$1'], 'noun verb'],
  [/([^s'])s$/, ['$1'], 'noun verb'],
  [/men$/, ['man'], 'noun'],
  [/ied$/, ['y'], 'verb'],
  [/([bdglmnprt])\1(?:ed|ing)$/, ['$1'], 'verb'],
  [/(..)(?:ed|ing)$/, ['$1e', '$1'], 'verb'],
  [/ily$/, ['y'], 'adjective'],
  [/ically$/, ['ic'], 'adjective'],
  [/(...)ly$/, ['$1', '$1le'], 'adjective'],
  [/i(?:er|est)$/, ['y'], 'adjective'],
  [/([dgmnt])\1(?:er|est)$/, ['$1'], 'adjective'],
  [/(..)(?:er|est)$/, ['$1e', '$1'], 'adjective'],
];

/** [American, British]. The dictionary spells as the British do, and has both nations' words. */
export const SPELLINGS = [
  [/([a-z]{2}[bilmnprv]|od)or(?=\b|ite|ful|able|hood|ed|ing|less)/, '$1our'],
  [/([a-z]{2}[iy])z(?=e|ing|ation)/, '$1s'],
  [/(cen|thea|me|li|fi|cali|som)([bt])er\b/, '$1$2re'],
  [/(def|off|lic|pret)ense/, '$1ence'],
  [/([a-z]{3})log\b/, '$1logue'],
  [/([a-z]{3}e)l(?=er|or|ed|ing|ous)/, '$1ll'],
  [/\b(fulfi|enro|ski|wi)ll(?=ful|ment|\b)/, '$1l'],
];

export const SPELT_APART = `airplane aeroplane; aluminum aluminium; cozy cosy; donut doughnut;
  gray grey; jewelry jewellery; mold mould; mustache moustache; pajamas pyjamas;
  pediatrician paediatrician; plow plough; practice practise; program programme;
  skeptical sceptical; tire tyre; yogurt yoghurt`;

export const ARTICLES = 'a an the my your his her its our their';

/** These show that a verb follows: to book, I am reading, she will not go. */
export const BEFORE_VERB = `to there i you he she it we they am is are was were be been will would shall
  do does did have has had not don't doesn't didn't won't isn't aren't wasn't haven't hasn't
  i'm you're he's she's it's we're they're i've we've i'll you'll he'll she'll we'll they'll i'd
  weren't hadn't wouldn't dont doesnt didnt isnt arent wasnt havent im ive youre theyre`;

/** A sense may leave these to the ending that its verb takes: to wait (for). */
export const PREPOSITIONS = 'about at for from in of on to with';
