export default `
ujjatlan|adj|sleeveless
kompetencia|n|competence
biliárdasztal|n|billiard table
árnyoldal|n|downside
jellemezhető|adj|able to be described {valamivel}
iparváros|n|industrial town
nagygyűlés|n|rally
mentőterv|n|rescue plan
alapgondolat|n|basic idea
rebesget|v|to rumour
sajátosság|n|peculiarity; feature
utcatábla|n|street sign
katalán|adj|Catalan
összeköttetés|n|connection
nevezetes|adj|notable {valamiről}
kobalt|n|cobalt
tünetegyüttes|n|syndrome
sújtható|adj|punishable {valamivel}
férőhely|n|place; capacity (for people)
gázvezeték|n|gas pipeline
sodródás|n|drift
energiatermelés|n|energy production
egyenjogúság|n|equal rights
ábrázat|n|face; countenance
kitöltetlen|adj|not filled in
élménypark|n|theme park
kihangosító|n|speakerphone
legyőzés|n|defeating
csúcssebesség|n|top speed
tömegközlekedés|n|public transport; public transportation
ellenérték|n|equivalent value; price
szabás|n|cut (of clothes)
mangán|n|manganese
kirendeltség|n|branch office
kiadvány|n|publication
érdekvédelem|n|protection of interests
fellendítés|n|boosting
kiviláglik|v|to become evident {valamiből}
publicista|n|columnist
járókelő|n|passer-by
előreláthatólag|adv|probably; as far as can be foreseen
liberalizmus|n|liberalism
ígérkező|adj|promising to be {valaminek}
iksz|n|the letter x
újságárus|n|newsagent; newsstand vendor
adóteher|n|tax burden
növelés|n|increase; raising
emisszió|n|emission
függvény|n|function (in maths)
lefolytatás|n|conducting (of proceedings)
okoskodás|n|reasoning; quibbling
elnyerés|n|winning; obtaining
labdarúgó|n|footballer; soccer player
jólneveltség|n|good manners
feloszlat|v|to dissolve; to disperse
válsághelyzet|n|crisis
eposz|n|epic
versenyképesség|n|competitiveness
írástudatlanság|n|illiteracy
szólam|n|part (in music); slogan
terjedelem|n|extent; length (of a text)
terjeszkedés|n|expansion
hipotézis|n|hypothesis
feltartóztat|v|to hold up; to halt
fellel|v|[formal] to find
jogsértés|n|infringement
ratifikálás|n|ratification
elnapol|v|to adjourn
tűzcsap|n|fire hydrant
iskolázottság|n|level of schooling
tőzsdeindex|n|stock market index
letargia|n|lethargy
egyrészről|adv|on the one hand
kizárható|adj|able to be ruled out
elles|v|to pick up by watching {valamit, valakitől}
ciszta|n|cyst
cégalapítás|n|founding a company
lecsillapít|v|to calm down (someone)
tisztázatlan|adj|unclarified
kordon|n|cordon
ostoroz|v|to lash; to castigate
átláthatóság|n|transparency
követés|n|following; tracking
munkamódszer|n|working method
megkapó|adj|striking; touching
csekkfüzet|n|chequebook; checkbook
májzsugor|n|cirrhosis of the liver
szabadságvágy|n|longing for freedom
tajtékzik|v|to foam; to fume
utókor|n|posterity
hegemónia|n|hegemony
szülőatya|n|father; originator
katedra|n|teacher's desk; chair (at a university)
semmibevétel|n|disregard
segélycsomag|n|aid package
árajánlat|n|quotation (of a price)
áttér|v|to switch {valamire}; to convert {valamire}
pergamen|n|parchment
hanyatlik|v|to decline
megállapítható|adj|ascertainable
továbbfejlesztés|n|further development
előfutár|n|forerunner
valószínűsíthető|adj|probable
dobpergés|n|drum roll
hangulatváltozás|n|change of mood
áremelés|n|price rise
lázongás|n|unrest
textiláru|n|textiles
partnerség|n|partnership
irányzat|n|trend; school (of thought)
kísérőjelenség|n|side effect
sorolható|adj|classifiable {valahova}
enyhítés|n|easing; mitigation
alakulás|n|development; course (of events)
vezényel|v|to conduct (music); to command
felhang|n|overtone
forráshiány|n|lack of funds
zeneipar|n|music industry
kijózanodás|n|sobering up
szabadulás|n|release; escape
segítségnyújtás|n|assistance
összlakosság|n|total population
középpálya|n|midfield
vezetőedző|n|head coach
minaret|n|minaret
meglel|v|[formal] to find
lapszemle|n|press review
embléma|n|emblem; logo
kakukktojás|n|odd one out
nagyszámú|adj|numerous
provincia|n|province
büntetőeljárás|n|criminal proceedings
metropolisz|n|metropolis
készség|n|skill; willingness
értelmiség|n|intellectuals
költségmegtakarítás|n|cost saving
türelmetlenség|n|impatience
aranyláz|n|gold rush
tanulmányút|n|study trip
olvadás|n|melting; thaw
világviszonylat|n|world terms
bölcsészkar|n|faculty of arts
látószög|n|angle of view
felülvizsgálat|n|review; check-up
beront|v|to burst in {valahova}
versszak|n|verse; stanza
kötődő|adj|attached {valakihez/valamihez}
szerteágazó|adj|wide-ranging
kiszorít|v|to squeeze out {valakit, valahonnan}
leszögez|v|to state firmly; to nail down
meghosszabbítás|n|extension; renewal
hangszál|n|vocal cord
komfortérzet|n|sense of comfort
nagyhatalom|n|great power
megindulás|n|start
békebeli|adj|of the good old days; pre-war
paraméter|n|parameter
konszenzus|n|consensus
kiküszöböl|v|to eliminate
valamely|pron|[formal] some; [formal] a certain
romlás|n|deterioration
paradigmaváltás|n|paradigm shift
felzúdulás|n|outcry
lebénít|v|to paralyse
munkavégzés|n|doing work
városközpont|n|town centre; downtown
áttekint|v|to look over; to survey
belefoglal|v|to include {valamit, valamibe}
kicsapongás|n|debauchery
reklámügynökség|n|advertising agency
felülbírál|v|to overrule
tömegkommunikáció|n|mass media
helyettesítés|n|substitution; cover
szemgolyó|n|eyeball
megvásárolható|adj|available to buy
címszereplő|n|actor in the title role
érdektelenség|n|lack of interest
szűkölködik|v|to be short {valamiben}
harsány|adj|loud; strident
közbeni|adj|during
adókedvezmény|n|tax relief
sajtóosztály|n|press office
jegyzék|n|list; note (diplomatic)
elutazás|n|departure
beszűkül|v|to narrow
düledezik|v|to be crumbling
költöztet|v|to move (someone) {valahova}
sorsdöntő|adj|fateful; decisive
rögtönzés|n|improvisation
valutaárfolyam|n|exchange rate
államhatalom|n|state power
szűrővizsgálat|n|screening test
központosít|v|to centralise; to centralize
eszménykép|n|ideal
uralkodás|n|reign
erózió|n|erosion
részvényindex|n|share index
kitapogat|v|to feel out
idegrendszer|n|nervous system
effektus|n|effect
reményvesztett|adj|despondent
debütálás|n|debut
genealógia|n|genealogy
nonprofit|adj|non-profit
bója|n|buoy
sportesemény|n|sports event
kitermelés|n|extraction
dugattyú|n|piston
publikum|n|audience
eltúlzott|adj|exaggerated
megakadályozás|n|prevention
üzemanyagtartály|n|fuel tank
vizsgáztató|n|examiner
kompetens|adj|competent {valamiben}
visszatérítés|n|refund
figyelmetlenség|n|carelessness
összeroppanás|n|breakdown
félresöpör|v|to sweep aside
táppénz|n|sick pay
motorkerékpáros|n|motorcyclist
megszakítás|n|interruption
keresőszó|n|search term
fordulatszám|n|revs (of an engine)
megvitatás|n|discussion
főutca|n|high street; main street
nápolyi|n|wafer biscuit
odaítélés|n|awarding
elmozdítás|n|removal
variáció|n|variation
rémisztget|v|to keep scaring
végigkísér|v|to accompany all the way
angolság|n|command of English
kackiás|adj|jaunty; twirled (of a moustache)
megforgat|v|to turn over; to twirl
vadhajtás|n|sucker (of a plant); excess
megbújik|v|to hide away {valahol}
kiaknázás|n|exploitation (of resources)
lefoglalás|n|seizure; booking
moziterem|n|cinema auditorium
csoportosít|v|to group
főútvonal|n|main road
sokszori|adj|repeated
kihasználás|n|exploitation; use
békekötés|n|making of peace
túlzó|adj|exaggerated
csiszolópapír|n|sandpaper
tévéműsor|n|TV programme
variáns|n|variant
útlevélvizsgálat|n|passport control
gyengít|v|to weaken
képsor|n|sequence (of pictures)
szavazóbázis|n|voter base
sarkall|v|to spur {valakit, valamire}
felépülés|n|recovery
fennsík|n|plateau
ingadozás|n|fluctuation
örvendetes|adj|welcome; pleasing
beszed|v|to collect (money); to take (medicine)
légszennyezés|n|air pollution
főigazgató|n|director general
zajszint|n|noise level
kibocsátó|n|issuer; emitter
elnyújt|v|to draw out
kapcsolatépítés|n|networking
érthetőség|n|clarity; intelligibility
versenyzés|n|competing; racing
javadalmazás|n|remuneration
működésképtelen|adj|out of order; inoperable
távfutás|n|distance running
minisztertanács|n|council of ministers
kikeveredik|v|to find one's way out {valamiből}
paradox|adj|paradoxical
debütál|v|to make one's debut
hőhullám|n|heatwave; hot flush
választható|adj|optional; eligible
gyakoriság|n|frequency
jegybank|n|central bank
belekap|v|to catch at {valamibe}; to dabble {valamibe}
eladósodás|n|getting into debt
nagyítás|n|enlargement; magnification
nettó|adj|net (of pay or weight)
kizökken|v|to be thrown off {valamiből}
megosztottság|n|division; dividedness
ténykedés|n|activity
csúcsvezető|n|top executive
leró|v|to pay (a duty or respects)
felsorolás|n|list; enumeration
kitoloncolás|n|deportation
véleménycsere|n|exchange of views
szívbillentyű|n|heart valve
csomópont|n|junction; hub
mindennemű|pron|of every kind
mozzanat|n|moment; element
szanatórium|n|sanatorium
adminisztráció|n|administration; paperwork
indulat|n|temper; passion
juttatás|n|benefit; allowance
előcsalogat|v|to coax out
blogger|n|blogger
bejárás|n|access; commuting; site visit
megdobál|v|to pelt {valakit, valamivel}
autógyár|n|car factory
lépték|n|scale (of a map)
forgóajtó|n|revolving door
filmbemutató|n|film premiere
kialkudik|v|to negotiate (a price)
jóváírás|n|credit (to an account)
benyújtandó|adj|to be submitted
telephely|n|business site
berendezkedés|n|system; setting up
csoszog|v|to shuffle
idillikus|adj|idyllic
territórium|n|territory
kinyilvánít|v|to declare
ásatás|n|excavation
svindler|n|swindler
kikiáltás|n|proclamation
kiéleződés|n|escalation
szakrendelés|n|specialist clinic
ideál|n|ideal
aránytalan|adj|disproportionate
naivitás|n|naivety
torzít|v|to distort
fakadó|adj|stemming {valamiből}
érvényesítés|n|validation; enforcement
árkategória|n|price bracket
dikció|n|diction; speech
hitelfelvétel|n|borrowing
ingázás|n|commuting
lappangó|adj|latent
hátradől|v|to lean back
megszab|v|to lay down; to determine
toalett|n|toilet; evening dress
világnap|n|world day
moly|n|moth
mélypont|n|low point
útvesztő|n|maze
deviza|n|foreign exchange
tőkeemelés|n|capital increase
tengerszoros|n|strait
intézés|n|handling (of business)
életrajz|n|biography
hiányosság|n|shortcoming
transzfer|n|transfer
adatátvitel|n|data transfer
névleges|adj|nominal
államiság|n|statehood
mesterség|n|trade; craft
időbeosztás|n|schedule
fejkendő|n|headscarf
álmodozás|n|daydreaming
részvénycsomag|n|block of shares
viselés|n|wearing; bearing
csorbul|v|to be impaired
asztmatikus|adj|asthmatic
számottevő|adj|considerable
szemellenző|n|blinkers; visor
könnyedség|n|ease; lightness
kiértékel|v|to evaluate
termelékeny|adj|productive
eredendő|adj|original; inherent
monopólium|n|monopoly
megbuktat|v|to fail (a student); to bring down
felemelkedés|n|rise; ascent
bizalmatlanság|n|distrust
feltérképez|v|to map out
vörösfenyő|n|larch
világcsúcs|n|world record
rongálás|n|vandalism; damage
cink|n|zinc
becsmérlő|adj|disparaging
bérezés|n|pay; wages
menteget|v|to make excuses for
ötvöz|v|to combine {valamit, valamivel}; to alloy
dosszié|n|file; dossier
tömörül|v|to band together {valamibe}
törvénykezés|n|administration of justice
bravúr|n|feat
történetesen|adv|as it happens
haladéktalanul|adv|[formal] without delay
zokon vesz|vphr|to take offence at {valamit}
vélhetően|adv|presumably
találós kérdés|nphr|riddle
támasz|n|support; prop
jövetel|n|coming
széna|n|hay
kultusz|n|cult
billentyű|n|key (of a keyboard); valve
ásvány|n|mineral
eszmény|n|ideal
apát|n|abbot
infláció|n|inflation
pata|n|hoof
átló|n|diagonal
anyó|n|old woman
állvány|n|stand; scaffolding; tripod
kaszt|n|caste
gerenda|n|beam
szemérem|n|modesty
tapasz|n|plaster; patch
emlő|n|breast
pilla|n|eyelash
bucka|n|mound; dune
zsold|n|soldier's pay
vágta|n|gallop
túlsúly|n|excess weight; predominance
trópus|n|tropics
sörét|n|shot (pellets)
nyirok|n|lymph
lezárt|adj|closed; sealed
járom|n|yoke
térítés|n|reimbursement; fee; conversion
hurut|n|catarrh
számjegy|n|digit
periódus|n|period
halászat|n|fishing (as a trade)
bölcsész|n|arts student; scholar of the humanities
kiáltás|n|shout; cry
kontaktus|n|contact
rög|n|clod; clot; nugget
képzet|n|notion
akasztó|n|hook; hanger
veszedelem|n|peril
neurológia|n|neurology
epilepszia|n|epilepsy
szárító|n|dryer; drying rack
katlan|n|cauldron; basin
csapágy|n|bearing (of a machine)
diagnosztika|n|diagnostics
szirt|n|cliff
rektor|n|rector; university president
éter|n|ether
differencia|n|difference
zsalu|n|shutter
szurok|n|pitch; tar
liget|n|grove; park
cinke|n|tit (the bird)
bicska|n|pocket knife
rév|n|ferry; harbour
háj|n|fat; lard
orsó|n|spool; spindle
állítmány|n|predicate
tanúság|n|evidence; testimony
roller|n|scooter
ladik|n|punt; skiff
fűzfa|n|willow
csalán|n|nettle
nagykereskedelem|n|wholesale trade
teke|n|skittles; bowling
kalkuláció|n|calculation
ária|n|aria
katalizátor|n|catalyst; catalytic converter
dac|n|defiance
porc|n|cartilage
vályog|n|adobe; mud brick
tutaj|n|raft
gejzír|n|geyser
dézsa|n|tub
csuka|n|pike (the fish); [informal] shoe
bárd|n|cleaver; bard
transz|n|trance
folyam|n|great river; course
nyúlvány|n|spur; extension
csigolya|n|vertebra
koordináció|n|coordination
ikra|n|roe
keményítő|n|starch
böjt|n|fast; fasting
szenny|n|filth
toka|n|double chin
guta|n|[informal] stroke (apoplexy)
szorító|n|boxing ring; clamp
írisz|n|iris
étrend|n|diet
édesvíz|n|fresh water
áldomás|n|toast (to seal a deal)
zárda|n|convent
zsálya|n|sage
zsineg|n|string
zsebkés|n|pocket knife
zerge|n|chamois
zafír|n|sapphire
vörheny|n|[dated] scarlet fever
vízjel|n|watermark
vércse|n|kestrel
védjegy|n|trademark
vályú|n|trough
vájár|n|coal cutter; miner
vonulat|n|range (of hills); strand
virgács|n|birch rod
vevőkör|n|clientele
veríték|n|sweat
vekker|n|[informal] alarm clock
uszony|n|fin; flipper
ujjperc|n|finger joint
türkiz|adj|turquoise
tűsarok|n|stiletto heel
turbán|n|turban
trónus|n|throne
treff|n|clubs (in cards)
tejfog|n|milk tooth
talár|n|gown (of a judge or scholar)
sörény|n|mane
sóher|adj|[informal] stingy
szökőév|n|leap year
szánkó|n|sledge; sled
szorzás|n|multiplication
szerva|n|serve (in tennis)
szatén|n|satin
spóra|n|spore
sifonér|n|[dated] wardrobe
ruhaujj|n|sleeve
ravatal|n|bier
pórus|n|pore
portéka|n|wares
pintér|n|[dated] cooper
passzió|n|passion; hobby
papiros|n|[dated] paper
orvosnő|n|doctor (a woman)
nyérc|n|mink
nagyhét|n|Holy Week
mézsör|n|mead
muslica|n|fruit fly
mozsár|n|mortar (for grinding)
modem|n|modem
margó|n|margin
mamusz|n|felt slipper
löveg|n|artillery gun
lóca|n|bench (rustic)
látókör|n|horizons; field of view
ládika|n|small box
lugas|n|arbour
lakáj|n|footman; lackey
körtefa|n|pear tree
kézfej|n|back of the hand
kvarc|n|quartz
krónika|n|chronicle
komorna|n|lady's maid
kolibri|n|hummingbird
kofa|n|market woman
koala|n|koala
kivitel|n|export; finish (of a product)
kegyenc|n|favourite (of a ruler)
karéj|n|slice (of bread)
kantár|n|bridle; braces
kajszi|n|apricot
kacaj|n|peal of laughter
jótevő|n|benefactor
jurta|n|yurt
ivóvíz|n|drinking water
hőguta|n|heatstroke
hársfa|n|lime tree; linden
hágó|n|mountain pass
hiúz|n|lynx
hatszög|n|hexagon
harcsa|n|catfish
hajdú|n|hajduk (a foot soldier)
górcső|n|[dated] microscope
gázsi|n|fee (of a performer)
gyurma|n|modelling clay
gida|n|kid (a young goat)
gebe|n|nag (a horse)
gally|n|twig
főoldal|n|home page
főispán|n|lord lieutenant (of a county)
fuvola|n|flute
fuga|n|grout; joint (between tiles)
fióka|n|nestling
felkar|n|upper arm
fejdísz|n|headdress
fatörzs|n|tree trunk
falióra|n|wall clock
faanyag|n|timber
eufória|n|euphoria
erotika|n|eroticism
előszó|n|preface
ebihal|n|tadpole
dzsóker|n|joker (a card)
dzsem|n|jam
duett|n|duet
dobverő|n|drumstick
derelye|n|filled pasta pockets
csöcs|n|[vulgar] tit
csili|n|chilli; chili
csajka|n|mess tin
ciprus|n|cypress
cikcakk|n|zigzag
buksza|n|[informal] purse
borosta|n|stubble
blézer|n|blazer
betűszó|n|acronym
bazár|n|bazaar
ballada|n|ballad
arzén|n|arsenic
aroma|n|aroma; flavouring
anyóka|n|little old woman
alaktan|n|morphology
abrak|n|fodder (of grain)
privatizáció|n|privatisation; privatization
lék|n|leak; hole in the ice
ipszilon|n|the letter y
ökörszem|n|wren
émelygés|n|nausea
zsonglőr|n|juggler
vásártér|n|fairground; marketplace
tűzgolyó|n|fireball
térfogat|n|volume (of space)
trilógia|n|trilogy
tananyag|n|syllabus; course material
szaxofon|n|saxophone
solymász|n|falconer
realitás|n|reality
prímszám|n|prime number
papirusz|n|papyrus
nyelvész|n|linguist
napernyő|n|parasol
létrafok|n|rung
közelség|n|nearness
köbméter|n|cubic metre
kondíció|n|fitness; condition
kiskacsa|n|duckling
katarzis|n|catharsis
kankalin|n|primrose
jezsuita|n|Jesuit
intuíció|n|intuition
házirend|n|house rules
higiénia|n|hygiene
hajótest|n|hull
gőzfürdő|n|steam bath
grafikon|n|graph
gerinces|adj|vertebrate; upright (of character)
fülemüle|n|nightingale
förgeteg|n|storm
flamingó|n|flamingo
elévülés|n|expiry (of a claim); limitation
egyházfő|n|head of a church
dzsentri|n|gentry
diftéria|n|diphtheria
bűnbánat|n|repentance
arcvonás|n|feature (of the face)
anekdota|n|anecdote
aludttej|n|soured milk
fekvés|n|lying; position (of a place)
űrrepülés|n|space flight
ökölvívás|n|boxing
árbevétel|n|sales revenue
vitorlázó|n|yachtsman; glider
vastagbél|n|large intestine
távközlés|n|telecommunications
tornacipő|n|trainer; sneaker
teleszkóp|n|telescope
szitakötő|n|dragonfly
szarkofág|n|sarcophagus
statiszta|n|extra (in a film)
sekrestye|n|vestry
reverenda|n|cassock
oligarcha|n|oligarch
növénytan|n|botany
nyelvtörő|n|tongue twister
nehézipar|n|heavy industry
nagykabát|n|overcoat
moderátor|n|moderator
messzeség|n|distance
marxizmus|n|Marxism
lóverseny|n|horse race
lerakódás|n|deposit; build-up
kiáltvány|n|manifesto; proclamation
jugoszláv|adj|Yugoslav
intonáció|n|intonation
hősugárzó|n|electric heater
homokzsák|n|sandbag
hamutartó|n|ashtray
hajfesték|n|hair dye
fűrészpor|n|sawdust
feladvány|n|puzzle
emberöltő|n|generation (a span of time)
elemózsia|n|provisions
dobhártya|n|eardrum
disznóhús|n|pork
dekoltázs|n|neckline; cleavage
cselgáncs|n|judo
bulvárlap|n|tabloid
borúlátás|n|pessimism
behozatal|n|import
agronómus|n|agronomist
átkelőhely|n|crossing point
zöldkártya|n|green card
zsalugáter|n|louvred shutter
törökfürdő|n|Turkish bath
tudományág|n|discipline; branch of science
tejesember|n|milkman
szimulátor|n|simulator
szemlencse|n|lens (of the eye)
sakkfigura|n|chess piece
radiológia|n|radiology
napforduló|n|solstice
nagyfröccs|n|spritzer of two parts wine to one of soda
megjelölés|n|marking; designation
légtornász|n|trapeze artist
kézigránát|n|hand grenade
kerékpáros|n|cyclist
kamarazene|n|chamber music
jogviszony|n|legal relationship
hálóköntös|n|dressing gown; robe
hanghullám|n|sound wave
gyógytorna|n|physiotherapy; physical therapy
fénymásoló|n|photocopier
fenyőtoboz|n|pine cone
evangélium|n|gospel
eszpresszó|n|espresso; coffee bar
epicentrum|n|epicentre
elbeszélés|n|short story; narration
dízelmotor|n|diesel engine
disznózsír|n|lard
csicsergés|n|twittering
buddhizmus|n|Buddhism
bazsarózsa|n|peony
akrobatika|n|acrobatics
ablaktörlő|n|windscreen wiper; windshield wiper
életrajzíró|n|biographer
vérfertőzés|n|incest
választmány|n|committee
virágcsokor|n|bouquet
tündérrózsa|n|water lily
taposómalom|n|treadmill; grind
szigetvilág|n|archipelago
szalmakalap|n|straw hat
privilégium|n|privilege
planetárium|n|planetarium
olvasóterem|n|reading room
nadrágtartó|n|braces; suspenders
menedzsment|n|management
magyartanár|n|teacher of Hungarian
kutatómunka|n|research work
konzervgyár|n|canning factory
kincsesláda|n|treasure chest
kemény tojás|nphr|hard-boiled egg
katicabogár|n|ladybird; ladybug
intervenció|n|intervention
holtverseny|n|dead heat; tie
harmatcsepp|n|dewdrop
hangoskönyv|n|audiobook
fürdőköpeny|n|bathrobe
frusztráció|n|frustration
fagylaltozó|n|ice-cream parlour
előirányzat|n|budget estimate
előadóterem|n|lecture hall
elismervény|n|receipt; acknowledgement
csigalépcső|n|spiral staircase
asztrológia|n|astrology
akupunktúra|n|acupuncture
vény|n|[formal] prescription
tojásfehérje|n|egg white
százszorszép|n|daisy
szarvasbogár|n|stag beetle
pehelypaplan|n|duvet; comforter
munkaalkalom|n|job opportunity
megvalósulás|n|realisation
lidércnyomás|n|nightmare
kiábrándulás|n|disillusionment
harangtorony|n|bell tower
gyertyatartó|n|candlestick
földimogyoró|n|peanut
farmernadrág|n|jeans
ellentámadás|n|counterattack
aljnövényzet|n|undergrowth
takarék|n|low flame; savings
bontó|n|scrapyard; opener
fenntartó|n|maintainer; body that runs an institution
láp|n|marsh
építészmérnök|n|architect
szájharmonika|n|harmonica
szintetizátor|n|synthesiser
megtestesülés|n|embodiment
magánvélemény|n|personal opinion
körültekintés|n|caution; care
gyufaskatulya|n|matchbox
fotoszintézis|n|photosynthesis
finomhangolás|n|fine-tuning
bőrgyógyászat|n|dermatology
agresszivitás|n|aggressiveness
lúd|n|goose
önellentmondás|n|self-contradiction
tangóharmonika|n|accordion
radioaktivitás|n|radioactivity
műkorcsolyázás|n|figure skating
konzervatórium|n|conservatoire
harisnyanadrág|n|tights; pantyhose
kőr|n|hearts (in cards)
cet|n|whale
tengeribetegség|n|seasickness
szentjánosbogár|n|firefly
felelősségtudat|n|sense of responsibility
csip|n|chip (electronic)
vándorlás|n|wandering; migration
inga|n|pendulum
lant|n|lute
bari|n|[informal] little lamb
tárcsa|n|disc; dial
láger|n|prison camp
gátlás|n|inhibition
abroncs|n|hoop; tyre
tézis|n|thesis
jód|n|iodine
agyar|n|tusk
kincstár|n|treasury
lombik|n|flask (in a laboratory)
korcsolya|n|skate
azonosság|n|identity; sameness
inda|n|tendril
láthatóság|n|visibility
lektor|n|language assistant; copy editor
csikó|n|foal
bojtár|n|shepherd boy
üvegfal|n|glass wall
útszél|n|roadside
élvonal|n|forefront; top division
sárm|n|charm
sztornó|n|cancellation (of a sale)
részidő|n|part time; split time
pompa|n|splendour
necc|n|string bag; net
közút|n|public road
krokett|n|croquette; croquet
karát|n|carat
jómód|n|prosperity
imám|n|imam
hajlék|n|shelter; home
gallon|n|gallon
filc|n|felt; felt-tip pen
dominó|n|domino
bűnügy|n|criminal case
bála|n|bale
bejáró|n|driveway; entrance
aprólék|n|giblets
kőzet|n|rock
tisztség|n|office; post
spaletta|n|shutter
műszőrme|n|fake fur
karamella|n|caramel; toffee
esztétika|n|aesthetics
patológia|n|pathology
krimi|n|crime story; thriller
evezős|n|rower
ószövetség|n|Old Testament
rokonszenv|n|liking; sympathy
energetika|n|energy sector
máz|n|glaze; icing
rostély|n|grate; grill
lanka|n|gentle slope
jóslás|n|prediction; fortune-telling
forgács|n|shavings
evező|n|oar
csipke|n|lace
távoltartás|n|restraining order
nagyzenekar|n|full orchestra
geopolitika|n|geopolitics
rosszindulat|n|malice
tajték|n|foam
elegy|n|mixture
mérséklet|n|moderation
epe|n|bile; gall
ágyás|n|bed (in a garden)
posztó|n|broadcloth
petty|n|dot; speck
padka|n|verge; ledge
mámor|n|intoxication; ecstasy
lötty|n|[informal] swill
fúvós|adj|wind (of an instrument); brass (of a band)
előke|n|bib
csörgés|n|ringing; rattling
baromfi|n|poultry
idegenforgalom|n|tourism
pirosító|n|blusher
asztalka|n|small table
akol|n|sheepfold
szintézis|n|synthesis
elvonulás|n|retreat
üledék|n|sediment
ágyék|n|groin
trafik|n|tobacconist's; tobacco shop
taktus|n|bar; beat
reuma|n|rheumatism
palló|n|plank
nyaláb|n|bundle; beam (of light)
lobogó|n|flag; banner
karszt|n|karst
firka|n|scribble
csatár|n|striker; forward
ráma|n|frame
kölcsönzés|n|lending; hire
lomb|n|foliage
megmunkálás|n|working; machining
kivi|n|kiwi
réce|n|wild duck
kúra|n|course of treatment
atka|n|mite
zsámoly|n|footstool
tégely|n|jar; crucible
széria|n|series
pancs|n|[informal] slop
lőtér|n|shooting range
lexikon|n|encyclopedia
kórság|n|[dated] disease
komment|n|[informal] comment (online)
kalmár|n|[dated] merchant; squid
imádat|n|adoration
hályog|n|cataract
éleszt|v|to revive; to fan (a fire)
foszt|v|to pluck; to strip
csépel|v|to thresh
egyenlít|v|to equalise
gyón|v|to confess (to a priest)
ont|v|to shed; to pour out
zsúfol|v|to cram {valamit, valamibe}
torzul|v|to become distorted
rágcsál|v|to nibble
halmoz|v|to pile up
felez|v|to halve
szkennel|v|to scan
fen|v|to whet
melegedik|v|to warm up
aktivizál|v|to activate
érintkezik|v|to be in contact {valakivel/valamivel}
kártalanít|v|to compensate
liberalizál|v|to liberalise
tapaszt|v|to stick {valamit, valamire}
sikál|v|to scrub
érlel|v|to ripen; to mature (something)
markol|v|to grip
villan|v|to flash
prezentál|v|to present
rajzik|v|to swarm
úszkál|v|to swim about
zihál|v|to pant
vigad|v|to make merry
vegetál|v|to vegetate
vajaz|v|to butter
unszol|v|to urge
tátog|v|to gape; to mouth
trágyáz|v|to manure
tipeg|v|to toddle
szipog|v|to sniffle
röfög|v|to grunt
restell|v|to be ashamed of
példáz|v|to exemplify
posztol|v|to post (online); to stand guard
papol|v|[informal] to preach
olajoz|v|to oil
nyerít|v|to neigh
makog|v|to stammer; to gibber
ködösít|v|to obfuscate
kortyol|v|to sip
kerekít|v|to round (a number)
ignorál|v|to ignore
hajít|v|to hurl
farol|v|to skid; to reverse
dúskál|v|to have plenty {valamiben}
dacol|v|to defy {valakivel/valamivel}
csahol|v|to yap
bódít|v|to daze
brummog|v|to growl (like a bear)
biccent|v|to nod briefly
ösztökél|v|to goad {valakit, valamire}
vacillál|v|to waver
szemetel|v|to drop litter; to drizzle
szalaszt|v|to send running
rögtönöz|v|to improvise
preferál|v|to prefer
palackoz|v|to bottle
muzsikál|v|to make music
kevesell|v|to find too little
kanyarog|v|to wind
imbolyog|v|to sway
fűrészel|v|to saw
fullaszt|v|to stifle; to drown (something)
duzzaszt|v|to swell (something); to dam
csámcsog|v|to eat noisily
cenzúráz|v|to censor
boldogít|v|to make happy
terül|v|to spread {valahova}
szelektál|v|to select; to sort
parodizál|v|to parody
legalizál|v|to legalise; to legalize
korosodik|v|to be getting on in years
konfirmál|v|to be confirmed (in church)
invesztál|v|to invest {valamibe}
faragcsál|v|to whittle
bojkottál|v|to boycott
asszociál|v|to associate {valamire}
csiszol|v|to sand; to polish
párbajozik|v|to duel {valakivel}
legelészik|v|to graze
irigykedik|v|to be envious {valakire}
futkározik|v|to run about
demonstrál|v|to demonstrate
észszerűsít|v|to rationalise
korszerűsít|v|to modernise; to modernize
főzőcskézik|v|to potter about cooking
sejtet|v|to suggest; to hint at
viszálykodik|v|to feud {valakivel}
bomlik|v|to decompose; to come undone
forradalmasít|v|to revolutionise
kényeztet|v|to pamper
vetél|v|to miscarry
díszlik|v|to flourish; to be resplendent
zsibbad|v|to go numb
pukkan|v|to pop
kockáz|v|to dice (food)
billen|v|to tip
világlik|v|to shine
vallat|v|to interrogate
vakít|v|to dazzle
szorong|v|to be anxious; to be crammed
pötyög|v|to tap at keys
hasad|v|to split
dupláz|v|to double
apad|v|to ebb; to dwindle
csempészik|v|to smuggle
káprázik|v|to be dazzled
feketedik|v|to turn black
karbantart|v|to maintain
élez|v|to sharpen
ürül|v|to empty
őrjít|v|to drive mad
éljenez|v|to cheer
ágazik|v|to branch
verseng|v|to compete {valakivel, valamiért}
tékozol|v|to squander
sötétül|v|to darken
szemez|v|to make eyes {valakivel}
röppen|v|to flit
roppan|v|to crack
pártol|v|to support; to go over {valakihez}
perzsel|v|to scorch
mélyül|v|to deepen
mocskol|v|to soil; to slander
lázong|v|to be in revolt
libben|v|to flutter
késel|v|to knife
keserít|v|to embitter
hárít|v|to parry; to shift (blame) {valamit, valakire}
horzsol|v|to graze
hitelez|v|to give credit {valakinek}
fotóz|v|to photograph
fedd|v|to rebuke
enyhül|v|to ease; to get milder
dübörög|v|to rumble; to boom
darabol|v|to cut into pieces
cirkál|v|to cruise
avul|v|to become outdated
rakodik|v|to load
támolyog|v|to stagger
sztornóz|v|to cancel (a sale)
selejtez|v|to discard
pocsékol|v|to waste {valamit, valamire}
mérkőzik|v|to compete {valakivel}
képzeleg|v|to fantasise
helytáll|v|to hold one's own
csavarog|v|to roam
archivál|v|to archive
mentesít|v|to exempt {valakit, valami alól}
viszonyul|v|to relate {valakihez/valamihez}
tornyosul|v|to pile up; to loom
szilárdul|v|to harden
restaurál|v|to restore (art)
illatosít|v|to scent
bizakodik|v|to be hopeful
érvényesül|v|to get ahead; to prevail
temetkezik|v|to bury the dead; to bury oneself {valamibe}
idegenkedik|v|to be averse {valamitől}
helyszínel|v|to examine the scene
ereszkedik|v|to descend
magol|v|to learn by rote
heged|v|to heal over
világosodik|v|to get light
rendezkedik|v|to arrange things
konszolidál|v|to consolidate
egyensúlyoz|v|to balance
vitet|v|to have taken {valahova}
ringat|v|to rock (a child)
dönget|v|to bang on
túr|v|to root; to dig
erjeszt|v|to ferment
legeltet|v|to graze (animals)
nyes|v|to prune
tevékenykedik|v|to be active {valahol}
ódzkodik|v|to be reluctant {valamitől}
zsong|v|to hum
pikkel|v|[informal] to have it in for {valakire}
időzik|v|to linger {valahol}
ellenségeskedik|v|to be hostile {valakivel}
kompenzál|v|to compensate
puskázik|v|[informal] to cheat in a test
kövez|v|to pave
forrad|v|to knit (of bones)
dívik|v|to be in vogue
tolódik|v|to shift; to be postponed
ámít|v|to delude
áraz|v|to price
értékű|adj|worth; of … value
vulkáni|adj|volcanic
menti|adj|along (a river or border)
izzadt|adj|sweaty
faji|adj|racial
bolti|adj|shop-bought
taktikai|adj|tactical
kitalált|adj|invented; fictitious
garantált|adj|guaranteed
kifejezett|adj|express; explicit
égi|adj|heavenly
felügyeleti|adj|supervisory
ázott|adj|soaked
ómagyar|adj|Old Hungarian
bizánci|adj|Byzantine
avantgárd|adj|avant-garde
edzett|adj|hardened; fit
kozmopolita|adj|cosmopolitan
borult|adj|overcast
tárgyi|adj|material; factual
nyelvi|adj|linguistic; language
kopott|adj|worn; shabby
doktori|adj|doctoral
termő|adj|fertile; bearing fruit
szürkés|adj|greyish
fővárosi|adj|of the capital
zöldes|adj|greenish
évenkénti|adj|annual
ehetetlen|adj|inedible
hírű|adj|of … repute
lilás|adj|purplish
átlós|adj|diagonal
vélt|adj|supposed
tündéri|adj|enchanting
távlati|adj|long-term
mérnöki|adj|engineering
mezei|adj|field; [informal] ordinary
megtört|adj|broken (in spirit)
lökött|adj|[informal] daft
levert|adj|dejected
lakott|adj|inhabited
kései|adj|late
hízott|adj|fattened
formai|adj|formal (of form)
egykorú|adj|of the same age {valakivel}; contemporary
burkolt|adj|veiled; paved
díjas|adj|prize-winning
messzebb|adv|further
üldözött|adj|persecuted
zenekari|adj|orchestral
nyomorék|adj|[dated] crippled (now offensive)
fokozott|adj|increased
faragott|adj|carved
egyhangú|adj|unanimous; monotonous
szárított|adj|dried
rögzített|adj|fixed; recorded
piacképes|adj|marketable
meghatott|adj|moved; touched
hidegvérű|adj|cold-blooded; cool-headed
ellenzéki|adj|opposition
elhagyott|adj|abandoned; deserted
egyirányú|adj|one-way
beavatott|n|insider; initiate
lineáris|adj|linear
szolgálati|adj|official; service
messzemenő|adj|far-reaching
meglehetős|adj|considerable
fiatalkorú|adj|juvenile
erőltetett|adj|forced
egyesített|adj|combined; united
északkeleti|adj|north-eastern
tetszőleges|adj|any; arbitrary
szórakozott|adj|absent-minded
megérdemelt|adj|well-deserved
kidolgozott|adj|elaborate; worked out
félkegyelmű|adj|half-witted
fenntartott|adj|reserved
elhanyagolt|adj|neglected
versenyképes|adj|competitive
gondolkodású|adj|-minded
legitim|adj|legitimate
előrehaladott|adj|advanced
talmi|adj|tawdry
feudális|adj|feudal
meglepetésszerű|adj|surprise; sudden
szász|adj|Saxon
hamvas|adj|ashen; with a bloom on it
kiegyensúlyozott|adj|balanced
ikes|adj|ending in -ik (of a verb)
nett|adj|neat
fogat|n|horse and carriage
oldat|n|solution (liquid)
varrat|n|stitch; seam
birtokos|n|owner; possessor (in grammar)
avar|n|fallen leaves; Avar
bosnyák|adj|Bosnian
kurd|adj|Kurdish
kedvezményezett|n|beneficiary
csecsen|adj|Chechen
ezres|n|thousand-forint note
biztosított|n|insured person
szoprán|n|soprano
kazah|adj|Kazakh
üzbég|adj|Uzbek
`;
