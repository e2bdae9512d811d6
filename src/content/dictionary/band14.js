export default `
alkoholista|n|alcoholic
tulajdonság|n|quality; characteristic
ragadozó|n|predator
bárhova|adv|to anywhere
színű|adj|coloured
ugyanannyi|pron|the same amount
elnevezésű|adj|named; called
röntgen|n|X-ray
belehal|v|to die of {valamibe}
esküdik|v|to swear {valamire}; to take an oath
abszurd|adj|absurd
otthoni|adj|home
létra|n|ladder
kihűl|v|to go cold
vegetáriánus|adj|vegetarian
ránt|v|to jerk; to pull sharply; to fry in breadcrumbs
pofon|n|slap in the face
vágás|n|cut; cutting; editing (of film)
értekezlet|n|meeting (at work)
bajusz|n|moustache
takar|v|to cover; to conceal
eleve|adv|from the start
belemegy|v|to go into {valamibe}; to agree to {valamibe}
fedett|adj|covered; indoor
váró|n|waiting room
muszlim|adj|Muslim
rákos|adj|having cancer; cancerous
boka|n|ankle
keletkezik|v|to come into being; to arise
önt|pron|you (as the object, formal)
anyagi|adj|financial; material
köteles|adj|obliged {-ni}
elcsesz|v|[vulgar] to screw up
kifut|v|to run out; to boil over
címlap|n|front page
rovar|n|insect
születési|adj|birth; of birth
építész|n|architect
bever|v|to drive in (a nail); to smash; to bang (one's head)
fotós|n|photographer
borda|n|rib
egyetemista|n|university student
legkisebb|adj|smallest; youngest (child)
tárol|v|to store
köpeny|n|gown; cloak
eltitkol|v|to conceal {valamit, valaki elől}; to keep secret {valamit, valaki elől}
térerő|n|signal (of a mobile phone)
eleven|adj|lively; alive
elnyom|v|to oppress; to suppress; to stub out
rajong|v|to be a fan {valakiért/valamiért}; to adore {valakiért/valamiért}
hírhedt|adj|notorious
zűr|n|[informal] trouble; [informal] mess
védtelen|adj|defenceless
valószínűtlen|adj|unlikely
len|n|flax
mikrofon|n|microphone
méretű|adj|-sized
erkölcsi|adj|moral
rés|n|gap; slit
matematika|n|mathematics
tanácsos|adj|advisable {-ni}
tanácsos|n|counsellor (a title); councillor
megnő|v|to grow (bigger); to grow up
közelebbi|adj|nearer; more detailed
fellép|v|to perform; to take action {valaki ellen/valami ellen}
szarik|v|[vulgar] to shit
nemigen|adv|hardly; not really
érzékel|v|to sense; to perceive
megengedett|adj|permitted
meghúz|v|to pull; to tighten; to strain (a muscle)
kunyhó|n|hut
sugároz|v|to broadcast; to radiate
elkel|v|to be sold; to come in handy
csörög|v|to ring; to rattle
mögötti|adj|behind
kokain|n|cocaine
hajlik|v|to bend; to be inclined {valamire}
manipulál|v|to manipulate
idézet|n|quotation
nálatok|pron|at your place (several people)
mítosz|n|myth
rendelés|n|order; surgery hours
pocsék|adj|[informal] lousy; [informal] awful
csík|n|stripe
jólesik|v|to feel good {valakinek}; to be welcome {valakinek}
pá|interj|[informal] bye-bye
biztosíték|n|fuse; guarantee
hulladék|n|waste
előkelő|adj|distinguished; posh
csali|n|bait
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
lúzer|n|[informal] loser
hossz|n|length
kérdezősködik|v|to ask around {valaki után/valami után/valamiről}
konfliktus|n|conflict
elszökik|v|to run away {valahonnan}
káros|adj|harmful {valakire/valamire}
eléget|v|to burn (something) up
kiszámíthatatlan|adj|unpredictable
mielőbb|adv|as soon as possible
hím|adj|male (of an animal)
röhög|v|[informal] to guffaw; [informal] to laugh {valakin/valamin}
tilalom|n|ban
papírmunka|n|paperwork
mindhárom|pron|all three
átkutat|v|to search through
feltart|v|to hold up; to delay
apáca|n|nun
fegyelem|n|discipline
télapó|n|Father Christmas; Santa Claus
szabályzat|n|regulations
lassabban|adv|more slowly
megint|v|to reprimand; to caution
feldob|v|to toss up; to cheer up
tiltott|adj|forbidden
teker|v|to wind; to pedal
érett|adj|ripe; mature
páratlan|adj|odd (of a number); matchless
sisak|n|helmet
ellentétes|adj|opposite; contrary {valamivel}
megkérdőjelez|v|to call into question
elérkezik|v|to come (of a time); to arrive
tiszteletes|n|reverend (Protestant)
csempész|v|to smuggle
csempész|n|smuggler
ausztrál|adj|Australian
márpedig|conj|and yet; but the fact is
megél|v|to make a living {valamiből}; to live to see {valamit}
front|n|front (in war or weather)
beleesik|v|to fall into {valamibe}; [informal] to fall for {valakibe}
pincérnő|n|waitress
afféle|pron|of that sort; a sort of
óvszer|n|condom
szakáll|n|beard
telihold|n|full moon
csukló|n|wrist
elszánt|adj|determined
enélkül|adv|without this
ezennel|adv|[formal] hereby
elszakad|v|to tear; to break away {valakitől/valamitől}
sikít|v|to scream
töpreng|v|to ponder {valamin}; to brood {valamin}
heroin|n|heroin
kimondottan|adv|decidedly; expressly
injekció|n|injection
elbánik|v|to deal harshly with {valakivel}
csókolózik|v|to kiss (each other) {valakivel}
megkönnyebbül|v|to be relieved
eb|n|[formal] dog
leugrik|v|to jump down {valamiről}
lerombol|v|to demolish
kilyukad|v|to get a hole; to be driving at {valahova}
smink|n|make-up
sovány|adj|thin; lean
találgat|v|to keep guessing
földalatti|n|underground (Budapest's oldest line)
vulkán|n|volcano
tan|n|doctrine; study (in compounds, as nyelvtan)
apróság|n|trifle; little one
csokor|n|bouquet
rozsdás|adj|rusty
alfa|n|alpha
ugrál|v|to jump about
luxus|n|luxury
lakókocsi|n|caravan; trailer
szabadnap|n|day off
garancia|n|guarantee
nőstény|adj|female (of an animal)
fokozat|n|grade; degree; gear
vodka|n|vodka
sebészet|n|surgery (the field or ward)
pajta|n|barn
aktuális|adj|current; topical
megszokott|adj|usual; familiar
telefonhívás|n|phone call
kaszinó|n|casino
öböl|n|bay
fűszeres|adj|spicy; seasoned
szükségtelen|adj|unnecessary
bizarr|adj|bizarre
elhuny|v|[formal] to pass away
végett|postp|[formal] for the purpose of
antibiotikum|n|antibiotic
producer|n|producer
hívat|v|to send for
halaszt|v|to postpone
eme|pron|[formal] this
csajszi|n|[informal] chick
valahogyan|adv|somehow
riadó|n|alarm; alert
teremtmény|n|creature
szerszám|n|tool
módosít|v|to modify; to amend
menü|n|set meal; menu (on a screen)
megfojt|v|to strangle
rosszindulatú|adj|malicious; malignant
elbeszélget|v|to have a good talk {valakivel}
elsőbbség|n|priority; right of way
pirítós|n|toast
mellény|n|waistcoat; vest
altató|n|sleeping pill; lullaby
alkatrész|n|spare part
látás|n|sight; vision
előnyös|adj|advantageous
nyal|v|to lick
kötvény|n|bond; policy (of insurance)
refinanszírozás|n|refinancing
átlátható|adj|transparent; easy to follow
észlelés|n|perception; detection
megkísérel|v|[formal] to attempt
megingat|v|to shake; to undermine
elvégzés|n|completion; carrying out
gyógykezelés|n|medical treatment
infrastruktúra|n|infrastructure
atlasz|n|atlas
ismertetés|n|review; presentation
irányvonal|n|line (of policy)
felold|v|to dissolve; to lift (a ban); to unlock
jogkör|n|authority; powers
almalé|n|apple juice
megtérítés|n|reimbursement; conversion (to a faith)
teljesítés|n|fulfilment; performance (of a duty)
javak|n|goods; property
közgyűlés|n|general meeting; general assembly
kiszabadítás|n|release; rescue
ingatlanhitel|n|property loan
böngésző|n|browser
értesülés|n|information (received)
hozam|n|yield; return
mélyrepülés|n|nosedive; low flying
üzletág|n|line of business
metróállomás|n|underground station; subway station
alapítás|n|founding
kapufa|n|goalpost
felszívódás|n|absorption
lejátszás|n|playback
feloszlatás|n|dissolution (of a body)
szegregáció|n|segregation
középosztály|n|middle class
fényképészet|n|photography
fölény|n|superiority
megfontolás|n|consideration
osztalék|n|dividend
nagykoalíció|n|grand coalition
programcsomag|n|software package; package of measures
turbina|n|turbine
finanszírozás|n|financing; funding
elkerülő|adj|bypass (of a road); avoiding
elszigeteltség|n|isolation
építtető|n|developer; client (of a builder)
feldolgozás|n|processing; adaptation
munkaadó|n|employer
turbulencia|n|turbulence
hiányzás|n|absence
használó|n|user
tanácskozás|n|conference; deliberation
eltiltás|n|ban; suspension
visszaadás|n|return; giving back
előrelátható|adj|foreseeable
elfoglalás|n|occupation; capture
érzékelés|n|perception
fémjelez|v|to hallmark
belátható|adj|foreseeable; visible
árnövekedés|n|price increase
hardver|n|hardware
vonatkozás|n|respect; connection
megerőszakolás|n|rape
fejtegetés|n|discussion; exposition
mandátum|n|seat (in parliament); mandate
vízió|n|vision
törlesztés|n|repayment
likvid|adj|liquid (of assets)
integráció|n|integration
kivonulás|n|withdrawal; walkout
stabilizálás|n|stabilisation
telekommunikáció|n|telecommunications
tulajdonít|v|to attribute {valamit, valakinek/valaminek}
hasis|n|hashish
sörsátor|n|beer tent
tanúbizonyság|n|testimony; proof
világgazdaság|n|world economy
szorgalmaz|v|to urge; to press for
tisztségviselő|n|office holder
kialakulás|n|formation; emergence
kialakítás|n|design; shaping
versenyhivatal|n|competition authority
élettartam|n|lifespan
emocionális|adj|emotional
vetélytárs|n|rival
aspektus|n|aspect
megfigyelhető|adj|observable
fuvarozó|n|haulier; carrier
képviselőnő|n|representative (a woman)
ösztönszerű|adj|instinctive
közepes|adj|medium; mediocre
szövegszerkesztő|n|word processor
járul|v|to be added {valamihez}; [formal] to appear before {valaki elé}
griff|n|griffin
minősít|v|to classify {valamit, valaminek}; to rate
istálló|n|stable
svéd|adj|Swedish
irigyel|v|to envy
táblázatkezelő|n|spreadsheet program
sebezhető|adj|vulnerable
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
szabályozó|n|regulator
gyógymód|n|cure; therapy
behív|v|to call in; to summon
végignéz|v|to watch to the end; to look over {valakin/valamin}
felvetődik|v|to arise (of a question)
férfias|adj|manly
meggondolatlan|adj|rash; thoughtless
nászút|n|honeymoon
főszerep|n|leading role
leszbikus|adj|lesbian
felkelés|n|uprising; getting up
adomány|n|donation
lebeg|v|to float; to hover
értesül|v|to be informed {valamiről}; to learn of {valamiről}
belefárad|v|to get tired of {valamibe}
odajön|v|to come over {valakihez}
hordoz|v|to carry about; to bear
intézkedik|v|to take measures {valamiről}
bírság|n|fine (a penalty)
keresztapa|n|godfather
szálló|n|hostel; hotel
kiakad|v|[informal] to freak out {valamin}
felakaszt|v|to hang up
nyugtató|n|sedative; tranquilliser
tartogat|v|to keep in store
részes|n|participant; party (to something)
dohányzás|n|smoking
melltartó|n|bra
adatvédelmi|adj|data protection
közgazdasági|adj|economic; of economics
fogyasztóvédelmi|adj|consumer protection
vív|v|to fence; to fight (a battle)
mágikus|adj|magic
visszaküld|v|to send back
benzinkút|n|petrol station; gas station
fellebbviteli|adj|of appeal
fullad|v|to choke; to be short of breath
elhitet|v|to make (someone) believe {valakivel, valamit}
eltüntet|v|to make disappear; to remove
karantén|n|quarantine
jelképez|v|to symbolise
szárad|v|to dry; to become dry
goromba|adj|rude
pszichopata|n|psychopath
leég|v|to burn down; to get sunburnt
felkészült|adj|well prepared
tanúsít|v|to attest; to show
megszakad|v|to be broken off; to be cut off
mily|pron|[dated] how; [dated] what a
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
elképzelhető|adj|conceivable
hiábavaló|adj|futile
drogos|n|[informal] drug addict
jólét|n|prosperity; welfare
végeredmény|n|final result
mise|n|mass (in church)
végrendelet|n|will; testament
kódol|v|to encode; to code
összejövetel|n|get-together
csavar|v|to twist; to screw
kirak|v|to put out; to unload; to display
rémlik|v|to ring a bell {valakinek}
üldögél|v|to sit around
svájci|adj|Swiss
kívülről|adv|from outside; by heart
folyékony|adj|liquid; fluent
monitor|n|monitor
közlemény|n|announcement; reference (on a bank transfer)
felkeres|v|to call on; to go and see
rövidesen|adv|shortly
ellenkezik|v|to object; to conflict with {valamivel}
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
megalázó|adj|humiliating
szakállas|adj|bearded
játszótér|n|playground
átlát|v|to see through {valakin/valamin}; to comprehend {valamit}
hazafi|n|patriot
közvetít|v|to mediate; to broadcast
zsúfolt|adj|crowded
emlékezetes|adj|memorable
pingvin|n|penguin
odakinn|adv|out there
szimpatikus|adj|likeable
érthetetlen|adj|incomprehensible
képzelet|n|imagination
köré|postp|to around
maci|n|teddy bear
zúg|v|to hum; to roar
ütem|n|pace; beat; bar (in music)
Mikulás|n|Saint Nicholas (who brings presents on 6 December); Santa Claus
kommunikációs|adj|communications
testőr|n|bodyguard
sólyom|n|falcon
szétesik|v|to fall apart
öcsi|n|[informal] little brother; [informal] sonny
kanyar|n|bend
spanyolul|adv|in Spanish
végbemegy|v|to take place
ízletes|adj|tasty
nemzetbiztonság|n|national security
nyel|v|to swallow
szédül|v|to feel dizzy
néhai|adj|[formal] late (no longer living)
napszemüveg|n|sunglasses
bele|prefix|into (belenéz, belefér)
mondás|n|saying
bármiféle|pron|any sort of
kazetta|n|cassette; casket
gyufa|n|match (for lighting)
edény|n|pot; dish
hálátlan|adj|ungrateful
orvosság|n|medicine; remedy
keresztülmegy|v|to go through {valamin}
zsíros|adj|greasy; fatty
szekér|n|cart
maffia|n|mafia
olvasás|n|reading
összerak|v|to put together
rugalmas|adj|flexible
olasz|n|Italian (the language, or a person)
kihal|v|to die out
kosárlabda|n|basketball
fuvar|n|ride; load (carried)
érzéketlen|adj|insensitive; numb
zárkózott|adj|reserved; withdrawn
mindenhová|adv|to everywhere
kísértet|n|ghost
hallatszik|v|to be audible
szembeszáll|v|to defy {valakivel/valamivel}; to stand up to {valakivel}
hőség|n|heat; hot weather
karkötő|n|bracelet
bébiszitter|n|babysitter
világegyetem|n|universe
elterjedt|adj|widespread
eltekint|v|to disregard {valamitől}; to waive {valamitől}
értéktelen|adj|worthless
nagyság|n|size; greatness
rejtőzik|v|to hide {valahol}
felelőtlen|adj|irresponsible
akárhol|adv|anywhere; wherever
előleg|n|advance payment; deposit
övezet|n|zone
tulaj|n|[informal] owner
leráz|v|to shake off
megjátszik|v|to feign; to bet on
junior|adj|junior
ellenben|conj|on the other hand
etikai|adj|ethical
bosszant|v|to annoy
nézőpont|n|point of view
kísért|v|to haunt; to tempt
kedvesség|n|kindness
norvég|adj|Norwegian
üvölt|v|to howl; to roar
felépül|v|to recover {valamiből}; to be built
mindenekelőtt|adv|above all; first of all
szobatárs|n|roommate
feldúl|v|to ransack; to upset
anyuci|n|[informal] mummy; [informal] mommy
megbocsájt|v|to forgive (colloquial for megbocsát) {valakinek, valamit}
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
brutális|adj|brutal
sírás|n|crying
mindenáron|adv|at all costs
képzés|n|training
szórakoztat|v|to entertain
bátran|adv|bravely; freely (without hesitating)
fogás|n|course (of a meal); grip; catch; trick
bölcsesség|n|wisdom
ugyanott|adv|in the same place
összeesküvés|n|conspiracy
autóbaleset|n|car accident
találmány|n|invention
viharos|adj|stormy
ösztönös|adj|instinctive
máskülönben|adv|otherwise
összevet|v|to compare {valamit, valamivel}; to collate
szajha|n|[vulgar] whore
gengszter|n|gangster
óránként|adv|hourly; per hour
úgymond|part|so to speak
tavaszi|adj|spring
horog|n|hook
ezerszer|adv|a thousand times
dinoszaurusz|n|dinosaur
előadó|n|performer; lecturer
törés|n|break; fracture
beszélő|n|speaker
emlékeztető|n|reminder
elviselhetetlen|adj|unbearable
árok|n|ditch
puding|n|pudding (a kind of custard)
többszörös|adj|multiple
harang|n|bell
rendőrtiszt|n|police officer (of senior rank)
belépő|n|admission ticket
elrepül|v|to fly away
pattan|v|to bounce; to snap
palack|n|bottle
fenség|n|highness; majesty
árulás|n|betrayal; treason
bérlő|n|tenant
körülvesz|v|to surround
amerre|adv|in the direction that
oszlik|v|to be divided {valamire}; to disperse
bezzeg|part|but of course; in contrast (reproachful)
szabályos|adj|regular
kamasz|n|teenager
lottó|n|lottery
igazságügy|n|justice (the system)
röviden|adv|briefly
bogyó|n|berry
fazon|n|cut (of clothes); [informal] guy
gerinc|n|spine; ridge
kiszed|v|to take out {valamit, valamiből}
krém|n|cream (for the skin or in a cake)
vigasz|n|consolation
tanácsadói|adj|advisory
segéd|n|assistant
szerkesztőség|n|editorial office
pimasz|adj|cheeky
szemtelen|adj|cheeky
bérgyilkos|n|hired killer
hajtómű|n|engine (of an aircraft)
derült|adj|clear; cloudless
elvállal|v|to take on; to accept (a job)
távolít|v|to move (something) away
hónapos|adj|… months old; lasting … months
képzeletbeli|adj|imaginary
lázas|adj|feverish
hibátlan|adj|flawless
utólag|adv|afterwards; in hindsight
berak|v|to put in; to load
dán|adj|Danish
keverék|n|mixture
élvezetes|adj|enjoyable
hírszerzés|n|intelligence (spying)
sín|n|rail
kereső|n|search engine; earner
szemetes|n|rubbish bin; trash can; dustman; garbage collector
`;
