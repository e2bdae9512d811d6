export default `
ránk|pron|onto us; at us
csomagol|v|to pack; to wrap||Csomagolok, mert holnap utazom.|I'm packing because I'm travelling tomorrow.
bírál|v|to criticise
büszkeség|n|pride
század|n|century; hundredth||A templom a tizennyolcadik században épült.|The church was built in the eighteenth century.
tűz|v|to pin; to blaze (of the sun)
minél|conj|the (more …, the …); as … as possible
államfő|n|head of state
papa|n|dad; grandpa
összeházasodik|v|to marry each other||Nyáron összeházasodunk.|We're getting married in the summer.
vasal|v|to iron||Éppen az ingemet vasalom.|I'm just ironing my shirt.
vidám|adj|cheerful||Vidám dalt énekeltek.|They sang a cheerful song.
méltó|adj|worthy
elveszik|v|to get lost; to go missing||Elveszett a csomagom.|My luggage has got lost.
megölel|v|to give a hug||Megöleltem a nagymamámat.|I gave my grandmother a hug.
háromszáz|num|three hundred
csésze|n|cup||Megittam egy csésze teát.|I drank a cup of tea.
vall|v|to confess; to profess
öntöz|v|to water||Este öntözzük a virágokat.|We water the flowers in the evening.
múzeum|n|museum||Megnéztük a Nemzeti Múzeumot.|We visited the National Museum.
vízum|n|visa||Nincs szükségem vízumra.|I do not need a visa.
ültet|v|to plant; to seat||Diófát ültettünk a kertbe.|We planted a walnut tree in the garden.
tanúskodik|v|to testify
táncos|n|dancer
elrabol|v|to kidnap; to rob
sült|adj|roast; fried; baked||Sült krumplit kérek hozzá.|I would like chips with it.
ostoba|adj|stupid; foolish
másfél|num|one and a half||Másfél órát utaztunk.|We travelled for an hour and a half.
bekapcsol|v|to switch on||Kapcsold be a rádiót!|Switch on the radio.
tragédia|n|tragedy
kiválaszt|v|to pick out; to select||Válaszd ki a helyes választ!|Pick the right answer.
bármely|pron|[formal] any
felfedez|v|to discover||Felfedeztünk egy jó éttermet.|We've discovered a good restaurant.
unoka|n|grandchild||Négy unokánk van.|We have four grandchildren.
elfog|v|to capture; to catch
nulla|num|zero||Nulla fok van.|It is zero degrees.
ijesztő|adj|frightening
kicsoda|pron|who (emphatic)
hozzád|pron|to you; [informal] to your place
sajt|n|cheese||Húsz deka sajtot kérek.|Two hundred grams of cheese, please.
betűz|v|to spell (out)||Betűzné a nevét?|Would you spell your name?
behoz|v|to bring in; to import||A pincér behozta a levest.|The waiter brought in the soup.
vőlegény|n|bridegroom; fiancé||A vőlegényem győri.|My fiancé is from Győr.
szemtanú|n|eyewitness
kényszerít|v|to force; to compel
ehelyett|adv|instead of this
kockázatos|adj|risky
másol|v|to copy||A füzetembe másolom a szavakat.|I'm copying the words into my exercise book.
fenn|adv|up; above
bevall|v|to confess; to declare (income)
garázs|n|garage
gyár|n|factory||Apám egy gyárban dolgozott.|My father worked in a factory.
doki|n|[informal] doc
ennél|pron|at this; than this
videó|n|video
hülyeség|n|nonsense; [informal] stupid thing
tudomás|n|knowledge (of a fact)
bázis|n|base
kilencven|num|ninety
tizenkét|num|twelve (before a noun)
mező|n|field
könyörög|v|to beg; to plead
átmenet|n|transition
erőszakos|adj|violent; pushy
bevisz|v|to take in; to carry in||Vidd be a székeket a házba!|Take the chairs into the house.
menő|adj|cool; [informal] trendy
fürdőszoba|n|bathroom||Foglalt a fürdőszoba.|The bathroom is occupied.
holttest|n|corpse
drog|n|drug (narcotic)
haszon|n|profit; benefit
tehén|n|cow||A tehenek a réten legelnek.|The cows are grazing in the meadow.
vallás|n|religion||Mindenki szabadon gyakorolhatja a vallását.|Everyone may practise their religion freely.
sport|n|sport||Az úszás a kedvenc sportom.|Swimming is my favourite sport.
tesó|n|bro; [informal] sis
megjön|v|to arrive; to come
tol|v|to push||Az apa tolja a babakocsit.|The father is pushing the pram.
látogató|n|visitor
ellát|v|to supply; to look after
online|adj|online
belváros|n|town centre||A belvárosban drága a parkolás.|Parking is expensive in the town centre.
tüntet|v|to demonstrate; to protest
jellemző|adj|characteristic; typical
túlzott|adj|excessive
letartóztatás|n|arrest
bűnös|adj|guilty; sinful
töltött|adj|stuffed; filled; loaded
nyúl|n|rabbit; hare||A nyúl répát eszik.|The rabbit is eating a carrot.
tuti|adj|sure; [informal] great
dolgozó|adj|working
bogár|n|beetle; bug
maradvány|n|remains; remnant
bead|v|to hand in; to submit||Hol kell beadni a kérelmet?|Where does the application have to be handed in?
csapda|n|trap
kettős|adj|double; dual
félreértés|n|misunderstanding||Ez csak félreértés volt.|It was only a misunderstanding.
ragad|v|to stick; to seize
leves|n|soup||Az ebéd levessel kezdődik.|Lunch begins with soup.
etet|v|to feed||A gyerekek a kacsákat etetik.|The children are feeding the ducks.
óceán|n|ocean
kinek|pron|to whom; whose
néző|n|spectator; viewer
száraz|adj|dry||Száraz fehérbort kérek.|I would like a dry white wine.
egyben|adv|in one piece; at the same time
legyőz|v|to defeat; to overcome
ajándékoz|v|to give as a present||Könyvet ajándékoztam a barátomnak.|I gave my friend a book as a present.
megújít|v|to renew||Meg kell újítanom a jogosítványomat.|I have to renew my driving licence.
pénztár|n|cash desk; ticket office||A pénztárnál tessék fizetni!|Please pay at the cash desk.
lakóhely|n|place of residence||Hol van az állandó lakóhelye?|Where is your permanent residence?
sorszám|n|queue number; serial number||Húzzon sorszámot!|Take a number.
végzettség|n|qualification; level of education||Mi a legmagasabb iskolai végzettsége?|What is your highest educational qualification?
derül|v|to clear up; to be amused
banda|n|gang; band
elkerülhetetlen|adj|unavoidable
megfőz|v|to cook (until done)||Megfőztem az ebédet.|I've cooked lunch.
hálószoba|n|bedroom||A házban három hálószoba van.|There are three bedrooms in the house.
sátor|n|tent
munkás|n|worker
gyűlöl|v|to hate
megmos|v|to wash (clean)||Mosd meg az almát!|Wash the apple.
edző|n|coach; trainer
alatti|adj|under; during
mialatt|conj|while
átkozott|adj|cursed; damned
alma|n|apple||Mennyibe kerül egy kiló alma?|How much is a kilo of apples?
nélküle|pron|without him, her or it
randizik|v|to date; to go on a date
beszáll|v|to get in (a vehicle)||Szállj be az autóba!|Get in the car.
kilencedik|num|ninth
nektek|pron|to you; for you (several people, informal)
aznap|adv|that day
irat|n|document; paper||Hiányzik még egy irat.|One document is still missing.
kocsma|n|pub||A faluban két kocsma van.|There are two pubs in the village.
krumpli|n|potato||Megpucolod a krumplit?|Will you peel the potatoes?
gyanúsít|v|to suspect (someone)
szörny|n|monster
tömeg|n|crowd; mass
kikerül|v|to go round; to avoid; to get out
elutazik|v|to go away (on a trip)||Két hétre elutazunk.|We're going away for two weeks.
növény|n|plant||Öntözd meg a növényeket!|Water the plants!
rózsaszín|adj|pink
egyenlő|adj|equal
recept|n|recipe; prescription||Ez a nagymamám receptje.|This is my grandmother's recipe.
tizedik|num|tenth
fenntart|v|to maintain; to reserve
kivisz|v|to take out; to carry out (of a place)||Kiviszem a szemetet.|I'll take out the rubbish.
agresszív|adj|aggressive
nehézség|n|difficulty
napló|n|diary
valóság|n|reality
hűtő|n|fridge||Tedd a tejet a hűtőbe!|Put the milk in the fridge!
eltéved|v|to get lost; to lose one's way||Eltévedtünk az erdőben.|We got lost in the forest.
pasas|n|[informal] bloke
vallásos|adj|religious
megismétel|v|to repeat; to say again||Megismételné a kérdést?|Would you repeat the question?
próba|n|test; rehearsal
ellenez|v|to oppose
meglepődik|v|to be surprised; to be taken aback||Meglepődtem a híren.|I was surprised at the news.
ázsiai|adj|Asian
gyertya|n|candle||Gyújtsunk gyertyát!|Let's light a candle!
szemben|adv|opposite; across the way
szerel|v|to fit; to mend; to assemble||Polcot szerelek a falra.|I'm fitting a shelf to the wall.
gyűlik|v|to gather; to pile up
külső|adj|outer; external
rózsa|n|rose
beleért|v|to include; to count in
szülinap|n|[informal] birthday
von|v|to draw; to pull
nyilván|adv|obviously; presumably
előírás|n|regulation
zsidó|adj|Jewish
szezon|n|season (in sport or tourism)
elemzés|n|analysis
szentel|v|to devote; to consecrate
gazda|n|farmer; owner
nyúlik|v|to stretch; to extend
drámai|adj|dramatic
ittas|adj|under the influence of alcohol
keresett|adj|sought after; wanted
tett|n|deed; act
megvan|v|to have been found; to be ready; to get along||Megvan a kulcs!|I've found the key!
trükk|n|trick
elköltözik|v|to move away||A szomszédaink elköltöztek.|Our neighbours have moved away.
ölel|v|to hug; to embrace||Szeretettel ölellek.|I send you a loving hug.
pakol|v|to pack; to load||A bőröndbe pakolom a ruhákat.|I'm packing the clothes into the suitcase.
holland|adj|Dutch
dátum|n|date||Írja ide a mai dátumot!|Write today's date here.
bekövetkezik|v|to occur; to come about
étvágy|n|appetite||Jó étvágyat!|Enjoy your meal!
végig|adv|all the way; throughout||Végig álltam a buszon.|I stood all the way on the bus.
modern|adj|modern
megfordul|v|to turn round||Az utca végén megfordultunk.|We turned round at the end of the street.
többen|num|several people; more people
bűn|n|sin; crime
iker|n|twin
aláírás|n|signature||Ez az ön aláírása?|Is this your signature?
paradicsom|n|tomato; paradise||A lecsóba paradicsom is kell.|Lecsó needs tomatoes too.
túlzás|n|exaggeration
felesleges|adj|unnecessary
táplál|v|to nourish; to feed
kirúg|v|[informal] to sack; to kick out
rólad|pron|[informal] about you
felöltözik|v|to get dressed; to put one's clothes on||Öltözz fel, indulunk!|Get dressed, we're leaving!
újdonság|n|novelty; something new
megismerkedik|v|to get acquainted; to meet (for the first time)||Megismerkedtem az új szomszéddal.|I met the new neighbour.
vékony|adj|thin||Egy vékony szeletet kérek.|A thin slice, please.
szőnyeg|n|carpet; rug||A kutya a szőnyegen fekszik.|The dog is lying on the carpet.
útlevél|n|passport||Jövőre lejár az útlevelem.|My passport expires next year.
kimutat|v|to show; to demonstrate; to detect
magánélet|n|private life
szakács|n|cook; chef||A fiam szakácsnak tanul.|My son is training to be a chef.
feltűnő|adj|conspicuous
páros|adj|even (of a number); paired
megér|v|to be worth; to live to see
kisváros|n|small town
sugárút|n|avenue
visszavisz|v|to take back||Visszaviszem a könyvet a könyvtárba.|I'm taking the book back to the library.
pszichológus|n|psychologist
alku|n|bargain; deal
kockáztat|v|to risk
csodálkozik|v|to be surprised; to wonder||Nem csodálkozom ezen.|I'm not surprised at this.
abból|pron|out of that; from that
karrier|n|career
hmm|interj|hmm
kérelmez|v|to apply for (officially)||A magyar állampolgárságot kérelmezem.|I am applying for Hungarian citizenship.
bosszú|n|revenge
csal|v|to cheat; to lure
szerető|n|lover
honosít|v|to naturalise; to have (a diploma) recognised||Az apámat tavaly honosították.|My father was naturalised last year.
telefonszám|n|telephone number||Mi a telefonszámod?|What is your phone number?
közben|adv|meanwhile
megszabadul|v|to get rid of; to break free
őrizet|n|custody
mintsem|conj|rather than
boldogság|n|happiness
lény|n|being; creature
sereg|n|army; host
bűnöző|n|criminal
unokatestvér|n|cousin||Az unokatestvérem Debrecenben lakik.|My cousin lives in Debrecen.
megsérül|v|to get injured; to get damaged
emlékezik|v|to remember; to recollect
vak|adj|blind
tartós|adj|lasting; durable
seriff|n|sheriff
ragyog|v|to shine; to sparkle||Ragyognak a csillagok.|The stars are shining.
megjelenés|n|appearance; publication
értékes|adj|valuable
tengeri|adj|sea; marine
oroszlán|n|lion
félév|n|half-year; term
teli|adj|full
látványos|adj|spectacular
hírnév|n|fame; reputation
jelszó|n|password; slogan||Elfelejtettem a jelszavamat.|I have forgotten my password.
felszerel|v|to equip; to install
viszontlátásra|interj|goodbye||Köszönöm a segítséget, viszontlátásra!|Thank you for your help, goodbye!
elektromos|adj|electric
növekvő|adj|growing
nappali|n|living room||A vendégek a nappaliban ülnek.|The guests are sitting in the living room.
mindennap|adv|every day||Mindennap gyakorolok.|I practise every day.
parkol|v|to park||A ház mögött parkolok.|I park behind the house.
kritika|n|criticism; review
hercegnő|n|princess; duchess
hívő|n|believer
szalad|v|to run; to hurry along||A kutya a labda után szalad.|The dog runs after the ball.
esedékes|adj|due
homok|n|sand
föl|prefix|up (the same as fel)
sztori|n|[informal] story
benned|pron|[informal] in you
kesztyű|n|glove||Húzz kesztyűt, hideg van!|Put on gloves, it is cold!
sejt|n|cell (in biology)
tiltakozik|v|to protest
izé|n|[informal] thingy
helyesen|adv|correctly
hivatkozik|v|to refer to; to cite
helyette|pron|instead of him, her or it
részleges|adj|partial
vers|n|poem||Megtanultam egy verset.|I have learnt a poem.
betesz|v|to put in||Betettem a vajat a hűtőbe.|I put the butter in the fridge.
nyereség|n|profit
kétnyelvű|adj|bilingual
fordítás|n|translation||Hiteles fordításra van szükség.|A certified translation is needed.
szürke|adj|grey||Szürke öltönyt viselt.|He wore a grey suit.
krónikus|adj|chronic
tűzoltó|n|firefighter
örvend|v|to be pleased; to rejoice
fogy|v|to lose weight; to dwindle||Három kilót fogytam.|I've lost three kilos.
bizonyára|adv|surely; no doubt
saláta|n|salad; lettuce||Csak egy salátát kérek.|I would just like a salad.
völgy|n|valley
meghalad|v|to exceed
örököl|v|to inherit||A házat a nagynénémtől örököltem.|I inherited the house from my aunt.
kidolgoz|v|to work out; to elaborate
túlél|v|to survive; to outlive
derít|v|to shed (light on); to cheer
recepciós|n|receptionist
nős|adj|married (of a man)||Nős vagyok, két gyermekem van.|I am married and have two children.
jogosult|adj|entitled
eredet|n|origin
türelmes|adj|patient||A tanárom nagyon türelmes.|My teacher is very patient.
tekintve|postp|considering
őrület|n|madness
hozzájárul|v|to contribute; to consent
rizs|n|rice||Rizst vagy krumplit kér hozzá?|Would you like rice or potatoes with it?
felidéz|v|to recall; to evoke
felől|postp|from the direction of; about||A vonat Győr felől érkezik.|The train is arriving from the direction of Győr.
nagypapa|n|grandfather; grandpa||A nagypapa a kertben dolgozik.|Grandpa is working in the garden.
klassz|adj|great; [informal] cool
elemez|v|to analyse
áram|n|electric current; power||Elment az áram.|The power has gone off.
bátorság|n|courage
elhelyez|v|to place; to accommodate
szobor|n|statue||Kinek a szobra ez?|Whose statue is this?
gyengül|v|to weaken
kezdeményez|v|to initiate
akárcsak|conj|just like
népesség|n|population
hétköznap|n|weekday
pisztoly|n|pistol
benzin|n|petrol||Fogytán van a benzin.|We are running low on petrol.
félreért|v|to misunderstand||Elnézést, félreértettem a kérdést.|Sorry, I misunderstood the question.
nyitott|adj|open
szokatlan|adj|unusual
lejön|v|to come down; to come off||Lejössz reggelizni?|Are you coming down for breakfast?
hangosan|adv|loudly; aloud||Olvasd fel hangosan!|Read it out loud!
fejlődik|v|to develop; to make progress||A város gyorsan fejlődik.|The town is developing fast.
gyanú|n|suspicion
köd|n|fog||Sűrű köd volt reggel.|There was thick fog in the morning.
gyalog|adv|on foot||Gyalog járok dolgozni.|I walk to work.
mondat|n|sentence||Ismételje meg a mondatot!|Repeat the sentence.
felébreszt|v|to wake (someone) up||Ébressz fel hétkor!|Wake me up at seven.
tét|n|stake
udvarias|adj|polite||A pincér udvarias volt.|The waiter was polite.
meló|n|work; job (slang)
eskü|n|oath; vow||Az esküt a konzul előtt tettem le.|I took the oath before the consul.
megjavít|v|to repair; to mend||Meg tudja javítani a biciklimet?|Can you repair my bicycle?
hogyhogy|adv|how come
allergiás|adj|allergic||Allergiás vagyok a dióra.|I am allergic to walnuts.
meggyógyul|v|to recover; to get well||Gyógyulj meg hamar!|Get well soon.
lila|adj|purple
rák|n|cancer; crab; crayfish
egér|n|mouse||A macska egeret fogott.|The cat has caught a mouse.
súly|n|weight
mennyiség|n|quantity
otthagy|v|to leave behind; to walk out on
lusta|adj|lazy||Ma lusta vagyok főzni.|I am too lazy to cook today.
kegyelem|n|mercy; pardon
órás|adj|… hours long
só|n|salt||Ideadnád a sót?|Would you pass the salt?
posta|n|post office; post||Feladom a levelet a postán.|I will send the letter at the post office.
hármas|adj|number three; triple
old|v|to dissolve; to loosen
évszázad|n|century
napi|adj|daily
tárgy|n|object; subject
kard|n|sword
balhé|n|row; trouble (slang)
média|n|the media
dug|v|to stick; to tuck; to hide
kiegészít|v|to complete; to supplement
áfa|n|VAT
érvényesség|n|validity
fülhallgató|n|earphones
ismertet|v|to outline; to make known
ifjúság|n|youth
szenvedély|n|passion
tagállam|n|member state
lekésik|v|to miss (a train or bus)||Lekéstük a vonatot.|We missed the train.
ifjú|adj|[formal] young
tészta|n|pasta; dough; pastry||Kifőztem a tésztát.|I have cooked the pasta.
kitesz|v|to put out; to expose; to amount to
szomjas|adj|thirsty||Igyál, ha szomjas vagy!|Have a drink if you are thirsty!
kötelező|adj|compulsory||A személyes megjelenés kötelező.|Attending in person is compulsory.
bámul|v|to stare
labor|n|lab
óvatosan|adv|carefully
séta|n|walk; stroll||Tettünk egy sétát a parton.|We took a walk along the shore.
gyanúsított|n|suspect
minthogy|conj|since; seeing that
halálos|adj|deadly; fatal
stressz|n|stress
pók|n|spider
mocskos|adj|filthy
legmagasabb|adj|highest; tallest
szégyen|n|shame
reptér|n|[informal] airport
foci|n|football||Szereted a focit?|Do you like football?
angyal|n|angel
démon|n|demon
azonnali|adj|immediate
hat|v|to have an effect
had|n|army
titkol|v|to keep secret
eladó|n|shop assistant; seller||Az eladó segített választani.|The shop assistant helped me choose.
borzasztó|adj|awful
pincér|n|waiter||A pincér hozza a számlát.|The waiter is bringing the bill.
mindenféle|pron|all kinds of
szándékos|adj|deliberate
évi|adj|annual
nagyi|n|granny
kód|n|code
`;
