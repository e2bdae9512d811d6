export default `
potenciál|n|potential
fedőnév|n|code name; alias
asszonyság|n|matronly woman; [dated] madam
kismama|n|expectant mother; new mother
necces|adj|[informal] dicey
nagyít|v|to enlarge; to magnify
feddhetetlen|adj|irreproachable
narrátor|n|narrator
provokáció|n|provocation
félreérthető|adj|ambiguous
tűzvész|n|conflagration; great fire
kazán|n|boiler
elefántcsont|n|ivory
pacsirta|n|lark
kiakaszt|v|to hang out; [informal] to freak out (someone)
gépész|n|machinist; mechanical engineer
súrol|v|to scrub; to graze
rátér|v|to turn to (a subject or road) {valamire}
hasogat|v|to split (wood); to throb
védőszent|n|patron saint
prioritás|n|priority
vágóhíd|n|slaughterhouse
postahivatal|n|post office
pohárka|n|small glass
keresztez|v|to cross; to thwart
szülött|n|native (of a place); offspring
kigondol|v|to think up
narancsos|adj|with orange
rokonszenves|adj|likeable
pletykás|adj|gossipy
aktus|n|act; sexual act
kihatás|n|effect; repercussion
nátrium|n|sodium
megrendelés|n|order (for goods)
meditál|v|to meditate
életerő|n|vitality
megfizethető|adj|affordable
botlás|n|stumble; slip
zagyvaság|n|gibberish
valag|n|[vulgar] arse
tömeggyilkos|n|mass murderer
purgatórium|n|purgatory
állambeli|adj|of the state of
kenyérpirító|n|toaster
életnagyság|n|life size
géppuska|n|machine gun
csészealj|n|saucer
szemlátomást|adv|visibly; evidently
suttogás|n|whisper; whispering
meghajlás|n|bow (a gesture)
elalvás|n|falling asleep
lagúna|n|lagoon
mindkétszer|adv|both times
kódolás|n|coding; encryption
megemel|v|to lift; to raise
nyüzsgés|n|bustle
nyögés|n|groan
ragacs|n|goo
alsóbbrendű|adj|inferior
giliszta|n|earthworm
megnyilvánulás|n|manifestation; utterance
felfrissít|v|to refresh; to brush up
must|n|grape must
világháborús|adj|of a world war
őskori|adj|prehistoric
veszett|adj|rabid; [informal] furious
feldühödik|v|to become enraged {valamin}
kábítószeres|n|drug addict
bürokrata|n|bureaucrat
kihágás|n|minor offence
tévút|n|wrong track
rágalmazás|n|slander; libel
monarchia|n|monarchy
tesztelés|n|testing
idővonal|n|timeline
halálsor|n|death row
kondi|n|[informal] fitness; [informal] gym
tarsoly|n|pouch
tengerszint|n|sea level
alább|adv|below; further down
újkor|n|modern age
tapodtat|adv|a single step (with a negative)
nőgyűlölő|n|misogynist
gerilla|n|guerrilla
pelikán|n|pelican
kőszívű|adj|hard-hearted
jóvágású|adj|good-looking
szponzor|n|sponsor
idekerül|v|to end up here
szegez|v|to nail {valamit, valamire}; to point (a weapon or question) {valamit, valakire}
leszerel|v|to dismantle; to leave the army; to disarm
ágyas|adj|with … beds
összetétel|n|composition; compound (word)
bújócska|n|hide-and-seek
aknamező|n|minefield
elviselhető|adj|bearable
szesz|n|spirits; alcohol
gerincvelő|n|spinal cord
játszadozás|n|playing around
szöcske|n|grasshopper
amcsi|n|[informal] Yank
flörtölés|n|flirting
megkérdezett|n|respondent
kábeltévé|n|cable TV
álldogál|v|to stand around
meghajtás|n|drive (of a machine)
vizel|v|to urinate
törekvő|adj|ambitious; aspiring
krampusz|n|Krampus (the imp who comes with Saint Nicholas)
kalapál|v|to hammer
késedelem|n|[formal] delay
emberke|n|little man
bátorkodik|v|[formal] to venture {-ni}
tanonc|n|apprentice
rejtegetnivaló|n|something to hide
terméketlen|adj|infertile; barren
kapkod|v|to rush (in a flurry); to snatch at {valami után}
odafönn|adv|up there
anyatermészet|n|Mother Nature
évszázados|adj|centuries-old
retkes|adj|[informal] filthy
rálép|v|to step on {valamire}
másodosztályú|adj|second-class
összeszedett|adj|composed; focused
gyógyászati|adj|medical; therapeutic
kukás|n|[informal] dustman; [informal] garbage collector
láttat|v|to show; to make visible
kibontakozás|n|unfolding; development
elidegenedik|v|to become estranged {valakitől}
méhkas|n|beehive
nyersolaj|n|crude oil
lehallgatás|n|wiretapping
tortúra|n|ordeal
szépítget|v|to embellish; to gloss over
elköteleződés|n|commitment
virradó|adj|dawning (of the night before a day)
szemeteskuka|n|dustbin; trash can
alapterület|n|floor area
viszontagság|n|hardship
alulmarad|v|to be defeated {valakivel szemben}
amnesztia|n|amnesty
fecsérel|v|to waste {valamit, valamire}
tagország|n|member country
irányváltás|n|change of direction
vészjósló|adj|ominous
futballpálya|n|football pitch; soccer field
adogat|v|to pass along; to serve (in tennis)
bojkott|n|boycott
összekapcsolás|n|linking
heveny|adj|acute (of illness)
egységár|n|unit price
közérdeklődés|n|public interest
alkalmazandó|adj|applicable
imitál|v|to imitate
díjátadó|n|award ceremony
rohamoz|v|to storm; to charge
elmaradottság|n|backwardness
felsorakoztat|v|to line up
túlnyomó|adj|overwhelming; predominant
nagydíj|n|grand prize; grand prix
haditerv|n|battle plan
mindenekfelett|adv|above all
kihangsúlyoz|v|to stress; to emphasise
esőzés|n|rainfall
centrum|n|centre; center
adózó|n|taxpayer
varázsszó|n|magic word
megállapítás|n|finding; statement
felriad|v|to wake with a start {valamire}
kötvénypiac|n|bond market
bankrendszer|n|banking system
fagyhalál|n|death by freezing
vendégcsapat|n|visiting team
atomreaktor|n|nuclear reactor
késleltet|v|to delay
hullámzás|n|waves; fluctuation
likviditás|n|liquidity
bankszektor|n|banking sector
alkoholszint|n|alcohol level
csalárd|adj|deceitful; fraudulent
munkafüzet|n|workbook
bonyodalom|n|complication
torreádor|n|bullfighter
lehagy|v|to outpace; to leave off
semmittevés|n|idleness
érzékeltet|v|to convey; to illustrate
tanácstalanság|n|perplexity
kártalanítás|n|compensation
filmgyártás|n|film production
hitelnyújtás|n|lending
sínylődik|v|to languish
elkerülendő|adj|to be avoided
turistacsoport|n|group of tourists
megóvás|n|protection; preservation
irányelv|n|directive; guideline
mérséklés|n|reduction; moderation
törvényalkotó|n|legislator
közérzet|n|general state of health; how one feels
pumpál|v|to pump
szájíz|n|taste in the mouth; liking
gyanítható|adj|to be suspected
áruszállítás|n|freight transport
megoszlás|n|distribution; breakdown
reklámhadjárat|n|advertising campaign
valótlan|adj|untrue
eltárol|v|to store
ponyva|n|tarpaulin; pulp fiction
népbetegség|n|widespread disease
hosszútávfutás|n|long-distance running
tipor|v|to trample
felülemelkedik|v|to rise above {valamin}
nemtetszés|n|displeasure; disapproval
követendő|adj|to be followed
épülő|adj|under construction
kampánygyűlés|n|campaign rally
előmozdítás|n|promotion; furthering
üvegházhatás|n|greenhouse effect
séma|n|pattern; scheme
vörösvértest|n|red blood cell
emlékház|n|memorial house
megtérül|v|to pay off; to be recouped
kiválasztás|n|selection; excretion
intenzitás|n|intensity
határterület|n|border area
fogolytábor|n|prison camp
péksütemény|n|baked goods; pastry
közbelépés|n|intervention
bejutás|n|getting in; entry
programsorozat|n|series of events
meghamisítás|n|falsification
cáfolat|n|refutation; denial
mérés|n|measurement
bosszúvágy|n|thirst for revenge
gyanakvás|n|suspicion
panoráma|n|panorama; view
teríték|n|place setting
térdharisnya|n|knee sock
űrkutatás|n|space research
lerövidít|v|to shorten
redő|n|fold; wrinkle
körülhatárol|v|to delimit
lakásvásárlás|n|buying a home
alaptétel|n|basic principle
hozzászólás|n|comment; contribution (to a debate)
termelékenység|n|productivity
reálgazdaság|n|real economy
népszerűség|n|popularity
kiszűr|v|to filter out
szegély|n|edge; hem; kerb
élharcos|n|champion (of a cause)
bábszínház|n|puppet theatre
ikon|n|icon
kifejtés|n|exposition; explanation
megújul|v|to be renewed
őssejt|n|stem cell
lassanként|adv|gradually
visszaszorít|v|to curb; to push back
létminimum|n|subsistence level
jövendöl|v|to prophesy
dialektus|n|dialect
autóversenyző|n|racing driver
létesítés|n|establishment; setting up
azonosítható|adj|identifiable
utópisztikus|adj|utopian
diáklány|n|schoolgirl; female student
megszüntetés|n|abolition; termination
huzavona|n|wrangling
betegápoló|n|nurse; carer
betelepülés|n|settling in; immigration
komolyság|n|seriousness
kezelőorvos|n|attending doctor
fizetőeszköz|n|means of payment; currency
szigorodik|v|to become stricter
gólszerző|n|goalscorer
lerombolás|n|demolition
alkotmánymódosítás|n|constitutional amendment
mentőöv|n|lifebelt
funkcionál|v|to function
kiegyenlít|v|to settle (a bill); to equalise; to even out
visszavezethető|adj|traceable {valamire}
rácsodálkozik|v|to marvel {valamire}
főügyészség|n|chief prosecutor's office
hatóanyag|n|active ingredient
konstruktív|adj|constructive
visszanéz|v|to look back {valakire/valamire}; to watch again
sziszeg|v|to hiss
törtrész|n|fraction
törvényszerű|adj|inevitable; lawlike
lassulás|n|slowdown
iskolabusz|n|school bus
oktatáspolitika|n|education policy
jobbközép|adj|centre-right
megközelíthető|adj|accessible
üzletrész|n|share (in a business)
életút|n|course of a life; career
dicsőít|v|to glorify
székház|n|headquarters (the building)
nyolcszáz|num|eight hundred
siralom|n|lament
hosszútávfutó|n|long-distance runner
utalvány|n|voucher; money order
ábrázolás|n|depiction
bronzérem|n|bronze medal
konfrontáció|n|confrontation
magánember|n|private individual
kategorizál|v|to categorise; to categorize
gyakorta|adv|[formal] often
egybeolvad|v|to merge {valamivel}
megfékezés|n|curbing
megalszik|v|to stay the night; to curdle
közhasznú|adj|of public benefit; non-profit
szoftverfejlesztő|n|software developer
mellékút|n|side road
direktíva|n|directive
előforduló|adj|occurring
arató|n|harvester; reaper
káresemény|n|incident causing damage
közeledés|n|approach; rapprochement
díszvendég|n|guest of honour
virágkor|n|heyday; golden age
újjáépítés|n|reconstruction
pártkongresszus|n|party congress
ökoszisztéma|n|ecosystem
segédedző|n|assistant coach
átértékel|v|to reassess
lobogtat|v|to wave (something)
társszerző|n|co-author
nagylelkűség|n|generosity
publikáció|n|publication
adapter|n|adapter
telefonálás|n|phoning
partvonal|n|coastline; touchline
viszolyog|v|to be repelled {valakitől/valamitől}
vésztartalék|n|emergency reserve
dühödt|adj|furious
szabályozás|n|regulation; control
kovácsol|v|to forge (metal)
megbízhatóság|n|reliability
igazgatás|n|administration; management
felbolydulás|n|commotion
itthoni|adj|home; domestic
hangszóró|n|loudspeaker
autonóm|adj|autonomous
küldő|n|sender
drágulás|n|rise in prices
tölthető|adj|rechargeable
becsületesség|n|honesty
átvállal|v|to take over (a duty or cost) {valamit, valakitől}
alkalmatlanság|n|unsuitability; inconvenience
bérbeadás|n|letting; renting out
mezőny|n|field (of competitors)
olajválság|n|oil crisis
üzemeltet|v|to operate; to run
kiutazás|n|journey abroad; exit (from a country)
párhuzam|n|parallel
emlékhely|n|memorial site
gyűjtőnév|n|collective name
egybeesik|v|to coincide {valamivel}
kidolgozás|n|working out; finish (of workmanship)
háztulajdonos|n|house owner
kérvényez|v|to apply for; to petition for
szélsőjobb|n|far right
képminőség|n|picture quality
fertőzéses|adj|infectious
kecsegtet|v|to hold out the promise {valamivel}
iparos|n|craftsman; tradesman
szükséglet|n|need; requirement
olvasat|n|reading; interpretation
sűrűsödik|v|to thicken; to become more frequent
elfordít|v|to turn away (something); to turn (a key)
alulbecsül|v|to underestimate
határőr|n|border guard
deficit|n|deficit
áttekintés|n|overview
interfész|n|interface
kitűnik|v|to stand out {valamiben}; to be evident {valamiből}
forgatag|n|whirl; bustle
kiépítés|n|building up; development
nyújtás|n|stretching; providing
köztudat|n|public awareness
elárverez|v|to auction off
jégtörő|n|icebreaker
meggyalázás|n|desecration
behelyez|v|to insert {valamit, valamibe}
élvonalbeli|adj|top-flight; cutting-edge
bemutatóterem|n|showroom
antidemokratikus|adj|undemocratic
törvénytervezet|n|bill (a draft law)
botor|adj|foolish
lefut|v|to run (a distance); to run down {valahova}
szemezget|v|to pick and choose {valamiből}
köztulajdon|n|public property
enyhülés|n|easing; relief; détente
súlytalan|adj|weightless
érdemrend|n|order of merit
taglal|v|to discuss in detail
zárható|adj|lockable
keresztülvisz|v|to carry through
megpecsétel|v|to seal
időzóna|n|time zone
hajlandóság|n|willingness; inclination
főszervező|n|chief organiser
bámulat|n|amazement; admiration
nyelvterület|n|language area
felvállal|v|to take on; to own up to
variál|v|to vary
semmitmondó|adj|meaningless; bland
kivéd|v|to ward off; to save (a shot)
`;
