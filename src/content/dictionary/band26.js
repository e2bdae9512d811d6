export default `
gyümölcsöző|adj|fruitful
lustaság|n|laziness
aranyhal|n|goldfish
drágakő|n|precious stone
kézimunka|n|needlework; handiwork
fagyöngy|n|mistletoe
csapattag|n|team member
pörget|v|to spin (something)
baka|n|[dated] foot soldier
arisztokrata|n|aristocrat
akkortájt|adv|around that time
megbékél|v|to make peace {valakivel/valamivel}
képletesen|adv|figuratively
abbamarad|v|to stop; to be left off
remegő|adj|trembling
jávorszarvas|n|elk; moose
kitágul|v|to widen; to dilate
gőgös|adj|haughty
keserves|adj|bitter; painful
kitűző|n|badge; pin
egyetlenegy|num|one single
szemrevaló|adj|comely
modortalan|adj|ill-mannered
brokkoli|n|broccoli
rosszullét|n|feeling unwell; nausea
vegyész|n|chemist (a scientist)
rozoga|adj|rickety
gennyes|adj|festering
meteorológiai|adj|meteorological
vaníliás|adj|vanilla
csalóka|adj|deceptive
hangzavar|n|din
bolha|n|flea
mindentudó|adj|all-knowing
sokkalta|adv|far (with a comparative)
szívszorító|adj|heart-rending
zárul|v|to close; to end {valamivel}
ölés|n|killing
nagydob|n|bass drum
bakteriális|adj|bacterial
középosztálybeli|adj|middle-class
egyhuzamban|adv|at a stretch
műtárgy|n|work of art; artefact
kacat|n|junk
átható|adj|piercing; pervasive
szappanopera|n|soap opera
káromkodik|v|to swear; to curse
megfordít|v|to turn over; to reverse
újjáépít|v|to rebuild
káplán|n|curate; chaplain
dívány|n|couch; divan
parázs|n|embers
hasnyálmirigy|n|pancreas
talány|n|enigma
megmozdít|v|to move (something)
megüresedik|v|to fall vacant
érzéstelenítő|n|anaesthetic; anesthetic
meghívott|n|invited guest
lassul|v|to slow down
kálium|n|potassium
jegesmedve|n|polar bear
klisé|n|cliché
őrizetlen|adj|unguarded; unattended
szentségtörés|n|sacrilege
királylány|n|princess
fabatka|n|brass farthing
tagadhatatlan|adj|undeniable
rágalom|n|slander
rendőrkapitányság|n|police station
félrevezetés|n|deception
engedékeny|adj|indulgent; permissive
fosztogató|n|looter
kiindulási|adj|starting
sikoltozik|v|to keep screaming
akadályozás|n|obstruction
hóember|n|snowman
csalfa|adj|false; fickle
őshonos|adj|indigenous
áramkimaradás|n|power cut; power outage
hatszáz|num|six hundred
hazatérés|n|homecoming
évjárat|n|vintage; year (of make)
megidéz|v|to summon; to evoke
másvilág|n|the other world
közhelyes|adj|clichéd
félrevezető|adj|misleading
munkaköri|adj|job-related
igazándiból|adv|[informal] really
bástya|n|bastion; rook (in chess)
avat|v|to inaugurate; to initiate {valakit, valamivé}
kullancs|n|tick (the creature)
nosza|interj|come on then
kancsal|adj|cross-eyed
megakad|v|to get stuck
idefenn|adv|up here
megszédül|v|to feel dizzy
helytartó|n|governor
fúródik|v|to bore into {valamibe}
beugratós|adj|trick (of a question)
felnőttes|adj|grown-up
tápláléklánc|n|food chain
feljut|v|to get up to {valahova}; to be promoted (in sport)
elfogás|n|capture
liliom|n|lily
bemocskol|v|to soil; to smear
egyféle|adj|of one kind
rozmár|n|walrus
jaguár|n|jaguar
falkavezér|n|pack leader
karibi|adj|Caribbean
adománygyűjtő|adj|fundraising
eltussol|v|to hush up
feláldozható|adj|expendable
szindikátus|n|syndicate
nyuszika|n|[informal] bunny
kifoszt|v|to rob; to plunder
tájfun|n|typhoon
gondoskodás|n|care
hisztéria|n|hysteria
szemrehányás|n|reproach
paci|n|[informal] horsey
büntetendő|adj|punishable
inger|n|stimulus; urge
unikornis|n|unicorn
félős|adj|timid
ufó|n|UFO
elvonási|adj|withdrawal
intimitás|n|intimacy
szalma|n|straw
vitázik|v|to debate {valakivel}
kiskölyök|n|[informal] little kid
eláraszt|v|to flood {valamit, valamivel}
meghátrál|v|to back down
főhős|n|hero; protagonist
sétány|n|promenade
szélvédő|n|windscreen; windshield
észlelhető|adj|detectable
újraélesztés|n|resuscitation
csiszolatlan|adj|unpolished
ráillik|v|to fit {valakire/valamire}
napfényes|adj|sunlit
megtestesül|v|to be embodied {valamiben}
apasági|adj|paternity
szakaszvezető|n|lance sergeant
szentesít|v|to sanction; to ratify
gondatlanság|n|negligence
tűzforró|adj|piping hot
géz|n|gauze
arrogancia|n|arrogance
alázat|n|humility
logó|n|logo
szörf|n|surfboard; surfing
baszás|n|[vulgar] fuck
átszállít|v|to transfer; to transport across
helyesbít|v|to correct
kreativitás|n|creativity
cseles|adj|crafty
kényszeres|adj|compulsive
kiszalad|v|to run out {valahonnan}
rágós|adj|tough (of meat)
megbocsátó|adj|forgiving
indokolatlan|adj|unjustified
elmezavar|n|mental disorder
józanság|n|sobriety; common sense
csiklandoz|v|to tickle
érdekesség|n|curiosity; point of interest
hódít|v|to conquer; to be a hit
osztozkodik|v|to share out {valamin}
szűnik|v|to ease off
kukucs|interj|peekaboo
cinkos|n|accomplice
bordélyház|n|brothel
körmönfont|adj|cunning; convoluted
káró|n|diamonds (in cards)
magzatvíz|n|amniotic fluid
cement|n|cement
tűzszerész|n|bomb disposal expert
szentírás|n|Scripture
szardínia|n|sardine
boci|n|[informal] calf
valahára|adv|at long last
reá|pron|[dated] onto him; [dated] onto her
kamilla|n|chamomile
fókuszál|v|to focus {valamire}
penészes|adj|mouldy; moldy
selejt|n|reject; faulty goods
pénzmosás|n|money laundering
finnyás|adj|fussy
hajóút|n|voyage
ciklon|n|cyclone
törvénykönyv|n|code of law
émelyeg|v|to feel queasy
kisegér|n|little mouse
újraindít|v|to restart
rágódik|v|to brood {valamin}
fukar|adj|stingy
csibe|n|chick
bordély|n|brothel
forgószél|n|whirlwind
természetfölötti|adj|supernatural
környezetvédő|n|environmentalist
bűnrészesség|n|complicity
főnöknő|n|boss (a woman)
magántulajdon|n|private property
gyűlölködő|adj|hateful
formázás|n|formatting; shaping
eszeveszett|adj|frantic
túlmegy|v|to go beyond {valamin}
diadal|n|triumph
döf|v|to stab; to thrust
bitang|n|scoundrel
főnökség|n|management; bosses
pontatlan|adj|inaccurate; unpunctual
grófné|n|countess (a count's wife)
üveges|n|glazier
beomlik|v|to cave in
trágár|adj|obscene
gépjármű|n|[formal] motor vehicle
tisztelettudó|adj|respectful
békül|v|to make up {valakivel}
kolera|n|cholera
marslakó|n|Martian
asztronauta|n|astronaut
rezeg|v|to vibrate
kötet|n|volume (a book)
negyedikes|n|fourth-year pupil; fourth grader
zabpehely|n|oat flakes; oatmeal
karmester|n|conductor (of music)
leharap|v|to bite off
szófordulat|n|turn of phrase
elégtelen|adj|insufficient; fail (the school mark)
viselet|n|costume; wear
ellenségeskedés|n|hostility
vulkanikus|adj|volcanic
együttélés|n|living together
akusztikus|adj|acoustic
pang|v|to stagnate
vaktában|adv|blindly; at random
tré|adj|[informal] lousy
pasa|n|pasha
öltözet|n|attire
páncélozott|adj|armoured
nőnemű|adj|female; feminine (in grammar)
lebilincselő|adj|captivating
ortopéd|adj|orthopaedic
kevéske|num|a tiny bit of
visszagondol|v|to think back {valamire}
takony|n|[informal] snot
bizsereg|v|to tingle
pitiáner|adj|[informal] small-time
húsgombóc|n|meatball
popsi|n|[informal] bottom
nyomat|n|print
zamatos|adj|juicy; flavoursome
potyautas|n|stowaway; fare dodger
hasít|v|to split; to cleave
vérengző|adj|bloodthirsty
monogám|adj|monogamous
sántít|v|to limp
kirobbanó|adj|explosive; resounding
császárné|n|empress
világrend|n|world order
csipsz|n|crisps; chips (potato)
fénysugár|n|ray of light
cikkely|n|article (of a law); segment
egybevet|v|to compare {valamit, valamivel}
valóságshow|n|reality show
elegancia|n|elegance
kivehető|adj|removable; discernible
antropológus|n|anthropologist
emberes|adj|hefty; manly
bajszos|adj|with a moustache
szövetkezik|v|to ally {valakivel}
kolesz|n|[informal] dorm
direktor|n|director
zsebpénz|n|pocket money; allowance
ragasztószalag|n|adhesive tape
kiteker|v|to wring; to twist out
bezárkózik|v|to shut oneself in {valahova}
dalszöveg|n|lyrics
repesz|n|shrapnel
katalógus|n|catalogue; catalog
empátia|n|empathy
hélium|n|helium
céltudatos|adj|purposeful
zuhog|v|to pour (of rain)
gyújtás|n|ignition
születendő|adj|unborn
petyhüdt|adj|flabby
vesztegetés|n|bribery
jogosít|v|to entitle {valakit, valamire}
inkognitó|n|incognito
zsírszegény|adj|low-fat
mindenfajta|pron|every kind of
nyughatatlan|adj|restless
mámorító|adj|intoxicating
falánk|adj|greedy (for food)
visszahúzódó|adj|withdrawn; shy
tisztelgés|n|salute; tribute
öregúr|n|old gentleman
leckéztet|v|to lecture (someone)
szögesdrót|n|barbed wire
anatómia|n|anatomy
gleccser|n|glacier
talpnyaló|n|bootlicker
fellázad|v|to revolt {valaki ellen/valami ellen}
elzsibbad|v|to go numb
foglaló|n|deposit (on a purchase)
precedens|n|precedent
gyógynövény|n|medicinal herb
megegyező|adj|identical {valamivel}
tarka|adj|colourful; motley
netalán|adv|by any chance
megerőltető|adj|strenuous
besegít|v|to help out {valakinek}
parancsolgat|v|to boss about {valakinek}
dísz|n|ornament; decoration
aszály|n|drought
sarj|n|offspring; shoot
hecc|n|prank; lark
kosztüm|n|suit (a woman's); costume
emlékezés|n|remembrance
áthatol|v|to penetrate {valamin}
elítélt|n|convict
kifizetődik|v|to pay off
semerre|adv|in no direction
beköszön|v|to look in to say hello {valakihez}
melák|n|[informal] hulk
bénulás|n|paralysis
kupola|n|dome
bepillantás|n|glimpse; insight
emberismerő|n|judge of character
segélyhívás|n|emergency call
viszonzatlan|adj|unrequited
bárpult|n|bar (the counter)
mályvacukor|n|marshmallow
szelektív|adj|selective; sorted (of waste)
zokog|v|to sob
alkonyat|n|dusk
geológiai|adj|geological
robbanékony|adj|explosive
immunrendszer|n|immune system
végighallgat|v|to hear out; to listen to the end
homoszexualitás|n|homosexuality
kínszenvedés|n|agony
remegés|n|trembling
hableány|n|mermaid
őrjöng|v|to rave; to rage
színészet|n|acting
szorgos|adj|industrious
véglet|n|extreme
formaság|n|formality
kanca|n|mare
hanyagság|n|negligence; sloppiness
megszentel|v|to consecrate; to bless
hallgatózik|v|to eavesdrop
megolvad|v|to melt
dohányos|n|smoker
ütköző|n|buffer; bumper
céltábla|n|target (a board)
beleőrül|v|to be driven mad {valamibe}
öröklődik|v|to be inherited
rubel|n|rouble; ruble
korall|n|coral
karamell|n|caramel
bűzlő|adj|stinking
beérkező|adj|incoming
bosszúszomjas|adj|vengeful
légnyomás|n|air pressure; blast
hiéna|n|hyena
elszámol|v|to account {valamivel}; to count up to {valameddig}
rábukkan|v|to come across {valakire/valamire}
elmés|adj|witty
nyájas|adj|affable
tréfás|adj|jocular
szögletes|adj|angular; square
megszabadít|v|to free {valakit, valamitől}
patológus|n|pathologist
picur|n|[informal] tot
keményfejű|adj|stubborn
észrevehető|adj|noticeable
utálat|n|loathing
budi|n|[informal] outhouse; [informal] loo
lábtörlő|n|doormat
csorba|adj|chipped
sírásó|n|gravedigger
áradás|n|flood
fiola|n|vial
döbbenet|n|shock; astonishment
pinty|n|finch
nosztalgikus|adj|nostalgic
nyaggat|v|to pester {valakit, valamivel}
agykárosodás|n|brain damage
elhamarkodottan|adv|hastily
dolgos|adj|hard-working
közveszélyes|adj|dangerous to the public
nagyherceg|n|grand duke
hugyozik|v|[vulgar] to piss
aktiválás|n|activation
pötty|n|dot; spot
száműzetés|n|exile
áttör|v|to break through
elválás|n|parting
pihentető|adj|restful
rovás|n|notch; runic writing; expense (at someone's)
látszódik|v|[informal] to be visible
dzsip|n|jeep
redőny|n|roller shutter
huszonéves|adj|in one's twenties
prosztata|n|prostate
robbanófej|n|warhead
bepótol|v|to make up for
história|n|story; history
készítés|n|making
szemeszter|n|semester
munkamániás|n|workaholic
csörgőkígyó|n|rattlesnake
felvevő|n|recorder (a device)
hároméves|adj|three-year-old
megbénul|v|to be paralysed
etikett|n|etiquette
megbosszul|v|to avenge
feloldozás|n|absolution
ábránd|n|daydream
gyanútlan|adj|unsuspecting
gyűrött|adj|creased; crumpled
hajlít|v|to bend (something)
vőfély|n|master of ceremonies at a wedding
koton|n|[informal] condom
magániskola|n|private school
gepárd|n|cheetah
kripta|n|crypt
felhatalmaz|v|to authorise {valakit, valamire}; to authorize {valakit, valamire}
kilátástalan|adj|hopeless
szívmelengető|adj|heart-warming
rítus|n|rite
részidős|adj|part-time
sikkaszt|v|to embezzle
alkalomadtán|adv|when the occasion arises
felzárkózik|v|to catch up {valakihez/valamihez}
hipnotikus|adj|hypnotic
ragu|n|ragout; stew
rögbi|n|rugby
töltelék|n|filling; stuffing
visszavágás|n|retort; counterattack
kerge|adj|[informal] crazy
felhőtlen|adj|cloudless; carefree
hercegné|n|duchess; princess (a prince's wife)
pontszám|n|score
helység|n|locality; town or village
óvóhely|n|air-raid shelter
sokoldalú|adj|versatile
csendül|v|to ring out
vénlány|n|old maid (disparaging)
átszúr|v|to pierce
egyező|adj|matching {valamivel}
visszaáll|v|to be restored; to go back {valamire}
autólopás|n|car theft
víziló|n|hippopotamus
szajré|n|[informal] loot
absztrakt|adj|abstract
kiömlik|v|to spill
átalakító|n|converter; adapter
likőr|n|liqueur
kitér|v|to get out of the way {valami elől}; to touch on {valamire}
ferdít|v|to distort
létesít|v|to establish
cselszövés|n|intrigue
szólás|n|saying; idiom
burok|n|shell; membrane
ékszerész|n|jeweller; jeweler
albínó|n|albino
körülményes|adj|complicated; long-winded
csavaros|adj|screw-on; twisted
adminisztrációs|adj|administrative
elvetél|v|to miscarry
kolosszális|adj|colossal
miatyánk|n|Lord's Prayer
állítható|adj|adjustable
rögeszme|n|obsession
szimmetrikus|adj|symmetrical
zsarnokság|n|tyranny
bigyó|n|[informal] thingy
biliárd|n|billiards; pool
özönvíz|n|the Flood; deluge
hínár|n|pondweed; seaweed
summa|n|sum
dárda|n|spear
csemege|n|delicacy; treat
`;
