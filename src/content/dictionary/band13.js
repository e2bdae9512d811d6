export default `
kétségbeejtő|adj|desperate; hopeless
átvizsgál|v|to examine; to search
cáfol|v|to refute; to deny
kerít|v|to get hold of; to fence in
direkt|adv|[informal] on purpose
egyensúly|n|balance
nyugton|adv|still (not moving); in peace
közönséges|adj|ordinary; vulgar
rosszfiú|n|bad guy
feltűnik|v|to appear; to catch the eye {valakinek}
náluk|pron|at their place; on them; than them
elpusztul|v|to perish; to be destroyed
gyógyul|v|to heal; to be recovering
dobogó|n|podium; platform
bárhová|adv|to anywhere
alj|n|bottom; lower part
haszontalan|adj|useless
közelít|v|to approach {valakihez/valamihez}; to bring closer
trón|n|throne
választott|adj|chosen; elected
átlép|v|to step over; to cross (a border)
érdekelt|adj|concerned; having an interest {valamiben}
ébreszt|v|to wake (someone); to awaken
igencsak|adv|rather; very much
lepedő|n|bed sheet
színes|adj|colourful; in colour
fantázia|n|imagination
visszafelé|adv|backwards; on the way back
csúszik|v|to slide; to be slippery
penge|n|blade
súg|v|to whisper; to prompt
amolyan|pron|a kind of
tinédzser|n|teenager
tanácsadó|n|adviser
gyanít|v|to suspect (that)
mesterséges|adj|artificial
szarság|n|[vulgar] crap
perces|adj|lasting … minutes
lelkes|adj|enthusiastic
munkaügyi|adj|of labour; employment
hullik|v|to fall; to drop
tép|v|to tear; to pluck
rátalál|v|to come upon {valakire/valamire}; to find {valakire/valamire}
sértés|n|insult
lázadó|n|rebel
normál|adj|normal; standard
kábel|n|cable
beindul|v|to start up; to get going
összeomlik|v|to collapse
bárhogy|adv|however; in any way
kerületi|adj|of the district
észlel|v|to perceive; to detect
alagsor|n|basement
óhajt|v|[formal] to wish; [formal] to desire
megölés|n|killing
jegyzet|n|note
ejha|interj|wow; my word
taps|n|applause
elvezet|v|to lead (to a place); to drive
beleszeret|v|to fall in love with {valakibe/valamibe}
adósság|n|debt
csapás|n|blow; calamity; trail
alternatív|adj|alternative
kímél|v|to spare; to go easy on
minap|adv|the other day
robban|v|to explode
uramisten|interj|my God
varázsló|n|wizard
lovagol|v|to ride (a horse)
élvezet|n|pleasure
kié|pron|whose
mar|v|to bite; to corrode
szósz|n|sauce
törpe|n|dwarf
megesküszik|v|to swear {valamire}; to get married {valakivel}
desszert|n|dessert
nyugtalan|adj|restless; anxious
megérez|v|to sense
hál|v|to spend the night
halhatatlan|adj|immortal
héj|n|peel; shell; crust
dong|v|to buzz; to drone
hajléktalan|adj|homeless
máj|n|liver
pajti|n|[informal] buddy
kereskedő|n|merchant; dealer
szembenéz|v|to face {valakivel/valamivel}; to confront {valakivel/valamivel}
riasztó|n|alarm (the device)
szenvedélyes|adj|passionate
jesszus|interj|[informal] goodness
legközelebbi|adj|nearest; next
kerget|v|to chase
öregember|n|old man
idegesít|v|to irritate; to make nervous
ketrec|n|cage
ideális|adj|ideal
jelzés|n|signal; marking
gyerekes|adj|childish
kimarad|v|to be left out {valamiből}; to stay out
kitör|v|to break out; to erupt
titkosszolgálat|n|secret service
értelmes|adj|intelligent; sensible
utcai|adj|street
adódik|v|to arise {valamiből}; to present itself
lenn|adv|down; below
érzelmi|adj|emotional
paraszt|n|peasant; [informal] boor (an insult)
fagy|n|frost
megszállott|adj|obsessed
ostobaság|n|stupidity; nonsense
elbukik|v|to fall; to fail
stabilitás|n|stability
leküzdés|n|overcoming
részvényárfolyam|n|share price
útikönyv|n|guidebook
űrszonda|n|space probe
végkielégítés|n|severance pay
bemutatás|n|presentation; introduction
pártelnök|n|party chairman
zajártalom|n|noise pollution
elkövetés|n|commission (of a crime)
törvényjavaslat|n|bill (a draft law)
csökkentés|n|reduction
megőrzés|n|preservation; safekeeping
tapasztalható|adj|observable
internetező|n|internet user
versenytárs|n|competitor
zenelejátszó|n|music player
fiktív|adj|fictitious
kórokozó|n|pathogen
főemlős|n|primate
vízerőmű|n|hydroelectric power station
megvásárlás|n|purchase
jelleg|n|character; nature
jelzáloghitel|n|mortgage loan
futóverseny|n|running race
hitelező|n|creditor
szociáldemokrata|adj|social democrat
földrész|n|continent
felvásárlás|n|buying up; acquisition
kifejlesztés|n|development (of a product)
értelmetlenség|n|senselessness
populista|adj|populist
viszonyít|v|to compare {valamit, valamihez}
pontosít|v|to specify; to clarify
boldogtalan|adj|unhappy
publikál|v|to publish
vonz|v|to attract
zavart|adj|confused; embarrassed
tanítvány|n|pupil; disciple
kopik|v|to wear away
folyadék|n|liquid
gyakornok|n|trainee
produkál|v|to produce; to achieve
csúcstalálkozó|n|summit meeting
öné|pron|[formal] yours
hever|v|to lie around
álca|n|disguise
szállítás|n|delivery; transport
hőmérséklet|n|temperature
egyéniség|n|personality; individual
oldalt|adv|at the side
elődöntő|n|semi-final
megsemmisít|v|to destroy; to annul
izzad|v|to sweat
megfullad|v|to drown; to suffocate
alibi|n|alibi
koporsó|n|coffin
gumi|n|rubber; tyre
amatőr|adj|amateur
meghoz|v|to bring (as expected); to make (a decision)
harci|adj|combat; battle
lel|v|[formal] to find
lebukik|v|to get caught; to duck down
megjár|v|to go through (a place); to come off badly {valamivel}
bámulatos|adj|amazing
honvédelmi|adj|of national defence
téli|adj|winter
kristály|n|crystal
felkelt|v|to wake (someone); to arouse (interest)
dög|n|carcass; [informal] beast (an insult)
szerelmi|adj|love; amorous
kreatív|adj|creative
naiv|adj|naive
járkál|v|to walk about
lezuhan|v|to crash; to fall from a height
fiatalabb|adj|younger
eltilt|v|to ban {valakit, valamitől}
rongy|n|rag
örökös|n|heir
örökös|adj|perpetual; constant
festék|n|paint
rezsi|n|household bills
baromi|adv|[informal] awfully
ács|n|carpenter
tört|adj|broken
matek|n|[informal] maths; [informal] math
felhúz|v|to pull up; to put on; to wind up
szarházi|n|[vulgar] bastard
eljegyzés|n|engagement
megmérgez|v|to poison (someone)
ingatlan|n|property; real estate
dzsungel|n|jungle
halvány|adj|pale; faint
homályos|adj|dim; vague
komp|n|ferry
alattomos|adj|sneaky; insidious
terhesség|n|pregnancy
alul|adv|at the bottom; underneath
halászik|v|to fish (with a net)
tár|v|to open wide
képtelenség|n|absurdity; impossibility
háborús|adj|war; wartime
kiszabadul|v|to get free; to be released
elefánt|n|elephant
vérzés|n|bleeding
istenverte|adj|[informal] godforsaken; [informal] damned
vadállat|n|wild animal
legendás|adj|legendary
ösztöndíj|n|scholarship
ezentúl|adv|from now on
kommunikál|v|to communicate
igazságszolgáltatás|n|justice system
indok|n|reason; grounds
tanult|adj|educated; learnt
állati|adj|animal; [informal] awesome
engedelmeskedik|v|to obey {valakinek/valaminek}
visszavonul|v|to retreat; to retire {valamitől}
látszólag|adv|seemingly
latin|adj|Latin
törött|adj|broken
nyuszi|n|bunny
pszichiáter|n|psychiatrist
megnyugtat|v|to reassure; to calm
székhely|n|seat; registered office
remeg|v|to tremble
ijeszt|v|to scare
megerőszakol|v|to rape
halom|n|heap; mound
parti|n|party; game (of cards, chess)
otthonról|adv|from home
mindennapi|adj|everyday
csalódott|adj|disappointed
tréfa|n|joke
oltár|n|altar
mérsékel|v|to moderate; to reduce
szeretkezik|v|to make love
napfény|n|sunlight
feláldoz|v|to sacrifice
felnéz|v|to look up; to look up to {valakire}
elhúz|v|to pull away; to draw (curtains); to drag out
tündér|n|fairy
fogyasztó|n|consumer
fordított|adj|reversed; translated
fejfájás|n|headache
bedob|v|to throw in; to post (in a box)
űrhajós|n|astronaut
vadászat|n|hunting
élőlény|n|living thing
pazarol|v|to waste {valamit, valamire}
szellemi|adj|intellectual; mental
bárány|n|lamb
náci|n|Nazi
merész|adj|daring
valóságos|adj|real; veritable
navigációs|adj|navigation
meny|n|daughter-in-law
űrhajó|n|spaceship
idead|v|to give (to me); to hand over
rabló|n|robber
laptop|n|laptop
járvány|n|epidemic
köp|v|to spit
ölelés|n|hug
ép|adj|intact; sound
csíp|v|to pinch; to sting; to be spicy
használható|adj|usable
édesség|n|sweets; candy; dessert
idebent|adv|in here
kussol|v|[vulgar] to shut up
oda|prefix|there; over to (odamegy, odaad)
holnapi|adj|tomorrow's
szebb|adj|more beautiful
rá|prefix|onto; at (rájön, ránéz)
hiányzó|adj|missing; absent
szovjet|adj|Soviet
feljegyzés|n|note; record
kalapács|n|hammer
kezdő|adj|beginner's; initial
szilárd|adj|solid; firm
tégla|n|brick
várakozik|v|to wait {valakire/valamire}; to be kept waiting
odébb|adv|further away; aside
kuka|n|dustbin; trash can
kölcsönös|adj|mutual
befolyásos|adj|influential
középen|adv|in the middle
felfüggeszt|v|to suspend
villany|n|electric light; electricity
megharap|v|to bite (someone)
gyanakodik|v|to be suspicious {valakire}
elbűvölő|adj|enchanting
elbújik|v|to hide (oneself) {valaki elől}
cukorka|n|sweet; candy
csakugyan|adv|really; indeed
néma|adj|mute; silent
jegyzőkönyv|n|minutes; official record
megelőz|v|to prevent; to overtake
elsétál|v|to walk (to a place); to walk away
üdítő|n|soft drink
masszázs|n|massage
fárasztó|adj|tiring
visszatérés|n|return
bocsánatkérés|n|apology
betart|v|to keep to (a rule); to observe
harmadszor|adv|for the third time; thirdly
arrafelé|adv|around there; that way
besétál|v|to walk in {valahova}
megbukik|v|to fail (an exam or subject) {valamin/valamiből}
rejtett|adj|hidden
testi|adj|bodily
mindenfelé|adv|in all directions
összehoz|v|to bring together; [informal] to pull off
kopasz|adj|bald
nénike|n|little old lady
sértetlen|adj|unharmed
meglő|v|to shoot (and hit)
pulyka|n|turkey
butaság|n|silliness; nonsense
félre|adv|aside
összeköt|v|to connect {valamit, valamivel}; to tie together
helyrehoz|v|to put right
báró|n|baron
telhető|adj|within one's power {valakitől}
jesszusom|interj|[informal] good heavens
szerzetes|n|monk
unokahúg|n|niece; younger female cousin
kommunikáció|n|communication
kamra|n|pantry; chamber
kefél|v|to brush; [vulgar] to screw
információs|adj|information
külföldön|adv|abroad
lélegzet|n|breath
soros|adj|next in turn; current (of a presidency)
illő|adj|fitting; proper
mindörökké|adv|for ever and ever
kommunista|adj|communist
kinyílik|v|to open; to come open; to bloom
délutáni|adj|afternoon
biológia|n|biology
lám|interj|you see; there you are
leszed|v|to pick; to take down; to clear (the table)
gödör|n|pit
tesztel|v|to test
melletti|adj|next to
ahányszor|conj|as many times as
uralom|n|rule; reign
bevándorlás|n|immigration
fölösleges|adj|unnecessary
világméretű|adj|worldwide
időnként|adv|from time to time
szenvedés|n|suffering
sármos|adj|charming
lényegtelen|adj|unimportant
töm|v|to stuff; to fill (a tooth)
bilincs|n|handcuffs
törekedik|v|to strive {valamire}
éber|adj|alert
kád|n|bathtub
késztet|v|to prompt {valakit, valamire}; to urge {valakit, valamire}
felháborító|adj|outrageous
csengő|n|doorbell
iszonyú|adj|terrible
régimódi|adj|old-fashioned
élénk|adj|lively; vivid
hozzáér|v|to touch {valakihez/valamihez}; to brush against {valakihez/valamihez}
vasárnapi|adj|Sunday
köröz|v|to circle; to list as wanted
borít|v|to cover; to overturn
bírónő|n|judge (a woman)
helyettesít|v|to stand in for; to replace
olyasvalaki|pron|someone (of a kind)
lágy|adj|soft
titkárnő|n|secretary (a woman)
maximum|n|maximum
tűr|v|to tolerate; to endure
üzem|n|plant; works
gondos|adj|careful; attentive
sokféle|adj|many kinds of
vigyázat|interj|caution; look out
pipa|n|pipe (for smoking); tick (the mark)
éhezik|v|to starve; to go hungry
csecsemő|n|infant
kagyló|n|shell; mussel; receiver (of a phone)
máshova|adv|to somewhere else
egyéni|adj|individual
koktél|n|cocktail
mondogat|v|to keep saying
bujkál|v|to be in hiding {valaki elől}
ismerős|adj|familiar
tehetetlen|adj|helpless
dugó|n|traffic jam; cork; plug
kihallgatás|n|interrogation; audience
kémkedik|v|to spy {valaki után}
megfenyeget|v|to threaten {valakit, valamivel}
lead|v|to hand in; to cast (a vote); to lose (weight)
elhagyatott|adj|deserted
valahányszor|conj|whenever; every time that
rajz|n|drawing
hull|v|to fall (of leaves or snow)
cowboy|n|cowboy
kitartó|adj|persistent
felügyel|v|to supervise {valakire/valamire/valamit}
görög|adj|Greek
óv|v|to protect {valakit, valamitől}; to caution {valakit, valamitől}
csillagos|adj|starry; -star (of a hotel)
pihenő|n|rest; rest area
középső|adj|middle
felmond|v|to give notice; to terminate
földrengés|n|earthquake
talaj|n|soil
tippel|v|to guess; to bet
skót|adj|Scottish
lézeres|adj|laser
megesik|v|to happen {valakivel}
elzár|v|to turn off (a tap); to block
pláza|n|shopping centre; mall
balszerencse|n|bad luck
rúd|n|pole; rod
tálca|n|tray
lenyel|v|to swallow (down)
kapcsán|postp|in connection with
állatkert|n|zoo
betekintés|n|insight; inspection (of files)
jeges|adj|icy; iced
kiüt|v|to knock out; to break out (of fire or war)
bármennyi|pron|however much
ennivaló|n|something to eat
királyné|n|queen (a king's wife)
tartály|n|tank; container
zavarás|n|disturbance
mégse|adv|not after all
ijed|v|to take fright
lóerős|adj|of … horsepower
motel|n|motel
szakadék|n|ravine; gap
bók|n|compliment
odaát|adv|over there
futár|n|courier
úttörő|n|pioneer
magány|n|loneliness
bűntény|n|crime
vakáció|n|school holidays
dohány|n|tobacco
hozzáfér|v|to have access to {valamihez}
eurós|adj|of … euros
végzetes|adj|fatal
ősszel|adv|in autumn
önként|adv|voluntarily
belenéz|v|to look into {valamibe}
tüzes|adj|fiery
képzett|adj|trained; qualified
vásár|n|fair; sale
hirdetés|n|advertisement
karom|n|claw
elnökválasztás|n|presidential election
tétlen|adj|idle
feltételes|adj|conditional
fogság|n|captivity
pillangó|n|butterfly
mérgez|v|to poison; to be toxic
kémia|n|chemistry
bugyi|n|knickers; panties
egykor|adv|once; formerly; at one o'clock
leszámít|v|to leave out of account; to deduct
különféle|adj|various
szaros|adj|[vulgar] shitty
becenév|n|nickname
borul|v|to overturn; to cloud over
ösvény|n|path
biológiai|adj|biological
átél|v|to live through; to experience
szóban|adv|orally
húzás|n|pull; draw (of lots); [informal] move
érme|n|coin
püspök|n|bishop
hő|n|heat
civilizáció|n|civilisation
megkönnyebbülés|n|relief
beosztás|n|position (at work); schedule
fokozatos|adj|gradual
incidens|n|incident
meglepett|adj|surprised
nagyúr|n|great lord
baráti|adj|friendly
nevetés|n|laughter
ugyanilyen|pron|of this same kind
összeveszik|v|to fall out {valakivel}; to quarrel {valakivel}
megérzés|n|intuition; hunch
elfogadható|adj|acceptable
kitartás|n|perseverance
lapát|n|shovel
bálna|n|whale
valahonnan|adv|from somewhere
innét|adv|from here
áldott|adj|blessed
túra|n|hike; tour
ordít|v|to yell; to bellow
elrendez|v|to arrange; to sort out
kijelöl|v|to designate; to mark out
ölt|v|to put on; to take on (a form); to stitch
eredetileg|adv|originally
félénk|adj|shy
gondnok|n|caretaker
mogyoró|n|hazelnut; peanut
légzés|n|breathing
korty|n|sip; gulp
szőrös|adj|hairy
négyszer|adv|four times
éppenséggel|part|as it happens; if need be
vese|n|kidney
kötődik|v|to be attached {valakihez/valamihez}; to be linked {valamihez}
ciki|adj|[informal] embarrassing
kisgyerek|n|small child
fék|n|brake
spontán|adj|spontaneous
másként|adv|differently
evés|n|eating
növekedik|v|to grow; to increase
növekszik|v|to grow; to increase
ócska|adj|shabby; worthless
faszfej|n|[vulgar] dickhead
lapos|adj|flat
álcáz|v|to disguise; to camouflage
pszt|interj|shh
sugárzás|n|radiation; broadcasting
lelkész|n|pastor
perel|v|to sue
fülke|n|booth; compartment
túlélés|n|survival
szak|n|course (at university); major; branch
korlát|n|railing; limit
kitüntetés|n|award; decoration
afrikai|adj|African
szikra|n|spark
területi|adj|regional; territorial
műhold|n|satellite
vész|n|disaster; peril
szivárvány|n|rainbow
meggyógyít|v|to cure
türelmetlen|adj|impatient {valakivel}
belügy|n|internal affair; home affairs
színvonal|n|standard; level
digitális|adj|digital
látszat|n|appearance; semblance
kinézet|n|appearance; looks
elkér|v|to ask to have {valamit, valakitől}; to ask to borrow {valamit, valakitől}
bármennyire|adv|however much
túllép|v|to exceed {valamit}; to move on {valamin}
pláne|part|[informal] especially; [informal] let alone
tekercs|n|roll; coil
csekély|adj|slight
kóla|n|cola
drót|n|wire
házassági|adj|marriage; marital
ezalatt|adv|meanwhile
korrekt|adj|fair; proper
belefér|v|to fit in (a space or time) {valamibe}
immár|adv|by now
teknős|n|tortoise; turtle
fordítva|adv|the other way round
megmozdul|v|to make a move; to stir
sápadt|adj|pale
fánk|n|doughnut
megbüntet|v|to punish; to fine
megnyílik|v|to be opened; to open up
frankó|adj|[informal] great
hivatali|adj|office; official
osztag|n|squad
tüzel|v|to fire; to burn fuel
űz|v|to chase; to pursue (a trade or sport)
berúg|v|to get drunk; to kick in
gyakorlati|adj|practical
idekint|adv|out here
pillanatnyilag|adv|at the moment
kiadó|adj|to let; for rent
fátyol|n|veil
`;
