// What the search must know of English to find a word from any of its forms.

/** Each row is a dictionary form, and then its forms that no rule gives. */
export const IRREGULAR = {
  verb: `arise arose arisen; awake awoke awoken; be am is are was were been being; bear bore borne;
  beat beaten; become became; begin began begun; bend bent; bind bound; bite bit bitten; bleed bled;
  blow blew blown; break broke broken; breed bred; bring brought; build built; burn burnt;
  buy bought; can could cannot; catch caught; choose chose chosen; cling clung; come came;
  creep crept; deal dealt; die dying; dig dug; do does did done; draw drew drawn; dream dreamt;
  drink drank drunk; drive drove driven; eat ate eaten; fall fell fallen; feed fed; feel felt;
  fight fought; find found; flee fled; fling flung; fly flew flown; forbid forbade forbidden;
  forget forgot forgotten; forgive forgave forgiven; freeze froze frozen; get got gotten;
  give gave given; go goes went gone; grind ground; grow grew grown; hang hung; have has had;
  hear heard; hide hid hidden; hold held; keep kept; kneel knelt; know knew known; lay laid;
  lead led; lean leant; leap leapt; learn learnt; leave left; lend lent; lie lay lain lying;
  light lit; lose lost; make made; may might; mean meant; meet met; mistake mistook mistaken;
  overcome overcame; overtake overtook overtaken; pay paid; prove proven; ride rode ridden;
  ring rang rung; rise rose risen; run ran; say said; see saw seen; seek sought; sell sold;
  send sent; sew sewn; shake shook shaken; shine shone; shoot shot; show shown; shrink shrank shrunk;
  sing sang sung; sink sank sunk; sit sat; sleep slept; slide slid; smell smelt; sow sown;
  speak spoke spoken; speed sped; spell spelt; spend spent; spill spilt; spin spun; spit spat;
  spoil spoilt; spring sprang sprung; stand stood; steal stole stolen; stick stuck; sting stung;
  stink stank stunk; strike struck; strive strove striven; swear swore sworn; sweep swept;
  swell swollen; swim swam swum; swing swung; take took taken; teach taught; tear tore torn;
  tell told; think thought; throw threw thrown; tie tying; tread trod trodden;
  understand understood; undertake undertook undertaken; wake woke woken; wear wore worn;
  weave wove woven; weep wept; win won; wind wound; withdraw withdrew withdrawn; write wrote written`,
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
export const BEFORE_VERB = `to i you he she it we they am is are was were be been will would shall
  do does did have has had not don't doesn't didn't won't isn't aren't wasn't haven't hasn't
  i'm you're he's she's it's we're they're i've we've i'll you'll he'll she'll we'll they'll i'd`;

/** A sense may leave these to the ending that its verb takes: to wait (for). */
export const PREPOSITIONS = 'about at for from in of on to with';
