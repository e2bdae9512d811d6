export default `
ügyetlen|adj|clumsy
bevet|v|to deploy; to make (a bed); to sow
tömeges|adj|mass
hozzá|prefix|to; in addition (hozzáad, hozzászól)
kinti|adj|outside; outdoor
jótékony|adj|charitable; beneficial
eldug|v|to hide; to tuck away
összetörik|v|to shatter; to get smashed
világít|v|to give light; to shine
piszkál|v|to poke; to pick on
emészt|v|to digest
felépít|v|to build up; to erect
segítőkész|adj|helpful
avagy|conj|[formal] or
nyolcas|adj|number eight
reszket|v|to shiver
másfajta|pron|a different kind of
ürügy|n|pretext
középiskolás|n|secondary school pupil
baktérium|n|bacterium
életforma|n|way of life
kötés|n|bandage; knitting
odalenn|adv|down there
kívánatos|adj|desirable
elolvad|v|to melt away
megfagy|v|to freeze (solid)
sztrájk|n|strike (by workers)
égbolt|n|sky
közbejön|v|to come up (unexpectedly)
délben|adv|at noon
selyem|n|silk
mezőgazdaság|n|agriculture
udvariatlan|adj|impolite
feltéve|conj|provided (feltéve, hogy: provided that)
fenti|adj|above; above-mentioned
rideg|adj|cold (in manner); bleak
pelenka|n|nappy
hatol|v|to penetrate
elszalad|v|to run off
póráz|n|lead (for a dog)
büfé|n|snack bar
weboldal|n|web page; website
ábra|n|figure; diagram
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
kényszer|n|compulsion
híradó|n|news programme
előléptetés|n|promotion
gyík|n|lizard
cigány|adj|Gypsy; Roma (roma is the neutral word)
övék|pron|theirs
mulat|v|to have a good time; to be amused
limonádé|n|lemonade
optimista|adj|optimistic
csípő|n|hip
kong|v|to ring hollow; to toll
dallam|n|melody
szőr|n|body hair; fur
mögül|postp|from behind
legény|n|lad; young man
reggelente|adv|in the mornings
ököl|n|fist
tinta|n|ink
ugyebár|part|isn't that so?
sürget|v|to urge; to hurry (someone)
megrémül|v|to be terrified; to take fright
térdel|v|to kneel
tetovál|v|to tattoo
kolostor|n|monastery
pára|n|vapour; mist
antik|adj|antique
főképp|adv|mainly
ketyeg|v|to tick
hősies|adj|heroic
tavasszal|adv|in spring
felszállás|n|take-off; boarding
lefizet|v|to pay down; to bribe
kering|v|to circulate; to orbit
beképzelt|adj|conceited
éjjeli|adj|night; nightly
foglalkoztat|v|to employ; to preoccupy
áldoz|v|to sacrifice; to devote
igyekezik|v|to try hard; to endeavour
diagnózis|n|diagnosis
pizsama|n|pyjamas
birkózik|v|to wrestle
integet|v|to wave (repeatedly)
gyöngy|n|pearl; bead
kitöröl|v|to erase; to wipe out
továbbít|v|to forward
akaszt|v|to hang (something)
evez|v|to row
zsarol|v|to blackmail
kilences|adj|number nine
eltörik|v|to break; to snap
manó|n|elf
megszüntet|v|to abolish; to put an end to
szerves|adj|organic
ebédlő|n|dining room
takarítás|n|cleaning
átkel|v|to cross (a river or road)
franciául|adv|in French
lakat|n|padlock
áthelyez|v|to transfer; to relocate
bűz|n|stench
gömb|n|sphere
vezérel|v|to control; to guide
esténként|adv|in the evenings
falat|n|bite; mouthful
sav|n|acid
cserkész|n|scout
vitamin|n|vitamin
grillez|v|to grill
naptár|n|calendar
sógornő|n|sister-in-law
tízes|adj|number ten
betörő|n|burglar
futball|n|football
sugár|n|ray; radius
képeslap|n|postcard
gondatlan|adj|negligent
sújt|v|to strike; to afflict
csiga|n|snail
technikus|n|technician
pletykál|v|to gossip
gyalogos|n|pedestrian
érvénytelen|adj|invalid
pardon|interj|pardon me
kézi|adj|manual; hand
kiütés|n|rash; knockout
felül|v|to sit up; to get on (a horse or bike)
cseng|v|to ring; to chime
megvág|v|to cut (oneself or something)
érem|n|medal
télen|adv|in winter
blöfföl|v|to bluff
rugó|n|spring (a coil)
csillog|v|to glitter
daganat|n|tumour; swelling
dolgozat|n|written test; essay
mosoda|n|laundry
delfin|n|dolphin
légkondi|n|[informal] air conditioning
utolér|v|to catch up with
fedél|n|lid; cover; roof
narancslé|n|orange juice
sáros|adj|muddy
kollégium|n|hall of residence
nyomasztó|adj|oppressive
fennmarad|v|to survive; to stay up
vezetőség|n|management
belevág|v|to cut into; to embark on
jópofa|adj|[informal] funny
koldus|n|beggar
megdöglik|v|to die (of an animal, coarse of a person)
olt|v|to extinguish; to vaccinate
hab|n|foam; whipped cream
rúzs|n|lipstick
szabályoz|v|to regulate
iskolás|n|schoolchild
kiejt|v|to pronounce; to let fall
közelgő|adj|approaching
gyülekezik|v|to assemble; to congregate
elsüllyed|v|to sink; to go down
lazac|n|salmon
gyengéd|adj|tender; gentle
lehetőleg|adv|if possible
megtelik|v|to fill up; to become full
szeg|v|to hem; to break (one's word)
vasútállomás|n|railway station
rendszerint|adv|as a rule
elvérzik|v|to bleed to death
fehérnemű|n|underwear
odafenn|adv|up there
sérteget|v|to keep insulting
fagyos|adj|frosty
fészek|n|nest
kétséges|adj|doubtful
előléptet|v|to promote
finanszíroz|v|to finance
gyászol|v|to mourn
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
irigy|adj|envious
mellékes|adj|incidental; unimportant
vadonatúj|adj|brand new
adatik|v|to be granted
befejezetlen|adj|unfinished
tok|n|case; holder
összegyűlik|v|to gather; to assemble
lebeszél|v|to talk (someone) out of
elgondolkodik|v|to reflect; to stop to think
burgonya|n|potato
matrac|n|mattress
napnyugta|n|sunset
csodálat|n|admiration
tapad|v|to stick; to adhere
sarki|adj|on the corner; polar
cetli|n|[informal] slip of paper
gén|n|gene
hiányol|v|to miss; to find lacking
hétvégi|adj|weekend
délnyugat|n|south-west
együttérzés|n|sympathy
korrupció|n|corruption
birtokol|v|to own; to possess
viszket|v|to itch
bűvész|n|magician
szopik|v|to suckle; [vulgar] to suck
fülbevaló|n|earring
pogány|adj|pagan
megépít|v|to build (to completion)
félbeszakít|v|to interrupt
kémiai|adj|chemical
rág|v|to chew
naplemente|n|sunset
megszakít|v|to break off; to cut off
nyereg|n|saddle
hihető|adj|believable
műt|v|to operate on
fejsze|n|axe
piramis|n|pyramid
mulatság|n|party; amusement
szennyes|n|dirty laundry
cselekedet|n|deed; act
sirály|n|gull
megközelít|v|to approach; to get near
kritizál|v|to criticise; to find fault with
görög|n|Greek (the language, or a person)
leszokik|v|to give up (a habit)
megráz|v|to shake; to shock
plafon|n|ceiling
tömb|n|block
tudatlan|adj|ignorant
északnyugat|n|north-west
zeneszerző|n|composer
konténer|n|container; skip
mogorva|adj|sullen
joghurt|n|yoghurt
kinevez|v|to appoint
csoportos|adj|group
befektet|v|to invest
filozófia|n|philosophy
ókori|adj|ancient
befogad|v|to take in; to admit
szinkron|n|dubbing
gyógyszerész|n|pharmacist
megun|v|to get tired of
gyász|n|mourning
mihelyt|conj|as soon as
ünnepi|adj|festive
vés|v|to chisel; to engrave
kiürít|v|to empty (something)
százas|adj|number one hundred
kakaó|n|cocoa
azáltal|adv|thereby
csupasz|adj|bare
jéghideg|adj|ice-cold
ketté|adv|in two
feltehetőleg|adv|presumably
kertész|n|gardener
megbízhatatlan|adj|unreliable
valósággal|adv|practically; positively
kiég|v|to burn out
újrakezd|v|to start again
elnevez|v|to name; to give a name to
dobál|v|to throw about
nézeget|v|to browse; to keep looking at
fogó|n|pliers
mez|n|shirt (of a sports team)
kétféle|adj|two kinds of
bevásárlóközpont|n|shopping centre
szagol|v|to smell; to sniff
narancssárga|adj|orange (the colour)
blúz|n|blouse
lektorál|v|to review (a manuscript); to copy-edit
pesszimista|adj|pessimistic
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
dzseki|n|jacket
szellő|n|breeze
tonhal|n|tuna
jóga|n|yoga
másnapos|adj|hungover
mentes|adj|free from; exempt
mozdulatlan|adj|motionless
magánügy|n|private matter
elköszön|v|to say goodbye (on leaving)
kielégítő|adj|satisfactory
megetet|v|to feed; to give a meal to
kiír|v|to write out; to display
főiskolai|adj|college
őszi|adj|autumn
összefog|v|to join forces; to hold together
hozzátartozik|v|to be part of; to belong to
elégedetlen|adj|dissatisfied
húszas|adj|number twenty
csontváz|n|skeleton
örömteli|adj|joyful
zsebkendő|n|handkerchief; tissue
előz|v|to overtake
egyszeri|adj|single; one-off
címke|n|label
kivizsgál|v|to investigate; to examine (fully)
elhallgat|v|to fall silent; to withhold
megtakarít|v|to save up
török|adj|Turkish
éneklés|n|singing
vándorol|v|to wander; to migrate
alkalmazkodik|v|to adapt
lakoma|n|feast
halkan|adv|quietly; softly
irt|v|to eradicate; to clear (weeds)
munkanélküliség|n|unemployment
báb|n|puppet
szellemes|adj|witty
elismert|adj|recognised
szabálytalan|adj|irregular; against the rules
zakó|n|jacket (of a suit)
dicséret|n|praise
kitűz|v|to pin on; to hoist (a flag); to set (a date)
kezdeti|adj|initial
elénekel|v|to sing (a whole song)
ellenvetés|n|objection
gyullad|v|to catch fire; to become inflamed
rejtvény|n|puzzle
fúr|v|to drill; to bore
megcsúszik|v|to slip
táplálkozik|v|to eat; to feed on
hentes|n|butcher
influenza|n|flu
ragaszt|v|to glue; to stick
megemlékezés|n|commemoration
percenként|adv|every minute; per minute
holló|n|raven
ömlik|v|to pour; to gush
közismert|adj|widely known
kendő|n|headscarf; cloth
házelnök|n|Speaker (of parliament)
ápolónő|n|nurse (a woman)
kölcsönvesz|v|to borrow
hanyag|adj|careless
ír|adj|Irish
tejszín|n|cream (from milk)
sebaj|interj|never mind
váza|n|vase
visszavesz|v|to take back; to re-employ
újabban|adv|lately
ücsörög|v|to sit about idly
lakatlan|adj|uninhabited
napsütés|n|sunshine
kézírás|n|handwriting
szégyenkezik|v|to feel ashamed
pulcsi|n|[informal] jumper
jé|interj|gosh; look at that
polgárháború|n|civil war
gyorsít|v|to speed up
felvidít|v|to cheer (someone) up
gyötör|v|to torment
idegenvezető|n|tour guide
sántikál|v|to limp along
forradalmi|adj|revolutionary
viszonoz|v|to reciprocate; to return (a favour)
lábadozik|v|to convalesce
olyankor|adv|at such times
összekever|v|to mix up
operáció|n|operation (surgical)
sohase|adv|never
vegyes|adj|mixed
szeszélyes|adj|capricious
reklámoz|v|to advertise; to promote
rátesz|v|to put on top
átlátszó|adj|transparent
bejegyzés|n|entry (in a register); post
írásban|adv|in writing
lábujj|n|toe
álarc|n|mask
büntetlen|adj|with no criminal record; unpunished
hegység|n|mountain range
szúnyog|n|mosquito
varjú|n|crow
kikísér|v|to see out; to see off
gyengélkedik|v|to be unwell
korlátlan|adj|unlimited
gondoz|v|to look after; to tend
tanulmányi|adj|academic; of studies
haza|prefix|home (hazamegy, hazahoz)
beír|v|to write in; to type in
lakhely|n|place of residence
balett|n|ballet
tombol|v|to rage
alkalmi|adj|occasional; casual
kivon|v|to subtract; to withdraw
füstöl|v|to give off smoke; to smoke (meat)
pörög|v|to spin; to whirl
dúl|v|to rage; to ravage
agglegény|n|bachelor
marhahús|n|beef
szalvéta|n|napkin
fagyaszt|v|to freeze (something)
kápolna|n|chapel
diétás|adj|dietary
gyülekezet|n|congregation
erőd|n|fortress
pásztor|n|shepherd
mindennapos|adj|everyday; common
illetlen|adj|improper
ágyú|n|cannon
legidősebb|adj|oldest
újszülött|n|newborn baby
úgyszintén|adv|likewise
állatorvos|n|vet
háziasszony|n|housewife; hostess
`;
