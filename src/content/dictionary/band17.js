export default `
keveredés|n|mixing; mix-up
határvidék|n|borderland
munkaerőpiac|n|labour market
állásfoglalás|n|position; statement (of a view)
utastér|n|passenger compartment
népszerűtlen|adj|unpopular
árucikk|n|commodity; article (for sale)
vasútvonal|n|railway line
átlagár|n|average price
részvénypiac|n|stock market
megvétel|n|purchase
vakmerőség|n|daring; recklessness
államosítás|n|nationalisation; nationalization
pénzeszköz|n|funds
rendeltetés|n|purpose; intended use
helyreállítás|n|restoration
atomerőmű|n|nuclear power station
elszántság|n|determination
munkásság|n|life's work; working class
megalakulás|n|formation; founding
szembesül|v|to be confronted {valamivel}
képviseltet|v|to be represented (with magát)
karosszéria|n|bodywork (of a car)
bevonás|n|involvement; withdrawal (of a licence); coating
égitest|n|heavenly body
visszaszerzés|n|recovery (of something lost)
promóció|n|promotion
tudatállapot|n|state of consciousness
erősödés|n|strengthening
epikus|adj|epic
gyorsítás|n|acceleration
gyaláz|v|to revile
kutatóközpont|n|research centre
pavilon|n|pavilion; kiosk
cégcsoport|n|group of companies
eladhatatlan|adj|unsaleable
kotta|n|sheet music
szegmens|n|segment
törvénymódosítás|n|amendment (to a law)
újszerű|adj|novel; as new
betét|n|deposit; insert; pad
divattervező|n|fashion designer
elbocsátás|n|dismissal; discharge
autómárka|n|make of car
abbéli|adj|[formal] to that effect
vonzerő|n|attraction; appeal
elnökség|n|presidency; executive board
megsegítés|n|aid; helping
szerepeltet|v|to include; to feature
platform|n|platform
értelmezés|n|interpretation
feszeget|v|to prise at; to probe (a question)
szavazatszámlálás|n|counting of votes
alsóház|n|lower house
szabálytalanság|n|irregularity; foul
szankció|n|sanction
visszafizetés|n|repayment; refund
benyújtás|n|submission
feltöltés|n|upload; top-up; filling up
szavazóhelyiség|n|polling station
tendencia|n|tendency; trend
elhanyagolható|adj|negligible
forgalmazás|n|distribution (of goods)
hátország|n|hinterland; home front
öltözködés|n|dress; way of dressing
megszervezés|n|organising
paradoxon|n|paradox
megszorítás|n|restriction; austerity measure
alátámasztás|n|support; backing up
összefonódás|n|intertwining
eredő|adj|arising {valamiből}
megelőzhető|adj|preventable
kivetítő|n|projector; big screen
konszern|n|concern (a large firm)
szereplés|n|performance; appearance
megnyitás|n|opening
leegyszerűsít|v|to simplify
lassítás|n|slowing down; slow motion
nagyközönség|n|general public
megvalósítás|n|implementation
nikkel|n|nickel
oszlat|v|to disperse
lemér|v|to weigh; to measure
énekkar|n|choir
elmaradás|n|arrears; cancellation; lag
elhidegülés|n|estrangement
relativitáselmélet|n|theory of relativity
lemezjátszó|n|record player
térhódítás|n|spread; gaining ground
összejátszás|n|collusion
kibocsátás|n|emission; issue (of shares or money)
megismétlés|n|repetition
kifejező|adj|expressive
szafari|n|safari
mobilhálózat|n|mobile network
felkérés|n|request; invitation
konvenció|n|convention
szuverenitás|n|sovereignty
újsághír|n|news item
leszavaz|v|to vote down; to cast one's vote
vendéglátóhely|n|catering establishment
egyenlőtlen|adj|unequal; uneven
hurcol|v|to drag; to lug
rémkép|n|nightmare vision; spectre
egyetértés|n|agreement; harmony
szemlélő|n|onlooker
alkancellár|n|vice-chancellor
közvetve|adv|indirectly
elindítás|n|launch; starting
bakelitlemez|n|vinyl record
szféra|n|sphere; sector
viszonylagos|adj|relative
demonstráció|n|demonstration
megkétszerez|v|to double
májgyulladás|n|hepatitis
restaurálás|n|restoration (of art)
jeltelen|adj|unmarked
filmszínház|n|cinema; movie theater
vöröskereszt|n|Red Cross
összehasonlítás|n|comparison
konzorcium|n|consortium
főpolgármester|n|mayor (of the capital)
nekrológ|n|obituary
megteremtés|n|creation
összefüggő|adj|connected {valamivel}; continuous
csatolás|n|attaching; annexation
kiállító|n|exhibitor; issuer (of a document)
filharmonikus|adj|philharmonic
tárolás|n|storage
duó|n|duo
tabella|n|league table
szabadságvesztés|n|[formal] imprisonment
megtartás|n|keeping; retention
gyengülés|n|weakening
biztosítótársaság|n|insurance company
bűnpártolás|n|being an accessory after the fact
leforgás|n|course (of a period)
öntudatos|adj|self-assured
négyzetkilométer|n|square kilometre
operatív|adj|operational
olajár|n|oil price
egyébiránt|adv|[formal] incidentally
mulaszt|v|to miss; to be absent; to neglect
gazdagít|v|to enrich {valamit, valamivel}
célcsoport|n|target group
vendéglátó|n|host
közlés|n|announcement; publication
taszít|v|to push; to repel
divatbemutató|n|fashion show
frakció|n|parliamentary group; faction
árlista|n|price list
középpályás|n|midfielder
jórészt|adv|largely
innovatív|adj|innovative
összehívás|n|convening
megtakarítás|n|saving; savings
kompakt|adj|compact
nacionalista|adj|nationalist
filmvászon|n|cinema screen
felállítás|n|setting up; erection
bevonul|v|to march in {valahova}; to join the army
étkeztetés|n|catering
vérátömlesztés|n|blood transfusion
támogatottság|n|level of support
bezárás|n|closure
voks|n|vote
szociológus|n|sociologist
ütőkártya|n|trump card
bíráló|n|critic; assessor
érzékelhető|adj|perceptible
tyúkól|n|henhouse
könyvvásár|n|book fair
végcél|n|final goal
leszállítás|n|delivery; reduction
terjesztés|n|distribution; spreading
ugyanennyi|pron|the same amount
eltörpül|v|to be dwarfed {valami mellett}
dizájn|n|design
megosztás|n|sharing; division
fellendülés|n|boom; upswing
meghaladó|adj|exceeding
megbénít|v|to paralyse; to paralyze
trió|n|trio
véradás|n|giving blood
meghatározás|n|definition; determination
kutatócsoport|n|research team
konkurens|n|competitor
megerősödés|n|strengthening
számlálás|n|counting
beindítás|n|starting up
kimeríthetetlen|adj|inexhaustible
csökkenő|adj|decreasing
intuitív|adj|intuitive
fodor|n|frill; ripple
tapadás|n|adhesion; grip
időtartam|n|duration
foglalkoztatás|n|employment
szükségesség|n|necessity
sárgaság|n|jaundice
felélénkít|v|to liven up
fotóművész|n|art photographer
tudósítás|n|report (by a correspondent)
kibővítés|n|extension; expansion
megközelíthetőség|n|accessibility
kutatóintézet|n|research institute
slágerlista|n|charts (of music)
vezércikk|n|editorial
elterjedés|n|spread
menesztés|n|dismissal
dokumentáció|n|documentation
bűnszövetkezet|n|criminal gang
átrendeződés|n|realignment
érc|n|ore
leállósáv|n|hard shoulder; shoulder (of a road)
nagymértékben|adv|greatly
síita|adj|Shiite
mostohalány|n|stepdaughter
megújuló|adj|renewable
végződő|adj|ending {valamire}
vízellátás|n|water supply
vonaljegy|n|single ticket (on city transport); one-way ticket
kamatláb|n|interest rate
négyzetméteres|adj|of … square metres
ikerpár|n|pair of twins
modernizáció|n|modernisation
mobilitás|n|mobility
kitiltás|n|ban; expulsion
tequila|n|tequila
villamos energia|nphr|electricity
fáradozik|v|to take pains {valamin}
vádirat|n|indictment
trikó|n|vest; undershirt
cégvezetés|n|company management
magyarázható|adj|explicable {valamivel}
böngészés|n|browsing
döntéshozó|n|decision-maker
korlátozódik|v|to be limited {valamire}
megbetegedés|n|illness; case (of disease)
megrohan|v|to rush at; to storm
vetít|v|to project; to screen (a film)
könyvel|v|to keep the books
rangos|adj|prestigious
fal|v|to devour; to gobble
szerencsejáték|n|gambling; game of chance
szigony|n|harpoon
kölcsön|adv|on loan
részesít|v|[formal] to grant {valakit, valamiben}
pártvezető|n|party leader
karvezető|n|choir leader
vihog|v|to snigger
tévéadó|n|television station
hangoztat|v|to voice; to keep stressing
elkönyvel|v|to chalk up; to put down as {valamit, valaminek}
kibővít|v|to extend {valamit, valamivel}
sajnálkozik|v|to express regret {valamin/valami miatt}
ülésezik|v|to be in session
ajánlatos|adj|advisable
tarkít|v|to variegate; to intersperse {valamit, valamivel}
csöpög|v|to drip
távozás|n|departure; leaving
melegszik|v|to get warm
megbolondul|v|to go mad
áfonya|n|blueberry; bilberry; cranberry
siket|adj|deaf
langyos|adj|lukewarm
monda|n|legend
karcolás|n|scratch
sark|n|pole (of the earth)
teremtés|n|creation; creature
vizuális|adj|visual
lemos|v|to wash off
feltaláló|n|inventor
segítség|interj|help!
csókolom|interj|hello (from a child to an adult, or a man to a woman)
vaddisznó|n|wild boar
dongó|n|bumblebee
regényíró|n|novelist
kiszolgáló|n|server; attendant
összesít|v|to total; to sum up
jogvédő|n|rights campaigner
előrehoz|v|to bring forward
elhurcol|v|to carry off (a person)
tudósít|v|to report {valamiről}
ásványvíz|n|mineral water
végállomás|n|terminus
árny|n|shadow; shade
lefúj|v|to blow off; to call off; to spray
úszó|n|swimmer; float
informátor|n|informant
fenyő|n|pine; fir
változatos|adj|varied
hatszor|adv|six times
csokis|adj|[informal] chocolate
köszönés|n|greeting
álnév|n|pseudonym; alias
lófasz|n|[vulgar] bullshit
hasmenés|n|diarrhoea
piknikezik|v|to have a picnic
öcskös|n|[informal] kid brother; [informal] sonny
kipakol|v|to unpack; to unload
lencse|n|lentil; lens
hajszál|n|a hair
átutalás|n|bank transfer
tüske|n|thorn
tölgy|n|oak
mentős|n|paramedic
akna|n|mine (explosive); shaft
hófehér|adj|snow-white
tiszteletlen|adj|disrespectful {valakivel}
nemzedék|n|generation
rendőrfőnök|n|chief of police
sóhajt|v|to sigh
edzőterem|n|gym
donor|n|donor
múltkori|adj|of the other day; recent
lefekvés|n|going to bed
horkol|v|to snore
sörözik|v|to drink beer
szökőkút|n|fountain
közszolgálati|adj|public service
lakosztály|n|suite
piti|adj|[informal] petty
aktivitás|n|activity
utaló|adj|indicating {valamire}
felhős|adj|cloudy
keresztelő|n|christening
összetart|v|to stick together; to hold together
megéhezik|v|to get hungry
busás|adj|handsome (of a profit)
gúnyolódik|v|to mock {valakin/valamin}
elválaszt|v|to separate {valamit, valamitől}
porszívó|n|vacuum cleaner
benti|adj|inside; indoor
megélhetés|n|livelihood
összefoglal|v|to summarise
gin|n|gin
telek|n|plot of land
sebez|v|to wound
megőrjít|v|to drive mad
badarság|n|nonsense
vásárló|n|shopper
búza|n|wheat
ühüm|interj|uh-huh
kormányoz|v|to govern; to steer
megköt|v|to tie up; to conclude (a contract)
vígjáték|n|comedy
köszöntő|n|speech of welcome; toast
drogozik|v|[informal] to take drugs
munkanap|n|working day
ötvenes|adj|number fifty; in one's fifties; the fifties (with évek)
titán|n|titan; titanium
szomorkodik|v|to be sad
mosógép|n|washing machine
pamut|n|cotton
őrző|n|keeper; guardian
délkelet|n|south-east
sztriptíz|n|striptease
hűt|v|to cool; to chill
északkelet|n|north-east
mandula|n|almond; tonsil
kijelentkezik|v|to log out; to check out
illúzió|n|illusion
hurok|n|loop; noose
vénember|n|old man (disparaging)
említés|n|mention
odavisz|v|to take there
dicsekszik|v|to boast {valamivel}
hollét|n|whereabouts
főbérlő|n|landlord; landlady
félút|n|halfway point
összeáll|v|to come together; to team up {valakivel}
kommunizmus|n|communism
fertőző|adj|infectious; contagious
felmér|v|to survey; to assess
nyamvadt|adj|[informal] wretched
kancellár|n|chancellor
szenzációs|adj|sensational
világítás|n|lighting
zsákmány|n|prey; loot
felültet|v|to sit (someone) up; [informal] to stand (someone) up
zászlós|n|ensign
tojik|v|to lay (eggs)
földműves|n|farmer; farm worker
motorozik|v|to ride a motorbike
hajol|v|to bend; to lean
ismétlődik|v|to recur
kiabálás|n|shouting
megromlik|v|to go bad; to deteriorate
gyerekjáték|n|child's play; toy
afelől|adv|about that
bunyó|n|[informal] punch-up
zsiráf|n|giraffe
érzelmes|adj|emotional; sentimental
fénylik|v|to gleam
idevalósi|adj|from around here
adományoz|v|to donate; to confer
dagi|adj|[informal] fat
lövöldöz|v|to shoot away {valakire/valamire}
reped|v|to crack
kijátszik|v|to outwit; to evade (a rule); to play (a card)
gesztus|n|gesture
teendő|n|task; thing to do
lejátszik|v|to play (a recording or match)
háziállat|n|pet; domestic animal
jobbkezes|adj|right-handed
azonosítatlan|adj|unidentified
megég|v|to get burnt
elázik|v|to get soaked
emlékmű|n|monument; memorial
vitorlázik|v|to sail
úrfi|n|[dated] young master
villog|v|to flash; to blink
int|v|to wave {valakinek}; to beckon {valakinek}; to warn {valakit, valamire}
áthalad|v|to pass through {valamin}
próféta|n|prophet
csillogó|adj|glittering; shiny
megdug|v|[vulgar] to screw
alapoz|v|to base {valamit, valamire}; to lay a foundation
autószerelő|n|car mechanic
elbocsát|v|to dismiss; to lay off
mennyezet|n|ceiling
merénylet|n|assassination attempt; attack
meghódít|v|to conquer
hideg|n|cold (weather)
kikér|v|to request (a document or an opinion)
kemping|n|campsite
szuka|n|bitch (a female dog)
hozzájut|v|to get hold of {valamihez}; to come by {valamihez}
megalkot|v|to create; to draw up (a law)
kiérdemel|v|to earn; to merit
megcsíp|v|to sting; to pinch
semmirekellő|n|good-for-nothing
villanyszerelő|n|electrician
mártás|n|sauce
hallás|n|hearing; ear (for music)
elkötelezett|adj|committed {valami mellett/valami iránt}
kocog|v|to jog
kiköltözik|v|to move out; to move abroad
szempillantás|n|blink of an eye
felvet|v|to raise (a question)
oktató|n|instructor; lecturer
ázik|v|to get wet; to soak
kiterjed|v|to extend {valamire}; to cover {valamire}
malom|n|mill
asztalos|n|joiner; cabinetmaker
találkozgat|v|to be seeing (someone) {valakivel}
testvériség|n|brotherhood
szívverés|n|heartbeat
tietek|pron|yours (several people, informal)
aprópénz|n|small change
asztma|n|asthma
leejt|v|to drop
tetű|n|louse
dagadt|adj|swollen; [informal] fat
dagad|v|to swell
befér|v|to fit in {valahova}; to have room inside
kémény|n|chimney
nővérke|n|[informal] nurse
habozik|v|to hesitate
lezárás|n|closure; conclusion
vessző|n|comma; twig
vidámpark|n|amusement park
pusztító|adj|destructive; devastating
véle|pron|[dated] with him, her or it (for vele)
alvó|adj|sleeping
rádiós|adj|radio
közmondás|n|proverb
kisegít|v|to help out
levetkőzik|v|to get undressed
előszoba|n|entrance hall
kezdés|n|start
csalogat|v|to entice
gesztenye|n|chestnut
eltávolodik|v|to move away {valakitől/valamitől}; to drift apart
szénsavas|adj|fizzy; sparkling
eloszt|v|to divide {valamit, valamivel}; to distribute
kibékül|v|to make up {valakivel}; to be reconciled {valakivel/valamivel}
idézés|n|summons; quoting
udvarol|v|to court {valakinek}
meggyújt|v|to light; to set alight
felkavar|v|to stir up; to upset
beletesz|v|to put into {valamit, valamibe}
gyúr|v|to knead; [informal] to work out (with weights)
argentin|adj|Argentinian
lezuhanyozik|v|to take a shower
kísértés|n|temptation
ábécé|n|alphabet
tanév|n|school year
létrejön|v|to come into being; to be established
felugrik|v|to jump up
bejövő|adj|incoming
felszabadít|v|to liberate
kikapcsolódik|v|to unwind; to switch off
beállítás|n|setting (of a device); adjustment
alkoholmentes|adj|non-alcoholic
könyök|n|elbow
melegít|v|to heat; to warm
kérdőjel|n|question mark
feszes|adj|tight; taut
pucol|v|to clean; to peel
megörül|v|to be delighted {valakinek/valaminek}
uncsi|adj|[informal] boring
felhatalmazás|n|authorisation; mandate
bokszol|v|to box
betilt|v|to ban
rágó|n|[informal] chewing gum
kölcsönöz|v|to lend; to hire; to borrow
cukorbetegség|n|diabetes
néger|n|[vulgar] offensive, dated word for a black person
bátorít|v|to encourage {valakit, valamire}; to embolden
ecet|n|vinegar
szobalány|n|chambermaid
gépel|v|to type
megmászik|v|to climb (a mountain)
félóra|n|half an hour
nyomtató|n|printer
táborozik|v|to camp
dokumentumfilm|n|documentary
rét|n|meadow
komplett|adj|complete
kivált|v|to trigger; to collect (a prescription or permit); to replace
comb|n|thigh
fenséges|adj|majestic; superb
szurkol|v|to support (a team) {valakinek}; to cheer on {valakinek}
hajózik|v|to travel by boat
összeköltözik|v|to move in together {valakivel}
fecske|n|swallow (the bird)
pirít|v|to toast; to brown
főnyeremény|n|jackpot
nekilát|v|to get down to {valaminek/-ni}
borús|adj|overcast; gloomy
`;
