export default `
masszőr|n|masseur
porcelán|n|porcelain; china
felemelő|adj|uplifting
találgatás|n|guesswork
ostrom|n|siege
feldúlt|adj|distraught
kihívó|adj|provocative
silány|adj|shoddy
mormon|adj|Mormon
beleillik|v|to fit in {valamibe}
kilóg|v|to stick out {valamiből}
aszerint|adv|according to that
torz|adj|distorted; deformed
tabu|n|taboo
megzavarodik|v|to get confused
láva|n|lava
fejsérülés|n|head injury
bűnrészes|n|accomplice
orális|adj|oral
csoportvezető|n|group leader
félvér|adj|of mixed blood
tapintatlan|adj|tactless
kiruccanás|n|jaunt
öltés|n|stitch
nemleges|adj|negative (of an answer)
kezelő|n|operator; treatment room
korabeli|adj|of the period; contemporary
örökletes|adj|hereditary
átérez|v|to feel deeply; to empathise with
régens|n|regent
felsőbbrendű|adj|superior
manipulatív|adj|manipulative
jelző|n|attribute (in grammar); indicator; signal
pattogat|v|to bounce (a ball); to pop (corn)
dinka|adj|[informal] daft
mentesség|n|exemption; immunity
szerencsejátékos|n|gambler
örvény|n|whirlpool
törlés|n|deletion; cancellation
fájdalommentes|adj|painless
intravénás|adj|intravenous
smaragd|n|emerald
sugárzik|v|to radiate; to beam {valamitől}
kocsis|n|coachman; carter
hogyishívják|n|[informal] what's-its-name
fénypont|n|highlight
tökkelütött|adj|[informal] idiotic
nyűgös|adj|cranky; tiresome
röhej|n|[informal] joke (something ridiculous)
szeminárium|n|seminar; seminary
hitves|n|[formal] spouse
pikáns|adj|piquant; risqué
dinasztia|n|dynasty
tudatalatti|n|the subconscious
megtévesztés|n|deception
görcs|n|cramp; knot (in wood)
világító|adj|luminous
felbosszant|v|to annoy
kitöm|v|to stuff
ellenálló|adj|resistant {valaminek/valamivel szemben}
eltelt|adj|elapsed; past
belejön|v|to get the hang of {valamibe}
kopogtat|v|to knock {valamin}
selymes|adj|silky
megtévesztő|adj|misleading; deceptive
tudatlanság|n|ignorance
lelkesítő|adj|rousing
főügyész|n|chief prosecutor
felületes|adj|superficial
ámbár|conj|[formal] although
bombázás|n|bombing
sorozatos|adj|repeated; serial
félrevezet|v|to mislead
lobbanékony|adj|hot-tempered
folytonos|adj|continual
harcias|adj|combative
tékozló|adj|prodigal
beakad|v|to get caught {valamibe}
előélet|n|past record
odaveszik|v|to perish; to be lost
vérszívó|n|bloodsucker
halhatatlanság|n|immortality
bolondság|n|foolishness
góré|n|[informal] boss; corn crib
állapotos|adj|pregnant
remete|n|hermit
hasonlat|n|simile; comparison
elboldogul|v|to manage {valamivel}
iszonyat|n|horror
kukkoló|n|peeping Tom
husi|n|[informal] meat
alumínium|n|aluminium; aluminum
elúszik|v|to swim away; [informal] to be lost
testes|adj|stout; full-bodied
élesít|v|to sharpen; to arm (an alarm)
frusztráló|adj|frustrating
immunis|adj|immune {valamire}
tökély|n|perfection
lezárul|v|to come to a close
takarodó|n|lights out
gyümölcsös|n|orchard
végezetül|adv|finally; in conclusion
ébredés|n|waking; awakening
tintahal|n|squid
szörnyűséges|adj|horrible
felállás|n|line-up; standing up
kisegítő|n|helper; temporary worker
kószál|v|to roam
ciklus|n|cycle; term (of office)
rekesz|n|compartment; crate
illendő|adj|proper; becoming
bennfentes|n|insider
csillagközi|adj|interstellar
zsugori|adj|miserly
ingerült|adj|irritated
sehonnan|adv|from nowhere
gondtalan|adj|carefree
felfüggesztés|n|suspension
premier|n|premiere
kavics|n|pebble; gravel
érsek|n|archbishop
zabál|v|[informal] to guzzle
rágógumi|n|chewing gum
rühell|v|[informal] to loathe
korántsem|adv|by no means
medúza|n|jellyfish
madárijesztő|n|scarecrow
családos|adj|with a family
félresikerül|v|to go wrong
kidől|v|to fall (of a tree); [informal] to collapse
istenfélő|adj|God-fearing
pipi|n|[informal] chick
ösztönző|adj|stimulating; encouraging
pikk|n|spades (in cards)
kézzelfogható|adj|tangible
agyhalott|adj|brain-dead
visszafele|adv|[informal] backwards; [informal] on the way back
láncol|v|to chain {valamit, valamihez}
felkészít|v|to prepare (someone) {valakit, valamire}
iktat|v|to file; to register (a document)
kobold|n|goblin
lábtörés|n|broken leg
jövendő|adj|future
bélyegző|n|rubber stamp
közalkalmazott|n|public employee
autonómia|n|autonomy
kijelző|n|display
önkiszolgáló|adj|self-service
etióp|adj|Ethiopian
malacka|n|piglet
egoista|adj|selfish
főparancsnok|n|commander-in-chief
lebénul|v|to become paralysed
indulatos|adj|hot-tempered
ádáz|adj|fierce
szabadnapos|adj|having a day off
autista|adj|autistic
mongol|adj|Mongolian
példátlan|adj|unprecedented
magánterület|n|private property
középszerű|adj|mediocre
cár|n|tsar
életbiztosítás|n|life insurance
hadtest|n|army corps
leopárd|n|leopard
fojtogató|adj|stifling
bárhonnan|adv|from anywhere
örmény|adj|Armenian
evolúciós|adj|evolutionary
randizás|n|[informal] dating
szivacs|n|sponge
savas|adj|acidic
vérrög|n|blood clot
bárhogyan|adv|in any way; however
egyetemes|adj|universal
dacára|postp|[formal] in spite of
itten|adv|[informal] here
kétbalkezes|adj|clumsy
forrófejű|adj|hot-headed
kutyás|n|dog owner
önszántából|adv|of one's own accord
psziché|n|psyche
merülés|n|dive; diving
csurom|adv|soaking
giccses|adj|kitschy
naprendszer|n|solar system
gyönyörűség|n|delight; beauty
könnyes|adj|tearful
holtbiztos|adj|dead certain
impotens|adj|impotent
szarkasztikus|adj|sarcastic
mitológia|n|mythology
gigantikus|adj|gigantic
sejk|n|sheikh
főnővér|n|head nurse
nagyvonalú|adj|generous
hordozó|n|carrier
távolságtartó|adj|aloof
forgalmas|adj|busy (of a place)
hólyag|n|bladder; blister
tökéletesség|n|perfection
fönn|adv|up; above
hatéves|adj|six-year-old
rizikós|adj|[informal] risky
ragacsos|adj|sticky
bársony|n|velvet
ugyanekkor|adv|at this same time
gyúlékony|adj|flammable
gerinctelen|adj|spineless; invertebrate
bármily|pron|[formal] however
kismalac|n|piglet
ara|n|[dated] bride
szegényes|adj|poor; meagre
útmutató|n|guide; instructions
bőkezű|adj|generous
garantáltan|adv|guaranteed; for certain
férjes|adj|married (of a woman)
szörfös|n|surfer
leszámolás|n|showdown; settling of scores
felkészülés|n|preparation
hidrogén|n|hydrogen
nagyságos|adj|[dated] honourable (in address)
gyí|interj|gee up
elpusztíthatatlan|adj|indestructible
razzia|n|raid (by police)
élethű|adj|lifelike
ragyogás|n|radiance
felvonulás|n|parade; procession
sakál|n|jackal
egykönnyen|adv|easily (with a negative)
gyulladás|n|inflammation
karnevál|n|carnival
tiszteletlenség|n|disrespect
rendbeli|adj|[formal] on … counts
rénszarvas|n|reindeer
jóvoltából|postp|thanks to
árulkodó|adj|telltale
csomószor|adv|[informal] loads of times
játékszer|n|toy; plaything
kognitív|adj|cognitive
szabotál|v|to sabotage
dekoráció|n|decoration
dia|n|slide (a picture)
mutáció|n|mutation
ólálkodik|v|to lurk
csáva|n|[informal] fix; [informal] jam
telepes|n|settler
ellentmond|v|to contradict {valakinek/valaminek}
épelméjű|adj|sane
örökkévaló|adj|eternal
ínyenc|n|gourmet
ugyanitt|adv|in this same place
vakító|adj|blinding
napfogyatkozás|n|solar eclipse
agresszió|n|aggression
légió|n|legion
elátkoz|v|to curse
vizsgáló|n|examining room; examiner
lótusz|n|lotus
plüss|n|plush; soft toy
szapora|adj|rapid; prolific
időtlen|adj|timeless
összetartozik|v|to belong together
gázolás|n|running over (with a vehicle)
küldemény|n|consignment; item of post
villámgyors|adj|lightning-fast
társulat|n|company (of actors)
kása|n|porridge; mush
erőszaktevő|n|rapist
hasonmás|n|double; lookalike; facsimile
hernyó|n|caterpillar
szarkazmus|n|sarcasm
évfolyam|n|year (at school); volume (of a journal)
etikus|adj|ethical
nyüzsög|v|to swarm; to bustle
kiborít|v|to spill; [informal] to upset
tahó|n|[informal] boor
komisz|adj|nasty
jóember|n|my good man
vénasszony|n|old woman (disparaging)
kézenfekvő|adj|obvious
óvatlan|adj|unguarded; careless
rongyos|adj|ragged
szobaszerviz|n|room service
sóhaj|n|sigh
kosaras|n|[informal] basketball player
tömegpusztító|adj|of mass destruction
tízéves|adj|ten-year-old
nitrogén|n|nitrogen
irigység|n|envy
kijár|v|to go out regularly {valahova}; to be due {valakinek}; to finish (school)
tüskés|adj|prickly
szülinapos|n|[informal] birthday boy; [informal] birthday girl
egészségügy|n|health care
üresedés|n|vacancy
torzszülött|n|monster; freak
zaklatott|adj|agitated
borbély|n|barber
falatka|n|morsel
visszaállít|v|to restore; to reset
marék|n|handful
helyettesítő|n|substitute
kócos|adj|tousled
diplomás|adj|having a degree
hangosít|v|to turn up (sound)
lüktet|v|to throb
szekció|n|section
társkereső|n|dating service
atyaúristen|interj|good Lord
versengés|n|rivalry
operátor|n|operator
időutazó|n|time traveller
túlmutat|v|to go beyond {valamin}
eltakar|v|to cover up; to block from view
hozzáértő|adj|competent; expert
megvadul|v|to go wild
elterjed|v|to spread
grill|n|grill; barbecue
etikátlan|adj|unethical
rosszcsont|n|little rascal
hajlékony|adj|flexible
tizenéves|n|teenager
anyahajó|n|mother ship; carrier
far|n|rump; stern
pókerezik|v|to play poker
feketepiac|n|black market
dalia|n|gallant warrior
berekeszt|v|to adjourn; to close (a meeting)
éljenzés|n|cheering
lőpor|n|gunpowder
éhínség|n|famine
fizetős|adj|paid (not free); toll
beavatás|n|initiation
gyömbér|n|ginger
farkasember|n|werewolf
teherhajó|n|cargo ship
nagyapó|n|grandpa
idealista|n|idealist
rákérdez|v|to ask about {valamire}
megvilágosodás|n|enlightenment
szédülés|n|dizziness
kézműves|n|artisan; craftsman
bizton|adv|[formal] with certainty
esszé|n|essay
megveszteget|v|to bribe
csicsás|adj|[informal] flashy
siralmas|adj|pitiful
zenés|adj|musical; with music
estély|n|evening party
fölfelé|adv|upwards
végítélet|n|Last Judgement
balfácán|n|[informal] dope
pótolhatatlan|adj|irreplaceable
leselkedik|v|to spy {valaki után}; to lie in wait {valakire}
harmincas|adj|number thirty; in one's thirties; the thirties (with évek)
elborul|v|to cloud over; to tip over
kecses|adj|graceful
mániás|adj|manic; obsessed
realista|n|realist
érintkezés|n|contact
hódító|n|conqueror
tűrhető|adj|tolerable
olvasmány|n|reading (a text)
figyelemelterelés|n|distraction
túli|adj|beyond {valamin}
elfolyik|v|to flow away
közhely|n|cliché
otromba|adj|clumsy; crude
innivaló|n|something to drink
amnézia|n|amnesia
fiús|adj|boyish
leleményes|adj|resourceful
alkudozik|v|to haggle {valakivel}
dinamikus|adj|dynamic
álarcos|adj|masked
árus|n|vendor
komcsi|n|[informal] commie
fenomenális|adj|phenomenal
begyűjt|v|to gather in
ómen|n|omen
prérifarkas|n|coyote
nevelő|n|educator; tutor
vitatható|adj|debatable
álruha|n|disguise
kidobó|n|bouncer
morog|v|to growl; to grumble
gondozó|n|carer; keeper
befárad|v|[formal] to step inside
válságos|adj|critical
favágó|n|woodcutter
sánta|adj|lame
átlagember|n|ordinary person
hullámvasút|n|roller coaster
tyűha|interj|[informal] wow
kapitalista|adj|capitalist
blöff|n|bluff
ingerlékeny|adj|irritable
kitudódik|v|to come to light
horgász|n|angler
mosolygó|adj|smiling
egyenlőség|n|equality
talizmán|n|talisman
szétrobban|v|to blow apart
átáll|v|to switch over {valamire}; to change sides {valakihez}
gubanc|n|tangle; [informal] hitch
utánzat|n|imitation
börtönőr|n|prison guard
ízelítő|n|taste; sample
effajta|adj|of this sort
térít|v|to divert; to convert; to refund
adandó|adj|first suitable (of an occasion)
mátrix|n|matrix
kísérletezik|v|to experiment {valamivel}
megsemmisítő|adj|crushing; devastating
meghibban|v|to go mad
hites|adj|[dated] lawfully wedded; [dated] sworn
bosszús|adj|annoyed
jelenlevő|n|person present
uncia|n|ounce
defekt|n|puncture; flat tyre
diszpécser|n|dispatcher
pióca|n|leech
walesi|adj|Welsh
érinthetetlen|adj|untouchable
rendellenes|adj|abnormal
siettet|v|to hurry (someone); to hasten
kavarodás|n|commotion; mix-up
bekattan|v|to click shut; [informal] to go nuts
epres|adj|strawberry
parányi|adj|tiny
együttvéve|adv|taken together
megvárakoztat|v|to keep waiting
roló|n|blind (on a window)
kifejleszt|v|to develop (a product)
ráébreszt|v|to make aware {valakit, valamire}
nomád|adj|nomadic
humán|adj|of the humanities; human
biciklis|n|cyclist
jótékonyság|n|charity
bróker|n|broker
huzat|n|draught; draft; cover (of furniture)
kabala|n|mascot
hód|n|beaver
tehetős|adj|well-off
energikus|adj|energetic
világítótorony|n|lighthouse
eltűr|v|to tolerate
lányka|n|little girl
villogó|adj|flashing
egyenlet|n|equation
károsodik|v|to be damaged
kóros|adj|pathological
bántó|adj|hurtful
szaladgál|v|to run about
ananász|n|pineapple
burkolat|n|covering; paving
közeledő|adj|approaching
épeszű|adj|sane
szardarab|n|[vulgar] piece of shit
szaporodik|v|to multiply; to breed
vészjelzés|n|distress signal
fuldoklik|v|to be choking; to be drowning
szimbolizál|v|to symbolise; to symbolize
ősidő|n|ancient times
visszajut|v|to get back {valahova}
lefagy|v|to freeze (of a computer); to get frostbitten
hajós|n|boatman; sailor
elválaszthatatlan|adj|inseparable {valakitől/valamitől}
rajzfilm|n|cartoon
újjászületés|n|rebirth
vérbeli|adj|born; true
megfélemlít|v|to intimidate
koffeinmentes|adj|decaffeinated
ezermester|n|handyman
kikapcsolódás|n|relaxation
fahéjas|adj|with cinnamon
vadmacska|n|wildcat
héber|adj|Hebrew
obszcén|adj|obscene
élőhalott|n|living dead
himlő|n|smallpox
szerepjáték|n|role play
aligátor|n|alligator
újraéleszt|v|to resuscitate; to revive
üzletvezető|n|shop manager
hadihajó|n|warship
apó|n|old man
hatástalan|adj|ineffective
fölöttébb|adv|[formal] exceedingly
masina|n|[informal] machine
nyolcan|num|eight (people)
ugyanakkora|pron|just as big
elsőrangú|adj|first-rate
slukk|n|[informal] drag (on a cigarette)
anyaság|n|motherhood; maternity
influenzás|adj|having flu
esztelen|adj|senseless
villanás|n|flash
észrevétel|n|observation; comment
csodabogár|n|oddball
átváltozás|n|transformation
eztán|adv|[informal] after this
biztató|adj|encouraging
misszionárius|n|missionary
`;
