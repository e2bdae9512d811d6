export default `
ügyetlen|adj|clumsy
bevet|v|to deploy; to make (a bed); to sow
tizedes|n|corporal; decimal
pénisz|n|penis
tömeges|adj|mass
hozzá|prefix|to; in addition (hozzáad, hozzászól)
kinti|adj|outside; outdoor
jótékony|adj|charitable; beneficial
kellős|adj|very (in the very middle)
eldug|v|to hide; to tuck away
összetörik|v|to shatter; to get smashed
világít|v|to give light; to shine
piszkál|v|to poke; to pick on
emészt|v|to digest
felépít|v|to build up; to erect
segítőkész|adj|helpful
avagy|conj|[formal] or
nyolcas|adj|number eight
lecsap|v|to slam down; to swoop {valakire/valamire}; to strike (of lightning)
termelő|n|producer; grower
reszket|v|to shiver
másfajta|pron|a different kind of
ürügy|n|pretext
középiskolás|n|secondary school pupil; high school student
baktérium|n|bacterium
életforma|n|way of life
kötés|n|bandage; knitting; binding (of a book)
odalenn|adv|down there
tűnődik|v|to ponder {valamin}; to wonder
kívánatos|adj|desirable
elolvad|v|to melt away
megfagy|v|to freeze (solid)
sztrájk|n|strike (by workers)
égbolt|n|sky
sorozatgyilkos|n|serial killer
közbejön|v|to come up (unexpectedly)
délben|adv|at noon
selyem|n|silk
mezőgazdaság|n|agriculture
udvariatlan|adj|impolite
feltéve|conj|provided (feltéve, hogy: provided that)
fenti|adj|above; above-mentioned
rideg|adj|cold (in manner); bleak
pelenka|n|nappy; diaper
odanéz|v|to look over there
hatol|v|to penetrate
elszalad|v|to run off
póráz|n|lead (for a dog); leash
büfé|n|snack bar
weboldal|n|web page; website
ábra|n|figure; diagram
minimum|n|minimum
kóbor|adj|stray
fényképész|n|photographer
lemerül|v|to run flat (of a battery); to dive
azonkívül|adv|besides
semleges|adj|neutral
kupa|n|cup (a trophy)
kiskutya|n|puppy
varázsol|v|to conjure; to do magic
nyugtat|v|to soothe; to calm
takarító|n|cleaner
hajtogat|v|to fold; to keep repeating
fölötte|pron|above him, her or it
sikertelen|adj|unsuccessful
élelem|n|food; provisions
kényszer|n|compulsion
híradó|n|news programme
előléptetés|n|promotion
hízelgő|adj|flattering
gyík|n|lizard
cigány|adj|Gypsy; Roma (roma is the neutral word)
önvédelem|n|self-defence; self-defense
övék|pron|theirs
mulat|v|to have a good time; to be amused {valamin}
limonádé|n|lemonade
optimista|adj|optimistic
trauma|n|trauma
csípő|n|hip
kong|v|to ring hollow; to toll
dallam|n|melody
szőr|n|body hair; fur
mögül|postp|from behind
legény|n|lad; young man
reggelente|adv|in the mornings
atyaég|interj|good heavens
fedezék|n|cover (from attack); shelter
ököl|n|fist
tinta|n|ink
ugyebár|part|isn't that so?
úgyse|adv|not anyway; not in any case
sürget|v|to urge; to hurry (someone)
megrémül|v|to be terrified; to take fright
mars|interj|[informal] get out; [informal] off with you
térdel|v|to kneel
tetovál|v|to tattoo
kifejezetten|adv|expressly; decidedly; specifically
kolostor|n|monastery
pára|n|vapour; mist
antik|adj|antique
főképp|adv|mainly
ketyeg|v|to tick
hősies|adj|heroic
kicsúszik|v|to slip out {valamiből}
tavasszal|adv|in spring
felszállás|n|take-off; boarding
lefizet|v|to bribe; to pay (a sum) in full
helyszínelő|n|crime scene investigator
kering|v|to circulate; to orbit
beindít|v|to start up (something); to launch
beképzelt|adj|conceited
éjjeli|adj|night; nightly
foglalkoztat|v|to employ; to preoccupy
nagyfiú|n|big boy
áldoz|v|to sacrifice; to devote {valamit, valamire}
igyekezik|v|to try hard {-ni}; to endeavour {-ni}
felhajtás|n|fuss; turn-up (of trousers)
diagnózis|n|diagnosis
pizsama|n|pyjamas
beteges|adj|sickly; morbid
birkózik|v|to wrestle {valakivel/valamivel}
integet|v|to wave (repeatedly) {valakinek}
elszabadul|v|to break loose; to get out of control
verekedés|n|fight; brawl
megvall|v|to confess
gyöngy|n|pearl; bead
kitöröl|v|to erase; to wipe out
összezavarodik|v|to get confused
továbbít|v|to forward
akaszt|v|to hang (something)
evez|v|to row
zsarol|v|to blackmail
kilences|adj|number nine
akcentus|n|accent (foreign)
eltörik|v|to break; to snap
manó|n|elf
megszüntet|v|to abolish; to put an end to
kényes|adj|delicate; fussy {valamire}
szerves|adj|organic
ebédlő|n|dining room
takarítás|n|cleaning
átkel|v|to cross (a river or road) {valamin}
franciául|adv|in French
lakat|n|padlock
áthelyez|v|to transfer; to relocate
bűz|n|stench
gömb|n|sphere
létezés|n|existence
vezérel|v|to control; to guide
esténként|adv|in the evenings
falat|n|bite; mouthful
ütő|n|racket; bat; club (in golf)
sav|n|acid
cserkész|n|scout (a boy or girl)
vitamin|n|vitamin
grillez|v|to grill
naptár|n|calendar
koordináta|n|coordinate
sógornő|n|sister-in-law
tízes|adj|number ten
betörő|n|burglar
futball|n|football; soccer
sugár|n|ray; radius
briliáns|adj|brilliant
képeslap|n|postcard
gondatlan|adj|negligent
örökkévalóság|n|eternity
sújt|v|to strike; to afflict
csiga|n|snail
technikus|n|technician
tökfej|n|[informal] blockhead
megnyugtató|adj|reassuring; soothing
parancsnokság|n|headquarters; command
pletykál|v|to gossip {valakiről/valamiről}
mente|n|area along (a river or border); [dated] braided fur-lined coat
gyalogos|n|pedestrian
érvénytelen|adj|invalid
pardon|interj|pardon me
kézi|adj|manual; hand
kiütés|n|rash (on the skin); knockout
felül|v|to sit up; to get on (a horse or bike) {valamire}
cseng|v|to ring; to chime
megvág|v|to cut (oneself or something)
érem|n|medal
télen|adv|in winter
blöfföl|v|to bluff
rugó|n|spring (a coil)
csillog|v|to glitter
daganat|n|tumour; swelling
tini|n|[informal] teenager
dolgozat|n|written test; essay
mosoda|n|laundry
szörnyűség|n|horror; terrible thing
delfin|n|dolphin
légkondi|n|[informal] air conditioning
utolér|v|to catch up with
megtör|v|to break (a silence or a will); to crush
szökevény|n|fugitive; runaway
fedél|n|lid; cover; roof
narancslé|n|orange juice
sáros|adj|muddy
kollégium|n|hall of residence; dormitory
hátralevő|adj|remaining
prosti|n|[informal] prostitute
nyomasztó|adj|oppressive
fennmarad|v|to survive; to stay up
vezetőség|n|management
belevág|v|to cut into {valamibe}; to embark on {valamibe}
jópofa|adj|[informal] funny
koldus|n|beggar
megdöglik|v|to die (of an animal); [vulgar] to croak (of a person)
olt|v|to extinguish; to vaccinate
hab|n|foam; whipped cream
alvilág|n|underworld
helyénvaló|adj|appropriate; proper
híresség|n|celebrity
rúzs|n|lipstick
szabályoz|v|to regulate
közti|adj|between; among
feltör|v|to break open; to crack (a code); to well up
iskolás|n|schoolchild
kiejt|v|to pronounce; to let fall
halottkém|n|coroner
közelgő|adj|approaching
gyülekezik|v|to assemble; to congregate
mázli|n|[informal] luck; [informal] fluke
elsüllyed|v|to sink; to go down
lazac|n|salmon
gyengéd|adj|tender; gentle
lehetőleg|adv|if possible
hátborzongató|adj|spine-chilling; creepy
emberrablás|n|kidnapping
töltény|n|cartridge; round (of ammunition)
megtelik|v|to fill up; to become full
kezelhető|adj|manageable; treatable
szeg|v|to hem; to break (one's word)
vasútállomás|n|railway station; train station
szükségszerűen|adv|necessarily
rendszerint|adv|as a rule
elvérzik|v|to bleed to death
fehérnemű|n|underwear
külpolitikai|adj|foreign-policy
odafenn|adv|up there
közlegény|n|private (soldier)
sérteget|v|to keep insulting
fagyos|adj|frosty
fészek|n|nest
kétséges|adj|doubtful
előléptet|v|to promote
finanszíroz|v|to finance
gyászol|v|to mourn
átverés|n|[informal] con; [informal] scam
flotta|n|fleet
fillér|n|fillér (a hundredth of a forint, no longer in use)
napsugár|n|sunbeam
vidéken|adv|in the countryside
buborék|n|bubble
oktat|v|to teach; to instruct
tréfál|v|to jest; to joke
költészet|n|poetry
tarkó|n|back of the head; nape
megaláz|v|to humiliate
zsinór|n|cord
száműz|v|to exile; to banish
nyavalyás|adj|[informal] wretched; [informal] lousy
irigy|adj|envious {valakire}
mesés|adj|fabulous
mellékes|adj|incidental; unimportant
vadonatúj|adj|brand new
adatik|v|to be granted
ellenszer|n|antidote; remedy
befejezetlen|adj|unfinished
tok|n|case; holder
összegyűlik|v|to gather; to assemble
szingli|adj|[informal] single (without a partner)
lebeszél|v|to talk (someone) out of {valakit, valamiről}
elgondolkodik|v|to reflect {valamin}; to stop to think
burgonya|n|potato
bevetés|n|mission (military); deployment
matrac|n|mattress
napnyugta|n|sunset
csodálat|n|admiration
tapad|v|to stick {valamihez/valamire}; to adhere {valamihez}
sarki|adj|on the corner; polar
cetli|n|[informal] slip of paper
gén|n|gene
hiányol|v|to miss; to find lacking
hétvégi|adj|weekend
délnyugat|n|south-west
együttérzés|n|sympathy
korrupció|n|corruption
elmebeteg|adj|insane; mentally ill
birtokol|v|to own; to possess
viszket|v|to itch
bűvész|n|magician
szopik|v|to suckle; [vulgar] to suck
csitt|interj|hush
ötször|adv|five times
fülbevaló|n|earring
pogány|adj|pagan
hékás|interj|[informal] hey you
megépít|v|to build (to completion)
félbeszakít|v|to interrupt
kémiai|adj|chemical
rág|v|to chew
naplemente|n|sunset
marhaság|n|[informal] nonsense
megszakít|v|to break off; to cut off
nyereg|n|saddle
hihető|adj|believable
segítő|n|helper
műt|v|to operate on
számítógépes|adj|computer; computerised
apropó|interj|by the way
lenyomoz|v|to track down; to trace
fejsze|n|axe
piramis|n|pyramid
megmenekül|v|to escape {valamitől}; to be saved {valamitől}
mulatság|n|party; amusement
szennyes|n|dirty laundry
cselekedet|n|deed; act
sirály|n|gull
háztömb|n|block (of houses)
megközelít|v|to approach; to get near
kritizál|v|to criticise; to find fault with
betörés|n|burglary; break-in
görög|n|Greek (the language, or a person)
leszokik|v|to give up (a habit) {valamiről}
mikorra|adv|by when; for when
megráz|v|to shake; to shock
dilis|adj|[informal] crazy; [informal] nuts
plafon|n|ceiling
tömb|n|block
tudatlan|adj|ignorant
felbérel|v|to hire (for a crime)
északnyugat|n|north-west
lószar|n|[vulgar] horseshit; [vulgar] bullshit
zeneszerző|n|composer
konténer|n|container; skip
mogorva|adj|sullen
joghurt|n|yoghurt
kinevez|v|to appoint {valakit, valaminek/valamivé}
csoportos|adj|group
galaxis|n|galaxy
befektet|v|to invest {valamit, valamibe}
filozófia|n|philosophy
ókori|adj|ancient
befogad|v|to take in; to admit
szinkron|n|dubbing; sync
gyógyszerész|n|pharmacist
szélhámos|n|swindler; con man
égő|adj|burning; [informal] embarrassing
megun|v|to get tired of
gyász|n|mourning
mihelyt|conj|as soon as
akárhányszor|adv|however many times; whenever
ünnepi|adj|festive
vés|v|to chisel; to engrave
kiürít|v|to empty (something)
százas|adj|number one hundred
kakaó|n|cocoa
beljebb|adv|further in
azáltal|adv|thereby
csupasz|adj|bare
kiborul|v|to spill; [informal] to get very upset
jéghideg|adj|ice-cold
távolabb|adv|further away {valamitől}
ketté|adv|in two
feltehetőleg|adv|presumably
kertész|n|gardener
megbízhatatlan|adj|unreliable
valósággal|adv|practically; positively
kiég|v|to burn out
punci|n|[vulgar] pussy
újrakezd|v|to start again
elnevez|v|to name {valakit/valamit, valaminek}; to name after {valakit/valamit, valakiről}
dobál|v|to throw about
nézeget|v|to browse; to keep looking at
gyengélkedő|n|sickbay
fogó|n|pliers
mez|n|shirt (of a sports team)
kétféle|adj|two kinds of
kabin|n|cabin; cubicle
bevásárlóközpont|n|shopping centre; mall
idelent|adv|down here
szagol|v|to smell; to sniff
tetoválás|n|tattoo
narancssárga|adj|orange (the colour)
blúz|n|blouse
átjáró|n|passage; crossing; gateway
megtisztelő|adj|flattering; being an honour
továbblép|v|to move on
lektorál|v|to review (a manuscript); to copy-edit
mászkál|v|to crawl about; [informal] to wander about
pesszimista|adj|pessimistic
séf|n|chef
portás|n|porter; receptionist
bőséges|adj|plentiful
kikérdez|v|to question; to quiz
megfejt|v|to decipher; to solve
fáradtság|n|tiredness
fenyegetőzik|v|to make threats
katonaság|n|army; military service
untat|v|to bore
tapos|v|to trample; to tread
izmos|adj|muscular
krokodil|n|crocodile
kalauz|n|conductor (on a train); guide
tetthely|n|scene of the crime
dzseki|n|jacket
szellő|n|breeze
tonhal|n|tuna
szökés|n|escape
ítélkezik|v|to pass judgement {valaki felett}
jóga|n|yoga
másnapos|adj|hungover
mentes|adj|free from {valamitől}; exempt {valami alól}
mozdulatlan|adj|motionless
magánügy|n|private matter
elköszön|v|to say goodbye (on leaving) {valakitől}
kielégítő|adj|satisfactory
behatolás|n|intrusion; penetration
tengerészet|n|navy
pusztítás|n|destruction; devastation
döglik|v|to die (of animals); [informal] to laze
megetet|v|to feed; to give a meal to
kiír|v|to write out; to display
főiskolai|adj|college
őszi|adj|autumn
admirális|n|admiral
összefog|v|to join forces {valakivel}; to hold together
hozzátartozik|v|to be part of {valamihez}; to belong to {valamihez}
elégedetlen|adj|dissatisfied {valakivel/valamivel}
húszas|adj|number twenty; in one's twenties; the twenties (with évek)
végzős|n|final-year student; senior
integrál|v|to integrate {valamit, valamibe}
csontváz|n|skeleton
örömteli|adj|joyful
zsebkendő|n|handkerchief; tissue
páran|num|a few (people)
merít|v|to scoop; to draw (strength or ideas) {valamiből}; to dip {valamit, valamibe}
illusztrál|v|to illustrate
előz|v|to overtake
egyszeri|adj|single; one-off
bandita|n|bandit
címke|n|label
kivizsgál|v|to investigate; to examine (fully)
elhallgat|v|to fall silent; to withhold
megtakarít|v|to save up
pali|n|[informal] guy; [informal] sucker
beragad|v|to get stuck; to jam
török|adj|Turkish
éneklés|n|singing
vándorol|v|to wander; to migrate
alkalmazkodik|v|to adapt {valakihez/valamihez}
lakoma|n|feast
szülés|n|childbirth; delivery
halkan|adv|quietly; softly
irt|v|to eradicate; to clear (weeds)
munkanélküliség|n|unemployment
kínzás|n|torture
báb|n|puppet
rémisztő|adj|frightening
szellemes|adj|witty
elismert|adj|recognised
szabálytalan|adj|irregular; against the rules
zakó|n|jacket (of a suit)
dicséret|n|praise
kitűz|v|to pin on; to hoist (a flag); to set (a date)
kezdeti|adj|initial
elénekel|v|to sing (a whole song)
jégkrém|n|ice cream (packaged); ice lolly; popsicle
mágneses|adj|magnetic
ellenvetés|n|objection
gyullad|v|to catch fire; to become inflamed
rejtvény|n|puzzle
fúr|v|to drill; to bore
megcsúszik|v|to slip
táplálkozik|v|to eat; to feed on {valamivel}
hentes|n|butcher
influenza|n|flu
ragaszt|v|to glue; to stick
kisétál|v|to walk out {valahonnan}
kötöz|v|to tie; to bandage
megemlékezés|n|commemoration
motoros|n|motorcyclist; biker
percenként|adv|every minute; per minute
szóbeszéd|n|rumour; rumor; hearsay
holló|n|raven
ömlik|v|to pour; to gush
közismert|adj|widely known
kendő|n|headscarf; cloth
házelnök|n|Speaker (of parliament)
ápolónő|n|nurse (a woman)
kölcsönvesz|v|to borrow {valamit, valakitől}
hanyag|adj|careless
ír|adj|Irish
tejszín|n|cream (from milk)
sebaj|interj|never mind
megható|adj|touching; moving
váza|n|vase
visszavesz|v|to take back; to re-employ
újabban|adv|lately
játszma|n|game (of chess or cards); set (in tennis)
ücsörög|v|to sit about idly
lakatlan|adj|uninhabited
napsütés|n|sunshine
kézírás|n|handwriting
szégyenkezik|v|to feel ashamed
priusz|n|[informal] criminal record
bűnözés|n|crime (in general)
pulcsi|n|[informal] jumper; [informal] sweater
máshová|adv|to somewhere else
jé|interj|gosh; look at that
tőr|n|dagger; foil (in fencing)
polgárháború|n|civil war
gyorsít|v|to speed up
csini|adj|[informal] pretty
felvidít|v|to cheer (someone) up
áttörés|n|breakthrough
gyötör|v|to torment
idegenvezető|n|tour guide
ezelőtti|adj|of … ago; previous
sántikál|v|to limp along
forradalmi|adj|revolutionary
viszonoz|v|to reciprocate; to return (a favour)
azonosító|n|identifier; ID
lábadozik|v|to convalesce
olyankor|adv|at such times
összekever|v|to mix up {valamit, valamivel}
operáció|n|operation (surgical)
sohase|adv|never
vegyes|adj|mixed
szuperhős|n|superhero
szeszélyes|adj|capricious
reklámoz|v|to advertise; to promote
rátesz|v|to put on top {valamit, valamire}
átlátszó|adj|transparent
bejegyzés|n|entry (in a register); post
protokoll|n|protocol
írásban|adv|in writing
lábujj|n|toe
fogadó|n|inn
álarc|n|mask
büntetlen|adj|with no criminal record; unpunished
beáll|v|to pull in {valahova}; to join (a queue or team) {valahova}; to set in
hegység|n|mountain range
szúnyog|n|mosquito
varjú|n|crow
kikísér|v|to see out; to see off
gyengélkedik|v|to be unwell
tízszer|adv|ten times
korlátlan|adj|unlimited
gondoz|v|to look after; to tend
körözés|n|warrant; wanted notice; circling
tanulmányi|adj|academic; of studies
haza|prefix|home (hazamegy, hazahoz)
beír|v|to write in; to type in
lakhely|n|place of residence
balett|n|ballet
tombol|v|to rage
alkalmi|adj|occasional; casual
kivon|v|to subtract {valamit, valamiből}; to withdraw
füstöl|v|to give off smoke; to smoke (meat)
jóságos|adj|kind-hearted
pörög|v|to spin; to whirl
dúl|v|to rage; to ravage
elterel|v|to divert; to distract (attention) {valamit, valamiről}
agglegény|n|bachelor
marhahús|n|beef
szalvéta|n|napkin
fagyaszt|v|to freeze (something)
skac|n|[informal] kid; guy
kápolna|n|chapel
színjáték|n|play; pretence
szamuráj|n|samurai
diétás|adj|dietary
gyülekezet|n|congregation
flörtöl|v|to flirt {valakivel}
erőd|n|fortress
pásztor|n|shepherd
zavaró|adj|disturbing; distracting
viccelődik|v|to joke around {valakivel}
mindennapos|adj|everyday; common
illetlen|adj|improper
ágyú|n|cannon
legidősebb|adj|oldest
újszülött|n|newborn baby
úgyszintén|adv|likewise
állatorvos|n|vet
háziasszony|n|housewife; hostess
hullaház|n|morgue
`;
