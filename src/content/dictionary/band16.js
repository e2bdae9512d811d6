export default `
iránytű|n|compass
szelíd|adj|gentle; tame
kattan|v|to click; to snap shut
szarv|n|horn
suttog|v|to whisper
hattyú|n|swan
bont|v|to take apart; to open (a packet)
merthogy|conj|because; since
alighanem|adv|most likely
névjegy|n|business card
fütyül|v|to whistle
ikertestvér|n|twin brother; twin sister
zajos|adj|noisy
rakott|adj|layered (of a baked dish); pleated
dobog|v|to beat (of the heart); to stamp
öregasszony|n|old woman
lemásol|v|to make a copy of
foltos|adj|stained; spotted
nyugta|n|receipt
ugat|v|to bark
bányász|n|miner
csábít|v|to tempt; to lure
idegeskedik|v|to fret; to be on edge
kovács|n|blacksmith
síp|n|whistle
bevált|v|to cash; to exchange; to fulfil
angol|n|English (the language, or a person)
fönt|adv|up; above
látnivaló|n|sight; attraction
diagnosztizál|v|to diagnose
ködös|adj|foggy
letöröl|v|to wipe off
elhalaszt|v|to put off; to postpone
modor|n|manners
megértet|v|to make (something) understood
megnehezít|v|to make harder
sáv|n|lane; stripe
számtalanszor|adv|countless times
diktál|v|to dictate
éhség|n|hunger
praktikus|adj|practical
felmászik|v|to climb up
eldől|v|to be decided; to topple over
görög|v|to roll along
nőies|adj|feminine
nekimegy|v|to bump into; to go for
bármerre|adv|in any direction
hegyes|adj|pointed; mountainous
nyél|n|handle
háromszög|n|triangle
mellől|postp|from beside
búvár|n|diver
harisnya|n|tights; stockings
kiegészítés|n|addition; supplement
átalakul|v|to be transformed
nyugdíjas|adj|retired
várandós|adj|expecting a baby
behúz|v|to pull in; to draw (curtains)
lazul|v|to loosen; to chill out
cukorbeteg|adj|diabetic
bezárul|v|to close; to come to a close
beszédes|adj|talkative
csavar|n|screw
balkezes|adj|left-handed
balta|n|hatchet
némely|pron|some; certain
sző|v|to weave
máshonnan|adv|from somewhere else
táplálék|n|nourishment
hiú|adj|vain
elavult|adj|outdated
akármelyik|pron|any one; whichever
mustár|n|mustard
visszaemlékezik|v|to think back; to recall
főzés|n|cooking
megtervez|v|to design; to plan out
nyeremény|n|prize; winnings
nóta|n|song (in Hungarian popular style)
hazahoz|v|to bring home
kapcsoló|n|switch
felvisz|v|to take up; to carry up
randevú|n|date (romantic)
túlsó|adj|opposite; far (side)
szemüveges|adj|wearing glasses
összepakol|v|to pack up
kialszik|v|to go out (of a light); to sleep off
csipet|n|pinch (of salt)
mosás|n|washing
vonszol|v|to drag
tenisz|n|tennis
szabadúszó|n|freelancer
görbe|adj|crooked; curved
deszka|n|plank
hangszer|n|musical instrument
idegen|n|stranger
másutt|adv|elsewhere
virsli|n|frankfurter
higgadt|adj|calm; composed
vászon|n|canvas; linen; cinema screen
ehető|adj|edible
megtisztít|v|to clean (thoroughly); to peel
ágynemű|n|bed linen
diéta|n|diet
elérhetetlen|adj|unreachable; unavailable
sebhely|n|scar
magatok|pron|yourselves
alsónemű|n|underwear
fűrész|n|saw (the tool)
csavarhúzó|n|screwdriver
homlok|n|forehead
mohó|adj|greedy
cseveg|v|to chat
kanna|n|can; jug
házimunka|n|housework
meggyőződik|v|to make sure
nézeteltérés|n|disagreement
papucs|n|slippers
sampon|n|shampoo
beilleszkedik|v|to fit in; to integrate
izzó|n|light bulb
konzerv|n|tinned food
önzetlen|adj|unselfish
tömör|adj|concise; solid
felfordul|v|to overturn; to turn upside down
fürdőkád|n|bathtub
fürdőruha|n|swimsuit
fogászat|n|dentistry; dental surgery
vízi|adj|water; aquatic
vigasztal|v|to comfort; to console
előétel|n|starter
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
elszomorít|v|to sadden
fogkefe|n|toothbrush
jártas|adj|experienced; well versed
recepció|n|reception desk
megáld|v|to bless; to give a blessing to
tálal|v|to serve up (food)
csíkos|adj|striped
kárpótol|v|to compensate
tűzoltóság|n|fire brigade
bejegyez|v|to enter (in a register); to register
borotva|n|razor
rámutat|v|to point at; to point out
juh|n|sheep
megbotlik|v|to trip
borjú|n|calf
göndör|adj|curly
lépcsőház|n|stairwell
közeljövő|n|the near future
szárít|v|to dry (something)
németül|adv|in German
szerző|n|author
működtet|v|to operate; to run
tengerparti|adj|seaside
legfiatalabb|adj|youngest
matrica|n|sticker; motorway vignette
meghívó|n|invitation card
meghitt|adj|intimate; cosy
tizenhat|num|sixteen
erdei|adj|forest
szánt|v|to plough
termékeny|adj|fertile; prolific
zúz|v|to crush
karácsonyfa|n|Christmas tree
lehangol|v|to depress; to dishearten
emeleti|adj|upstairs; on the … floor
földrajz|n|geography
felvált|v|to change (a banknote); to replace
tiszteleg|v|to salute; to pay tribute
minősül|v|to count as; to qualify as
programoz|v|to program
szenteste|n|Christmas Eve
kereskedik|v|to trade
török|n|Turkish (the language, or a person)
érvényesít|v|to validate; to enforce
kitelepít|v|to deport; to evacuate
határol|v|to border
bizonygat|v|to keep asserting
riaszt|v|to alert; to alarm
biztat|v|to encourage
gyönyörködik|v|to delight in
gazdálkodik|v|to farm; to manage (resources)
segédkezik|v|to assist
kioszt|v|to hand out
feloszt|v|to divide up
felszólít|v|to call upon; to order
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
konnektor|n|power socket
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
folyamodik|v|to apply; to resort to
hazalátogat|v|to visit home
áthúz|v|to cross out; to pull across
vállalkozik|v|to undertake; to run a business
befolyik|v|to flow in
feljelent|v|to report (to the police)
bólint|v|to nod
mérlegel|v|to weigh up
megismétlődik|v|to happen again
kivasal|v|to iron out
labdázik|v|to play with a ball
kikap|v|to lose (a match); to snatch out
kipihen|v|to rest from; to sleep off
kanyarodik|v|to turn; to bend
átutazik|v|to travel through
beutazik|v|to enter (a country); to tour
felszólal|v|to speak (at a meeting)
kibocsát|v|to issue; to emit
napkelte|n|sunrise
középfokú|adj|secondary; intermediate
akármikor|adv|at any time; whenever
titkolózik|v|to be secretive
mazsola|n|raisin
sebes|adj|swift; covered in sores
allergia|n|allergy
rendetlen|adj|untidy
rövidítés|n|abbreviation
pótol|v|to replace; to make up for
francia|n|French (the language, or a person)
rántotta|n|scrambled eggs
túladagol|v|to overdose on
vendéglő|n|restaurant
késői|adj|late
rábeszél|v|to persuade
országút|n|main road
levisz|v|to take down; to carry down
mosogató|n|kitchen sink
állásinterjú|n|job interview
körbevezet|v|to show round
beoszt|v|to schedule; to budget; to assign
bunda|n|fur coat; fur
köhögés|n|cough
szűr|v|to filter; to strain
lecserél|v|to replace (with a new one)
hűl|v|to cool down
voltaképpen|adv|actually
megelégszik|v|to be content with
engedelmes|adj|obedient
motivál|v|to motivate
vanília|n|vanilla
nyugtalanít|v|to make uneasy
torna|n|gymnastics; tournament
túró|n|curd cheese
terem|v|to bear (fruit); to grow
botlik|v|to stumble
illetőség|n|legal domicile (in old documents)
nyög|v|to groan
úszás|n|swimming
szabó|n|tailor
áramlik|v|to flow; to stream
ijedt|adj|frightened
örökbefogadás|n|adoption
besötétedik|v|to get dark (fully)
buszmegálló|n|bus stop
szemöldök|n|eyebrow
link|n|link (on the web)
túlóra|n|overtime
költözés|n|moving house
pénztáros|n|cashier
visszafordul|v|to turn back
fogkrém|n|toothpaste
féltestvér|n|half-brother; half-sister
nyomban|adv|at once
vörösbor|n|red wine
beül|v|to get in (a car); to go and sit in
középkori|adj|medieval
beleszól|v|to interfere; to have a say
egyházi|adj|church; ecclesiastical
távirányító|n|remote control
lerak|v|to put down; to unload
portugál|adj|Portuguese
elméleti|adj|theoretical
ellenőr|n|inspector; ticket inspector
rántott|adj|fried in breadcrumbs
összeállít|v|to compile; to put together
megérik|v|to ripen (fully)
visszatesz|v|to put back
centiméter|n|centimetre
könnyed|adj|light; easy-going
árvíz|n|flood
unalom|n|boredom
zebra|n|zebra crossing; zebra
fáraszt|v|to tire (someone)
seprű|n|broom
tizenhét|num|seventeen
fordító|n|translator
hízeleg|v|to flatter
mennydörgés|n|thunder
rombol|v|to destroy; to wreck
észt|adj|Estonian
orosz|n|Russian (the language, or a person)
fő|n|person (in a headcount); head
ideköltözik|v|to move here
oroszul|adv|in Russian
bán|n|ban (governor of a province of old Hungary)
haladék|n|extension (of a deadline)
teve|n|camel
veszekszik|v|to quarrel
teljesül|v|to come true; to be fulfilled
főtt|adj|boiled
továbbmegy|v|to go on; to go further
tenyér|n|palm (of the hand)
karcsú|adj|slim
gyónik|v|to go to confession
pfuj|interj|ugh
beavat|v|to initiate; to let in on
megkínál|v|to offer (someone) food or drink
bankjegy|n|banknote
kereszteződés|n|junction
eltéveszt|v|to get wrong; to miss
villám|n|lightning
kenőcs|n|ointment
kinevet|v|to laugh at
özvegy|adj|widowed
tizennégy|num|fourteen
visszajáró|n|change (money given back)
párol|v|to steam; to braise
hánykor|adv|at what time
operál|v|to operate (surgically)
sétálgat|v|to stroll about
íróasztal|n|desk
négyzet|n|square (the shape)
tűzhely|n|cooker
havas|adj|snowy
elfér|v|to fit; to have enough room
kitüntet|v|to decorate; to honour
megtetszik|v|to catch someone's fancy
gyám|n|guardian
dühít|v|to infuriate
eladó|adj|for sale
alkotmányos|adj|constitutional
körzeti|adj|district
fiatal|n|young person
dob|n|drum
sötétedik|v|to get dark
megöregszik|v|to grow old; to become old
lever|v|to put down (a revolt); to knock off
fele|n|half of it
szatyor|n|shopping bag
félt|v|to fear for; to be protective of
húsvéti|adj|Easter
sertés|n|pig; pork
tizennyolc|num|eighteen
izzik|v|to glow
külügyminisztérium|n|foreign ministry
felszabadul|v|to be liberated; to become free
koccint|v|to clink glasses
darázs|n|wasp
huszonöt|num|twenty-five
színházi|adj|theatre; theatrical
menekült|n|refugee
tönkretesz|v|to ruin
fagyizik|v|to have an ice cream
gyapjú|n|wool
tankol|v|to fill up with fuel
fahéj|n|cinnamon
megbecsül|v|to value; to estimate
kockás|adj|checked
gombóc|n|dumpling; scoop
előállít|v|to produce; to take into custody
megfázás|n|cold; chill
felszolgál|v|to serve (at table)
fűszer|n|spice
zöldséges|n|greengrocer
meleg|n|warmth; heat
ring|v|to sway; to rock
olaszul|adv|in Italian
`;
