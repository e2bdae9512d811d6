export default `
tehetségtelen|adj|untalented
sipirc|interj|[informal] shoo; [informal] off you go
egyke|n|only child
kirepül|v|to fly out {valahonnan}; to leave the nest
zsoké|n|jockey
kos|n|ram
derűs|adj|cheerful; clear (of the sky)
váltó|n|gearbox; transmission; relay race; points (on a railway); bill of exchange
fos|n|[vulgar] shit
irgalom|n|mercy
szójáték|n|pun; word game
szeretkezés|n|lovemaking
kávés|adj|coffee; coffee-flavoured
gyújtogató|n|arsonist
csíny|n|prank
csimpánz|n|chimpanzee
lökdös|v|to jostle; to keep pushing
hajsza|n|chase; rush
kapszula|n|capsule
álomszuszék|n|sleepyhead
kakukk|n|cuckoo
mandarin|n|tangerine; mandarin
elveszteget|v|to waste; to squander
sekélyes|adj|shallow (of thought)
sejtelem|n|inkling
bürokrácia|n|bureaucracy
jelenés|n|apparition
legénybúcsú|n|stag party; bachelor party
fészer|n|shed
üreges|adj|hollow
nászutas|n|honeymooner
szellőző|n|air vent
nyomtalan|adj|leaving no trace
összecsapás|n|clash
belégzés|n|inhalation
társas|adj|social; joint
bogaras|adj|eccentric
eldugul|v|to get blocked
turnézik|v|to tour
bocsánatkérő|adj|apologetic
befele|adv|[informal] inwards
muri|n|[informal] party; [informal] bash
bemondó|n|announcer
külsős|n|freelancer; outside worker
szexualitás|n|sexuality
másnaposság|n|hangover
múltbeli|adj|past
zsaroló|n|blackmailer
reflex|n|reflex
kormányos|n|helmsman
sonkás|adj|with ham
lovaglás|n|horse riding
kiszív|v|to suck out; to bleach (of the sun)
gyötrelem|n|torment
kijuttat|v|to get (someone or something) out {valahonnan}
egyenrangú|adj|equal (in rank) {valakivel}
zálog|n|pledge; pawn; forfeit
licit|n|bid; bidding
alkoholos|adj|alcoholic (containing alcohol)
groteszk|adj|grotesque
vadbarom|n|[vulgar] moron
bárónő|n|baroness
mélységesen|adv|deeply
haragos|adj|angry
osztályvezető|n|head of department
vezérkar|n|general staff
harapnivaló|n|bite to eat; snack
fűződő|adj|attached {valamihez}; connected {valamihez}
engedetlen|adj|disobedient
jámbor|adj|meek; pious
muzsika|n|music
hörcsög|n|hamster
félreeső|adj|out-of-the-way
kerekes|adj|wheeled
fertőtlenítő|n|disinfectant
tízmillió|num|ten million
halasztás|n|postponement; deferral
fojtogatás|n|strangling
karizmatikus|adj|charismatic
vádemelés|n|indictment
csapatjátékos|n|team player
ostor|n|whip
őstehetség|n|natural talent
hadvezér|n|military leader; commander
facér|adj|[informal] unattached
találékony|adj|inventive; resourceful
szétszóródik|v|to scatter; to be dispersed
főcím|n|headline; opening credits
fogadtatás|n|reception; welcome
piskóta|n|sponge cake
nyaraló|n|holiday home; vacation home; holidaymaker
maradás|n|staying
hegymászó|n|mountaineer
illetéktelen|adj|unauthorised; unauthorized
céh|n|guild
hisztis|adj|[informal] hysterical; [informal] whiny
túlsúlyos|adj|overweight
gyagyás|adj|[informal] daft
előjel|n|omen; sign (plus or minus)
fogtündér|n|tooth fairy
hektár|n|hectare
lentebb|adv|further down
kisstílű|adj|petty; small-time
milícia|n|militia
kelta|adj|Celtic
boltos|n|shopkeeper
letér|v|to turn off (a road) {valamiről}
tápláló|adj|nourishing
nyolcszor|adv|eight times
gyorsaság|n|speed; quickness
zárlat|n|short circuit; lockdown
záró|adj|closing; final
hallható|adj|audible
alkímia|n|alchemy
légvédelmi|adj|anti-aircraft
márvány|n|marble
nyugtalanság|n|restlessness; unease
diszkréció|n|discretion
adottság|n|aptitude; natural feature
leányzó|n|lass
tengernagy|n|admiral
kesztyűtartó|n|glove compartment
import|n|import
tanúvédelem|n|witness protection
kiváltságos|adj|privileged
dicséretes|adj|commendable
udvariatlanság|n|rudeness
dilemma|n|dilemma
életfogytig|adv|for life
báj|n|charm
óramű|n|clockwork
békesség|n|peace; tranquillity
hírlik|v|to be rumoured
rosszkedvű|adj|in a bad mood
muris|adj|[informal] funny
kincses|adj|rich in treasure
villámlás|n|lightning
spirál|n|spiral; coil
kuncsaft|n|[informal] customer
anarchia|n|anarchy
híven|adv|faithfully
humorista|n|comedian
midőn|conj|[dated] when
szálka|n|splinter; fishbone
landolás|n|landing
agytröszt|n|think tank
elosztó|n|distributor; extension socket
dús|adj|rich {valamiben}; lush
megfizethetetlen|adj|unaffordable; priceless
zátony|n|reef; sandbank
kósza|adj|stray
lekötelez|v|to oblige (by a favour)
leereszkedő|adj|condescending
megterhelő|adj|burdensome; taxing
leírhatatlan|adj|indescribable
negyedéves|adj|quarterly; fourth-year
szerelvény|n|train (the set of carriages); fitting
kaptár|n|beehive
ipse|n|[informal] bloke
kölök|n|[informal] kid
papnő|n|priestess
ódivatú|adj|old-fashioned
humanitárius|adj|humanitarian
emberfeletti|adj|superhuman
tonnás|adj|weighing … tonnes
elszenved|v|to suffer; to endure
tehetségkutató|n|talent show
nagyágyú|n|[informal] big shot
mamlasz|n|[informal] simpleton
kókusz|n|coconut
higany|n|mercury
méhecske|n|little bee
tollas|adj|feathered
kapucnis|adj|hooded
elfúj|v|to blow out; to blow away
eretnek|n|heretic
bézs|adj|beige
jeles|adj|excellent (the top school mark); notable
balszerencsés|adj|unlucky
enyhítő|adj|mitigating; soothing
idehív|v|to call here
étkezde|n|canteen; diner
útmutatás|n|guidance
kereszténység|n|Christianity
halkít|v|to turn down (sound)
kenguru|n|kangaroo
gombás|adj|with mushrooms; fungal
zabos|adj|[informal] angry
veszedelmes|adj|perilous
esetlen|adj|awkward; clumsy
csatamező|n|battlefield
volán|n|steering wheel
meddő|adj|infertile; fruitless
tücsök|n|cricket (the insect)
kollektív|adj|collective
hárpia|n|shrew; harpy
rakat|n|[informal] load; heap
feledékeny|adj|forgetful
adu|n|trump
petíció|n|petition
leköt|v|to tie down; to hold (attention); to book
negyvenes|adj|number forty; in one's forties; the forties (with évek)
kimozdul|v|to get out (of the house); to shift
úgymint|conj|namely; such as
ősember|n|prehistoric man; caveman
elmebaj|n|insanity
kiárusítás|n|clearance sale
belefut|v|to run into {valakibe/valamibe}
harcművészet|n|martial art
gúnyos|adj|mocking; sarcastic
szöszi|n|[informal] blondie
vétek|n|sin; wrong
istenség|n|deity
agár|n|greyhound
átsüt|v|to cook through; to shine through {valamin}
gyávaság|n|cowardice
mocsadék|n|[vulgar] scum
fránya|adj|[informal] darned
különítmény|n|detachment; squad
simlis|adj|[informal] shady
nevezetű|adj|named; called
pajzán|adj|saucy
belátás|n|discretion; insight
hiszékeny|adj|gullible
akciós|adj|on special offer; on sale
tojásos|adj|with egg
válogatott|n|national team
hullámhossz|n|wavelength
párzás|n|mating
zendülés|n|mutiny; riot
együttérző|adj|sympathetic; compassionate
pumpa|n|pump
kristálytiszta|adj|crystal clear
kilencszer|adv|nine times
idehaza|adv|here at home
lóhát|n|horseback
viasz|n|wax
aprólékos|adj|meticulous
csapatvezető|n|team leader
ütődött|adj|bruised (of fruit); [informal] daft
levadászik|v|to hunt down
pszichikai|adj|psychological
jelöletlen|adj|unmarked
harcmező|n|battlefield
jázmin|n|jasmine
keringő|n|waltz
pufi|adj|[informal] chubby
egyezkedik|v|to bargain {valakivel}; to negotiate {valakivel}
tábornagy|n|field marshal
provokál|v|to provoke
prűd|adj|prudish
fényűző|adj|luxurious
sáska|n|locust
hasadék|n|crevice; cleft
tornász|n|gymnast
fegyverkereskedő|n|arms dealer
elsiet|v|to hurry off; to rush (something)
ékkő|n|gem
máskorra|adv|for another time
középsuli|n|[informal] secondary school; [informal] high school
gyógyítás|n|healing; cure
bemetszés|n|incision
anarchista|n|anarchist
cirkáló|n|cruiser
árulkodik|v|to tell tales {valakire}; to be telling {valamiről}
kütyü|n|[informal] gadget
abszurdum|n|absurdity
forgás|n|rotation
táncparkett|n|dance floor
ósdi|adj|antiquated
társalog|v|to converse {valakivel}
találomra|adv|at random
suttyó|n|[informal] lout
tartalékos|n|reservist
beletartozik|v|to be included {valamibe}
áltat|v|to delude {valakit, valamivel}
atyavilág|interj|good grief
kioktat|v|to lecture (someone); to instruct
kasmír|n|cashmere
bölény|n|bison
orchidea|n|orchid
záróra|n|closing time
gyötrelmes|adj|agonising
rögzítő|n|answering machine; fastener
seggnyaló|n|[vulgar] arse-licker
rozsda|n|rust
csontvelő|n|bone marrow
mestermű|n|masterpiece
kába|adj|dazed
szórakoztatás|n|entertainment
szúrós|adj|prickly; piercing
antiszociális|adj|antisocial
statikus|adj|static
megelégedik|v|to be content {valamivel}
bagázs|n|[informal] bunch (of people)
párosítás|n|pairing; matching
hazajut|v|to get home
halandzsa|n|gibberish
visszafordít|v|to turn back (something); to reverse
főpap|n|prelate; high priest
kezeskedik|v|to vouch {valakiért/valamiért}
másoló|n|copier
bálvány|n|idol
celeb|n|[informal] celebrity
elijeszt|v|to scare away
randa|adj|[informal] ugly
ártalom|n|harm
kaszkadőr|n|stunt performer
bepötyög|v|[informal] to type in
megközelítőleg|adv|approximately
elfertőződik|v|to become infected
karátos|adj|of … carats
gyászos|adj|mournful; dismal
púpos|adj|hunchbacked; heaped
pattanás|n|pimple; spot
takaros|adj|neat; trim
fecsegés|n|chatter
ürülék|n|excrement
aratás|n|harvest (of grain)
helyezkedik|v|to position oneself
botanikus|n|botanist
félhold|n|crescent; half moon
csapatkapitány|n|team captain
áramütés|n|electric shock
csókolózás|n|kissing
kuncog|v|to chuckle; to giggle
traumatikus|adj|traumatic
focicsapat|n|football team; soccer team
megnevettet|v|to make laugh
sziklaszilárd|adj|rock-solid
maffiózó|n|mobster
nemkívánatos|adj|undesirable
közkedvelt|adj|popular
jelmezes|adj|in costume; fancy-dress
megbeszélnivaló|n|something to discuss
karbantartás|n|maintenance
bambusz|n|bamboo
kirohan|v|to rush out {valahonnan}
befuccsol|v|[informal] to flop
munkaügy|n|labour affairs
rendőrautó|n|police car
kicsikar|v|to extort {valamit, valakitől/valakiből}; to wring out of
rendíthetetlen|adj|unshakeable
gimnazista|n|grammar school pupil; high school student
sejtés|n|hunch; conjecture
előőrs|n|outpost; advance guard
ledob|v|to throw down; to drop
bivaly|n|buffalo
akvárium|n|aquarium
viktoriánus|adj|Victorian
szakadás|n|tear; rupture; split
műalkotás|n|work of art
megvesztegetés|n|bribery
létszám|n|number of people; headcount
szarakodik|v|[vulgar] to piss about
vízálló|adj|waterproof
gyártmány|n|product; make
nincstelen|adj|destitute
vadidegen|n|total stranger
tradíció|n|tradition
kóstoló|n|tasting; sample (of food)
felmentés|n|acquittal; exemption; dismissal
halas|adj|with fish
nehézsúlyú|adj|heavyweight
ráébred|v|to realise {valamire}; to realize {valamire}
szilikon|n|silicone
hangmérnök|n|sound engineer
leánykori|adj|maiden (of a name)
balerina|n|ballerina
piál|v|[informal] to booze
moccan|v|to stir; to budge
vakond|n|mole (the animal)
rendőrnő|n|policewoman
dühítő|adj|infuriating
szívtipró|n|heartbreaker
sikló|n|grass snake; funicular
íródik|v|to be written
pohárköszöntő|n|toast (a speech)
tanácstalan|adj|at a loss; puzzled
mikroszkóp|n|microscope
fellépő|n|performer
félnótás|adj|[informal] half-witted
felfegyverzett|adj|armed
felfegyverez|v|to arm
gladiátor|n|gladiator
prémium|n|bonus; premium
felindulás|n|agitation; passion
bejárónő|n|cleaning woman
agyag|n|clay
albán|adj|Albanian
nyálkás|adj|slimy
ragályos|adj|contagious
fogan|v|to be conceived
harmadikos|n|third-year pupil; third grader
telefonáló|n|caller
egymilliárd|num|one billion
kvíz|n|quiz
túlbuzgó|adj|overzealous
cafat|n|shred
fegyőr|n|prison guard
csacsi|n|little donkey; [informal] silly
muskétás|n|musketeer
ráesik|v|to fall onto {valakire/valamire}
flótás|n|[informal] wretch
optikai|adj|optical
lavina|n|avalanche
liheg|v|to pant
ilyenfajta|adj|of this kind
szezám|n|sesame
üzletasszony|n|businesswoman
hajónapló|n|ship's log
matematikus|n|mathematician
folyópart|n|riverbank
frusztrált|adj|frustrated
frusztrál|v|to frustrate
erősítő|n|amplifier; tonic
mesebeli|adj|fairy-tale
kenet|n|smear; unction
klíma|n|climate; air conditioning
múlás|n|passing (of time)
hiúság|n|vanity
alt|n|alto
infarktus|n|heart attack
kusza|adj|tangled; confused
részmunkaidő|n|part-time work
okkult|adj|occult
színészkedik|v|to act; to put on an act
kurázsi|n|[informal] pluck
mozgássérült|adj|physically disabled
ingatlanos|n|[informal] estate agent; [informal] realtor
kopó|n|hound; [informal] sleuth
hadviselés|n|warfare
akasztás|n|hanging
futólag|adv|in passing; briefly
előrelátó|adj|far-sighted; provident
emberség|n|humanity; decency
csodagyerek|n|child prodigy
fülbemászó|adj|catchy
szétszórt|adj|scattered; absent-minded
szétszór|v|to scatter
járőrözik|v|to patrol
rágcsáló|n|rodent
genetikus|adj|genetic
klotyó|n|[informal] loo
csatabárd|n|battleaxe; hatchet
evakuál|v|to evacuate
kupleráj|n|[informal] brothel; [informal] mess
orgyilkos|n|assassin
herpesz|n|herpes; cold sore
vadnyugat|n|Wild West
felfegyverkezik|v|to arm oneself {valamivel}
megígértet|v|to make someone promise {valakivel}
főparancsnokság|n|high command
holdfényes|adj|moonlit
magabiztosság|n|self-confidence
komolytalan|adj|frivolous; not serious
pojáca|n|buffoon
kabinet|n|cabinet (of ministers)
véges|adj|finite
perzselő|adj|scorching
cseresznyés|adj|with cherries
látványosság|n|sight; attraction
tengerészgyalogság|n|marines
fikció|n|fiction
bőg|v|to bellow; to moo; [informal] to bawl
biciklizés|n|cycling
orrszarvú|n|rhinoceros
egyidős|adj|of the same age {valakivel}
hegedűs|n|violinist; fiddler
bedöglik|v|[informal] to conk out
kiszáradás|n|dehydration; drying out
nőgyógyász|n|gynaecologist; gynecologist
henceg|v|to brag {valamivel}
sajog|v|to throb; to ache
skandináv|adj|Scandinavian
kártyás|adj|by card
smárol|v|[informal] to snog; [informal] to make out
millennium|n|millennium
agyalágyult|adj|[informal] soft in the head
mérce|n|standard; yardstick
kalandos|adj|adventurous
szakorvos|n|specialist (a doctor)
feneketlen|adj|bottomless
egyáltalában|adv|at all
nevetség|n|ridicule; laughing stock
háziúr|n|landlord
gyönge|adj|weak
bamba|adj|dim; vacant
rühes|adj|mangy
csipesz|n|clothes peg; clothespin; tweezers
tökéletlen|adj|imperfect
istenkáromlás|n|blasphemy
kajás|adj|[informal] hungry
katéter|n|catheter
közvetítés|n|broadcast; mediation
orákulum|n|oracle
szabi|n|[informal] leave (from work)
öntudatlan|adj|unconscious
törzsvendég|n|regular (a customer)
konok|adj|obstinate
kéret|v|to send for
zeng|v|to resound
remekmű|n|masterpiece
lefektet|v|to put to bed; to lay down
kozmosz|n|cosmos
őrjítő|adj|maddening
vandalizmus|n|vandalism
akaratos|adj|wilful
optimális|adj|optimal
felfele|adv|[informal] upwards
vezérlés|n|control (of a machine)
kráter|n|crater
hallatlan|adj|unheard-of; outrageous
szerelés|n|fitting; repair work; [informal] outfit
felkutat|v|to track down
habos|adj|frothy; with whipped cream
angyalka|n|little angel
immáron|adv|[formal] by now
pofonegyszerű|adj|[informal] dead easy
fitt|adj|fit
megrázkódtatás|n|shock; upheaval
befolyásolható|adj|easily influenced
`;
