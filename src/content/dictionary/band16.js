export default `
iránytű|n|compass
szelíd|adj|gentle; tame
kattan|v|to click; to snap shut
szarv|n|horn
suttog|v|to whisper
hattyú|n|swan
sokkoló|adj|shocking
vacsi|n|[informal] dinner
bont|v|to take apart; to open (a packet)
merthogy|conj|because; since
alighanem|adv|most likely
névjegy|n|business card
fütyül|v|to whistle
ikertestvér|n|twin brother; twin sister
zajos|adj|noisy
kiképzés|n|training (military)
elszáll|v|to fly away; to pass (of time)
légierő|n|air force
kényszerül|v|to be forced {valamire/-ni}
rakott|adj|layered (of a baked dish); pleated
dobog|v|to beat (of the heart); to stamp
öregasszony|n|old woman
lemásol|v|to make a copy of
személyazonosság|n|identity (of a person)
foltos|adj|stained; spotted
nyugta|n|receipt
ugat|v|to bark
bányász|n|miner
csábít|v|to tempt; to lure
idegeskedik|v|to fret {valami miatt/valamin}; to be on edge
kovács|n|blacksmith
síp|n|whistle
bevált|v|to cash; to exchange; to fulfil
angol|n|English (the language, or a person)
lóvé|n|[informal] money; [informal] cash
fönt|adv|up; above
látnivaló|n|sight; attraction
visszatart|v|to hold back {valakit, valamitől}
diagnosztizál|v|to diagnose
ködös|adj|foggy
letöröl|v|to wipe off
elhalaszt|v|to put off; to postpone
modor|n|manners
megértet|v|to make (something) understood {valakivel, valamit}
belekeveredik|v|to get mixed up {valamibe}
megnehezít|v|to make harder
sáv|n|lane; stripe; band
számtalanszor|adv|countless times
diktál|v|to dictate
éhség|n|hunger
praktikus|adj|practical
felmászik|v|to climb up {valamire}
eldől|v|to be decided; to topple over
görög|v|to roll along
nőies|adj|feminine
frekvencia|n|frequency
nekimegy|v|to bump into {valakinek/valaminek}; to go for {valakinek}
bármerre|adv|in any direction
hegyes|adj|pointed; mountainous
nyél|n|handle
háromszög|n|triangle
mellől|postp|from beside
búvár|n|diver
harisnya|n|tights; pantyhose; stockings
kiegészítés|n|addition; supplement
lőszer|n|ammunition
átalakul|v|to be transformed {valamivé}
nyugdíjas|adj|retired
odabenn|adv|in there
várandós|adj|expecting a baby
behúz|v|to pull in; to draw (curtains)
lazul|v|to loosen; to chill out
cukorbeteg|adj|diabetic
bezárul|v|to close; to come to a close
felfordulás|n|upheaval; mess
beszédes|adj|talkative
csavar|n|screw
balkezes|adj|left-handed
balta|n|hatchet
némely|pron|some; certain
sző|v|to weave
máshonnan|adv|from somewhere else
táplálék|n|nourishment
medál|n|pendant; medallion
nyomkövető|n|tracker (a device)
boncolás|n|autopsy; dissection
csuda|n|[informal] wonder; [informal] heck
hiú|adj|vain
istennő|n|goddess
elavult|adj|outdated
tökös|adj|with pumpkin; [informal] gutsy
akármelyik|pron|any one; whichever
mustár|n|mustard
visszaemlékezik|v|to think back {valamire}; to recall {valamire}
főzés|n|cooking
megtervez|v|to design; to plan out
poszt|n|post (a position, or online)
nyeremény|n|prize; winnings
nóta|n|song (in Hungarian popular style)
bátyó|n|[informal] big brother
hazahoz|v|to bring home
ütős|adj|[informal] striking
muffin|n|muffin
kapcsoló|n|switch
felvisz|v|to take up; to carry up
randevú|n|date (romantic)
túlsó|adj|opposite; far (side)
szemüveges|adj|wearing glasses
összepakol|v|to pack up
kialszik|v|to go out (of a light); to sleep off
csipet|n|pinch (of salt)
geci|n|[vulgar] spunk; [vulgar] bastard
mosás|n|washing
vonszol|v|to drag
tenisz|n|tennis
paranoiás|adj|paranoid
szabadúszó|n|freelancer
görbe|adj|crooked; curved
deszka|n|plank
lehúz|v|to pull down; to pull off; to flush; [informal] to rip off
hangszer|n|musical instrument
idegen|n|stranger
észrevétlen|adj|unnoticed
másutt|adv|elsewhere
virsli|n|frankfurter
összeesik|v|to collapse
higgadt|adj|calm; composed
vászon|n|canvas; linen; cinema screen
ehető|adj|edible
épphogy|adv|only just
megtisztít|v|to clean (thoroughly); to peel
ágynemű|n|bed linen
diéta|n|diet
elérhetetlen|adj|unreachable; unavailable
sebhely|n|scar
magatok|pron|yourselves
alsónemű|n|underwear
fűrész|n|saw (the tool)
szimpla|adj|single; plain
lövész|n|rifleman; marksman
csavarhúzó|n|screwdriver
homlok|n|forehead
szétrúg|v|to kick apart
belát|v|to see (a point); to admit; to see in {valahova}
mohó|adj|greedy
megoldható|adj|solvable; feasible
ráfér|v|to fit on {valamire}; to be needed by {valakire}
cseveg|v|to chat {valakivel}
játszadozik|v|to play about {valamivel}
kanna|n|can; jug
házimunka|n|housework
meggyőződik|v|to make sure {valamiről}
nézeteltérés|n|disagreement
kiugrik|v|to jump out {valahonnan}
papucs|n|slippers
sampon|n|shampoo
beilleszkedik|v|to fit in {valahova}; to integrate {valahova}
izzó|n|light bulb
konzerv|n|tinned food; canned food
önzetlen|adj|unselfish
tömör|adj|concise; solid
felfordul|v|to overturn; to turn upside down
ironikus|adj|ironic
fürdőkád|n|bathtub
fürdőruha|n|swimsuit
fogászat|n|dentistry; dental surgery
rettentő|adj|terrible
vízi|adj|water; aquatic
vigasztal|v|to comfort; to console
előétel|n|starter; appetizer
vázlat|n|sketch; outline
gurul|v|to roll
jóság|n|goodness
nősül|v|to marry (of a man)
felszínes|adj|superficial
kukac|n|worm; at sign (@)
hiányos|adj|incomplete
könyvtáros|n|librarian
lenti|adj|below; lower
piknik|n|picnic
haladó|adj|advanced; progressive
mígnem|conj|until finally
lövedék|n|bullet; projectile
elszomorít|v|to sadden
fogkefe|n|toothbrush
jártas|adj|experienced {valamiben}; well versed {valamiben}
recepció|n|reception desk
megáld|v|to bless; to give a blessing to
hurrikán|n|hurricane
tálal|v|to serve up (food)
csíkos|adj|striped
kárpótol|v|to compensate {valakit, valamiért}
tűzoltóság|n|fire brigade; fire department
riasztás|n|alarm; alert
bejegyez|v|to enter (in a register); to register
megsebesül|v|to be wounded
borotva|n|razor
rámutat|v|to point at {valakire/valamire}; to point out {valamire}
juh|n|sheep
megbotlik|v|to trip {valamiben}
borjú|n|calf
göndör|adj|curly
lépcsőház|n|stairwell
közeljövő|n|the near future
kimerül|v|to become exhausted; to run out
szárít|v|to dry (something)
németül|adv|in German
szerző|n|author
norma|n|norm; quota
vészes|adj|dire; ominous
álmodozik|v|to daydream {valamiről}
fejes|n|header (in football); dive; [informal] bigwig
lenyúl|v|to reach down; [informal] to nick
építkezés|n|building work; building site
működtet|v|to operate; to run
tengerparti|adj|seaside
legfiatalabb|adj|youngest
matrica|n|sticker; motorway vignette
korrupt|adj|corrupt
meghívó|n|invitation card
halászati|adj|fishing
szélsőjobboldali|adj|far-right
meghitt|adj|intimate; cosy
tizenhat|num|sixteen
erdei|adj|forest
szánt|v|to plough
termékeny|adj|fertile; prolific
zúz|v|to crush
totális|adj|total
karácsonyfa|n|Christmas tree
lehangol|v|to depress; to dishearten
emeleti|adj|upstairs; on the … floor
földrajz|n|geography
felvált|v|to change (a banknote); to replace
hadművelet|n|military operation
kivág|v|to cut out; to fell
bingó|n|bingo
tiszteleg|v|to salute {valakinek}; to pay tribute {valaki előtt}
pucér|adj|[informal] naked
fincsi|adj|[informal] yummy
kapható|adj|available (to buy); willing {valamire}
intim|adj|intimate
minősül|v|to count as {valaminek}; to qualify as {valaminek}
programoz|v|to program
szenteste|n|Christmas Eve
egyezés|n|match; agreement
komputer|n|computer
kereskedik|v|to trade {valamivel}
kötelék|n|bond; tie
mindenható|adj|almighty
török|n|Turkish (the language, or a person)
visszaút|n|way back
nagymenő|n|[informal] big shot
kiszúr|v|to puncture; [informal] to spot; [informal] to play a dirty trick {valakivel}
érvényesít|v|to validate; to enforce
kitelepít|v|to deport; to evacuate
határol|v|to border
bizonygat|v|to keep asserting
riaszt|v|to alert; to alarm
biztat|v|to encourage {valakit, valamire}
gyönyörködik|v|to delight in {valamiben}
gazdálkodik|v|to farm; to manage (resources) {valamivel}
segédkezik|v|to assist {valakinek, valamiben}
kioszt|v|to hand out
feloszt|v|to divide up {valamit, valamire}
felszólít|v|to call upon {valakit, valamire}; to order {valakit, valamire}
kifogásol|v|to object to
adószám|n|tax number
alapfokú|adj|elementary
albérlet|n|rented flat or room
békeszerződés|n|peace treaty
bemutatkozás|n|introduction (of oneself)
deka|n|ten grams (short for dekagramm)
éghajlat|n|climate
görögdinnye|n|watermelon
háziorvos|n|family doctor; GP
hűtőszekrény|n|refrigerator
konnektor|n|power socket; outlet
község|n|village; municipality
magyarság|n|Hungarians as a people; being Hungarian
népviselet|n|folk costume
nyelvtanfolyam|n|language course
peron|n|platform
szólásszabadság|n|freedom of speech
táblázat|n|table (of data)
ügyfélszolgálat|n|customer service
szlovén|adj|Slovenian
megkeresztel|v|to baptise
drágul|v|to get dearer
folyamodik|v|to apply {valamiért}; to resort to {valamihez}
hazalátogat|v|to visit home
áthúz|v|to cross out; to pull across
vállalkozik|v|to undertake {valamire}; to run a business
befolyik|v|to flow in; to come in (of money)
feljelent|v|to report (to the police)
bólint|v|to nod
mérlegel|v|to weigh up
megismétlődik|v|to happen again
kivasal|v|to iron out
labdázik|v|to play with a ball
kikap|v|to lose (a match) {valakitől}; to be told off; to snatch out
kipihen|v|to rest from; to have a good rest (with magát)
kanyarodik|v|to turn; to bend
átutazik|v|to travel through {valamin}
beutazik|v|to enter (a country); to tour
felszólal|v|to speak (at a meeting)
kibocsát|v|to issue; to emit
zúzódás|n|bruise
védelmező|n|protector
megtalálás|n|finding
napkelte|n|sunrise
megmentő|n|rescuer; saviour
középfokú|adj|secondary; intermediate
akármikor|adv|at any time; whenever
leellenőriz|v|to check
titkolózik|v|to be secretive
visszavonulás|n|retreat; retirement
meggyőződés|n|conviction
mazsola|n|raisin
százszor|adv|a hundred times
hasonlóság|n|similarity
sebes|adj|swift; covered in sores
allergia|n|allergy
rendetlen|adj|untidy
tetves|adj|infested with lice; [informal] lousy
spagetti|n|spaghetti
rövidítés|n|abbreviation
pótol|v|to replace; to make up for
kivégzés|n|execution
francia|n|French (the language, or a person)
rántotta|n|scrambled eggs
billent|v|to tip; to tilt
túladagol|v|to overdose on
lakozik|v|[formal] to dwell {valahol}
megvádol|v|to accuse {valakit, valamivel}
vendéglő|n|restaurant
elragadó|adj|delightful
késői|adj|late
rábeszél|v|to persuade {valakit, valamire}
országút|n|main road
esélytelen|adj|having no chance
levisz|v|to take down; to carry down
mosogató|n|kitchen sink
állásinterjú|n|job interview
felfed|v|to reveal
fattyú|n|[dated] bastard (child)
lecsuk|v|to close (a lid); [informal] to lock up
vét|v|to make (a mistake); to offend {valaki ellen/valami ellen}
körbevezet|v|to show round
beoszt|v|to schedule; to budget; to assign
bunda|n|fur coat; fur
könyörtelen|adj|merciless
köhögés|n|cough
szűr|v|to filter; to strain
lecserél|v|to replace (with a new one)
hűl|v|to cool down
voltaképpen|adv|actually
előjön|v|to come out {valahonnan}; to come up
menekülés|n|escape; flight
kíváncsiság|n|curiosity
megelégszik|v|to be content with {valamivel}
rutin|n|routine; experience
engedelmes|adj|obedient
motivál|v|to motivate
vanília|n|vanilla
lenyugodik|v|to calm down; to set (of the sun)
nyugtalanít|v|to make uneasy
torna|n|gymnastics; exercises; tournament
túró|n|curd cheese
terem|v|to bear (fruit); to grow
botlik|v|to stumble
rajtakap|v|to catch in the act {valakit, valamin}
felgyújt|v|to set on fire; to switch on (a light)
illetőség|n|legal domicile (in old documents)
nyög|v|to groan
őszinteség|n|honesty; sincerity
úszás|n|swimming
szabó|n|tailor
felderítő|n|scout (military)
áramlik|v|to flow; to stream
idefigyel|v|to listen here
ijedt|adj|frightened
szegényke|n|poor thing
örökbefogadás|n|adoption
besötétedik|v|to get dark (fully)
turné|n|tour (of performers)
buszmegálló|n|bus stop
szemöldök|n|eyebrow
barbár|adj|barbaric
link|n|link (on the web)
kilő|v|to launch; to shoot out
műholdas|adj|satellite
túlóra|n|overtime
sértő|adj|offensive; insulting
költözés|n|moving house
pénztáros|n|cashier
üzlettárs|n|business partner
visszafordul|v|to turn back
fogkrém|n|toothpaste
zűrös|adj|[informal] troubled; [informal] messy
pontosság|n|accuracy; punctuality
rangidős|adj|senior
meglép|v|[informal] to make off; to take (a step)
féltestvér|n|half-brother; half-sister
nyomban|adv|at once
előkerül|v|to turn up
vörösbor|n|red wine
bosszúálló|adj|vengeful
beül|v|to get in (a car) {valahova}; to go and sit in {valahova}
kombináció|n|combination
megtisztel|v|to honour {valakit, valamivel}; to honor {valakit, valamivel}
pirula|n|pill
középkori|adj|medieval
beleszól|v|to interfere {valamibe}; to have a say {valamibe}
egyházi|adj|church; ecclesiastical
mellékhatás|n|side effect
távirányító|n|remote control
elkövetkező|adj|coming; forthcoming
lerak|v|to put down; to unload
portugál|adj|Portuguese
elméleti|adj|theoretical
ellenőr|n|inspector; ticket inspector
golf|n|golf
veszekedés|n|quarrel
rántott|adj|fried in breadcrumbs
nézés|n|look; watching
összeállít|v|to compile; to put together
egybeesés|n|coincidence
megérik|v|to ripen (fully)
visszatesz|v|to put back
centiméter|n|centimetre
könnyed|adj|light; easy-going
árvíz|n|flood
unalom|n|boredom
fenyegető|adj|threatening
zebra|n|zebra crossing; crosswalk; zebra
használhatatlan|adj|unusable
szalon|n|salon; drawing room; showroom
tumor|n|tumour; tumor
fáraszt|v|to tire (someone)
seprű|n|broom
tizenhét|num|seventeen
fordító|n|translator
véletlenszerű|adj|random
rúpia|n|rupee
hitvány|adj|worthless; base
megdöbbentő|adj|shocking
hízeleg|v|to flatter {valakinek}
mennydörgés|n|thunder
bemér|v|to locate; to measure out
haditengerészet|n|navy
rombol|v|to destroy; to wreck
észt|adj|Estonian
orosz|n|Russian (the language, or a person)
fő|n|person (in a headcount); head
ideköltözik|v|to move here
oroszul|adv|in Russian
bán|n|ban (governor of a province of old Hungary)
fiacska|n|little son
haladék|n|extension (of a deadline)
teve|n|camel
veszekszik|v|to quarrel {valakivel}
dimenzió|n|dimension
teljesül|v|to come true; to be fulfilled
főtt|adj|boiled
továbbmegy|v|to go on; to go further
tenyér|n|palm (of the hand)
mini|adj|mini
karcsú|adj|slim
gyónik|v|to go to confession
pfuj|interj|ugh
időpocsékolás|n|waste of time
beavat|v|to initiate {valakit, valamibe}; to let in on {valakit, valamibe}
gyógyító|adj|healing
átfogó|adj|comprehensive
megkínál|v|to offer (someone) food or drink {valakit, valamivel}
bankjegy|n|banknote
fantom|n|phantom
steak|n|steak
kereszteződés|n|junction
eltéveszt|v|to get wrong; to miss
kitérő|n|detour; digression
villám|n|lightning
gravitáció|n|gravity
kenőcs|n|ointment
ürge|n|ground squirrel; [informal] bloke
kinevet|v|to laugh at
özvegy|adj|widowed
leszállás|n|landing; getting off
díler|n|[informal] dealer (in drugs)
tizennégy|num|fourteen
arrogáns|adj|arrogant
visszajáró|n|change (money given back)
objektív|adj|objective
párol|v|to steam; to braise
hánykor|adv|at what time
operál|v|to operate (surgically)
sétálgat|v|to stroll about
íróasztal|n|desk
négyzet|n|square (the shape)
tűzhely|n|cooker; stove
felettes|n|superior (at work)
standard|adj|standard
havas|adj|snowy
elfér|v|to fit; to have enough room
kegyes|adj|gracious; pious
feltételezés|n|assumption
kitüntet|v|to decorate {valakit, valamivel}; to honour
megtetszik|v|to catch someone's fancy {valakinek}
fogható|adj|comparable {valakihez/valamihez}; receivable
gyám|n|guardian
megsemmisül|v|to be destroyed
elvárás|n|expectation
dühít|v|to infuriate
eladó|adj|for sale
ivás|n|drinking
alkotmányos|adj|constitutional
szivar|n|cigar
körzeti|adj|district
fiatal|n|young person
dob|n|drum
sötétedik|v|to get dark
megöregszik|v|to grow old; to become old
lever|v|to put down (a revolt); to knock off
sebesült|n|wounded person
fele|n|half of it
ász|n|ace
szatyor|n|shopping bag
félt|v|to fear for {valakit, valamitől}; to be protective of
különc|adj|eccentric
húsvéti|adj|Easter
sertés|n|pig; pork
tizennyolc|num|eighteen
étkezés|n|meal; eating
halandó|adj|mortal
izzik|v|to glow
külügyminisztérium|n|foreign ministry
felszabadul|v|to be liberated; to become free
adós|n|debtor
csábító|adj|tempting; seductive
koccint|v|to clink glasses {valakivel}; to drink to {valamire}
radikális|adj|radical
hall|n|entrance hall; lobby
darázs|n|wasp
előrébb|adv|further forward
huszonöt|num|twenty-five
fázis|n|phase
színházi|adj|theatre; theatrical
menekült|n|refugee
tönkretesz|v|to ruin
fagyizik|v|to have an ice cream
vérfarkas|n|werewolf
gyapjú|n|wool
elakad|v|to get stuck
tankol|v|to fill up with fuel
mindenkorra|adv|for ever; for good
gránát|n|grenade; garnet
felhasználható|adj|usable
mesterlövész|n|sniper
fahéj|n|cinnamon
megbecsül|v|to value; to estimate
punk|n|punk
kockás|adj|checked
gombóc|n|dumpling; scoop
előállít|v|to produce; to take into custody
megfázás|n|cold; chill
elvon|v|to take away; to distract {valamit, valamiről}
felszolgál|v|to serve (at table)
fűszer|n|spice
zöldséges|n|greengrocer
meleg|n|warmth; heat
zaklatás|n|harassment
gimis|n|[informal] high school student
csavargó|n|tramp; vagrant
ring|v|to sway; to rock
olaszul|adv|in Italian
depressziós|adj|depressed
megváltoztatás|n|changing; alteration
`;
