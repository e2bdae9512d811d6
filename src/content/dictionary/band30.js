export default `
elősegítés|n|promotion; furthering
ifjúkor|n|youth
jegyiroda|n|ticket office
regiszter|n|register
tagozat|n|section (of a school or body)
ruhásszekrény|n|wardrobe; closet
hagyatkozik|v|to rely {valakire/valamire}
fődíj|n|first prize
bűnszervezet|n|criminal organisation
fennhatóság|n|authority; sovereignty
árszint|n|price level
ellensúlyoz|v|to counterbalance; to offset
büntethető|adj|punishable
idegenvezetés|n|guided tour
torlódás|n|congestion; traffic jam
szaktudás|n|expertise
félsziget|n|peninsula
könyvkiadás|n|book publishing
alapdiploma|n|bachelor's degree
antitest|n|antibody
lavíroz|v|to manoeuvre; to maneuver
protektorátus|n|protectorate
célzat|n|intent
boldogulás|n|getting on in life; prosperity
rezonancia|n|resonance
specifikus|adj|specific
kiszolgáltat|v|to hand over {valakit, valakinek}; to leave at the mercy of {valakit, valakinek}
vádhatóság|n|prosecution
autóipar|n|car industry
árpa|n|barley; stye
mértéktelen|adj|immoderate; excessive
kislemez|n|single (a record)
gekkó|n|gecko
életmű|n|life's work
elkülönül|v|to be separate {valamitől}
textília|n|textile
passzus|n|passage (of a text)
népszerűsít|v|to popularise; to promote
hódítás|n|conquest
középvállalkozás|n|medium-sized enterprise
átváltható|adj|convertible
bárminemű|pron|of any kind
megkötés|n|restriction; conclusion (of a contract)
példaértékű|adj|exemplary
visszajuttat|v|to return (something) {valamit, valakinek}
árzuhanás|n|collapse in prices
átnevez|v|to rename
szír|adj|Syrian
akadémikus|n|member of an academy
ellenző|n|opponent; visor
alvajárás|n|sleepwalking
macedón|adj|Macedonian
angolszász|adj|Anglo-Saxon
előretör|v|to push forward
befagyaszt|v|to freeze (prices or assets)
suhan|v|to glide; to whizz
beszerel|v|to install {valamit, valamibe}
rajtaüt|v|to ambush {valakin}
hazaindul|v|to set off for home
megrendül|v|to be shaken
szöges|adj|spiked; diametrical (of a contrast)
ötcsillagos|adj|five-star
népes|adj|populous; numerous
százszázalékos|adj|hundred per cent
zűrzavaros|adj|chaotic
hangszeres|adj|instrumental
inflációs|adj|inflationary
időszakos|adj|periodic; temporary
ékes|adj|ornate; eloquent
szemérmes|adj|modest; bashful
boltozatos|adj|vaulted
ezüstös|adj|silvery
erdős|adj|wooded
ismeretes|adj|[formal] known
szórványos|adj|sporadic
epés|adj|bilious; caustic
tetemes|adj|considerable
gyorsul|v|to accelerate
pofás|adj|[informal] nifty
párkapcsolati|adj|of a couple's relationship
átterjed|v|to spread {valamire}
merészkedik|v|to venture {valahova}
szponzorál|v|to sponsor
cigarettázik|v|to smoke cigarettes
söröző|n|pub; beer hall
beterjeszt|v|to submit (a bill)
megsegít|v|to help out
elröppen|v|to fly away; to fly by
tengerkék|adj|sea blue; navy blue
összetákol|v|to cobble together
megszólaltat|v|to sound (an instrument); to interview
göngyöl|v|to roll up; to wrap
kiújul|v|to flare up again
elsodor|v|to sweep away
elzarándokol|v|to make a pilgrimage {valahova}
fűző|n|lace (of a shoe); corset
leszerepel|v|to make a poor showing
licitál|v|to bid {valamire}
benevez|v|to enter (a contest) {valamire}
megszépül|v|to become more beautiful
beérkezik|v|to come in; to be received
lokalizál|v|to locate; to localise
sugdolózik|v|to whisper together
vonó|n|bow (of a violin)
újragondol|v|to rethink
voksol|v|to vote {valakire/valamire}
meghirdet|v|to advertise; to announce
lábbeli|n|footwear
társul|v|to join forces {valakivel}; to accompany {valamihez}
megelőlegez|v|to advance (money or trust)
lottózik|v|to play the lottery
belefúj|v|to blow into {valamibe}
gerjeszt|v|to generate; to stir up
kiszélesít|v|to widen
továbbfejlődik|v|to develop further
zuhogó|adj|pouring (of rain)
visszarepül|v|to fly back
kérő|n|suitor
nekiütközik|v|to bump into {valakinek/valaminek}
nevetgél|v|to giggle
megtermel|v|to produce; to grow
újraindul|v|to restart
megfeketedik|v|to turn black
előidéz|v|to bring about; to cause
betekint|v|to look into {valamibe}; to inspect (files) {valamibe}
serdülő|n|adolescent
legyárt|v|to manufacture
megrendít|v|to shake (deeply)
erőszakoskodik|v|to use force {valakivel}; to be pushy
egyenlítő|n|equator
beviharzik|v|to storm in
eloszlat|v|to dispel
elapad|v|to dry up
spekulál|v|to speculate
nevező|n|denominator; entrant
lemenő|adj|setting (of the sun); descending
felfrissül|v|to be refreshed
visszalép|v|to step back; to withdraw {valamitől}
letisztul|v|to become clear
fizetendő|adj|payable
mérséklődik|v|to moderate; to ease
kivonul|v|to withdraw {valahonnan}; to march out
késlekedik|v|to delay {valamivel}
megélénkül|v|to liven up
helybeli|adj|local
térítő|n|missionary; tropic
újraéled|v|to revive
leterhel|v|to overburden
betétes|n|depositor
kampányol|v|to campaign
zavartalan|adj|undisturbed; smooth
szorítkozik|v|to confine oneself {valamire}
cégvezető|n|company manager
egyeduralkodó|n|autocrat
olajfinomító|n|oil refinery
könyvkiadó|n|publisher
piackutató|n|market researcher
számlatulajdonos|n|account holder
filmrendező|n|film director
védőháló|n|safety net
világháló|n|World Wide Web
másodfokú|adj|second-degree; of appeal (of a court)
árusít|v|to sell; to have on sale
fellelkesít|v|to enthuse
szerveződik|v|to be organised; to form
elszigetelődik|v|to become isolated {valakitől/valamitől}
gyermekvédelmi|adj|child protection
bankközi|adj|interbank
szerszámos|adj|for tools
polgárjogi|adj|civil rights; civil law
semminemű|pron|no kind of
pacák|n|[informal] bloke
paca|n|blot
elektronikai|adj|electronics
párás|adj|humid; misty
szabadtéri|adj|open-air
filmez|v|to film
regisztrációs|adj|registration
ezeréves|adj|thousand-year-old
mindenes|n|general helper; jack of all trades
hagymás|adj|with onions
megdolgozik|v|to work hard for {valamiért}
mikrohullámú|adj|microwave
szalonnás|adj|with bacon
útszéli|adj|roadside; vulgar
kilencéves|adj|nine-year-old
melós|n|[informal] labourer
beesett|adj|sunken; hollow
beesik|v|to fall in {valahova}; [informal] to turn up
komédiás|n|comedian; strolling player
manuálisan|adv|manually
szabadalmi|adj|patent
elmosódott|adj|blurred
elmosódik|v|to blur
eltorzul|v|to become distorted
háromdimenziós|adj|three-dimensional
rögös|adj|bumpy; rough (of a road)
férőhelyes|adj|with … places
veszteséges|adj|loss-making
honos|adj|native {valahol}
angolos|adj|English-style
kétsávos|adj|two-lane
egyhetes|adj|one-week
koronás|adj|crowned
kétágyas|adj|with two beds
kétnapos|adj|two-day
korrupciós|adj|of corruption
egyszintes|adj|single-storey
koalíciós|adj|coalition
szobás|adj|with … rooms
kiszivárog|v|to leak out
munkáspárti|adj|of the labour party
elhúzódik|v|to drag on; to move away {valakitől}
megadatik|v|to be granted {valakinek}
kosarazik|v|to play basketball
áthajt|v|to drive through {valamin}; to drive across {valamin}
elfuserál|v|[informal] to botch
korlátolt|adj|limited (of liability); narrow-minded
rádöbben|v|to realise with a shock {valamire}
elvetemült|adj|depraved
duzzadt|adj|swollen
duzzad|v|to swell
horderejű|adj|of … significance
elcsépelt|adj|hackneyed
megdupláz|v|to double
informál|v|to inform {valakit, valamiről}
esedezik|v|to beg {valamiért}
diagnosztikai|adj|diagnostic
egyenértékű|adj|equivalent {valamivel}
elhal|v|to die away; to die off
törzsfőnök|n|tribal chief
munkáspárt|n|labour party
bolondozik|v|to fool around
arányosan|adv|proportionally
gépiesen|adv|mechanically
számítástechnikai|adj|computing; IT
idegenforgalmi|adj|tourist; of tourism
energetikai|adj|energy
közjogi|adj|constitutional; of public law
adózási|adj|tax
egybehangzóan|adv|unanimously
geopolitikai|adj|geopolitical
ruházati|adj|clothing
tetszőlegesen|adv|as one likes
kincstári|adj|treasury
grafikai|adj|graphic
turisztikai|adj|tourist
belpolitikai|adj|of domestic politics
nyomdai|adj|printing
messzemenően|adv|to a great extent
logisztikai|adj|logistical
esztétikai|adj|aesthetic
meglepetésszerűen|adv|unexpectedly
szabályszerűen|adv|properly; by the rules
páncélterem|n|vault; strongroom
építészeti|adj|architectural
rothadt|adj|rotten
rothad|v|to rot
pecázik|v|[informal] to fish
vígan|adv|merrily
fülledt|adj|sultry; stuffy
mitológiai|adj|mythological
pottyan|v|to plop; to drop
külügyi|adj|of foreign affairs
züllött|adj|dissolute
lírai|adj|lyrical
kifejlett|adj|fully grown
szilánk|n|shard; splinter
túlterhelt|adj|overloaded
túlterhel|v|to overload
aranyozott|adj|gilded
előéletű|adj|with a … record
kiemelt|adj|highlighted; priority
berezel|v|[informal] to get cold feet
borotvál|v|to shave (someone)
indokoltan|adv|with good reason
rátermett|adj|capable; well suited
időköz|n|interval
eltökélten|adv|resolutely
megteremt|v|to create; to bring about
hozzányúl|v|to touch {valakihez/valamihez}
meghiúsul|v|to fall through; to fail
begyullad|v|to become inflamed; [informal] to get scared
elmerül|v|to sink; to be absorbed {valamiben}
nyugalmazott|adj|retired (with a title)
kabaré|n|cabaret
időközi|adj|interim; by- (of an election)
megcsonkít|v|to mutilate
elkalandozik|v|to wander (of thoughts)
kiemelten|adv|especially
aszalt|adj|dried (of fruit)
begyógyul|v|to heal up
tárcsáz|v|to dial
pofázik|v|[vulgar] to shoot one's mouth off
beszivárog|v|to seep in {valahova}; to infiltrate {valahova}
elhízott|adj|obese
elhízik|v|to become obese
kikel|v|to hatch; to sprout; to get out (of bed) {valamiből}
legyengül|v|to grow weak
lehajt|v|to bow (one's head); to drive off (a road) {valamiről}; to gulp down
főzet|n|brew; decoction
felháborodott|adj|indignant
felháborodik|v|to be outraged {valamin}
örvendezik|v|to rejoice
megkésett|adj|belated
megsebez|v|to wound
felfokozott|adj|heightened
továbbfejleszt|v|to develop further
összekapcsol|v|to connect {valamit, valamivel}
spicc|n|tip (of the foot); [informal] tipsiness
megrak|v|to load {valamit, valamivel}
tömörít|v|to compress; to condense; to unite (members)
hintázik|v|to swing
beválogat|v|to select (for a team) {valakit, valamibe}
sokoldalúság|n|versatility
betanít|v|to train (for a job) {valakit, valamire}
előirányoz|v|to earmark; to provide for
pillér|n|pillar
pille|n|moth; butterfly
tagol|v|to divide up; to articulate
vonakodik|v|to be reluctant {-ni}
generál|v|to generate
beillik|v|to fit in {valahova}; to pass for {valaminek}
kifárad|v|to get tired out
berozsdásodik|v|to get rusty
eladósodik|v|to get into debt
belenyúl|v|to reach into {valamibe}; to interfere {valamibe}
visszapattan|v|to bounce back {valamiről}
könnyezik|v|to shed tears; to water (of eyes)
ellenőrizhetetlen|adj|uncontrollable; unverifiable
berobban|v|to burst in; to explode
kombinált|adj|combined
elkülönített|adj|separate; set aside
lenget|v|to wave (something); to swing (something)
ideértve|adv|including
faképnél hagy|vphr|to walk out on {valakit}
torkig van|vphr|to be fed up {valakivel/valamivel}
szomjan hal|vphr|to die of thirst
mellék|n|extension (of a phone); surroundings
ezred|n|regiment; thousandth
váladék|n|secretion; discharge
kéreg|n|bark; crust
áradat|n|torrent; flood
hinta|n|swing
szigor|n|strictness
szója|n|soya; soy
kapa|n|hoe
gyarmat|n|colony
pszichiátria|n|psychiatry
gége|n|larynx
biológus|n|biologist
sort|n|shorts
fóbia|n|phobia
ormány|n|trunk (of an elephant)
ókor|n|antiquity
uzsora|n|usury
tópart|n|lakeshore
nyálka|n|slime; mucus
járulék|n|contribution (social security)
giccs|n|kitsch
tövis|n|thorn
pázsit|n|lawn
ünnepély|n|ceremony; celebration
középfok|n|intermediate level; comparative (in grammar)
felsőfok|n|advanced level; superlative (in grammar)
takarmány|n|fodder
kozmetika|n|cosmetics; beauty salon
mozdony|n|locomotive
szabadalom|n|patent
hon|n|[formal] homeland
elektron|n|electron
polgárság|n|middle class; citizenry
kombi|n|estate car; station wagon
rém|n|monster; ghost
párkapcsolat|n|relationship (of a couple)
lepény|n|flatbread; pie
barázda|n|furrow
táp|n|feed (for animals)
zsilip|n|sluice; lock (on a canal)
patkó|n|horseshoe
juhász|n|shepherd
bodza|n|elder (the plant); elderflower
sablon|n|template; cliché
madzag|n|string; twine
habarcs|n|mortar
enzim|n|enzyme
barka|n|catkin; pussy willow
processzor|n|processor
geometria|n|geometry
saru|n|sandal
moha|n|moss
végtag|n|limb
többlet|n|surplus
rege|n|legend; saga
kémikus|n|chemist (a scientist)
huzal|n|wire
fortély|n|trick; knack
fekély|n|ulcer
bírálat|n|criticism; review
antilop|n|antelope
prém|n|fur
gőg|n|arrogance
egyed|n|individual; specimen
esztendő|n|[formal] year
buzogány|n|mace
sarkantyú|n|spur
karika|n|ring; hoop
boltozat|n|vault
tus|n|shower; Indian ink
útpadka|n|verge; shoulder (of a road)
írógép|n|typewriter
évkönyv|n|yearbook; annals
élettan|n|physiology
égtáj|n|point of the compass
állag|n|consistency; condition
zörej|n|noise; rustle
zsebóra|n|pocket watch
zsandár|n|gendarme
zimankó|n|bitter cold weather
vízkő|n|limescale
vánkos|n|[dated] pillow
vákuum|n|vacuum
vádli|n|calf (of the leg)
vesekő|n|kidney stone
vakolat|n|plaster (on a wall)
undor|n|disgust
tímár|n|tanner
tárkony|n|tarragon
torma|n|horseradish
tombola|n|raffle
tisztás|n|clearing (in a wood)
süllő|n|zander; pike-perch
sóska|n|sorrel
sétabot|n|walking stick
sámli|n|footstool
szócikk|n|entry (in a dictionary)
szurdok|n|gorge; ravine
szemcse|n|grain; particle
szeder|n|blackberry
szablya|n|sabre
skanzen|n|open-air folk museum
satu|n|vice (the tool); vise
ribizli|n|currant; redcurrant
repce|n|rapeseed
pálcika|n|small stick
popzene|n|pop music
pocok|n|vole
pedikűr|n|pedicure
paraj|n|spinach
paletta|n|palette; range
oszmán|adj|Ottoman
orkán|n|hurricane; gale
oltalom|n|[formal] protection
olajfa|n|olive tree
oboa|n|oboe
nyest|n|stone marten
nudli|n|potato noodles
nagyujj|n|big toe
mázsa|n|quintal (100 kilos)
mecénás|n|patron (of the arts)
mamut|n|mammoth
lurkó|n|little rascal
lovász|n|groom (for horses)
lelenc|n|[dated] foundling
lakóház|n|residential building
kócsag|n|egret
kátrány|n|tar
kizárás|n|exclusion; disqualification
kohász|n|metalworker (at a smelter)
kebel|n|bosom
karfa|n|armrest; handrail
jobbágy|n|serf
izomzat|n|muscles
igenév|n|non-finite verb form
hőmérő|n|thermometer
hógolyó|n|snowball
házsor|n|row of houses
hordár|n|porter
harkály|n|woodpecker
gümőkór|n|[dated] tuberculosis
gőzhajó|n|steamship
gyáros|n|factory owner
gulya|n|herd of cattle
gerely|n|javelin
galuska|n|small dumplings
fütty|n|whistle (the sound)
futótűz|n|wildfire
frigy|n|[formal] wedlock
fogadós|n|innkeeper
felelet|n|answer
fazekas|n|potter
ezredév|n|millennium
esővíz|n|rainwater
eperfa|n|mulberry tree
délibáb|n|mirage
dzsúdó|n|judo
dzsessz|n|jazz
diófa|n|walnut tree
dezodor|n|deodorant
cégér|n|shop sign
csücsök|n|corner; tip
csúszda|n|slide (for children)
csillár|n|chandelier
cipó|n|round loaf
cenzúra|n|censorship
bölcső|n|cradle
bocskor|n|peasant's leather sandal
bicaj|n|[informal] bike
avokádó|n|avocado
arckép|n|portrait
alkar|n|forearm
aerobik|n|aerobics
abrosz|n|tablecloth
önuralom|n|self-control
árnyalat|n|shade; nuance
állattan|n|zoology
vegyipar|n|chemical industry
udvarlás|n|courtship
töpörtyű|n|pork crackling
súrlódás|n|friction
szélvész|n|gale
radiátor|n|radiator
pástétom|n|pâté
porcukor|n|icing sugar; powdered sugar
plébánia|n|parish (Catholic); presbytery
nyelőcső|n|gullet
napijegy|n|day ticket
nagybőgő|n|double bass
muzsikus|n|musician
melegház|n|greenhouse
marcipán|n|marzipan
lódarázs|n|hornet
kálvária|n|calvary; ordeal
kopoltyú|n|gill
klarinét|n|clarinet
kiscsibe|n|chick
karalábé|n|kohlrabi
jubileum|n|jubilee; anniversary
hálózsák|n|sleeping bag
homokóra|n|hourglass
gémeskút|n|sweep well (of the Great Plain)
gyertyán|n|hornbeam
függelék|n|appendix (of a book)
fogamzás|n|conception
emelvény|n|platform; podium
egérfogó|n|mousetrap
drámaíró|n|playwright
dialógus|n|dialogue
cukornád|n|sugar cane
családfő|n|head of the family
cilinder|n|top hat
becsvágy|n|ambition
animáció|n|animation
alufólia|n|aluminium foil
akvarell|n|watercolour
bádog|n|tin (sheet metal)
újságcikk|n|newspaper article
éléskamra|n|pantry
víztorony|n|water tower
versenyló|n|racehorse
télikabát|n|winter coat
tudnivaló|n|information; things to know
szélvihar|n|windstorm
széllökés|n|gust
szájkosár|n|muzzle
szimfónia|n|symphony
szempilla|n|eyelash
recesszió|n|recession
püspökség|n|bishopric; diocese
olimpikon|n|Olympian
nemzetség|n|clan; genus
műszerfal|n|dashboard
mauzóleum|n|mausoleum
macskajaj|n|[informal] hangover
lágy tojás|nphr|soft-boiled egg
körömlakk|n|nail polish
kézitáska|n|handbag; purse
komponens|n|component
horoszkóp|n|horoscope
hitvallás|n|creed
hangvétel|n|tone
gyászmise|n|requiem mass
gemkapocs|n|paper clip
felmondás|n|notice (to quit); resignation
emlékirat|n|memoirs
domborzat|n|relief (of land)
disznóság|n|[informal] dirty trick
diabétesz|n|diabetes
csalogány|n|nightingale
bosszúság|n|annoyance
bizonyság|n|proof; testimony
beiktatás|n|inauguration
arborétum|n|arboretum
antológia|n|anthology
altatódal|n|lullaby
alapszint|n|basic level
tájék|n|region; vicinity
zsebtolvaj|n|pickpocket
távolugrás|n|long jump
számológép|n|calculator
szecesszió|n|Art Nouveau
párnahuzat|n|pillowcase
nyelvészet|n|linguistics
nagyközség|n|large village
módszertan|n|methodology
mandzsetta|n|cuff
levéltáros|n|archivist
kulcscsont|n|collarbone
kompozíció|n|composition
kettőspont|n|colon (the mark)
honorárium|n|fee
gáztűzhely|n|gas cooker; gas stove
gumicsizma|n|rubber boot
forráspont|n|boiling point
evőpálcika|n|chopstick
etimológia|n|etymology
erődítmény|n|fortification
előállítás|n|production
elhelyezés|n|placement; accommodation
dobostorta|n|Dobos cake (layered, with a caramel top)
császárság|n|empire
csillagkép|n|constellation
csempészet|n|smuggling
beszédhiba|n|speech impediment
alkotóelem|n|component
zöldpaprika|n|green pepper
versenyautó|n|racing car
tantestület|n|teaching staff
székrekedés|n|constipation
szociológia|n|sociology
szakértelem|n|expertise
programozás|n|programming
pajzsmirigy|n|thyroid
mellékfolyó|n|tributary
kártyajáték|n|card game
kincstárnok|n|treasurer
katonatiszt|n|army officer
jogorvoslat|n|legal remedy
fekvőtámasz|n|press-up; push-up
előfeltétel|n|precondition
elmulasztás|n|failure to do; omission
bűnelkövető|n|offender
alapszabály|n|basic rule; statutes
összeállítás|n|compilation; line-up
telefonfülke|n|phone box; phone booth
szépirodalom|n|literature; fiction
szolidaritás|n|solidarity
szerecsendió|n|nutmeg
spanyolnátha|n|Spanish flu
olajfestmény|n|oil painting
nyugtatószer|n|sedative
munkacsoport|n|working group
metélőhagyma|n|chives
globalizáció|n|globalisation; globalization
enciklopédia|n|encyclopedia
asztalterítő|n|tablecloth
antropológia|n|anthropology
agglomeráció|n|metropolitan area
ízület|n|joint (of the body)
eresz|n|eaves; gutter
rekonstrukció|n|reconstruction
levélszekrény|n|letter box; mailbox
képzőművészet|n|fine arts
gyászjelentés|n|death notice
foglalatosság|n|occupation; pastime
felhőszakadás|n|cloudburst
arisztokrácia|n|aristocracy
szerviz|n|service (repair); repair shop
tízparancsolat|n|Ten Commandments
nagykereskedés|n|wholesale business
közegészségügy|n|public health
idegösszeomlás|n|nervous breakdown
vakbélgyulladás|n|appendicitis
tartalomjegyzék|n|table of contents
zug|n|nook
mályva|n|mallow
galopp|n|gallop
pillanatfelvétel|n|snapshot
gyom|n|weed
foszlány|n|shred; snatch
nedv|n|sap; juice
gém|n|heron
telefonbeszélgetés|n|phone call
önkény|n|tyranny; arbitrariness
parkett|n|parquet; dance floor
lízing|n|leasing
hóbort|n|whim; fad
befőtt|n|bottled fruit; compote
süveg|n|tall cap
szeszély|n|whim; caprice
kemence|n|oven (of brick or clay); furnace
portfólió|n|portfolio
eltolódás|n|shift
héja|n|goshawk
pólus|n|pole
őskor|n|prehistory
átmérő|n|diameter
optika|n|optics; optician's
grafika|n|graphics; print
faipar|n|timber industry
belföld|n|home country (as against abroad)
alcím|n|subtitle (of a book); subheading
adózás|n|taxation
bakter|n|[dated] railway watchman
ecset|n|paintbrush
útépítés|n|road building
válaszút|n|crossroads
régészet|n|archaeology
legvégső|adj|very last; ultimate
kardigán|n|cardigan
felesleg|n|surplus; excess
turizmus|n|tourism
pecsenye|n|roast meat
testalkat|n|build; physique
rosszkedv|n|bad mood
beosztott|n|subordinate
feltét|n|topping
gondnokság|n|guardianship; caretaker's office
karaj|n|pork loin; chop
zab|n|oats
váz|n|frame; skeleton
másodosztály|n|second class
tömlő|n|hose
próza|n|prose
csonk|n|stump
tarisznya|n|haversack
cserbenhagyás|n|hit-and-run; letting down
foglalat|n|socket; setting (of a gem)
páholy|n|box (in a theatre); lodge
kárpit|n|upholstery; tapestry
gyalu|n|plane (the tool)
csat|n|buckle; hair clip
botanika|n|botany
szélsőjobboldal|n|far right
homlokzat|n|façade
védnök|n|patron
szeplő|n|freckle
pólya|n|swaddling clothes; bandage
patron|n|cartridge
orgona|n|organ (the instrument); lilac
korbács|n|whip; lash
aszpik|n|aspic
rozs|n|rye
atlétika|n|athletics; track and field
rigó|n|blackbird; thrush
pihe|n|fluff; down
pedagógia|n|pedagogy
prés|n|press (a machine)
fürt|n|bunch; lock (of hair)
zárka|n|prison cell
vérsejt|n|blood cell
vajda|n|voivode (a governor, as of Transylvania)
rosta|n|sieve
parlag|n|fallow land
meteorológus|n|meteorologist
kőkor|n|Stone Age
kivágás|n|neckline; cutting out
idomár|n|animal trainer
pereg|v|to spin; to roll (of drums or film)
mészárol|v|to slaughter
ízlel|v|to taste
villant|v|to flash (something)
sóvárog|v|to yearn {valami után/valamire}
legyint|v|to wave a hand dismissively {valamire}
összegez|v|to sum up
vakar|v|to scratch
telepedik|v|to settle {valahova}
privatizál|v|to privatise; to privatize
rozsdásodik|v|to rust
érzéstelenít|v|to anaesthetise; to numb
tát|v|to open wide (the mouth)
szít|v|to stir up; to fan (a fire)
gyűr|v|to crumple
kúszik|v|to crawl; to creep
firkál|v|to scribble
zsíroz|v|to grease
vonít|v|to howl
vegyít|v|to mix {valamit, valamivel}
uszít|v|to incite {valakit, valaki ellen}
ujjong|v|to rejoice; to cheer
társít|v|to associate {valamit, valamivel/valamihez}
radíroz|v|to rub out; to erase
motyog|v|to mumble
maraszt|v|to ask to stay
kesereg|v|to lament {valamin}
huhog|v|to hoot
hebeg|v|to stammer
gurít|v|to roll (something)
ecsetel|v|to describe in detail
dagaszt|v|to knead
csapkod|v|to flap; to slam about
bókol|v|to pay compliments {valakinek}
amputál|v|to amputate
adoptál|v|to adopt
ülepedik|v|to settle (of sediment)
szédeleg|v|to reel
spriccel|v|to squirt; to splash
raktároz|v|to store
könyököl|v|to lean on one's elbows {valamire}
kalauzol|v|to guide
definiál|v|to define
csikorog|v|to creak; to screech
üvöltözik|v|to keep yelling {valakivel}
szundikál|v|to doze
szemerkél|v|to drizzle
memorizál|v|to memorise; to memorize
koordinál|v|to coordinate
civakodik|v|to squabble {valakivel}
hangol|v|to tune
zsákmányol|v|to capture (as booty)
vetélkedik|v|to compete {valakivel}
terrorizál|v|to terrorise
keményedik|v|to harden
alábbszáll|v|to subside
zökken|v|to jolt
rehabilitál|v|to rehabilitate
szoktat|v|to accustom {valakit, valamihez/valamire}
vízilabdázik|v|to play water polo
szabványosít|v|to standardise
feszül|v|to be taut; to be tight (of clothes)
kábít|v|to daze; to drug
újrafelhasznál|v|to reuse
pecsétel|v|to stamp
csen|v|to pilfer
váj|v|to hollow out
lapul|v|to lie low
bénít|v|to paralyse; to paralyze
tisztul|v|to clear up
kukkol|v|[informal] to peep
ácsol|v|to build of timber
zarándokol|v|to go on a pilgrimage {valahova}
öregbít|v|to enhance (a reputation)
élénkül|v|to pick up; to brighten
vibrál|v|to vibrate; to flicker
sürög|v|to bustle
sápad|v|to turn pale
mormog|v|to mutter
lanyhul|v|to slacken
irritál|v|to irritate
fuvaroz|v|to haul; to drive (someone)
frissül|v|to be refreshed; to be updated
eszmél|v|to come to; to realise {valamire}
durran|v|to go bang
csapong|v|to flit; to ramble
buzog|v|to gush
erjed|v|to ferment
szélesít|v|to widen
rágalmaz|v|to slander
ostromol|v|to besiege
magaslik|v|to tower
hanyagol|v|to neglect
füstölög|v|to smoulder; to fume
porlik|v|to crumble
ténykedik|v|to be busy
stresszel|v|[informal] to stress
lopakodik|v|to sneak
józanodik|v|to sober up
fürkész|v|to scan; to pry into
dulakodik|v|to scuffle {valakivel}
ügyeskedik|v|to scheme; to be deft
törülközik|v|to dry oneself
mennydörög|v|to thunder
gyógykezel|v|to treat (medically)
csavarodik|v|to twist; to wind {valamire}
számoz|v|to number
fertőtlenít|v|to disinfect
csendesedik|v|to quieten down
üget|v|to trot
szoptat|v|to breastfeed
kéreget|v|to beg
valószínűsít|v|to consider likely
fegyverkezik|v|to arm (of a country)
taníttat|v|to have educated
kerülget|v|to keep avoiding; to skirt
készíttet|v|to have made
omladozik|v|to be crumbling
vetül|v|to be cast (of light or shadow) {valamire}
rezzen|v|to quiver; to start
szennyeződik|v|to become polluted
forraszt|v|to solder
szabadalmaztat|v|to patent
lett|adj|Latvian
fogas|n|coat hook; coat rack; zander
kun|adj|Cuman
kölcsönző|n|hire shop; rental shop
gondozott|adj|well-kept
telivér|n|thoroughbred
nádas|n|reed bed
halánték|n|temple (of the head)
látássérült|adj|visually impaired
koraszülött|adj|premature (of a baby)
tőkés|n|capitalist
támogatott|adj|subsidised; supported
míves|adj|finely crafted
szentelt|adj|consecrated; holy (of water)
papi|adj|priestly
érzéki|adj|sensual
kihalt|adj|extinct; deserted
dőlt|adj|slanted; italic
bevett|adj|established; customary
birodalmi|adj|imperial
megfontolt|adj|prudent; deliberate
matematikai|adj|mathematical
technológiai|adj|technological
máltai|adj|Maltese
cirmos|adj|tabby
humanista|adj|humanist
kétballábas|adj|[informal] clumsy
autodidakta|adj|self-taught
hadi|adj|military; of war
elvi|adj|of principle; theoretical
képzelt|adj|imaginary
gépies|adj|mechanical
sárgás|adj|yellowish
kékes|adj|bluish
gépi|adj|machine-made; mechanical
életlen|adj|blunt; out of focus
népi|adj|folk
éktelen|adj|hideous; deafening
félévi|adj|half-yearly; mid-year
üdvös|adj|beneficial
átvitt|adj|figurative
tömött|adj|crammed
műtéti|adj|surgical
légköri|adj|atmospheric
logikai|adj|logical
konyhai|adj|kitchen
igazolt|adj|certified; excused (of absence)
gyári|adj|factory
együgyű|adj|simple-minded
csukott|adj|closed
angyali|adj|angelic
vöröses|adj|reddish
ünnepelt|n|person being celebrated
utólagos|adj|subsequent
manuális|adj|manual
ismételt|adj|repeated
félszemű|adj|one-eyed
felszíni|adj|surface
fegyelmi|adj|disciplinary
szakértői|adj|expert
megviselt|adj|worn; careworn
lehangolt|adj|dejected
külvárosi|adj|suburban
kétoldalú|adj|bilateral; two-sided
egyoldalú|adj|one-sided; unilateral
délkeleti|adj|south-eastern
akadémiai|adj|academic
környezeti|adj|environmental
hamisított|adj|forged; counterfeit
filozófiai|adj|philosophical
harmonikus|adj|harmonious
árnyas|adj|shady
végérvényes|adj|definitive
fizetőképes|adj|solvent
visszavonult|adj|secluded; retired
meghatározott|adj|specified; definite
feltételezett|adj|presumed; alleged
vétlen|adj|blameless
tatár|adj|Tatar; Mongol (of the 1241 invasion)
házias|adj|home-style; domesticated
szakszervezeti|adj|trade union
veszélyeztetett|adj|endangered; at risk
tematikus|adj|thematic
havasi|adj|alpine
csomós|adj|lumpy; knotty
összeférhetetlen|adj|incompatible; quarrelsome
menetel|v|to march
roppant|adv|extremely
roppant|adj|enormous
gránit|n|granite
eleség|n|food; feed
bankett|n|banquet
üllő|n|anvil
klór|n|chlorine
urológus|n|urologist
skatulya|n|small box
diszkont|n|discount store
özön|n|flood; abundance
püré|n|purée; mash
aszú|n|aszú (sweet Tokaj wine)
átültetés|n|transplant; repotting
rügy|n|bud
kohó|n|smelter; blast furnace
bükk|n|beech
támaszpont|n|base (military)
rönk|n|log
hárs|n|lime tree; linden
konstrukció|n|construction; scheme
üsző|n|heifer
úttest|n|roadway
útirány|n|direction; route
útdíj|n|road toll
öttusa|n|pentathlon
összkép|n|overall picture
öregapó|n|old man
önérdek|n|self-interest
öntöde|n|foundry
önrész|n|own contribution; excess (in insurance)
önhiba|n|one's own fault
órarend|n|timetable (at school); class schedule
írószer|n|stationery
évnyitó|n|opening ceremony of the school year
évelő|adj|perennial
átrium|n|atrium
átirat|n|transcript; official letter
átalány|n|flat rate
árusító|n|vendor
ártér|n|floodplain
árkád|n|arcade
áresés|n|fall in prices
ánizs|n|aniseed
álhír|n|fake news; false rumour
zsoltár|n|psalm
zsibaj|n|hubbub
zsepi|n|[informal] hanky
zsellér|n|landless peasant; cottar
zacc|n|coffee grounds
zabla|n|bit (of a bridle)
vízpart|n|waterside
vízcsap|n|tap; faucet
vívmány|n|achievement
véső|n|chisel
védőnő|n|health visitor
várúr|n|lord of a castle
vádpont|n|count (of an indictment)
visszér|n|varicose vein
viadukt|n|viaduct
verssor|n|line of a poem
versike|n|little rhyme
vegytan|n|[dated] chemistry
vatta|n|cotton wool
varga|n|[dated] cobbler
vaku|n|flash (of a camera)
vakbél|n|appendix (of the body)
utóíz|n|aftertaste
utótag|n|second member (of a compound)
utópia|n|utopia
uszkár|n|poodle
tükrös|adj|mirrored
túlpart|n|far bank
tífusz|n|typhoid; typhus
téesz|n|collective farm
tánckar|n|dance troupe
támla|n|back (of a chair)
tályog|n|abscess
tájkép|n|landscape (a picture)
tuba|n|tuba
tranzit|n|transit
totó|n|football pools
tolltartó|n|pencil case
teázó|n|tea room
tetőzet|n|roofing
termény|n|crop; produce
teremőr|n|museum attendant
tepsi|n|baking tray; roasting pan
tenor|n|tenor
tejút|n|Milky Way
sütőpor|n|baking powder
sürgető|adj|urgent; pressing
süni|n|[informal] hedgehog
sörfőző|n|brewer
sótartó|n|salt cellar; salt shaker
sírhely|n|burial plot
sípálya|n|ski slope
síléc|n|ski
sétaút|n|footpath; promenade
szűcs|n|furrier
szőrzet|n|body hair; coat (of an animal)
szőlőlé|n|grape juice
szószék|n|pulpit
színmű|n|play; drama
szájvíz|n|mouthwash
szotyi|n|[informal] sunflower seeds
szabász|n|cutter (in tailoring)
sufni|n|[informal] shed
sublód|n|[dated] chest of drawers
stég|n|jetty
strucc|n|ostrich
stoppos|n|hitchhiker
spániel|n|spaniel
spejz|n|[informal] pantry
sodrófa|n|rolling pin
sirám|n|lament
salak|n|slag; clay (of a court)
rükverc|n|[informal] reverse gear
röpirat|n|pamphlet
rézkarc|n|etching
rája|n|ray (the fish)
rukkola|n|rocket; arugula
rombusz|n|rhombus
rokokó|n|rococo
robaj|n|crash; rumble
rizling|n|Riesling
reálbér|n|real wages
retúr|n|return ticket; round-trip ticket; round trip
retina|n|retina
rendész|n|security officer; warden
rekviem|n|requiem
rakasz|n|crate
pózna|n|pole
póttag|n|substitute member
pótlap|n|extra sheet
pékáru|n|baked goods
pávián|n|baboon
pápaság|n|papacy
puttony|n|grape-picker's basket
pumi|n|pumi (a Hungarian herding dog)
puli|n|puli (a Hungarian sheepdog with a corded coat)
próbakő|n|touchstone
prépost|n|provost
praliné|n|praline
porszem|n|speck of dust
poronty|n|[informal] brat
porció|n|portion
polka|n|polka
pogrom|n|pogrom
pocak|n|[informal] paunch; [informal] tummy
plató|n|flatbed; plateau
pixel|n|pixel
pitvar|n|porch; atrium (of the heart)
pigment|n|pigment
persely|n|money box; collection box
pertu|n|first-name terms
penzió|n|guest house
pedigré|n|pedigree
patina|n|patina
paszuly|n|[dated] bean
paródia|n|parody
parafa|n|cork (the material)
papság|n|clergy
pandúr|n|[dated] constable
pamlag|n|[dated] couch
palóc|adj|Palóc (of northern Hungary)
palánk|n|plank fence; backboard
pajszer|n|crowbar
pacal|n|tripe
ottlét|n|stay (there)
ostya|n|wafer
orgazda|n|receiver of stolen goods
omladék|n|rubble
olajág|n|olive branch
okosóra|n|smartwatch
odaadás|n|devotion
nyírfa|n|birch
nyakék|n|necklace
nugát|n|nougat
nektár|n|nectar
napközi|n|after-school care
műremek|n|masterpiece
műfű|n|artificial turf
métely|n|blight; corruption
mécses|n|oil lamp; tealight
mákszem|n|poppy seed
murva|n|gravel
mumpsz|n|mumps
moslék|n|swill
mormota|n|marmot
moraj|n|murmur; rumble
monológ|n|monologue
moll|n|minor (in music)
migráns|n|migrant
mezsgye|n|boundary strip (between fields)
menház|n|[dated] almshouse
memoár|n|memoirs
megvető|adj|contemptuous
makréla|n|mackerel
léghajó|n|airship
légcső|n|windpipe
látcső|n|binoculars
lánchíd|n|chain bridge
lábos|n|saucepan
lumbágó|n|lumbago
limit|n|limit
leányka|n|little girl
lestyán|n|lovage
lenmag|n|linseed; flaxseed
leander|n|oleander
lasszó|n|lasso
lapály|n|lowland
lapocka|n|shoulder blade; shoulder (of meat)
laktóz|n|lactose
küllem|n|outward appearance
közöny|n|indifference
közmű|n|public utility
kövület|n|fossil
kötbér|n|contractual penalty
körtánc|n|circle dance
köptető|n|expectorant
ködmön|n|short sheepskin coat
kőfejtő|n|quarry; quarryman
kórista|n|chorister
kímélet|n|consideration; mercy
kézifék|n|handbrake; parking brake
kémnő|n|female spy
kátyú|n|pothole
kánon|n|canon; round (a song)
kuruc|n|Kuruc (an anti-Habsburg rebel)
kuplung|n|clutch
kulák|n|kulak
kukta|n|pressure cooker; kitchen boy
kuckó|n|nook
kubikos|n|navvy
krajcár|n|kreuzer (an old small coin)
kovász|n|sourdough; leaven
korzó|n|promenade
kordé|n|two-wheeled cart
kontár|n|bungler
konda|n|herd of pigs
kompót|n|compote
kocsiút|n|carriageway
kisujj|n|little finger
kiságy|n|cot; crib
kisbusz|n|minibus
kikelet|n|[formal] springtime
keszeg|n|bream
katica|n|ladybird; ladybug
kasznár|n|[dated] estate steward
karzat|n|gallery (in a church or theatre)
karizom|n|arm muscle
karakán|adj|plucky
kapualj|n|doorway; gateway
kaloda|n|stocks; pillory
jómadár|n|[informal] rascal
jéghoki|n|ice hockey
jogcím|n|legal title; grounds
jakuzzi|n|hot tub
ittlét|n|stay (here)
isiász|n|sciatica
irtózat|n|horror
intelem|n|admonition
indonéz|adj|Indonesian
imázs|n|image (public)
ijedség|n|fright
igásló|n|draught horse
hóvirág|n|snowdrop
hófúvás|n|snowdrift; blizzard
hódolat|n|homage
hídfő|n|bridgehead
háznép|n|household
hátszín|n|sirloin
hozadék|n|yield; benefit
honatya|n|member of parliament
hokedli|n|kitchen stool
hevület|n|fervour
helynév|n|place name
havidíj|n|monthly fee
haramia|n|brigand
hajkefe|n|hairbrush
hajcihő|n|[informal] fuss
habitus|n|disposition
gúnykép|n|caricature
göröngy|n|clod
gönc|n|[informal] old clothes
gótika|n|Gothic style
gyújtós|n|kindling
gyógyfű|n|medicinal herb
gyámság|n|guardianship
gyerkőc|n|[informal] kid
grófság|n|county (in Britain or Ireland); earldom
grafit|n|graphite
gokart|n|go-kart
genom|n|genome
garbó|n|polo neck; turtleneck
füldugó|n|earplug
fúrógép|n|drill (the machine)
föveny|n|sand; beach
földút|n|dirt road
főállás|n|main job; full-time job
főpróba|n|dress rehearsal
főkönyv|n|ledger
besenyő|adj|Pecheneg
bunyevác|adj|Bunjevac
átmenő|adj|through (of traffic)
slampos|adj|[informal] sloppy
görgő|n|roller; castor
rugózik|v|to spring; [informal] to harp on {valamin}
pirkad|v|to dawn
korhad|v|to rot (of wood)
kohol|v|to fabricate
dalol|v|to sing
battyog|v|to trudge
engesztel|v|to appease
ível|v|to arch
okul|v|to learn a lesson {valamiből}
vetődik|v|to dive; to end up {valahova}
íratlan|adj|unwritten
mázas|adj|glazed
koros|adj|elderly
gótikus|adj|Gothic
cifra|adj|ornate; gaudy
bohó|adj|playful; foolish
suta|adj|awkward
mord|adj|grim; sullen
százszoros|adj|hundredfold
sokévi|adj|of many years
mellső|adj|front (of a leg)
kvitt|adj|[informal] quits
ükunoka|n|great-great-grandchild
szépapa|n|great-great-great-grandfather
szépanya|n|great-great-great-grandmother
dédi|n|[informal] great-grandparent
mostohatestvér|n|stepbrother; stepsister
mostohagyerek|n|stepchild
mostohaszülő|n|step-parent
nevelőszülő|n|foster parent
nevelőapa|n|foster father; stepfather
nevelőanya|n|foster mother; stepmother
unokabáty|n|older male cousin
unokanővér|n|older female cousin
keresztgyerek|n|godchild
keresztfiú|n|godson
keresztlány|n|goddaughter
bérmálás|n|confirmation (Catholic)
konfirmáció|n|confirmation (Protestant)
elsőáldozás|n|first communion
nászasszony|n|mother of one's child's spouse
násznagy|n|chief witness at a wedding
násznép|n|wedding party
lakodalom|n|wedding feast
hozomány|n|dowry
aranylakodalom|n|golden wedding
ezüstlakodalom|n|silver wedding
házasságkötő|adj|for weddings (of a hall)
házasuló|n|person getting married
válóper|n|divorce suit
gyermektartás|n|child support
örökbefogadó|n|adoptive parent
félárva|adj|having lost one parent
özvegyasszony|n|widow
özvegyember|n|widower
elárvul|v|to be orphaned
újraházasodik|v|to remarry
vérrokon|n|blood relative
családfakutatás|n|genealogy
családkutatás|n|family history research
családtörténet|n|family history
leszármazás|n|descent; lineage
oldalág|n|collateral line
névviselés|n|use of a name
névmagyarosítás|n|making a surname Hungarian
magyarosít|v|to make Hungarian (a name)
névrokon|n|namesake
előnév|n|title of nobility (before a name)
ragadványnév|n|nickname (inherited in a village)
asszonynév|n|married name
szülőház|n|house where one was born
óhaza|n|the old country
emigráció|n|emigration; exile
emigráns|n|émigré
disszidens|n|defector
lakosságcsere|n|population exchange
hazatelepül|v|to move back to one's homeland
deportálás|n|deportation
menekülttábor|n|refugee camp
munkaszolgálat|n|forced labour service
kényszermunka|n|forced labour
hadifogoly|n|prisoner of war
hadifogság|n|captivity (as a prisoner of war)
hadiárva|n|war orphan
sorkatona|n|conscript
katonakönyv|n|military service book
besoroz|v|to conscript
honvéd|n|Hungarian soldier
csendőr|n|gendarme
szórvány|n|scattered minority community
magyarságtudat|n|sense of being Hungarian
identitás|n|identity
hovatartozás|n|affiliation; belonging
honosított|adj|naturalised; naturalized
fogadalomtétel|n|taking of a pledge
esküszöveg|n|wording of an oath
folyószám|n|serial number (in a register)
népszámlálás|n|census
összeírás|n|register; census list
utaslista|n|passenger list
hajójegy|n|ship ticket
cselédkönyv|n|servant's record book
munkakönyv|n|employment record book
telekkönyv|n|land register
hagyaték|n|estate (of a dead person)
örökösödés|n|succession; inheritance
sírkő|n|gravestone
sírfelirat|n|epitaph
fejfa|n|wooden grave marker
hamvasztás|n|cremation
gyászhír|n|news of a death
felekezet|n|denomination
unitárius|adj|Unitarian
izraelita|adj|[formal] Jewish
baptista|adj|Baptist
hitközség|n|congregation (Jewish)
egyházközség|n|parish
egyházmegye|n|diocese
parókia|n|parsonage
kántor|n|cantor; church organist
harangozó|n|bell-ringer
sekrestyés|n|sacristan
uradalom|n|estate; manor
porta|n|reception desk; homestead
kúria|n|country house; manor house
mezőváros|n|market town
földbirtok|n|landed estate
földbirtokos|n|landowner
földesúr|n|landlord (feudal)
kisbirtokos|n|smallholder
kisgazda|n|smallholder
gazdálkodó|n|farmer
napszámos|n|day labourer
béres|n|farmhand
szolgálólány|n|maidservant
csikós|n|horseherd
kondás|n|swineherd
kanász|n|swineherd
csősz|n|field guard
erdész|n|forester
vadőr|n|gamekeeper
méhész|n|beekeeper
szőlész|n|vine grower
molnár|n|miller
kádár|n|cooper
bognár|n|cartwright
kerékgyártó|n|wheelwright
lakatos|n|locksmith; metalworker
géplakatos|n|machine fitter
bádogos|n|tinsmith
esztergályos|n|lathe operator
hegesztő|n|welder
csizmadia|n|bootmaker
suszter|n|[informal] cobbler
szíjgyártó|n|harness maker
takács|n|weaver
szövőnő|n|weaver (a woman)
mosónő|n|washerwoman
kalapos|n|hatter
kötélverő|n|rope maker
kosárfonó|n|basket weaver
kőfaragó|n|stonemason
kéményseprő|n|chimney sweep
tetőfedő|n|roofer
burkoló|n|tiler
szobafestő|n|house painter
kárpitos|n|upholsterer
gázszerelő|n|gas fitter
műszerész|n|technician (of instruments)
aranyműves|n|goldsmith
ötvös|n|goldsmith; silversmith
nyomdász|n|printer (a person)
könyvkötő|n|bookbinder
kocsmáros|n|innkeeper
vendéglős|n|restaurant owner
szatócs|n|[dated] grocer
fűszeres|n|[dated] grocer
vasutas|n|railway worker
mozdonyvezető|n|train driver
fuvaros|n|carter; haulier
révész|n|ferryman
szülésznő|n|midwife
patikus|n|pharmacist
nevelőnő|n|governess
írnok|n|[dated] clerk
kisiparos|n|self-employed craftsman
segédmunkás|n|unskilled worker
művezető|n|foreman
raktáros|n|warehouse worker
targoncás|n|forklift driver
kamionsofőr|n|lorry driver; truck driver
buszsofőr|n|bus driver
felszolgáló|n|waiter; server
gyógytornász|n|physiotherapist; physical therapist
kozmetikus|n|beautician
fogtechnikus|n|dental technician
gyermekorvos|n|paediatrician; pediatrician
szemorvos|n|eye doctor
bőrgyógyász|n|dermatologist
belgyógyász|n|internist
kardiológus|n|cardiologist
dietetikus|n|dietitian
logopédus|n|speech therapist
gyógypedagógus|n|special needs teacher
magántanár|n|private tutor
rendszergazda|n|system administrator
gépészmérnök|n|mechanical engineer
villamosmérnök|n|electrical engineer
építőmérnök|n|civil engineer
vegyészmérnök|n|chemical engineer
agrármérnök|n|agricultural engineer
földmérő|n|land surveyor
lakberendező|n|interior designer
könyvvizsgáló|n|auditor
adótanácsadó|n|tax adviser
üzletkötő|n|sales representative
köztisztviselő|n|civil servant
álláskereső|n|job seeker
pályakezdő|n|person starting a career
ügyfélkapu|n|government online account (in Hungary)
iktatószám|n|reference number
formanyomtatvány|n|standard form
rubrika|n|box (on a form)
lábjegyzet|n|footnote
alulírott|n|the undersigned
aláírásminta|n|specimen signature
kézjegy|n|initials; signature
körbélyegző|n|round official stamp
felülhitelesítés|n|legalisation (of a document)
beszkennel|v|to scan
ujjnyomat|n|fingerprint
okmányszám|n|document number
adóazonosító|n|tax identification number
postafiók|n|post office box
tértivevény|n|return receipt
kézbesítés|n|delivery (of post)
címzett|n|addressee
feladó|n|sender
meghatalmazott|n|authorised representative
meghatalmaz|v|to authorise {valakit, valamire}
illetékmentes|adj|free of duty
térítésmentes|adj|[formal] free of charge
elbírálás|n|assessment (of an application)
indokolás|n|statement of reasons
jogerő|n|legal force
jogosultság|n|entitlement
cselekvőképes|adj|legally competent
adatvédelem|n|data protection
adatkezelés|n|data processing
adatváltozás|n|change of details
lakcímbejelentés|n|registration of an address
névjegyzék|n|register of names; electoral roll
levélszavazás|n|postal voting
nyelvtanulás|n|language learning
nyelvkönyv|n|language textbook
nyelvjárás|n|dialect
tájszólás|n|regional accent
kiskanál|n|teaspoon
merőkanál|n|ladle
fakanál|n|wooden spoon
vágódeszka|n|chopping board
reszelő|n|grater; file
tölcsér|n|funnel; cone
habverő|n|whisk
dugóhúzó|n|corkscrew
sörnyitó|n|bottle opener
konzervnyitó|n|tin opener; can opener
termosz|n|thermos
konyharuha|n|tea towel; dish towel
mosogatószer|n|washing-up liquid; dish soap
kávéfőző|n|coffee maker
fagyasztó|n|freezer
páraelszívó|n|extractor hood
szemeteszsák|n|bin bag; trash bag
felmosó|n|mop
partvis|n|push broom
öblítő|n|fabric softener
vasalódeszka|n|ironing board
vállfa|n|coat hanger
ágytakaró|n|bedspread
éjjeliszekrény|n|bedside table
dohányzóasztal|n|coffee table
hintaszék|n|rocking chair
ablakpárkány|n|window sill
kaputelefon|n|entry phone; intercom
tetőtér|n|attic; loft
hosszabbító|n|extension lead; extension cord
villanyóra|n|electricity meter
panelház|n|prefab block of flats
sorház|n|terraced house; row house
ikerház|n|semi-detached house; duplex
parasztház|n|peasant house
kertváros|n|garden suburb
albérlő|n|subtenant; lodger
lakáshitel|n|mortgage loan
veteményes|n|vegetable patch
virágágyás|n|flower bed
fűnyíró|n|lawnmower
gereblye|n|rake
talicska|n|wheelbarrow
locsolókanna|n|watering can
sarló|n|sickle
eke|n|plough; plow
vasvilla|n|pitchfork
csűr|n|barn
kazal|n|haystack
tarló|n|stubble field
szántóföld|n|arable land
disznóvágás|n|pig killing
disznótor|n|feast after a pig killing
tusfürdő|n|shower gel
körömvágó|n|nail clippers
lázcsillapító|n|medicine for fever
orrcsepp|n|nose drops
szemcsepp|n|eye drops
védőoltás|n|vaccination
zárójelentés|n|discharge summary; final report
hasfájás|n|stomach ache
ficam|n|dislocation; sprain
bárányhimlő|n|chickenpox
kanyaró|n|measles
tüdőbaj|n|[dated] tuberculosis
szamárköhögés|n|whooping cough
végelgyengülés|n|[dated] death from old age
hallókészülék|n|hearing aid
kontaktlencse|n|contact lens
műfogsor|n|dentures
kerekesszék|n|wheelchair
mankó|n|crutch
mutatóujj|n|index finger
gyűrűsujj|n|ring finger
lábszár|n|shin; lower leg
hónalj|n|armpit
köldök|n|navel
szemhéj|n|eyelid
íny|n|gum (in the mouth); palate
bableves|n|bean soup
gyümölcsleves|n|fruit soup
krémleves|n|cream soup
marhapörkölt|n|beef stew
csirkepaprikás|n|chicken paprikash
tarhonya|n|egg barley (a pasta)
szilvás|adj|with plums
mákos|adj|with poppy seed
diós|adj|with walnuts
túrós|adj|with curd cheese
meggyes|adj|with sour cherries
tejfölös|adj|with sour cream
sajtos|adj|with cheese
pácolt|adj|marinated
párolt|adj|steamed; braised
füstölt|adj|smoked
darált|adj|minced; ground
reszelt|adj|grated
pirított|adj|toasted; sautéed
hurka|n|liver or blood sausage
tepertő|n|pork crackling
kocsonya|n|jellied pork
libamáj|n|goose liver
csirkecomb|n|chicken leg
csülök|n|pork knuckle
tarja|n|pork neck
kovászos|adj|leavened; brine-pickled
öntet|n|dressing; sauce
rántás|n|roux
habarás|n|thickening (of flour and sour cream)
zsemlemorzsa|n|breadcrumbs
búzadara|n|semolina
élesztő|n|yeast
köménymag|n|caraway seed
babérlevél|n|bay leaf
majoránna|n|marjoram
zeller|n|celery; celeriac
kelkáposzta|n|savoy cabbage
kelbimbó|n|Brussels sprout
sütőtök|n|pumpkin; winter squash
póréhagyma|n|leek
vöröshagyma|n|onion
újhagyma|n|spring onion; scallion
zöldbab|n|green bean
zöldborsó|n|green pea
birsalma|n|quince
egres|n|gooseberry
csipkebogyó|n|rose hip
bukta|n|filled sweet bun; [informal] flop
mézeskalács|n|gingerbread
krémes|n|custard slice
tejbegríz|n|semolina pudding
kefir|n|kefir
körözött|n|spiced curd cheese spread
szódavíz|n|soda water
bikavér|n|Bull's Blood (a red wine)
borospince|n|wine cellar
borkóstoló|n|wine tasting
kifőzde|n|cheap eating house
menza|n|canteen; cafeteria
cukormentes|adj|sugar-free
dekagramm|n|ten grams
deciliter|n|decilitre
vásárcsarnok|n|market hall
bolhapiac|n|flea market
papírbolt|n|stationer's
virágbolt|n|flower shop
dohánybolt|n|tobacconist's; tobacco shop
jótállás|n|warranty
szavatosság|n|warranty; shelf life
részletfizetés|n|payment in instalments
számlaszám|n|account number
bankszámlakivonat|n|bank statement
pengő|n|pengő (Hungary's currency, 1927–46)
végvár|n|border fortress
szabadságharcos|n|freedom fighter
palást|n|mantle; robe
turul|n|turul (a mythical bird)
rovásírás|n|Old Hungarian script
csángó|adj|Csángó (of the Hungarians of Moldavia)
sváb|adj|Swabian (of Hungary's Germans)
ruszin|adj|Rusyn
verbunk|n|recruiting dance
cimbalom|n|cimbalom
citera|n|zither
furulya|n|recorder; shepherd's pipe
hímzés|n|embroidery
hímes|adj|painted (of an Easter egg)
busójárás|n|Busó carnival (at Mohács)
májusfa|n|maypole
nagyböjt|n|Lent
ballagás|n|school leavers' procession
termálfürdő|n|thermal bath
cseppkőbarlang|n|dripstone cave
apátság|n|abbey
kilátó|n|lookout tower
rakpart|n|embankment; quay
sétálóutca|n|pedestrian street
felüljáró|n|overpass; flyover
mozgólépcső|n|escalator
pótjegy|n|supplementary ticket
pótdíj|n|surcharge; penalty fare
hálókocsi|n|sleeping car
étkezőkocsi|n|dining car
csomagmegőrző|n|left-luggage office; baggage storage
kézipoggyász|n|hand luggage; carry-on
beszállókártya|n|boarding pass
útlevél-ellenőrzés|n|passport control
félpanzió|n|half board
számontart|v|to keep track of
számonkér|v|to call to account for {valamit, valakin/valakitől}
közt|postp|between; among
önmaga|pron|himself; herself; itself; oneself
biztonsági|adj|security; safety
című|adj|entitled (of a book or film)
néhányan|pron|some (people)
tied|pron|yours (informal)
akkoriban|adv|in those days
szövetségi|adj|federal
bocsi|interj|[informal] sorry
közelben|adv|nearby
semmiképp|adv|by no means
semmiképpen|adv|by no means
közlekedési|adj|traffic; transport
legkevésbé|adv|least
utazási|adj|travel
hátulról|adv|from behind
számú|adj|number; numbered
mindenképp|adv|in any case; definitely; by all means
választási|adj|electoral; election
tartományi|adj|provincial
kevéssé|adv|little; not very
bírósági|adj|court; judicial
közigazgatási|adj|administrative
oktatási|adj|educational
távú|adj|-term; -distance
legtöbbször|adv|most often
legutóbbi|adj|most recent
elölről|adv|from the front; from the beginning
közelebbről|adv|more closely
rendelkező|adj|having {valamivel}
stratégiai|adj|strategic
mértékű|adj|of … extent
mienk|pron|ours
innentől|adv|from here on
típusú|adj|of … type
kongresszusi|adj|congressional
befektetési|adj|investment
biztosítási|adj|insurance
közelről|adv|from close up
szintű|adj|of … level
közösségi|adj|community; social (of media)
múltkor|adv|the other day
rendőrségi|adj|police
egymaga|pron|all by himself; all by herself
köztársasági|adj|of the republic
összegű|adj|amounting to
előbbre|adv|further forward; earlier
banki|adj|bank; banking
ifjúsági|adj|youth
mindnyájunk|pron|all of us
mindannyiuk|pron|all of them
távolsági|adj|long-distance
leghamarabb|adv|at the earliest
távolról|adv|from afar
eladási|adj|sales; selling
legfőképpen|adv|above all
legbelül|adv|deep inside
védelmi|adj|defence; protective
irodai|adj|office
jelentőségű|adj|of … significance
mennyiségű|adj|… amount of
ajkú|adj|-speaking
maratoni|adj|marathon
beruházási|adj|investment
genetikai|adj|genetic
bérleti|adj|rental
sokára|adv|after a long time
jótékonysági|adj|charity
terjedő|adj|spreading; extending {valameddig}
évnyi|adj|… years of
körű|adj|of … scope
szállodai|adj|hotel
egészségi|adj|health
fejlesztési|adj|development
fontosságú|adj|of … importance
fentről|adv|from above
lentről|adv|from below
kintről|adv|from outside
bentről|adv|from inside
alulról|adv|from underneath
felülről|adv|from above
itthonról|adv|from home (here)
odavan|v|to be away; to be crazy about {valakiért/valamiért}
századi|adj|of the … century
művészi|adj|artistic
rendőri|adj|police
osztályú|adj|-class
tőzsdei|adj|stock market
minőségű|adj|of … quality
onnantól|adv|from then on; from there on
sivatagi|adj|desert
legutolsó|adj|very last
legelső|adj|very first
legfelső|adj|topmost
legalsó|adj|lowest
természeti|adj|natural (of nature)
vallási|adj|religious
gyanakszik|v|to be suspicious {valakire}
kulcsfontosságú|adj|of key importance
reptéri|adj|airport
fedélzeti|adj|on-board
ezernyi|num|thousands of
kórházi|adj|hospital
hatású|adj|with … effect
kisvárosi|adj|small-town
baleseti|adj|accident
felment|v|to acquit; to exempt {valakit, valami alól}; to relieve (of a post)
gyermekkori|adj|childhood
gyerekkori|adj|childhood
legutoljára|adv|last of all
kutatási|adj|research
hajú|adj|-haired
szemű|adj|-eyed
vállalati|adj|corporate
tanítási|adj|school; teaching
szavazati|adj|voting
halálozási|adj|of death
alapszik|v|to be based {valamin}
mihamarabb|adv|as soon as possible
tucatnyi|num|a dozen or so
közzétesz|v|to publish; to make public
szolgáltatási|adj|service
belügyi|adj|of home affairs
meginog|v|to waver; to wobble
pályázati|adj|application; tender
törvényi|adj|statutory
látótér|n|field of vision
fogyasztási|adj|consumer
beutazási|adj|entry (to a country)
érdemi|adj|substantive
forgókapu|n|turnstile
törlesztőrészlet|n|repayment instalment
különb|adj|better; superior
tartózkodási|adj|residence
művészeti|adj|art; of the arts
bevándorlási|adj|immigration
belvárosi|adj|city-centre; downtown
szórólap|n|leaflet; flyer
sí|n|ski
eredetű|adj|of … origin
ügyvédi|adj|lawyer's
természetű|adj|of … nature
pillanatnyi|adj|momentary; current
mezőgazdasági|adj|agricultural
környezetvédelmi|adj|environmental
helyszíni|adj|on-the-spot
bejárati|adj|entrance; front (of a door)
kinézetű|adj|-looking
szülői|adj|parental
hegyi|adj|mountain
szállítási|adj|delivery; transport
stílusú|adj|in … style
íj|n|bow (the weapon)
születésnapi|adj|birthday
időjárási|adj|weather
elvan|v|[informal] to get by; [informal] to be fine
nagyvárosi|adj|metropolitan
hatósági|adj|official
kellő|adj|due; proper
kártérítési|adj|for damages
kerti|adj|garden
fess|adj|dashing
távolban|adv|in the distance
harmadjára|adv|for the third time
hétvégenként|adv|at weekends
hétvégente|adv|at weekends
ív|n|arch; arc; sheet (of paper)
vasúti|adj|railway
templomi|adj|church
középiskolai|adj|secondary school; high school
ízű|adj|-flavoured
hosszasan|adv|at length
törekszik|v|to strive {valamire}
fizetési|adj|payment
akárhogyan|adv|however; anyhow
legkorábbi|adj|earliest
bú|n|[dated] sorrow
anyakönyvi|adj|of the civil register
középkorú|adj|middle-aged
klinikai|adj|clinical
odalesz|v|to be lost; to be upset
voltaképp|adv|actually
tanári|adj|teacher's; teaching
statisztikai|adj|statistical
terhességi|adj|pregnancy
bajnoki|adj|championship
alapú|adj|-based
jelentkezési|adj|application
ék|n|wedge
éjféli|adj|midnight
belépési|adj|entry
cirkuszi|adj|circus
készítésű|adj|-made
kenőpénz|n|bribe
korú|adj|of … age
udvari|adj|court; courtyard
szívű|adj|-hearted
költségvetési|adj|budgetary
használati|adj|for use
polgármesteri|adj|mayor's
hősi|adj|heroic
házastársi|adj|marital
fokú|adj|of … degree
maroknyi|adj|a handful of
csipetnyi|adj|a pinch of
illatú|adj|-scented
jobbulás|n|recovery
kezelési|adj|handling; treatment
úri|adj|genteel
jóvátesz|v|to make amends for
elvész|v|to get lost
elemi|adj|elementary
parkolási|adj|parking
étkezési|adj|meal; edible
kisebbségi|adj|minority
függetlenségi|adj|of independence
lenyugszik|v|to calm down; to set (of the sun)
földrajzi|adj|geographical
éttermi|adj|restaurant
tolószék|n|wheelchair
újévi|adj|New Year's
hálózati|adj|network; mains
többségi|adj|majority
tanulási|adj|learning
kollégiumi|adj|of a hall of residence
hazafele|adv|[informal] on the way home
ülőhely|n|seat
töltőállomás|n|filling station; gas station; charging station
lakónegyed|n|residential area
azonosítószám|n|identification number
vizsgálóbizottság|n|commission of inquiry
alvászavar|n|sleep disorder
végzettségű|adj|with … qualifications
foglalkozású|adj|by occupation
születésű|adj|born (in a place or year)
tagú|adj|of … members
útitárs|n|travelling companion
zárójel|n|bracket; parenthesis
zsanér|n|hinge
városka|n|small town
várfal|n|castle wall
vámőr|n|customs guard
vízmű|n|waterworks
vízdíj|n|water charge
vetőmag|n|seed (for sowing)
varroda|n|sewing workshop
vadorzó|n|poacher
vadliba|n|wild goose
utószó|n|afterword
uszály|n|barge; train (of a dress)
ugrórúd|n|vaulting pole
tűzifa|n|firewood
tömlöc|n|dungeon
tölgyes|n|oak wood
tőkehal|n|cod
tápszer|n|baby formula
táltos|n|shaman; magic steed
tetőfok|n|peak; climax
tanrend|n|timetable (at a university)
tanmese|n|fable; parable
tallér|n|thaler
súlyzó|n|dumbbell
sóbánya|n|salt mine
sínpár|n|railway track
sáfrány|n|saffron
szövés|n|weaving
szóalak|n|word form
számtan|n|arithmetic
számlap|n|dial (of a clock)
szonáta|n|sonata
szemfog|n|canine tooth
szatíra|n|satire
szakkör|n|school club
ökológia|n|ecology
harmonika|n|accordion
öngól|n|own goal
öregapa|n|[dated] grandfather
élsport|n|top-level sport
életév|n|year of one's life
éhbér|n|starvation wage
átkelés|n|crossing
átfedés|n|overlap
árcímke|n|price tag
ádvent|n|Advent
zuhatag|n|cascade
zenemű|n|piece of music
attasé|n|attaché
feladás|n|posting; giving up
belebeszél|v|to interrupt {valamibe}
belebetegszik|v|to fall ill from {valamibe}
belebújik|v|to slip into {valamibe}
belebonyolódik|v|to get entangled {valamibe}
beledob|v|to throw into {valamit, valamibe}
belefekszik|v|to lie down in {valamibe}
belefog|v|to start on {valamibe}
belefullad|v|to drown in {valamibe}
beleharap|v|to bite into {valamibe}
beleír|v|to write in {valamit, valamibe}
belekapaszkodik|v|to cling to {valakibe/valamibe}
belekerül|v|to get into {valamibe}; to cost {valamibe}
belekóstol|v|to have a taste of {valamibe}
beleköt|v|to pick a quarrel with {valakibe}
belelapoz|v|to leaf through {valamibe}
belelép|v|to step into {valamibe}
belemárt|v|to dip into {valamit, valamibe}
belemerül|v|to become absorbed {valamibe}
belenyugszik|v|to resign oneself {valamibe}
beleolvas|v|to dip into (a book) {valamibe}
beleönt|v|to pour into {valamit, valamibe}
belerúg|v|to kick {valakibe/valamibe}
beleszámít|v|to count in {valamit, valamibe}
beletanul|v|to learn the ropes of {valamibe}
beletörődik|v|to resign oneself {valamibe}
beleugrik|v|to jump into {valamibe}
beleun|v|to get tired of {valamibe}
beleül|v|to sit in {valamibe}
beleütközik|v|to bump into {valakibe/valamibe}
előbújik|v|to come out of hiding {valahonnan}
előbukkan|v|to emerge {valahonnan}
előhív|v|to call out; to develop (film)
előhoz|v|to bring out; to bring up (a subject)
előhúz|v|to pull out {valamit, valahonnan}
előjegyez|v|to book in advance; to put on a list
előkap|v|to whip out
előkeres|v|to dig out; to search out
előmozdít|v|to promote; to further
előre jelez|vphr|to forecast {valamit}
előremegy|v|to go ahead
előreenged|v|to let go first
előrenéz|v|to look ahead
előszed|v|to take out
előterjeszt|v|to submit; to put forward
előtűnik|v|to come into view
félreáll|v|to stand aside; to pull over
félrebeszél|v|to rave; to talk nonsense
félredob|v|to throw aside
félrehív|v|to call aside
félrehúz|v|to pull aside
félreismer|v|to misjudge
félrelép|v|to step aside; to be unfaithful
félrenéz|v|to look away
félrenyel|v|to swallow the wrong way
félrerak|v|to put aside; to save up
félretol|v|to push aside
félrevonul|v|to withdraw
hazaenged|v|to let go home; to discharge
hazafut|v|to run home
hazahív|v|to call home; to recall
hazajár|v|to go home regularly
hazarepül|v|to fly home
hazasiet|v|to hurry home
hazaszállít|v|to deliver home
hazatalál|v|to find one's way home
hazatelefonál|v|to phone home
hazavár|v|to expect home
hazavágyik|v|to long for home
hozzácsatol|v|to attach {valamit, valamihez}
hozzáfog|v|to set about {valamihez}
hozzáigazít|v|to adjust {valamit, valamihez}
hozzákezd|v|to make a start on {valamihez}
hozzáköt|v|to tie to {valamit, valamihez}
hozzászoktat|v|to accustom {valakit, valamihez}
hozzávág|v|to throw at {valamit, valakihez}
körbead|v|to pass round
körbejár|v|to walk round
körbevesz|v|to surround
körbeutazik|v|to travel round
körülír|v|to paraphrase; to describe
körüljár|v|to walk round; to examine from all sides
körültekint|v|to look around
körülzár|v|to encircle
odaáll|v|to go and stand there
odadob|v|to throw there {valakinek}
odaég|v|to burn (of food)
odaenged|v|to let near
odafordul|v|to turn towards {valakihez}
odafut|v|to run there
odahív|v|to call over
odaítél|v|to award {valamit, valakinek}
odakísér|v|to escort there
odaküld|v|to send there
odanyújt|v|to hold out {valamit, valakinek}
odarohan|v|to rush there
odasúg|v|to whisper to {valakinek}
odaszalad|v|to run over
odaszól|v|to call out to {valakinek}
odatalál|v|to find the way there
odaül|v|to sit down there
odautazik|v|to travel there
idetartozik|v|to belong here
rááll|v|to step onto {valamire}; to agree to {valamire}
rábólint|v|to give the nod to {valamire}
ráborul|v|to fall over {valakire/valamire}
rácsap|v|to slap {valamire}
rádől|v|to lean on {valamire}; to fall on {valakire/valamire}
ráerőltet|v|to force on {valamit, valakire}
ráfekszik|v|to lie on {valamire}
ráfizet|v|to lose out {valamire}
ráfog|v|to blame on {valamit, valakire}; to point (a gun) {valamit, valakire}
ráhagy|v|to leave to {valamit, valakire}
ráijeszt|v|to give a scare {valakire}
rákényszerít|v|to force {valakit, valamire}
rákényszerül|v|to be forced {valamire}
rákiált|v|to shout at {valakire}
rákiabál|v|to yell at {valakire}
ráken|v|to spread on {valamit, valamire}
rámosolyog|v|to smile at {valakire}
ráönt|v|to pour on {valamit, valamire}
ráragaszt|v|to stick on {valamit, valamire}
rárak|v|to put on {valamit, valamire}
rászán|v|to devote {valamit, valamire}
rászed|v|to dupe
rátapint|v|to put one's finger on {valamire}
ráugrik|v|to jump on {valakire/valamire}
ráun|v|to get bored with {valakire/valamire}
ráül|v|to sit on {valamire}
rávág|v|to retort; to strike {valamire}
rávezet|v|to lead to {valakit, valamire}
rázúdul|v|to pour down on {valakire}
összebeszél|v|to conspire {valakivel}
összebújik|v|to snuggle up {valakivel}
összecsap|v|to clash {valakivel}; to knock together in haste
összecserél|v|to mix up {valamit, valamivel}
összecsomagol|v|to pack up
összecsuk|v|to fold up
összeegyeztet|v|to reconcile {valamit, valamivel}
összeér|v|to touch; to meet
összefagy|v|to freeze through
összefér|v|to get on together {valakivel}; to be compatible {valamivel}
összefolyik|v|to flow together; to blur
összegyűr|v|to crumple up
összehúz|v|to draw together
összeír|v|to list; to register
összeismerkedik|v|to get acquainted {valakivel}
összejár|v|to meet socially {valakivel}
összekeveredik|v|to get mixed up
összekoszol|v|to make dirty
összekötöz|v|to tie together
összemegy|v|to shrink
összemér|v|to compare {valamit, valamivel}
összenéz|v|to exchange glances {valakivel}
összenő|v|to grow together
összenyom|v|to squash
összeolvad|v|to merge
összeragaszt|v|to glue together
összerezzen|v|to give a start
összeroppan|v|to break down
összeráz|v|to shake up
összesöpör|v|to sweep up
összeszámol|v|to count up
összeszokik|v|to get used to each other
összeszorít|v|to clench; to squeeze together
összetalálkozik|v|to run into {valakivel}
összetép|v|to tear up
összetevődik|v|to be made up {valamiből}
összeül|v|to meet; to convene
összeütközik|v|to collide {valakivel/valamivel}
összevág|v|to chop up; to tally {valamivel}
összevarr|v|to sew up
összevásárol|v|to buy up
összever|v|to beat up
összevon|v|to merge; to knit (one's brows)
szétbont|v|to take apart
széthord|v|to distribute; to carry off
széthullik|v|to fall to pieces
széthúz|v|to pull apart
szétkapcsol|v|to disconnect
szétken|v|to smear about
szétküld|v|to send round
szétmegy|v|to split up; to come apart
szétnyit|v|to unfold
szétnyílik|v|to open out
szétoszlik|v|to disperse
szétoszt|v|to distribute {valamit, valaki között}
szétrak|v|to spread out
szétreped|v|to burst
szétszakad|v|to tear apart
szétszakít|v|to rip apart
szétszalad|v|to scatter
szétterít|v|to spread out (something)
széttör|v|to break to pieces
széttörik|v|to shatter
szétvág|v|to cut up
továbbáll|v|to move on
továbbenged|v|to let pass
továbbhalad|v|to proceed
továbbjut|v|to get through (to the next round)
továbbküld|v|to forward
továbbvisz|v|to carry on; to take further
túlárad|v|to overflow
túlbecsül|v|to overestimate
túlfizet|v|to overpay
túlfolyik|v|to overflow
túlhevül|v|to overheat
túlmelegszik|v|to get overheated
túlsóz|v|to put too much salt in
túlszárnyal|v|to outdo
túlteljesít|v|to exceed (a target)
újraépít|v|to rebuild
újrahasznosít|v|to recycle
újraír|v|to rewrite
újraolvas|v|to reread
újraszámol|v|to recount
újratölt|v|to refill; to reload
újraválaszt|v|to re-elect
újjászervez|v|to reorganise
végigfut|v|to run along {valamin}; to skim
végigjár|v|to go all round
végigkérdez|v|to question in turn
végigmér|v|to look up and down
végigolvas|v|to read to the end
végigsétál|v|to walk along {valamin}
végigül|v|to sit through
végigvezet|v|to guide through {valakit, valamin}
végigvisz|v|to carry through
visszaalszik|v|to go back to sleep
visszabeszél|v|to answer back {valakinek}
visszacsatol|v|to re-annex; to feed back
visszaenged|v|to let back {valahova}
visszafekszik|v|to go back to bed
visszafogad|v|to take back (a person)
visszafoglal|v|to recapture
visszafojt|v|to hold back (breath or tears)
visszafut|v|to run back
visszahúz|v|to pull back
visszahúzódik|v|to draw back
visszaidéz|v|to recall
visszaindul|v|to start back
visszaint|v|to wave back {valakinek}
visszajár|v|to keep going back {valahova}; to be due as change
visszajelez|v|to get back to {valakinek}
visszakérdez|v|to ask back
visszakísér|v|to escort back
visszakövetel|v|to demand back
visszaköszön|v|to return a greeting {valakinek}
visszalapoz|v|to turn back (pages)
visszamarad|v|to remain behind
visszamond|v|to cancel; to repeat back
visszaránt|v|to jerk back
visszarak|v|to put back {valahova}
visszariad|v|to shrink from {valamitől}
visszarohan|v|to rush back
visszasiet|v|to hurry back
visszasír|v|to miss sorely
visszaszáll|v|to get back on {valamire}; to revert {valakire}
visszaszámol|v|to count down
visszaszól|v|to answer back {valakinek}; to call back
visszaszorul|v|to recede
visszatalál|v|to find the way back {valahova}
visszatérít|v|to refund
visszatükröz|v|to reflect
visszautal|v|to transfer back; to refer back {valamire}
visszaül|v|to sit back down
visszaüt|v|to hit back
visszavár|v|to expect back
visszavásárol|v|to buy back
visszaver|v|to beat back; to reflect
visszavezet|v|to lead back; to trace back {valamit, valamire}
átázik|v|to get soaked
átcsoportosít|v|to regroup; to reallocate
átdolgoz|v|to rework
átenged|v|to let through; to give up (a seat) {valakinek}; to pass (a student)
átépít|v|to rebuild; to convert
átfázik|v|to get chilled
átfest|v|to repaint
átfog|v|to encompass; to clasp
átfordul|v|to turn over
átfúr|v|to drill through
áthidal|v|to bridge
áthív|v|to invite over
áthoz|v|to bring over
átirányít|v|to redirect {valahova}
átiratkozik|v|to transfer (to another school) {valahova}
átjavít|v|to correct (in writing)
átkapcsol|v|to switch over {valamire}; to put through
átkarol|v|to put an arm round
átkísér|v|to escort across
átköt|v|to tie round; to re-dress (a wound)
átlapoz|v|to leaf through
átlátszik|v|to show through {valamin}
átmásol|v|to copy over
átmászik|v|to climb over {valamin}
átmelegszik|v|to warm through
átnyújt|v|to hand over {valamit, valakinek}
átpakol|v|to repack; to move (things)
átrak|v|to move (something) {valahova}
átrendez|v|to rearrange
átrepül|v|to fly across {valamin}
átruház|v|to transfer (a right) {valamit, valakire}
átsétál|v|to walk across {valamin}
átsiklik|v|to gloss over {valamin/valami felett}
átszakad|v|to break through; to tear
átszalad|v|to run across {valamin}
átszel|v|to cross; to cut across
átszűr|v|to strain
áttanulmányoz|v|to study thoroughly
áttesz|v|to move (something) {valahova}; to reschedule {valamit, valamire}
áttölt|v|to decant
átül|v|to change seats {valahova}
átültet|v|to transplant; to translate
átvezet|v|to lead across {valamin}
átvirraszt|v|to stay awake through
beágyaz|v|to make the bed; to embed
beázik|v|to leak (of a roof)
beborít|v|to cover
bebújik|v|to crawl in {valahova}
becsatol|v|to buckle; to attach (a file)
becsenget|v|to ring the bell {valakihez}
becserél|v|to trade in {valamit, valamire}
becsönget|v|to ring the bell {valakihez}
bedug|v|to plug in; to stick in {valahova}
beesteledik|v|to get dark (in the evening)
befed|v|to cover
befekszik|v|to get into bed; to go into hospital {valahova}
befon|v|to plait
befőz|v|to bottle (fruit)
befűt|v|to heat up (a room)
befűz|v|to thread; to lace
begombol|v|to button up
begyújt|v|to light a fire; to start (an engine)
beigazolódik|v|to prove true
beiktat|v|to install (in office); to insert
beilleszt|v|to insert; to paste {valamit, valamibe}
bejelöl|v|to mark; to tick
bekanyarodik|v|to turn in {valahova}
beken|v|to spread over; to put cream on {valamit, valamivel}
bekerít|v|to fence in; to surround
bekeretez|v|to frame
bekever|v|to mix up (a paste)
bekísér|v|to escort in {valahova}
bekötöz|v|to bandage
belázasodik|v|to develop a fever
belélegez|v|to breathe in
bemelegít|v|to warm up
bemond|v|to announce
benő|v|to overgrow
benyit|v|to open the door and enter {valahova}
benyom|v|to push in
beolvad|v|to assimilate {valamibe}
beolvas|v|to read out; to scan; [informal] to tell off {valakinek}
beönt|v|to pour in
bepanaszol|v|to complain about {valakit, valakinél}
beparkol|v|to park (in a space) {valahova}
beragaszt|v|to stick in
bereked|v|to go hoarse
berendel|v|to summon; to order in
besorol|v|to classify {valamit, valahova}; to get in lane
besóz|v|to salt
besüt|v|to shine in {valahova}
beszalad|v|to run in {valahova}
beszállít|v|to deliver; to take to hospital
beszámít|v|to count in; to credit
beszív|v|to breathe in; to absorb
beszól|v|to call in {valahova}; [informal] to make a dig {valakinek}
beszúr|v|to insert
betakar|v|to cover up; to tuck in
betakarít|v|to harvest
betakarózik|v|to cover oneself up
betanul|v|to learn by heart
betelepül|v|to settle {valahova}
betér|v|to drop in {valahova}
betol|v|to push in
betöm|v|to fill (a hole or tooth)
beutal|v|to refer (a patient) {valahova}
beültet|v|to plant; to implant
bevizsgál|v|to test; to inspect
elágazik|v|to branch off
elajándékoz|v|to give away
elakaszt|v|to block
elaltat|v|to put to sleep
elámul|v|to be amazed {valamin}
elapróz|v|to fritter away
elavul|v|to become obsolete
elbizonytalanodik|v|to become unsure
elbotlik|v|to trip {valamiben}
elcsodálkozik|v|to be surprised {valamin}
elcsíp|v|to catch
eldicsekszik|v|to boast {valamivel}
elered|v|to start to flow
elérzékenyül|v|to be moved
elfagy|v|to be killed by frost
elfáraszt|v|to tire out
elfed|v|to cover; to mask
elfelez|v|to halve
elfogyaszt|v|to consume
elforgat|v|to rotate
elgázol|v|to run over
elgondol|v|to imagine; to plan
elgurul|v|to roll away
elgyengül|v|to grow weak
elhajol|v|to bend away
elhajít|v|to fling away
elhalad|v|to pass by {valami mellett}
elhalkul|v|to fade (of sound)
elhalmoz|v|to shower {valakit, valamivel}
elhamvaszt|v|to cremate
elharap|v|to bite through
elhárít|v|to avert; to decline; to fix (a fault)
elhasznál|v|to use up
elhasználódik|v|to wear out
elhatárol|v|to delimit
elhervad|v|to wither
elhibáz|v|to miss; to get wrong
elhidegül|v|to grow cold towards {valakitől}
elhord|v|to carry away
eligazodik|v|to find one's way {valahol}
eligazít|v|to direct; to brief
elidőzik|v|to linger {valahol}
elír|v|to miswrite
elkanyarodik|v|to turn off
elken|v|to smear; to gloss over
elkeseredik|v|to lose heart
elkeserít|v|to dishearten
elkoboz|v|to confiscate
elkopik|v|to wear out
ellazít|v|to relax (something)
ellök|v|to push away
elmarasztal|v|to censure
elmélyít|v|to deepen
elmélyül|v|to deepen; to become absorbed {valamiben}
elmér|v|to measure wrongly
elnémul|v|to fall silent
eloszlik|v|to disperse; to be spread
elönt|v|to flood
elöregszik|v|to grow old (of a population)
elpanaszol|v|to tell (one's troubles) {valamit, valakinek}
elpárolog|v|to evaporate
elpazarol|v|to waste
elránt|v|to jerk away
elreped|v|to crack
elsápad|v|to turn pale
elsimít|v|to smooth over
elsóz|v|to oversalt
elsöpör|v|to sweep away
elszakít|v|to tear (something)
elszalaszt|v|to miss (a chance)
elszállásol|v|to put up (a guest)
elszámít|v|to miscalculate (with magát)
elszaporodik|v|to multiply
elszárad|v|to wither
elszédül|v|to become dizzy
elszegényedik|v|to become poor
elszigetel|v|to isolate
elszomorodik|v|to become sad
elszór|v|to scatter
elszundít|v|to doze off
eltanul|v|to pick up (a habit) {valamit, valakitől}
eltapos|v|to trample
eltép|v|to tear up
elterjeszt|v|to spread
eltol|v|to push away; to postpone
eltolódik|v|to be shifted
eltorlaszol|v|to block
eltorzít|v|to distort
eltömődik|v|to get clogged
eltulajdonít|v|[formal] to misappropriate
eltúloz|v|to exaggerate
elújságol|v|to break the news of {valamit, valakinek}
elültet|v|to plant
elvadul|v|to run wild
elvándorol|v|to migrate {valahonnan}
elver|v|to beat; [informal] to blow (money)
elvet|v|to reject; to sow
elvét|v|to miss; to slip up in
elvirágzik|v|to finish flowering
elvitat|v|to dispute
elvonul|v|to withdraw; to pass (of a storm)
elvörösödik|v|to go red
elzárkózik|v|to refuse to consider {valamitől/valami elől}
elzavar|v|to chase away
felaprít|v|to chop up
felavat|v|to inaugurate
felbátorít|v|to embolden
felbecsül|v|to appraise
felbillen|v|to tip over
felbomlik|v|to break up
felbőszít|v|to infuriate
felcserél|v|to swap round {valamit, valamivel}
feldarabol|v|to cut up
felderül|v|to brighten up
feldől|v|to tip over
feldönt|v|to knock over
feléled|v|to revive
feléleszt|v|to revive (something)
felelevenít|v|to revive (a memory); to brush up
felenged|v|to thaw; to let up
felerősödik|v|to grow stronger
felesel|v|to answer back {valakivel}
felforgat|v|to turn upside down
felfúj|v|to blow up (with air); to exaggerate
felgyógyul|v|to recover {valamiből}
felgyűlik|v|to pile up
felgyullad|v|to catch fire; to come on (of a light)
felháborít|v|to outrage
felhajt|v|to turn up; to drive up {valahova}; to hunt up
felhalmoz|v|to accumulate
felhalmozódik|v|to build up
felhangosít|v|to turn up (sound)
felitat|v|to soak up
feljegyez|v|to note down
feljogosít|v|to entitle {valakit, valamire}
felkapaszkodik|v|to clamber up {valahova}
felkarol|v|to take under one's wing
felkiált|v|to exclaim
felkínál|v|to offer
felkísér|v|to escort up {valahova}
felköszönt|v|to congratulate; to toast
fellendít|v|to boost
fellendül|v|to pick up; to boom
fellélegzik|v|to breathe again
fellök|v|to knock over (a person)
felnevet|v|to burst out laughing
felnyög|v|to groan
felolvad|v|to thaw; to dissolve
felolvaszt|v|to defrost; to melt
felöltöztet|v|to dress (someone)
felpattan|v|to spring up; to burst open
felpezsdít|v|to enliven
felpofoz|v|to slap
felpumpál|v|to pump up
felragaszt|v|to stick on {valamit, valamire}
felráz|v|to shake up
felrepül|v|to fly up
felruház|v|to endow {valakit, valamivel}
felsegít|v|to help up
felsorakozik|v|to line up
felsül|v|to make a fool of oneself
felszalad|v|to run up {valahova}
felszámít|v|to charge (a sum)
felszámol|v|to wind up; to eliminate
felszárad|v|to dry up
felszeletel|v|to slice
feltámaszt|v|to revive; to prop up
feltekint|v|to look up
felteker|v|to roll up; to turn up
feltép|v|to rip open
feltöröl|v|to wipe up
feltűr|v|to roll up (sleeves)
felújul|v|to be renewed
felüdül|v|to be refreshed
felülír|v|to overwrite; to override
felülvizsgál|v|to review
felvarr|v|to sew on
felvázol|v|to outline
felver|v|to whip (eggs); to wake; to pitch (a tent)
felvidul|v|to cheer up
felvilágosít|v|to inform {valakit, valamiről}
felvillan|v|to flash
felvonultat|v|to display; to line up
felzárkóztat|v|to help to catch up
kiábrándul|v|to be disillusioned {valakiből/valamiből}
kiaknáz|v|to exploit
kiárad|v|to flood
kibékít|v|to reconcile
kibeszél|v|to gossip about; to talk out
kibetűz|v|to decipher
kibillen|v|to be thrown off balance {valamiből}
kibogoz|v|to untangle
kibontakozik|v|to unfold
kibővül|v|to expand {valamivel}
kicsal|v|to swindle out of {valamit, valakitől}
kicsap|v|to expel; to fling open
kicsavar|v|to wring out; to unscrew
kicsempész|v|to smuggle out
kicsinyít|v|to reduce in size
kicsúfol|v|to mock
kidug|v|to stick out (something)
kiegyezik|v|to come to terms {valakivel}
kiengesztel|v|to make amends to
kiépít|v|to build up
kiér|v|to get out to {valahova}
kifaggat|v|to question closely
kifakad|v|to burst out
kifakul|v|to fade
kifejlődik|v|to develop
kifog|v|to catch (a fish); to get the better of {valakin}
kifolyik|v|to flow out
kifordít|v|to turn inside out
kifúj|v|to blow (one's nose); to blow out
kifullad|v|to get out of breath
kifúr|v|to drill through
kifüggeszt|v|to post up
kigombol|v|to unbutton
kigúnyol|v|to ridicule
kigyógyul|v|to be cured {valamiből}
kihajol|v|to lean out {valamin}
kihajt|v|to sprout; to drive out
kihord|v|to deliver; to carry to term
kihull|v|to fall out
kiigazít|v|to adjust; to correct
kiiszik|v|to drink up
kijózanodik|v|to sober up
kikeres|v|to look up
kikiált|v|to proclaim
kikopik|v|to wear out
kikölcsönöz|v|to borrow (from a library); to hire
kikövetkeztet|v|to deduce {valamit, valamiből}
kilátszik|v|to show; to stick out
kilélegez|v|to breathe out
kilyukaszt|v|to punch a hole in
kimelegszik|v|to get hot
kimenekít|v|to evacuate
kimér|v|to measure out
kinyom|v|to squeeze out
kinyomoz|v|to find out by investigating
kinyújt|v|to stretch out; to roll out (dough)
kinyúlik|v|to stretch; to stick out
kiolt|v|to extinguish
kiöblít|v|to rinse out
kiöltözik|v|to dress up
kipipál|v|to tick off
kipirul|v|to flush
kipótol|v|to make up (a shortfall)
kiporszívóz|v|to vacuum
kipukkad|v|to burst
kipusztul|v|to die out
kiránt|v|to pull out; to fry in breadcrumbs
kirekeszt|v|to exclude {valakit, valamiből}
kisajátít|v|to expropriate
kisebbít|v|to lessen
kisiklik|v|to be derailed
kisimít|v|to smooth out
kisorsol|v|to draw (by lot)
kisöpör|v|to sweep out
kiszab|v|to impose (a penalty); to cut out (cloth)
kiszakad|v|to tear
kiszállít|v|to deliver
kiszámláz|v|to invoice
kiszárít|v|to dry out (something)
kiszellőztet|v|to air
kiszemel|v|to pick out
kiszínez|v|to colour in
kiszorul|v|to be squeezed out {valahonnan}
kitakar|v|to uncover
kitanul|v|to learn (a trade)
kitapos|v|to tread (a path)
kitár|v|to throw open
kiteljesedik|v|to be fulfilled
kiterít|v|to spread out
kiterjeszt|v|to extend {valamit, valamire}
kitilt|v|to ban {valakit, valahonnan}
kitol|v|to push out; to postpone; [informal] to play a dirty trick {valakivel}
kitoloncol|v|to deport
kiutal|v|to allocate; to pay out
kiutasít|v|to expel {valakit, valahonnan}
kiül|v|to sit outside {valahova}
kiűz|v|to drive out {valakit, valahonnan}
kivakar|v|to scrape out
kiválogat|v|to pick out
kivet|v|to levy; to cast out
kivetít|v|to project
kivilágít|v|to light up
kivirágzik|v|to come into flower
kivív|v|to win (by struggle)
kizsákmányol|v|to exploit
leáraz|v|to mark down
learat|v|to reap
lebetegszik|v|to fall ill
lebonyolít|v|to conduct; to run
leborotvál|v|to shave off
lebarnul|v|to get a tan
lebecsül|v|to underrate
lecsendesedik|v|to calm down
lecsavar|v|to unscrew; to turn down
lecsökken|v|to drop; to decrease
lecsökkent|v|to cut down
ledarál|v|to grind; to rattle off
ledolgoz|v|to work off
ledönt|v|to pull down
leenged|v|to let down; to drain
leépít|v|to cut back
leér|v|to reach down {valameddig}; to get down {valahova}
leereszt|v|to let down; to go flat
leértékel|v|to devalue; to mark down
lefed|v|to cover
lefegyverez|v|to disarm
lefékez|v|to brake; to slow down
lefest|v|to paint
lefog|v|to hold down
lefolyik|v|to flow down; to take place
lefolytat|v|to conduct (proceedings)
lefotóz|v|to photograph
lefőz|v|to brew; [informal] to outdo
legurul|v|to roll down
lehalkít|v|to turn down (sound)
lehámoz|v|to peel off
lehív|v|to call down; to draw down (funds)
lehord|v|to carry down; to tell off
lehull|v|to fall (of leaves)
leigazol|v|to sign (a player); to certify
leint|v|to flag down
lejegyez|v|to note down
lejelentkezik|v|to sign off
leken|v|to paint over
lekér|v|to retrieve (data)
lekicsinyel|v|to belittle
lekopik|v|to wear off
leköszön|v|to step down {valamiről}
lelóg|v|to hang down
lemászik|v|to climb down {valamiről}
lemosolyog|v|to smile condescendingly at
lenyír|v|to mow; to cut (hair)
lenyugtat|v|to calm down (someone)
leolt|v|to turn off (a light)
leolvas|v|to read (a meter)
leomlik|v|to collapse
leöblít|v|to rinse
leönt|v|to spill on {valamit, valamivel}; to pour off
lepakol|v|to put things down; to clear (a table)
lepihen|v|to have a rest
leporol|v|to dust
lerág|v|to gnaw off
leragaszt|v|to stick down; to seal
lerakódik|v|to be deposited
lereszel|v|to grate
leromlik|v|to deteriorate
leront|v|to spoil; to lower
lesérül|v|to get injured (in sport)
lesétál|v|to walk down {valahova}
lesöpör|v|to sweep off
lesüllyed|v|to sink
leszakít|v|to tear off; to pick
leszalad|v|to run down {valahova}
leszállít|v|to deliver; to lower (prices)
leszámol|v|to settle scores {valakivel}; to count out
leszerződik|v|to sign a contract {valakivel}
leszoktat|v|to break of a habit {valakit, valamiről}
leszól|v|to run down (criticise)
leszólít|v|to accost
leszűr|v|to strain; to draw (a lesson)
letakar|v|to cover over
letakarít|v|to clear off
leteker|v|to unwind; to turn down
leterít|v|to spread out; to bring down
letilt|v|to block; to cancel (a card)
letisztít|v|to clean off
letol|v|to push down; [informal] to tell off
letör|v|to break off; to dishearten
letörik|v|to break off (by itself)
leutazik|v|to travel down {valahova}
leültet|v|to seat
leülepedik|v|to settle
levált|v|to replace (in a post); to relieve
levet|v|to take off (clothes)
levetít|v|to screen
levonul|v|to march off
megágyaz|v|to make up a bed {valakinek}
megakaszt|v|to hold up
megalakít|v|to form
megalkuszik|v|to strike a bargain {valakivel}; to compromise
megálmodik|v|to dream up
megárt|v|to harm {valakinek}
megbomlik|v|to break up; to be upset
megbont|v|to open; to disrupt
megbotránkozik|v|to be scandalised {valamin}
megbök|v|to prod
megcáfol|v|to refute
megcéloz|v|to aim at
megcímez|v|to address (an envelope)
megcsodál|v|to admire
megcsörren|v|to ring (of a phone)
megdagad|v|to swell up
megdermed|v|to freeze; to set
megdob|v|to hit (by throwing) {valakit, valamivel}
megdől|v|to tilt; to be overthrown; to be broken (of a record)
megdöbben|v|to be shocked {valamin}
megdörzsöl|v|to rub
megdrágul|v|to become dearer
megduplázódik|v|to double
megédesít|v|to sweeten
megelégel|v|to have enough of
megelevenedik|v|to come alive
megemelkedik|v|to rise
megered|v|to take root; to start to flow
megerőltet|v|to strain
megerősödik|v|to grow stronger
megfakul|v|to fade
megfehéredik|v|to turn white
megfej|v|to milk
megfelez|v|to halve
megfésül|v|to comb
megfeszít|v|to tense; to crucify
megfiatalodik|v|to grow younger
megfogy|v|to dwindle
megformál|v|to shape
megfúj|v|to blow
megfürdet|v|to bath (someone)
megfűszerez|v|to season
meggazdagodik|v|to get rich
meggörbül|v|to become bent
meggyaláz|v|to desecrate
meggyengül|v|to weaken
meggyón|v|to confess
meggyűlöl|v|to come to hate
meghajol|v|to bow
meghajlik|v|to bend
meghajt|v|to bow (one's head); to drive (a machine)
meghámoz|v|to peel
meghiúsít|v|to thwart
meghonosodik|v|to take root
meghűl|v|to catch a chill
megigazít|v|to adjust
megihlet|v|to inspire
megindít|v|to start; to move (emotionally)
megindokol|v|to give reasons for
meginvitál|v|to invite
megirigyel|v|to come to envy
megitat|v|to give a drink to
megízlel|v|to taste
megizzad|v|to break into a sweat
megjavul|v|to improve; to mend one's ways
megjelenít|v|to display; to depict
megjutalmaz|v|to reward {valakit, valamivel}
megkapaszkodik|v|to get a grip {valamiben}
megkarcol|v|to scratch
megkárosít|v|to cause loss to
megkavar|v|to stir
megkedveltet|v|to make popular {valamit, valakivel}
megkegyelmez|v|to pardon {valakinek}
megkeményedik|v|to harden
megkeresztelkedik|v|to be baptised
megkísért|v|to tempt
megkíván|v|to take a fancy to; to require
megkopik|v|to become worn
megkoszorúz|v|to lay a wreath on
meglágyul|v|to soften
meglakol|v|to pay for (a wrong) {valamiért}
meglazít|v|to loosen
meglazul|v|to come loose
megleckéztet|v|to teach a lesson to
megles|v|to spy on
meglop|v|to steal from
meglök|v|to push; to bump
megmámorosodik|v|to become intoxicated {valamitől}
megmarkol|v|to grip
megmelegszik|v|to get warm
megmérkőzik|v|to compete {valakivel}
megmosakszik|v|to have a wash
megmosdik|v|to have a wash
megmunkál|v|to work (a material)
megművel|v|to cultivate
megnedvesít|v|to moisten
megnémul|v|to fall dumb
megnövel|v|to increase
megnyal|v|to lick
megnyír|v|to cut the hair of; to shear
megnyúlik|v|to stretch; to grow taller
megokol|v|to justify
megolvaszt|v|to melt (something)
megoszlik|v|to be divided
megörökít|v|to record; to capture (in a picture)
megörököl|v|to inherit
megőszül|v|to go grey
megpályáz|v|to apply for (a job)
megpattan|v|to snap
megpirít|v|to toast; to brown
megpirul|v|to turn brown (in cooking)
megpofoz|v|to slap
megpróbálkozik|v|to have a try {valamivel}
megpuhul|v|to go soft
megrág|v|to chew
megragaszt|v|to glue
megrajzol|v|to draw
megrakodik|v|to load up {valamivel}
megrándul|v|to twitch; to be sprained
megránt|v|to tug
megreked|v|to get stuck
megremeg|v|to tremble
megreformál|v|to reform
megrohamoz|v|to storm
megrongál|v|to damage
megrongálódik|v|to be damaged
megrövidít|v|to shorten; to short-change
megrúg|v|to kick
megsárgul|v|to turn yellow
megsavanyodik|v|to turn sour
megsebesít|v|to wound
megsétáltat|v|to take for a walk
megsimogat|v|to stroke
megsirat|v|to mourn
megsokszoroz|v|to multiply
megsóz|v|to salt
megsúg|v|to whisper {valamit, valakinek}
megsüketül|v|to go deaf
megsürget|v|to chase up
megszámlál|v|to count
megszámoz|v|to number
megszán|v|to take pity on
megszégyenít|v|to put to shame
megszelídít|v|to tame
megszenved|v|to suffer for {valamiért}
megszerel|v|to mend; to fix
megszid|v|to scold
megszigorít|v|to tighten up
megszilárdít|v|to consolidate
megszorít|v|to squeeze; to tighten
megszoroz|v|to multiply {valamit, valamivel}
megszül|v|to give birth to
megszűr|v|to filter
megtámaszt|v|to prop up
megtapint|v|to feel (by touch)
megtapsol|v|to applaud
megtelepedik|v|to settle {valahol}
megtér|v|to be converted; to return
megterem|v|to grow (of crops)
megterhel|v|to burden; to debit
megtérít|v|to reimburse; to convert
megtestesít|v|to embody
megtéveszt|v|to deceive
megtisztul|v|to become clean
megtold|v|to add to {valamit, valamivel}
megtorol|v|to avenge
megtorpan|v|to stop short
megtöm|v|to stuff {valamit, valamivel}
megtörölközik|v|to dry oneself
megtréfál|v|to play a joke on
megtűr|v|to put up with
megugrik|v|to jump (of prices)
megundorodik|v|to become disgusted {valamitől}
megutál|v|to come to hate
megütközik|v|to be taken aback {valamin}; to fight a battle {valakivel}
megüzen|v|to send word of {valamit, valakinek}
megvakar|v|to scratch
megválogat|v|to choose carefully
megvált|v|to redeem; to buy (a ticket)
megvarr|v|to sew; to mend
megvilágít|v|to light; to shed light on
megvon|v|to withdraw {valamit, valakitől}
megzenésít|v|to set to music
megzörget|v|to rattle
akadálymentes|adj|accessible (for wheelchairs)
alapfok|n|elementary level
alaprajz|n|floor plan
állatkereskedés|n|pet shop
állatmenhely|n|animal shelter
állólámpa|n|floor lamp
álláshirdetés|n|job advertisement
alvóváros|n|dormitory town
aranyérem|n|gold medal
ezüstérem|n|silver medal
arcszín|n|complexion
árengedmény|n|discount
arckrém|n|face cream
asztalfoglalás|n|table reservation
autóbérlés|n|car hire; car rental
autókölcsönző|n|car hire firm
autómosó|n|car wash
autóút|n|expressway; drive (a journey)
babakocsi|n|pram; stroller
babaház|n|doll's house; dollhouse
bádogdoboz|n|tin box
bankfiók|n|bank branch
barackpálinka|n|apricot brandy
barkácsbolt|n|DIY shop; hardware store
belépőjegy|n|admission ticket
belépődíj|n|admission fee
benzinkutas|n|petrol station attendant
bérbeadó|n|landlord
bérház|n|tenement; apartment building
bevásárlólista|n|shopping list
bicikliút|n|cycle path; bike path
bográcsgulyás|n|goulash cooked in a cauldron
borosüveg|n|wine bottle
borospohár|n|wine glass
borotvahab|n|shaving foam
bőrkabát|n|leather jacket
búcsúbuli|n|farewell party
burgonyapüré|n|mashed potato
buszjegy|n|bus ticket
buszpályaudvar|n|bus station
bútorozott|adj|furnished
cipőbolt|n|shoe shop
cipőfűző|n|shoelace
cukortartó|n|sugar bowl
csaptelep|n|mixer tap
csempe|n|wall tile
cserépkályha|n|tiled stove
csigatészta|n|small spiral soup pasta
csillagjegy|n|star sign
csomagküldés|n|sending of parcels
csoportkép|n|group photo
csúcsforgalom|n|rush hour
csuklás|n|hiccup
délelőtti|adj|morning
derékfájás|n|lower back pain
diákigazolvány|n|student card
diákmunka|n|student job
diákszálló|n|student hostel
diplomamunka|n|thesis
diplomaosztó|n|graduation ceremony
díszterem|n|ceremonial hall
dombvidék|n|hill country
ebédlőasztal|n|dining table
édességbolt|n|sweet shop; candy store
edzőcipő|n|trainer; sneaker
egyenleg|n|balance (of an account)
elemlámpa|n|torch; flashlight
életkörülmény|n|living condition
életszínvonal|n|standard of living
élelmiszeripar|n|food industry
előfizetés|n|subscription
előfizető|n|subscriber
elsősegélynyújtás|n|giving first aid
emléktábla|n|memorial plaque
énekóra|n|singing lesson
erdőtűz|n|forest fire
érettségiző|n|school leaver
esőcsepp|n|raindrop
étcsokoládé|n|dark chocolate
tejcsokoládé|n|milk chocolate
ételallergia|n|food allergy
étvágytalanság|n|loss of appetite
evezés|n|rowing
évzáró|n|end-of-year ceremony
fagyasztott|adj|frozen (of food)
falinaptár|n|wall calendar
falunap|n|village fête
faluház|n|village hall
fatányéros|n|mixed grill on a wooden platter
fazekasság|n|pottery
fehérrépa|n|parsley root
fejhallgató|n|headphones
felnőttkor|n|adulthood
felnőttoktatás|n|adult education
fényképalbum|n|photo album
fenyőerdő|n|pine forest
férfinév|n|man's name
fitneszterem|n|gym
fizetésnap|n|payday
fogtömés|n|filling (of a tooth)
fogpiszkáló|n|toothpick
fogyókúra|n|slimming diet
fodrászat|n|hairdresser's
folyószámla|n|current account; checking account
forralt bor|nphr|mulled wine
főzőlap|n|hob; stovetop
főzőtanfolyam|n|cookery course
főpályaudvar|n|central station
főszezon|n|high season
futballmeccs|n|football match; soccer game
futócipő|n|running shoe
futópad|n|treadmill
fülfájás|n|earache
fürdőnadrág|n|swimming trunks
fürdőváros|n|spa town
fűszernövény|n|herb
fűszerpaprika|n|paprika (the spice)
füstjelző|n|smoke alarm
gabonapehely|n|breakfast cereal
gázóra|n|gas meter
gázpedál|n|accelerator; gas pedal
gázszámla|n|gas bill
villanyszámla|n|electricity bill
gesztenyepüré|n|chestnut purée
gipszkötés|n|plaster cast
gombaleves|n|mushroom soup
gombászik|v|to pick mushrooms
gombostű|n|pin
görkorcsolya|n|roller skate
gyalogátkelő|n|pedestrian crossing; crosswalk
gyalogtúra|n|hike
gyerekágy|n|child's bed
gyerekülés|n|child seat
gyermeknap|n|Children's Day
gyógytea|n|herbal tea
gyógyvíz|n|medicinal water
gyorsétterem|n|fast-food restaurant
gyümölcsfa|n|fruit tree
gyümölcssaláta|n|fruit salad
habfürdő|n|bubble bath
hagyományőrző|adj|tradition-keeping
hajóállomás|n|landing stage
hajókirándulás|n|boat trip
hajszín|n|hair colour
szemszín|n|eye colour
hálóing|n|nightdress; nightgown
hangüzenet|n|voice message
harangszó|n|sound of bells
határátlépés|n|crossing the border
hátizsákos|adj|with a backpack
házibuli|n|house party
hazaút|n|journey home
hazaszeretet|n|love of one's country
hegycsúcs|n|peak
hegyoldal|n|hillside; mountainside
hegyvidék|n|highlands
hegymászás|n|mountaineering
helyfoglalás|n|seat booking
helytörténet|n|local history
hentesüzlet|n|butcher's shop
hidegtál|n|cold platter
hirdetőtábla|n|noticeboard; bulletin board
hírlevél|n|newsletter
hólapát|n|snow shovel
hópehely|n|snowflake
homokozó|n|sandpit; sandbox
horkolás|n|snoring
hőlégballon|n|hot-air balloon
hulladékgyűjtés|n|waste collection
húsgolyó|n|meatball
hűtőmágnes|n|fridge magnet
időjárás-jelentés|n|weather report
illatszer|n|perfume; toiletry
illatszerbolt|n|chemist's; drugstore (for toiletries)
ingázó|n|commuter
ingatlaniroda|n|estate agency; real estate agency
internetkapcsolat|n|internet connection
iratgyűjtő|n|document folder
irodaház|n|office block
iskolatárs|n|schoolmate
iskolatáska|n|school bag
iskolaév|n|school year
iskolaudvar|n|schoolyard
ismerkedés|n|getting to know people
ivókút|n|drinking fountain
izomláz|n|muscle soreness
játékbolt|n|toy shop
játékvezető|n|referee
jégcsap|n|icicle
jégeső|n|hail
jégkocka|n|ice cube
jégpálya|n|ice rink
jegyellenőr|n|ticket inspector
jegyzetfüzet|n|notebook
jelnyelv|n|sign language
jelzőtábla|n|road sign
juhtúró|n|ewe's curd cheese
kajakozik|v|to kayak
kakaós|adj|with cocoa
kakukkfű|n|thyme
kamatmentes|adj|interest-free
karácsonyfadísz|n|Christmas tree ornament
karosszék|n|armchair
kártyabirtokos|n|cardholder
kávéscsésze|n|coffee cup
kávészünet|n|coffee break
kávéskanál|n|coffee spoon
képkeret|n|picture frame
képtár|n|art gallery
keresztrejtvény|n|crossword
kertészet|n|gardening; garden centre
kerthelyiség|n|garden (of a restaurant)
készpénzfelvétel|n|cash withdrawal
kétszobás|adj|two-room
háromszobás|adj|three-room
kézkrém|n|hand cream
kézmosás|n|hand-washing
kilátótorony|n|lookout tower
kirándulóhely|n|beauty spot
kisállat|n|small animal; pet
kisbolt|n|corner shop
kisvállalkozás|n|small business
kisvasút|n|narrow-gauge railway
kocsibeálló|n|parking space; carport
kocsikulcs|n|car key
koncertterem|n|concert hall
konyhabútor|n|kitchen units
konyhakert|n|kitchen garden
konyhaszekrény|n|kitchen cupboard
korhatár|n|age limit
korosztály|n|age group
könyvjelző|n|bookmark
könyvszekrény|n|bookcase
környezetszennyezés|n|pollution
kötőtű|n|knitting needle
központozás|n|punctuation
idézőjel|n|quotation mark
pontosvessző|n|semicolon
szóköz|n|space (between words)
kristálycukor|n|granulated sugar
krumplileves|n|potato soup
kulcstartó|n|key ring
kultúrház|n|community arts centre
kutyaól|n|kennel
különóra|n|private lesson
lakásfelújítás|n|home renovation
lakáskulcs|n|door key
lakóautó|n|camper van; RV
lámpaoszlop|n|lamp post
lánybúcsú|n|hen party; bachelorette party
leckekönyv|n|student record book
légiposta|n|airmail
lekvárosüveg|n|jam jar
lemezbolt|n|record shop
lencseleves|n|lentil soup
levelezés|n|correspondence
levelezőlap|n|postcard
levélpapír|n|writing paper
levestészta|n|soup noodles
leveskocka|n|stock cube
libacomb|n|goose leg
lovas kocsi|nphr|horse and cart
lovarda|n|riding school
lottószelvény|n|lottery ticket
madárcsicsergés|n|birdsong
madáretető|n|bird feeder
magánóra|n|private lesson
magánrendelő|n|private practice
magyaróra|n|Hungarian lesson
magyaros|adj|Hungarian-style
májkrém|n|liver pâté
margarin|n|margarine
matekóra|n|maths lesson; math class
meggyleves|n|sour cherry soup
melegszendvics|n|toasted open sandwich
mellékállás|n|second job
mélygarázs|n|underground car park; underground parking garage
mentőmellény|n|life jacket
mérleghinta|n|seesaw
mesekönyv|n|storybook
mesterképzés|n|master's course
alapképzés|n|bachelor's course
metróvonal|n|metro line
minimálbér|n|minimum wage
mobilszám|n|mobile number
mosdókagyló|n|washbasin
mosószer|n|detergent
motorcsónak|n|motorboat
mozijegy|n|cinema ticket; movie ticket
munkaasztal|n|workbench; desk
munkabér|n|wage
munkahét|n|working week
munkaruha|n|work clothes
munkatapasztalat|n|work experience
műfordító|n|literary translator
művelődési|adj|cultural
nagycsalád|n|large family
nagykövetségi|adj|embassy
nagytakarítás|n|spring cleaning
napelem|n|solar panel
napsütéses|adj|sunny
napszúrás|n|sunstroke
négyévente|adv|every four years
néptáncos|n|folk dancer
névsor|n|list of names; register
névtábla|n|nameplate
nézőtér|n|auditorium
nőnap|n|Women's Day
nyakfájás|n|neck pain
nyársal|v|to roast on a spit
nyelvlecke|n|language lesson
nyelvtani|adj|grammatical
nyelvtanuló|n|language learner
nyomógomb|n|push button
nyugágy|n|deckchair
nyugdíjkorhatár|n|retirement age
olajbogyó|n|olive
olívaolaj|n|olive oil
olvasójegy|n|library card
olvasószemüveg|n|reading glasses
oltási|adj|vaccination
órabér|n|hourly wage
óraátállítás|n|changing of the clocks
orgonista|n|organist
országhatár|n|national border
osztályfőnök|n|form teacher; homeroom teacher
osztálykirándulás|n|class trip
osztálytalálkozó|n|class reunion
osztályzat|n|mark; grade
otthonteremtés|n|setting up a home
óvodapedagógus|n|kindergarten teacher
önkéntesség|n|volunteering
öregkor|n|old age
őrölt|adj|ground (of spice or coffee)
padlószőnyeg|n|fitted carpet
palackozott|adj|bottled
pályaválasztás|n|choice of career
paradicsomleves|n|tomato soup
parkolójegy|n|parking ticket (bought, not a fine)
parkolóóra|n|parking meter
parkolóház|n|multi-storey car park; parking garage
pecsenyezsír|n|dripping
pelenkáz|v|to change a nappy; to change a diaper
pénzfeldobás|n|toss of a coin
pénzösszeg|n|sum of money
piactér|n|marketplace
pihenőnap|n|day of rest
pihenőhely|n|rest area
pingpongozik|v|to play table tennis
porcelánbolt|n|china shop
portörlő|n|duster
postaköltség|n|postage
pótágy|n|extra bed
pótvizsga|n|resit; make-up exam
próbaidőszak|n|trial period
pulykamell|n|turkey breast
rádióadó|n|radio station
rádióműsor|n|radio programme
rajzóra|n|art lesson
rajztanár|n|art teacher
receptkönyv|n|recipe book
délutánonként|adv|in the afternoons
régiség|n|antique
régiségbolt|n|antique shop
repülőjárat|n|flight
rizibizi|n|rice with peas
rokonlátogatás|n|visit to relatives
romkocsma|n|ruin bar
rózsabokor|n|rose bush
röplabdázik|v|to play volleyball
ruhabolt|n|clothes shop
ruhaszárító|n|clothes airer
ruhatár|n|cloakroom; coat check; wardrobe (one's clothes)
sajttál|n|cheese board
sakktábla|n|chessboard
sárgaborsó|n|yellow split pea
sebességváltó|n|gearbox; transmission; gearshift
sebességkorlátozás|n|speed limit
segélyhívó|n|emergency number
csirkehús|n|chicken (meat)
sétahajó|n|pleasure boat
sírkert|n|cemetery
sörösüveg|n|beer bottle
sörfőzde|n|brewery
sportág|n|sport (a branch)
sportcsarnok|n|sports hall
sportegyesület|n|sports club
sportpálya|n|sports ground
strandröplabda|n|beach volleyball
szabadstrand|n|free beach
szabadidős|adj|leisure
szájfény|n|lip gloss
szakdolgozat|n|thesis
szakképzés|n|vocational training
szakképzettség|n|vocational qualification
szakmunkásképző|n|trade school
szállásfoglalás|n|booking of accommodation
szálláshely|n|place to stay
számlázás|n|invoicing
szaunázik|v|to take a sauna
szégyenérzet|n|sense of shame
szelektíven|adv|selectively
szélcsend|n|calm (no wind)
szélerőmű|n|wind farm; wind turbine
személyazonosító|adj|identifying; identity
személygépkocsi|n|[formal] passenger car
személyzeti|adj|staff; personnel
szemetesláda|n|rubbish bin; trash can
szemétszállítás|n|refuse collection; garbage collection
szendvicskenyér|n|sandwich loaf
szerelmeslevél|n|love letter
szerszámosláda|n|toolbox
szilvafa|n|plum tree
szilvalekvár|n|plum jam
szilvapálinka|n|plum brandy
szilveszterezik|v|to celebrate New Year's Eve
színházjegy|n|theatre ticket
szívinfarktus|n|heart attack
szívószál|n|drinking straw
szobafoglalás|n|room booking
szobakulcs|n|room key
szobanövény|n|house plant
szobaszám|n|room number
szomszédasszony|n|neighbour (a woman)
szórakozóhely|n|night spot
szótagol|v|to split into syllables
szótárfüzet|n|vocabulary notebook
szőlőfürt|n|bunch of grapes
szőlőhegy|n|vineyard hill
szőlőtőke|n|vine
szőnyegpadló|n|fitted carpet
szúnyogcsípés|n|mosquito bite
szúnyogháló|n|mosquito net
születésszám|n|number of births
tagdíj|n|membership fee
tájház|n|folk house museum
tánciskola|n|dance school
táncóra|n|dance lesson
tánccsoport|n|dance group
tankolás|n|filling up (with fuel)
tanterv|n|curriculum
tanulóvezető|n|learner driver
tanúsítvány|n|certificate
társalgási|adj|conversational
tartósítószer|n|preservative
távfűtés|n|district heating
távmunka|n|remote work
távoktatás|n|distance learning
taxiállomás|n|taxi rank; taxi stand
teáscsésze|n|teacup
teáskanál|n|teaspoon
teherautó-sofőr|n|lorry driver; truck driver
tehervonat|n|goods train; freight train
tejeskávé|n|milky coffee
tejtermék|n|dairy product
telefonszámla|n|phone bill
telefontöltő|n|phone charger
télikert|n|conservatory
templomtorony|n|church tower
teniszpálya|n|tennis court
teniszütő|n|tennis racket
természetjáró|n|hiker
természetvédelem|n|nature conservation
testmagasság|n|height (of a person)
testnevelés|n|physical education
testsúly|n|body weight
testvérváros|n|twin town; sister city
tévésorozat|n|TV series
tisztítószer|n|cleaning product
tojásrántotta|n|scrambled eggs
tojássárgája|n|egg yolk
tornaóra|n|PE lesson
törzsvásárló|n|regular customer
történelemtanár|n|history teacher
tudakozó|n|enquiry office; directory enquiries
túrabakancs|n|hiking boot
túraútvonal|n|hiking route
turistaház|n|hikers' hostel
turistaút|n|marked trail
túrógombóc|n|curd cheese dumpling
túrótorta|n|cheesecake
tűzoltóautó|n|fire engine; fire truck
tyúkhúsleves|n|chicken soup
uborkasaláta|n|cucumber salad
ugrókötél|n|skipping rope; jump rope
újrahasznosítás|n|recycling
újszövetség|n|New Testament
úszásoktatás|n|swimming lessons
úszómedence|n|swimming pool
úszósapka|n|swimming cap
utasbiztosítás|n|travel insurance
utcanév|n|street name
utcasarok|n|street corner
útelágazás|n|fork in the road
útiköltség|n|travel costs
útiterv|n|itinerary
útkereszteződés|n|crossroads; intersection
útlezárás|n|road closure
utószezon|n|low season (after the summer)
üdülőhely|n|holiday resort
üdvözlőlap|n|greetings card
ügyeleti|adj|on-call
üvegpohár|n|drinking glass
üzemzavar|n|breakdown; malfunction
üzletközpont|n|shopping centre; mall
vacsoravendég|n|dinner guest
vadaspark|n|wildlife park
vakvezető|adj|guide (of a dog)
választóvonal|n|dividing line
vámvizsgálat|n|customs check
várakozási|adj|waiting
várólista|n|waiting list
várrom|n|castle ruin
szombati|adj|Saturday
pénteki|adj|Friday
csütörtöki|adj|Thursday
szerdai|adj|Wednesday
keddi|adj|Tuesday
hétfői|adj|Monday
vásárfia|n|present from a fair
védőszemüveg|n|goggles
végösszeg|n|total
vendégeskedik|v|to stay as a guest {valakinél}
vendégkönyv|n|visitors' book
vendégmunkás|n|guest worker
vendégség|n|visit; party (of guests)
vércukor|n|blood sugar
vérnyomásmérő|n|blood pressure monitor
világnyelv|n|world language
világváros|n|metropolis
villamosmegálló|n|tram stop
villanykapcsoló|n|light switch
villanyrendőr|n|[informal] traffic light
villanytűzhely|n|electric cooker; electric stove
virágcserép|n|flowerpot
virágpor|n|pollen
viszontlátás|n|seeing again; reunion
vízhólyag|n|blister
vízibicikli|n|pedalo
vízmelegítő|n|water heater
vizsgaidőszak|n|exam period
vizsgázó|n|exam candidate
vonatjegy|n|train ticket
vonatút|n|train journey
zárthelyi|n|written test (at university)
zászlórúd|n|flagpole
zeneiskola|n|music school
zeneszám|n|piece of music; track
zöldövezet|n|green belt; leafy district
zöldségleves|n|vegetable soup
zongoraóra|n|piano lesson
zuhanyfülke|n|shower cubicle
zúzmara|n|hoar frost
zsebszótár|n|pocket dictionary
zsúfoltság|n|crowding
ablaküveg|n|window pane
ablakkeret|n|window frame
adócsalás|n|tax fraud
adómentes|adj|tax-free
adományozó|n|donor
adatlopás|n|data theft
ajándékbolt|n|gift shop
ajándékutalvány|n|gift voucher
ajtókilincs|n|door handle
akácfa|n|acacia; black locust
akácméz|n|acacia honey
akaraterő|n|willpower
alapítólevél|n|founding charter
alapkő|n|foundation stone
alapszó|n|base word
alapterületű|adj|with a floor area of
alkalmazkodás|n|adaptation
államhatár|n|state border
államnyelv|n|official state language
állampolgári|adj|civic; citizen's
államvizsga|n|state exam
állatbarát|n|animal lover
állattartás|n|keeping of animals
állattenyésztés|n|animal husbandry
állóképesség|n|stamina
alulmúl|v|to fall short of
alulértékel|v|to undervalue
alváshiány|n|lack of sleep
anyagköltség|n|cost of materials
anyanyelvi|adj|native (of language)
apróhirdetés|n|small ad; classified ad
aranykor|n|golden age
aranyszínű|adj|golden
ártalmatlanít|v|to make harmless
árucsarnok|n|market hall
árvízvédelem|n|flood protection
ásványvizes|adj|for mineral water
átlagéletkor|n|average age
átlagfizetés|n|average salary
átlagsebesség|n|average speed
átmenetileg|adv|temporarily
átutalási|adj|transfer (of money)
babkávé|n|real coffee
bányaváros|n|mining town
barlangrajz|n|cave painting
békeidő|n|peacetime
beltéri|adj|indoor
kültéri|adj|outdoor
bérlakás|n|rented flat
beszédkészség|n|speaking skills
beszédtéma|n|topic of conversation
beszélgetőtárs|n|conversation partner
betegágy|n|sickbed
betegbiztosítás|n|health insurance
betűrend|n|alphabetical order
betűtípus|n|typeface; font
bevásárlótáska|n|shopping bag
bizonylat|n|receipt; voucher
borkészítés|n|winemaking
borospalack|n|wine bottle
bőrszín|n|skin colour
bronzkor|n|Bronze Age
vaskor|n|Iron Age
búcsúbeszéd|n|farewell speech
búvárkodik|v|to go diving
búzamező|n|wheat field
búzavirág|n|cornflower
cégtábla|n|shop sign
célállomás|n|destination
célnyelv|n|target language
címjegyzék|n|address list
cipőméret|n|shoe size
cukorszint|n|sugar level
családlátogatás|n|family visit
családtervezés|n|family planning
csapatsport|n|team sport
cserkésztábor|n|scout camp
csillagvizsgáló|n|observatory
csokiszelet|n|[informal] chocolate bar
csomagolópapír|n|wrapping paper
csónakázik|v|to go boating
csonttörés|n|bone fracture
dátumozás|n|dating (of a document)
derékszög|n|right angle
diákotthon|n|hall of residence; dormitory
díjszabás|n|scale of charges
díszítés|n|decoration
díszpolgár|n|honorary citizen
díszvacsora|n|gala dinner
dohányfüst|n|tobacco smoke
domboldal|n|hillside
dombtető|n|hilltop
drótkerítés|n|wire fence
éghajlatváltozás|n|climate change
egészségház|n|health centre
egyenjogúsít|v|to emancipate
egyetemváros|n|university town
együttlét|n|being together
élelmiszerüzlet|n|grocery shop; grocery store
életcél|n|aim in life
életkedv|n|zest for life
életkori|adj|age-related
élettapasztalat|n|experience of life
élettársi|adj|of cohabiting partners
életvitel|n|lifestyle
ellenőrzőpont|n|checkpoint
előadóművész|n|performing artist
előkert|n|front garden
élővilág|n|wildlife
előváros|n|suburb
emberismeret|n|knowledge of people
emlékérem|n|commemorative medal
energiatakarékos|adj|energy-saving
érdekképviselet|n|representation of interests
erdőszél|n|edge of a wood
erkölcstan|n|ethics (the subject)
értékhatár|n|value limit
értékrend|n|set of values
esküvői|adj|wedding
esőerdő|n|rainforest
ételmaradék|n|leftovers
évezredes|adj|thousand-year-old
fakitermelés|n|logging
falfestmény|n|mural
faliújság|n|bulletin board
falumúzeum|n|village museum
fatemplom|n|wooden church
fegyvernem|n|branch of the armed forces
fejlődésképes|adj|capable of development
fejszámolás|n|mental arithmetic
feladatlap|n|worksheet
félállás|n|half-time job
feliratos|adj|subtitled
fénykor|n|heyday
férfiruha|n|men's clothing
festőművész|n|painter (an artist)
filmfesztivál|n|film festival
filmzene|n|film music
fizetési mód|nphr|method of payment
fizetésképtelen|adj|insolvent
fogadóóra|n|office hour
fogorvosi|adj|dental
fogyasztóvédelem|n|consumer protection
folyóvölgy|n|river valley
forgalomkorlátozás|n|traffic restriction
forrásvíz|n|spring water
főépület|n|main building
földgömb|n|globe
földművelés|n|farming; tillage
földterület|n|piece of land
főmondat|n|main clause
mellékmondat|n|subordinate clause
főtantárgy|n|main subject
főzőedény|n|cooking pot
fröccsözik|v|to drink spritzers
futballcsapat|n|football team; soccer team
fürdőhely|n|bathing resort
fűtőtest|n|radiator
gabonaföld|n|cornfield
gazdaasszony|n|farmer's wife
gépgyár|n|engineering works
gépipar|n|engineering industry
gépkocsivezető|n|[formal] driver
gondolatmenet|n|train of thought
gőzmozdony|n|steam engine
gyakorlóiskola|n|teacher training school
gyalogút|n|footpath
gyáripar|n|manufacturing industry
gyárkémény|n|factory chimney
gyermekotthon|n|children's home
gyermeknevelés|n|bringing up children
gyermektelen|adj|childless
gyógyszeripar|n|pharmaceutical industry
gyorsforgalmi|adj|express (of a road)
gyökerezik|v|to be rooted {valamiben}
gyűjtögetés|n|gathering; collecting
hadtörténet|n|military history
hagyománytisztelő|adj|respectful of tradition
hajógyár|n|shipyard
hajózás|n|shipping; sailing
halászfalu|n|fishing village
hallássérült|adj|hard of hearing
hálózatépítés|n|network building
hangfelvétel|n|sound recording
hanglejtés|n|intonation
hangsúlyos|adj|stressed; emphatic
hangsúlytalan|adj|unstressed
hangverseny|n|concert
harangláb|n|belfry
határállomás|n|border station
határidőnapló|n|appointment diary
határváros|n|border town
hátrányos helyzetű|phr|disadvantaged
háztető|n|roof
hegyvonulat|n|mountain range
helyesírási|adj|spelling
helyismeret|n|local knowledge
hidegfront|n|cold front
melegfront|n|warm front
hímzett|adj|embroidered
hitoktatás|n|religious instruction
hittan|n|religious education
hóhatár|n|snow line
homokbucka|n|sand dune
honismeret|n|study of one's homeland
horgásztó|n|fishing lake
hőforrás|n|hot spring
húsipar|n|meat industry
idénymunka|n|seasonal work
időhiány|n|lack of time
időrend|n|chronological order
időskor|n|old age
igeragozás|n|conjugation
ikergyermek|n|twin child
imaház|n|house of prayer
imakönyv|n|prayer book
iparművész|n|applied artist
iparosodás|n|industrialisation
íráskészség|n|writing skills
irattár|n|records office
irodalomtörténet|n|history of literature
iskolaigazgató|n|head teacher; principal
iskolakezdés|n|start of school
iskolarendszer|n|school system
ismeretség|n|acquaintance; connection
istenhozzád|n|farewell
ízesítés|n|flavouring
jégkorszak|n|ice age
jegyespár|n|engaged couple
jelentkezési lap|nphr|application form
jogtanácsos|n|legal adviser
jogutód|n|legal successor
jókívánság|n|good wish
jószomszédi|adj|neighbourly
jövedelemadó|n|income tax
jövőkép|n|vision of the future
juhnyáj|n|flock of sheep
kalandregény|n|adventure novel
kamaraszínház|n|studio theatre
kapcsolattartás|n|keeping in touch
kapcsolattartó|n|contact person
kastélypark|n|park of a mansion
kegyhely|n|shrine
kékfestő|n|blue-dyer
kéktúra|n|the Blue Trail (a national footpath)
kenyérsütés|n|baking of bread
képzettség|n|qualification; training
kérdőszó|n|question word
keresetlen|adj|unaffected; blunt
kereskedőház|n|trading house
keresztút|n|crossroads; Stations of the Cross
kétnyelvűség|n|bilingualism
kézimunkázik|v|to do needlework
kézművesség|n|handicraft
kézművesvásár|n|craft fair
kiadási|adj|of issue; of spending
kifejezésmód|n|way of expressing oneself
kirakodóvásár|n|open-air market
királyválasztás|n|election of a king
kisközség|n|small village
kisnemes|n|member of the lesser nobility
főnemes|n|magnate; aristocrat
kiváltságlevél|n|charter of privileges
kórházigazgató|n|hospital director
kormányrendelet|n|government decree
koronaékszer|n|crown jewel
kórustag|n|choir member
költségtérítés|n|reimbursement of costs
könyvesbolti|adj|bookshop
környezettudatos|adj|environmentally aware
kötelességtudó|adj|dutiful
közbeszéd|n|public discourse
közélet|n|public life
közintézmény|n|public institution
köznyelv|n|standard language; everyday language
közoktatás|n|public education
közszolgálat|n|public service
köztér|n|public space
közterület|n|public area
községháza|n|village hall; parish office
közvélemény-kutatás|n|opinion poll
kulturális örökség|nphr|cultural heritage
külhoni|adj|living beyond the border
külterület|n|outskirts
belterület|n|built-up area
lakáshiány|n|housing shortage
lakóközösség|n|community of residents
lakóépület|n|residential building
látogatóközpont|n|visitor centre
látogatottság|n|attendance
leánygyermek|n|[formal] female child
fiúgyermek|n|[formal] male child
legénylakás|n|bachelor flat
lélekszám|n|population (number of people)
lemaradás|n|lag; backlog
levéltári|adj|archival
lovassport|n|equestrian sport
lovagkor|n|age of chivalry
magánbeszélgetés|n|private conversation
magánszemély|n|private individual
magánvállalkozás|n|private business
magasföldszint|n|raised ground floor
magyarlakta|adj|inhabited by Hungarians
megélhetési|adj|of livelihood
megismerkedés|n|getting acquainted
megszólítás|n|form of address
megyehatár|n|county border
mellékjövedelem|n|extra income
menekültügy|n|refugee affairs
mennyiségi|adj|quantitative
mesterember|n|craftsman
mesterlevél|n|master craftsman's certificate
mezőgazdász|n|agriculturist
mondatszerkezet|n|sentence structure
munkabírás|n|capacity for work
munkaeszköz|n|tool (for work)
munkaképtelen|adj|unable to work
munkakeresés|n|job hunting
munkaközvetítő|n|employment agency
munkásosztály|n|working class
művészettörténet|n|history of art
nádtető|n|thatched roof
nagybirtok|n|large estate
nagyvállalat|n|large company
napirendre tér|vphr|to move on from {valami felett}
napszak|n|time of day
nemzetgyűlés|n|national assembly
nemzetiségi|adj|of a national minority
nemzetőr|n|national guardsman
nemzettudat|n|national consciousness
népcsoport|n|ethnic group
néphagyomány|n|folk tradition
népköztársaság|n|people's republic
népmonda|n|folk legend
néprajz|n|ethnography
népvándorlás|n|migration of peoples
névelírás|n|misspelling of a name
névváltozás|n|change of name
növénytermesztés|n|growing of crops
nyelvcsalád|n|language family
nyelvérzék|n|feel for languages
nyelvhasználat|n|use of language
nyelvismeret|n|knowledge of a language
nyelvrokon|n|people speaking a related language
nyelvújítás|n|language reform
okiratmásolat|n|copy of a document
olvasottság|n|wide reading; readership
önkormányzati választás|nphr|local election
öregségi|adj|old-age
örökbe fogadott|phr|adopted
összetartozás|n|belonging together
párválasztás|n|choosing a partner
pásztorkutya|n|sheepdog
példamondat|n|example sentence
pénzkereset|n|earning money
rokonsági|adj|of kinship
szabadságjog|n|civil liberty
szavazólap|n|ballot paper
szerzetesi|adj|monastic
szokásjog|n|customary law
szóösszetétel|n|compound word
szótári|adj|dictionary
szövegértés|n|reading comprehension
tanítványi|adj|of a pupil
tanyasi|adj|living on a farmstead
településnév|n|name of a town or village
tiszteletpéldány|n|complimentary copy
tulajdonjog|n|ownership
tulajdonnév|n|proper noun
köznév|n|common noun
udvarház|n|manor house
utazóközönség|n|travelling public
városlakó|n|town dweller
véleménynyilvánítás|n|expression of opinion
világnézet|n|world view
visszaemlékezés|n|recollection
vonzáskörzet|n|catchment area
zarándoklat|n|pilgrimage
ezúton|adv|[formal] hereby; by this means
szélén|adv|on the edge of; on the verge of
szélére|adv|to the edge of; to the verge of
másodpercenként|adv|per second; every second
legfőképp|adv|above all; most of all
folytatólagos|adj|continuous; serial
drukker|n|[informal] fan; supporter
elébe|adv|in front of him, her or it (going there); to meet him or her
kívülre|adv|to the outside
későbbre|adv|for later; until later
másodjára|adv|the second time; for the second time
milliónyi|adj|millions of; countless
ej|interj|oh; well now
áh|interj|ah; oh, never mind
mondhatni|adv|one might say; so to speak
`;
