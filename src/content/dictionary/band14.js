export default `
tulajdonság|n|quality; characteristic
ragadozó|n|predator
bárhova|adv|to anywhere
színű|adj|coloured
ugyanannyi|pron|the same amount
röntgen|n|X-ray
esküdik|v|to swear; to take an oath
abszurd|adj|absurd
otthoni|adj|home
létra|n|ladder
kihűl|v|to go cold
vegetáriánus|adj|vegetarian
ránt|v|to jerk; to fry in breadcrumbs
pofon|n|slap in the face
értekezlet|n|meeting (at work)
bajusz|n|moustache
takar|v|to cover; to conceal
eleve|adv|from the start
fedett|adj|covered; indoor
váró|n|waiting room
muszlim|adj|Muslim
boka|n|ankle
keletkezik|v|to come into being; to arise
önt|pron|you (as the object, formal)
anyagi|adj|financial; material
köteles|adj|obliged
kifut|v|to run out; to boil over
címlap|n|front page
rovar|n|insect
születési|adj|birth; of birth
építész|n|architect
bever|v|to drive in (a nail); to smash
fotós|n|photographer
borda|n|rib
egyetemista|n|university student
legkisebb|adj|smallest; youngest (child)
tárol|v|to store
köpeny|n|gown; cloak
eltitkol|v|to conceal; to keep secret
térerő|n|signal (of a mobile phone)
eleven|adj|lively; alive
elnyom|v|to oppress; to stub out
rajong|v|to be a fan; to adore
hírhedt|adj|notorious
zűr|n|trouble; [informal] mess
védtelen|adj|defenceless
valószínűtlen|adj|unlikely
len|n|flax
mikrofon|n|microphone
méretű|adj|-sized
erkölcsi|adj|moral
matematika|n|mathematics
tanácsos|adj|advisable
megnő|v|to grow (bigger); to grow up
közelebbi|adj|nearer; more detailed
fellép|v|to perform; to take action
nemigen|adv|hardly; not really
érzékel|v|to sense; to perceive
megengedett|adj|permitted
kunyhó|n|hut
sugároz|v|to broadcast; to radiate
elkel|v|to be sold; to come in handy
csörög|v|to ring; to rattle
mögötti|adj|behind
hajlik|v|to bend; to be inclined
manipulál|v|to manipulate
idézet|n|quotation
nálatok|pron|at your place (several people)
mítosz|n|myth
rendelés|n|order; surgery hours
csík|n|stripe
jólesik|v|to feel good; to be welcome
pá|interj|bye-bye
biztosíték|n|fuse; guarantee
hulladék|n|waste
előkelő|adj|distinguished; posh
mentség|n|excuse
olykor|adv|now and then
mocsár|n|marsh
középkor|n|the Middle Ages
védett|adj|protected
parfüm|n|perfume
hányinger|n|nausea
helyiség|n|room; premises
művelt|adj|educated; cultured
kivégez|v|to execute (put to death)
hossz|n|length
konfliktus|n|conflict
káros|adj|harmful
eléget|v|to burn (something) up
kiszámíthatatlan|adj|unpredictable
mielőbb|adv|as soon as possible
hím|adj|male (of an animal)
röhög|v|to guffaw (coarse); to laugh
tilalom|n|ban
mindhárom|pron|all three
feltart|v|to hold up; to delay
apáca|n|nun
fegyelem|n|discipline
szabályzat|n|regulations
lassabban|adv|more slowly
megint|v|to reprimand; to caution
feldob|v|to toss up; to cheer up
tiltott|adj|forbidden
teker|v|to wind; to pedal
érett|adj|ripe; mature
páratlan|adj|odd (of a number); matchless
sisak|n|helmet
ellentétes|adj|opposite
megkérdőjelez|v|to call into question
elérkezik|v|to come (of a time); to arrive
csempész|v|to smuggle
ausztrál|adj|Australian
márpedig|conj|and yet; but the fact is
megél|v|to make a living; to live to see
beleesik|v|to fall into
pincérnő|n|waitress
afféle|pron|of that sort; a sort of
óvszer|n|condom
szakáll|n|beard
telihold|n|full moon
csukló|n|wrist
elszánt|adj|determined
enélkül|adv|without this
elszakad|v|to tear; to break away
sikít|v|to scream
töpreng|v|to ponder; to brood
injekció|n|injection
elbánik|v|to deal harshly with
megkönnyebbül|v|to be relieved
eb|n|[formal] dog
leugrik|v|to jump down
lerombol|v|to demolish
smink|n|make-up
sovány|adj|thin; lean
találgat|v|to keep guessing
földalatti|n|underground (Budapest's oldest line)
vulkán|n|volcano
tan|n|doctrine
csokor|n|bouquet
rozsdás|adj|rusty
ugrál|v|to jump about
luxus|n|luxury
lakókocsi|n|caravan
szabadnap|n|day off
garancia|n|guarantee
nőstény|adj|female (of an animal)
fokozat|n|grade; degree; gear
sebészet|n|surgery (the field or ward)
pajta|n|barn
aktuális|adj|current; topical
megszokott|adj|usual; familiar
telefonhívás|n|phone call
öböl|n|bay
fűszeres|adj|spicy; seasoned
szükségtelen|adj|unnecessary
elhuny|v|to pass away
végett|postp|for the purpose of
antibiotikum|n|antibiotic
hívat|v|to send for
halaszt|v|to postpone
valahogyan|adv|somehow
szerszám|n|tool
módosít|v|to modify; to amend
menü|n|set meal; menu (on a screen)
megfojt|v|to strangle
rosszindulatú|adj|malicious; malignant
elbeszélget|v|to have a good talk
elsőbbség|n|priority; right of way
pirítós|n|toast
mellény|n|waistcoat
altató|n|sleeping pill; lullaby
alkatrész|n|spare part
előnyös|adj|advantageous
nyal|v|to lick
közepes|adj|medium; mediocre
istálló|n|stable
svéd|adj|Swedish
irigyel|v|to envy
összegyűjt|v|to collect; to gather together
merev|adj|stiff; rigid
nyelvű|adj|-language; -speaking
hangya|n|ant
kór|n|disease
romlott|adj|spoilt; gone off
öltöző|n|changing room
elejt|v|to drop; to let fall
elhív|v|to invite along
összezavar|v|to confuse
ugrat|v|to tease; to make (a horse) jump
rabbi|n|rabbi
vizelet|n|urine
terel|v|to herd; to divert
kihallgat|v|to interrogate; to overhear
behív|v|to call in; to summon
férfias|adj|manly
meggondolatlan|adj|rash; thoughtless
nászút|n|honeymoon
főszerep|n|leading role
felkelés|n|uprising; getting up
adomány|n|donation
lebeg|v|to float; to hover
értesül|v|to be informed; to learn of
odajön|v|to come over (to someone)
hordoz|v|to carry about; to bear
bírság|n|fine (a penalty)
keresztapa|n|godfather
szálló|n|hostel; hotel
felakaszt|v|to hang up
dohányzás|n|smoking
melltartó|n|bra
vív|v|to fence; to fight (a battle)
visszaküld|v|to send back
benzinkút|n|petrol station
fullad|v|to choke; to be short of breath
elhitet|v|to make (someone) believe
eltüntet|v|to make disappear; to remove
karantén|n|quarantine
jelképez|v|to symbolise
szárad|v|to dry; to become dry
goromba|adj|rude
leég|v|to burn down; to get sunburnt
felkészült|adj|well prepared
tanúsít|v|to attest; to show
padlás|n|attic
farag|v|to carve
falusi|adj|village; rural
technikai|adj|technical
eljegyez|v|to get engaged to
kihív|v|to call out; to challenge
milliomos|n|millionaire
denevér|n|bat (the animal)
ígéretes|adj|promising
tompa|adj|blunt; dull
hiábavaló|adj|futile
jólét|n|prosperity; welfare
végeredmény|n|final result
mise|n|mass (in church)
végrendelet|n|will; testament
kódol|v|to encode; to code
összejövetel|n|get-together
csavar|v|to twist; to screw
kirak|v|to put out; to unload; to display
üldögél|v|to sit around
svájci|adj|Swiss
kívülről|adv|by heart; from outside
folyékony|adj|liquid; fluent
monitor|n|monitor
közlemény|n|announcement; reference (on a bank transfer)
felkeres|v|to call on; to go and see
rövidesen|adv|shortly
ellenkezik|v|to object; to conflict with
les|v|to peep; to lie in wait
pusztul|v|to perish; to decay
titkosít|v|to encrypt; to classify
frizura|n|hairstyle
kavar|v|to stir
tisztelt|adj|dear (in a formal letter); respected
annyiszor|adv|so many times
összevissza|adv|in a muddle; at random
piszok|n|dirt
előbbi|adj|the former
szakállas|adj|bearded
játszótér|n|playground
átlát|v|to see through; to comprehend
hazafi|n|patriot
közvetít|v|to mediate; to broadcast
zsúfolt|adj|crowded
emlékezetes|adj|memorable
pingvin|n|penguin
szimpatikus|adj|likeable
érthetetlen|adj|incomprehensible
képzelet|n|imagination
köré|postp|to around
maci|n|teddy bear
zúg|v|to hum; to roar
ütem|n|beat; pace
sólyom|n|falcon
szétesik|v|to fall apart
kanyar|n|bend
spanyolul|adv|in Spanish
ízletes|adj|tasty
nemzetbiztonság|n|national security
nyel|v|to swallow
szédül|v|to feel dizzy
néhai|adj|the late
napszemüveg|n|sunglasses
bele|prefix|into (belenéz, belefér)
bármiféle|pron|any sort of
gyufa|n|match (for lighting)
edény|n|pot; dish
hálátlan|adj|ungrateful
orvosság|n|medicine; remedy
keresztülmegy|v|to go through
zsíros|adj|greasy; fatty
szekér|n|cart
olvasás|n|reading
összerak|v|to put together
rugalmas|adj|flexible
olasz|n|Italian (the language, or a person)
kihal|v|to die out
kosárlabda|n|basketball
érzéketlen|adj|insensitive; numb
zárkózott|adj|reserved; withdrawn
mindenhová|adv|to everywhere
kísértet|n|ghost
hallatszik|v|to be audible
szembeszáll|v|to defy; to stand up to
hőség|n|heat; hot weather
karkötő|n|bracelet
bébiszitter|n|babysitter
világegyetem|n|universe
elterjedt|adj|widespread
értéktelen|adj|worthless
nagyság|n|size; greatness
felelőtlen|adj|irresponsible
akárhol|adv|anywhere; wherever
előleg|n|advance payment; deposit
övezet|n|zone
leráz|v|to shake off
megjátszik|v|to feign; to bet on
ellenben|conj|on the other hand
bosszant|v|to annoy
nézőpont|n|point of view
kísért|v|to haunt; to tempt
kedvesség|n|kindness
norvég|adj|Norwegian
üvölt|v|to howl; to roar
felépül|v|to recover; to be built
mindenekelőtt|adv|above all; first of all
megbocsájt|v|to forgive (colloquial for megbocsát)
szór|v|to scatter; to sprinkle
megfontol|v|to consider carefully
lábnyom|n|footprint
árvaház|n|orphanage
főút|n|main road
ürít|v|to empty
házaspár|n|married couple
terasz|n|terrace
létfontosságú|adj|vital
kezdő|n|beginner
mindenáron|adv|at all costs
képzés|n|training
szórakoztat|v|to entertain
bölcsesség|n|wisdom
ugyanott|adv|in the same place
találmány|n|invention
viharos|adj|stormy
ösztönös|adj|instinctive
összevet|v|to compare; to collate
óránként|adv|hourly; per hour
úgymond|part|so to speak
tavaszi|adj|spring
horog|n|hook
dinoszaurusz|n|dinosaur
előadó|n|performer; lecturer
beszélő|n|speaker
emlékeztető|n|reminder
elviselhetetlen|adj|unbearable
árok|n|ditch
puding|n|pudding (a kind of custard)
többszörös|adj|multiple
harang|n|bell
belépő|n|admission ticket
elrepül|v|to fly away
pattan|v|to bounce; to snap
palack|n|bottle
bérlő|n|tenant
körülvesz|v|to surround
amerre|adv|in the direction that
oszlik|v|to be divided; to disperse
bezzeg|part|but of course; in contrast (reproachful)
szabályos|adj|regular
kamasz|n|teenager
lottó|n|lottery
röviden|adv|briefly
bogyó|n|berry
gerinc|n|spine
krém|n|cream (for the skin or in a cake)
vigasz|n|consolation
segéd|n|assistant
pimasz|adj|cheeky
szemtelen|adj|cheeky
derült|adj|clear; cloudless
elvállal|v|to take on; to accept (a job)
távolít|v|to move (something) away
képzeletbeli|adj|imaginary
lázas|adj|feverish
hibátlan|adj|flawless
utólag|adv|afterwards; in hindsight
berak|v|to put in; to load
dán|adj|Danish
keverék|n|mixture
élvezetes|adj|enjoyable
sín|n|rail
kereső|n|search engine; earner
szemetes|n|rubbish bin
`;
