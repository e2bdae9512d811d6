export default `
ránk|pron|onto us; at us|A2|Mindenki ránk nézett.|Everyone looked at us.
csomagol|v|to pack; to wrap {valamit, valamibe}|A2|Csomagolok, mert holnap utazom.|I'm packing because I'm travelling tomorrow.
bírál|v|to criticise {valakit, valamiért}; to criticize {valakit, valamiért}; to judge (assess)|B2|Sokan bírálják az új törvényt.|Many people criticise the new law.
büszkeség|n|pride|B1|Az unokám a család büszkesége.|My grandchild is the pride of the family.
század|n|century; hundredth; company (of soldiers)|A2|A templom a tizennyolcadik században épült.|The church was built in the eighteenth century.
tűz|v|to pin {valamit, valahova}; to blaze (of the sun)|B2|Kokárdát tűztem a kabátomra.|I pinned a rosette on my coat.
minél|conj|the more … (minél …, annál …); as … as possible|B1|Minél többet gyakorolsz, annál jobban megy.|The more you practise, the better it goes.
államfő|n|head of state|B2|Az államfő aláírta a törvényt.|The head of state signed the law.
papa|n|[informal] dad; [informal] grandpa|A1|A papa még dolgozik.|Dad is still working.
összeházasodik|v|to marry each other; to get married {valakivel}|A2|Nyáron összeházasodunk.|We're getting married in the summer.
vasal|v|to iron|A2|Éppen az ingemet vasalom.|I'm just ironing my shirt.
vidám|adj|cheerful; merry; jolly|A2|Vidám dalt énekeltek.|They sang a cheerful song.
méltó|adj|worthy {valakihez/valamihez/valamire}; fitting|B2|Ez a munka méltó a díjra.|This work is worthy of the prize.
elveszik|v|to get lost; to go missing|A2|Elveszett a csomagom.|My luggage has got lost.
megölel|v|to give a hug; to hug|A2|Megöleltem a nagymamámat.|I gave my grandmother a hug.
háromszáz|num|three hundred|A1|Háromszáz forint egy kifli?|Is a crescent roll three hundred forints?
csésze|n|cup|A1|Megittam egy csésze teát.|I drank a cup of tea.
vall|v|to confess; to profess; to testify; to declare oneself (vallja magát) {valaminek}; to be typical of {valakire}|B2|A tolvaj végül vallott.|The thief finally confessed.
öntöz|v|to water; to irrigate|B1|Este öntözzük a virágokat.|We water the flowers in the evening.
múzeum|n|museum|A1|Megnéztük a Nemzeti Múzeumot.|We visited the National Museum.
vízum|n|visa|A2|Nincs szükségem vízumra.|I do not need a visa.
ültet|v|to plant {valamit, valahova}; to seat {valakit, valahova}|B1|Diófát ültettünk a kertbe.|We planted a walnut tree in the garden.
tanúskodik|v|to testify {valaki ellen/valaki mellett}; to bear witness to {valamiről}|B2|A szomszéd ellene tanúskodott a bíróságon.|The neighbour testified against him in court.
baloldal|n|the left (in politics); left wing|B2|A baloldal elvesztette a választást.|The left lost the election.
belföldi|adj|domestic (within the country); inland|B1|A belföldi jegyeket itt árulják.|Domestic tickets are sold here.
táncos|n|dancer|B1|A táncosok népviseletben léptek fel.|The dancers performed in folk costume.
elrabol|v|to kidnap; to rob (take by force) {valakitől, valamit}; to abduct; to hijack|B2|A mesében a sárkány elrabolja a királylányt.|In the tale the dragon kidnaps the princess.
sült|adj|roast; fried; baked|A2|Sült krumplit kérek hozzá.|I would like chips with it.
ostoba|adj|stupid; foolish; silly|B1|Ostoba hibát követtem el.|I made a stupid mistake.
másfél|num|one and a half|A2|Másfél órát utaztunk.|We travelled for an hour and a half.
bekapcsol|v|to switch on; to turn on; to fasten (a seat belt)|A2|Kapcsold be a rádiót!|Switch on the radio.
tragédia|n|tragedy|B1|A halála nagy tragédia volt a családnak.|His death was a great tragedy for the family.
kiválaszt|v|to pick out; to select; to choose|B1|Válaszd ki a helyes választ!|Pick the right answer.
bármely|pron|[formal] any|B2|A jegy bármely járatra érvényes.|The ticket is valid on any service.
felfedez|v|to discover; to explore|B1|Felfedeztünk egy jó éttermet.|We've discovered a good restaurant.
unoka|n|grandchild; grandson; granddaughter|A1|Négy unokánk van.|We have four grandchildren.
elfog|v|to capture; to catch; to come over (of a feeling) {valakit}|B1|A rendőrök elfogták a tolvajt.|The police captured the thief.
nulla|num|zero; nought; nil|A1|Nulla fok van.|It is zero degrees.
ijesztő|adj|frightening; scary|B1|Ijesztő hangot hallottam.|I heard a frightening sound.
kicsoda|pron|who (emphatic)|A2|Te meg kicsoda vagy?|And who might you be?
hozzád|pron|to you (one person, informal); to your place (one person, informal)|A2|Holnap átmegyek hozzád.|I will come over to your place tomorrow.
sajt|n|cheese|A1|Húsz deka sajtot kérek.|Two hundred grams of cheese, please.
betűz|v|to spell (out)|A2|Betűzné a nevét?|Would you spell your name?
behoz|v|to bring in {valamit, valahova}; to import; to make up (lost time)|B1|A pincér behozta a levest.|The waiter brought in the soup.
vőlegény|n|bridegroom; fiancé; groom|B1|A vőlegényem győri.|My fiancé is from Győr.
szemtanú|n|eyewitness|B2|A rendőrség szemtanúkat keres.|The police are looking for eyewitnesses.
kényszerít|v|to force {valakit, valamire}; to compel {valakit, valamire}|B2|Senki sem kényszerít erre.|No one is forcing you to do this.
ehelyett|adv|instead of this; instead|B1|Tanulnia kellene, ehelyett tévét néz.|He ought to be studying; instead he is watching TV.
kockázatos|adj|risky|B2|Ez túl kockázatos befektetés.|This is too risky an investment.
másol|v|to copy|B1|A füzetembe másolom a szavakat.|I'm copying the words into my exercise book.
fenn|adv|up; above; upstairs; awake (not in bed)|A2|Fenn a hegyen hideg van.|It is cold up on the mountain.
bevall|v|to confess {valakinek, valamit}; to admit {valakinek, valamit}; to declare (income)|B1|Bevallotta, hogy hazudott.|He confessed that he had lied.
garázs|n|garage|A2|Az autó a garázsban áll.|The car is in the garage.
gyár|n|factory; plant (a works)|A2|Apám egy gyárban dolgozott.|My father worked in a factory.
doki|n|[informal] doc|B1|Mit mondott a doki?|What did the doc say?
ennél|pron|at this; than this|A2|Ennél az asztalnál ülünk.|We are sitting at this table.
videó|n|video|A2|Küldtem neked egy videót.|I have sent you a video.
hülyeség|n|[informal] nonsense; [informal] stupid thing|B1|Ne beszélj hülyeséget!|Don't talk nonsense!
tudomás|n|knowledge (of a fact)|B2|Tudomásom szerint ma nyitva vannak.|To my knowledge they are open today.
bázis|n|base; basis|B2|A katonák visszatértek a bázisra.|The soldiers returned to the base.
kilencven|num|ninety|A1|A meccs kilencven percig tart.|The match lasts ninety minutes.
tizenkét|num|twelve (before a noun)|A1|Egy év tizenkét hónapból áll.|A year consists of twelve months.
mező|n|field; meadow; square (on a board)|B1|A mező tele van virággal.|The field is full of flowers.
könyörög|v|to beg {valakinek/valakihez, valamiért}; to plead {valakinek/valakihez, valamiért}|B2|Segítségért könyörgött.|He begged for help.
átmenet|n|transition|B2|Az átmenet nem volt könnyű.|The transition was not easy.
erőszakos|adj|violent; pushy; aggressive|B2|Nem szeretem az erőszakos filmeket.|I don't like violent films.
bevisz|v|to take in {valamit, valahova}; to carry in {valamit, valahova}; to enter (data)|A2|Vidd be a székeket a házba!|Take the chairs into the house.
menő|adj|[informal] cool; [informal] trendy; going (somewhere)|B1|De menő a cipőd!|Your shoes are so cool!
fürdőszoba|n|bathroom|A1|Foglalt a fürdőszoba.|The bathroom is occupied.
holttest|n|corpse; dead body|B2|Egy holttestet találtak a folyóban.|A corpse was found in the river.
drog|n|drug (narcotic)|B1|A drog tönkretette az életét.|Drugs ruined his life.
haszon|n|profit; benefit; use (good that comes of something)|B1|Nagy haszonnal adta el a lakást.|She sold the flat at a big profit.
tehén|n|cow|A2|A tehenek a réten legelnek.|The cows are grazing in the meadow.
vallás|n|religion|B1|Mindenki szabadon gyakorolhatja a vallását.|Everyone may practise their religion freely.
sport|n|sport|A1|Az úszás a kedvenc sportom.|Swimming is my favourite sport.
tesó|n|[informal] bro; [informal] sis; [informal] sibling|B1|A tesóm két évvel idősebb nálam.|My bro is two years older than me.
megjön|v|to arrive; to come; to come back {valahonnan}|A2|Megjött a busz.|The bus has arrived.
tol|v|to push|A2|Az apa tolja a babakocsit.|The father is pushing the pram.
látogató|n|visitor|B1|A múzeumnak sok látogatója van.|The museum has many visitors.
ellát|v|to supply {valakit, valamivel}; to look after; to treat (a patient); to perform (a duty); to see as far as {valameddig}|B2|A kút az egész falut ellátja vízzel.|The well supplies the whole village with water.
online|adj|online|A2|Online tanfolyamra járok.|I am taking an online course.
belváros|n|town centre; city centre; downtown|A2|A belvárosban drága a parkolás.|Parking is expensive in the town centre.
tüntet|v|to demonstrate {valami ellen/valaki ellen/valamiért/valami mellett}; to protest {valami ellen/valaki ellen}|B2|A diákok a tandíj ellen tüntetnek.|The students are demonstrating against tuition fees.
jellemző|adj|characteristic {valakire/valamire}; typical {valakire/valamire}|B1|Ez nagyon jellemző rá.|That is very characteristic of him.
túlzott|adj|excessive; exaggerated|B2|A túlzott sebesség sok balesetet okoz.|Excessive speed causes many accidents.
letartóztatás|n|arrest|B2|A bíróság elrendelte a letartóztatását.|The court ordered his arrest.
bűnös|adj|guilty {valamiben}; sinful|B1|A bíróság bűnösnek találta.|The court found him guilty.
töltött|adj|stuffed; filled; loaded|A2|Karácsonykor töltött káposztát eszünk.|We eat stuffed cabbage at Christmas.
nyúl|n|rabbit; hare|A2|A nyúl répát eszik.|The rabbit is eating a carrot.
tuti|adj|[informal] sure; [informal] great|B2|Tuti, hogy megint késni fog.|He is sure to be late again.
jobboldal|n|the right (in politics); right wing|B2|A jobboldal új jelöltet állított.|The right put up a new candidate.
dolgozó|adj|working|B1|A dolgozó szülőknek kevés az idejük.|Working parents have little time.
bogár|n|beetle; bug|B1|Egy bogár mászik a falon.|A beetle is crawling on the wall.
maradvány|n|remains; remnant|B2|Egy római város maradványait találták meg.|They found the remains of a Roman town.
bead|v|to hand in; to submit; to give (medicine) {valakinek, valamit}|B1|Hol kell beadni a kérelmet?|Where does the application have to be handed in?
csapda|n|trap|B1|Az egér csapdába esett.|The mouse fell into a trap.
kettős|adj|double; dual|B1|A fiam kettős állampolgár.|My son is a dual citizen.
félreértés|n|misunderstanding|B1|Ez csak félreértés volt.|It was only a misunderstanding.
ragad|v|to stick {valamihez/valamire/valamibe}; to seize; to be sticky; to get stuck {valahol}|B1|A sár a cipőmhöz ragadt.|The mud stuck to my shoes.
leves|n|soup|A1|Az ebéd levessel kezdődik.|Lunch begins with soup.
etet|v|to feed {valakit, valamivel}|B1|A gyerekek a kacsákat etetik.|The children are feeding the ducks.
óceán|n|ocean|B1|Hajóval keltek át az óceánon.|They crossed the ocean by ship.
kinek|pron|to whom; whose; for whom|A1|Kinek írsz levelet?|Who are you writing a letter to?
néző|n|spectator; viewer|B1|A nézők sokáig tapsoltak.|The spectators applauded for a long time.
száraz|adj|dry|A2|Száraz fehérbort kérek.|I would like a dry white wine.
egyben|adv|in one piece; at the same time; all together|B1|Egyben kérem a sajtot.|I would like the cheese in one piece.
legyőz|v|to defeat; to overcome; to beat|B1|A csapatunk legyőzte a bajnokot.|Our team defeated the champions.
ajándékoz|v|to give as a present {valakinek, valamit}|B1|Könyvet ajándékoztam a barátomnak.|I gave my friend a book as a present.
megújít|v|to renew|B1|Meg kell újítanom a jogosítványomat.|I have to renew my driving licence.
pénztár|n|cash desk; ticket office; checkout; box office|A1|A pénztárnál tessék fizetni!|Please pay at the cash desk.
lakóhely|n|place of residence|B1|Hol van az állandó lakóhelye?|Where is your permanent residence?
sorszám|n|queue number; serial number|B1|Húzzon sorszámot!|Take a number.
végzettség|n|qualification; level of education|B1|Mi a legmagasabb iskolai végzettsége?|What is your highest educational qualification?
derül|v|to clear up (of the sky); to be amused {valamin}; to come to light (fény derül rá) {valamire}|B2|Nyugat felől már derül az ég.|The sky is already clearing up from the west.
banda|n|gang; [informal] band (of musicians)|B1|A rendőrség elfogta a banda vezetőjét.|The police caught the leader of the gang.
elkerülhetetlen|adj|unavoidable; inevitable|B2|A műtét sajnos elkerülhetetlen.|Unfortunately the operation is unavoidable.
megfőz|v|to cook (until done); to boil (food)|A2|Megfőztem az ebédet.|I've cooked lunch.
hálószoba|n|bedroom|A1|A házban három hálószoba van.|There are three bedrooms in the house.
sátor|n|tent|A2|A tó partján állítottuk fel a sátrat.|We put up the tent on the shore of the lake.
munkás|n|worker; labourer; laborer|A2|A munkások az utat javítják.|The workers are repairing the road.
gyűlöl|v|to hate; to loathe|B1|Gyűlölöm a hazugságot.|I hate lies.
megmos|v|to wash (clean)|A2|Mosd meg az almát!|Wash the apple.
edző|n|coach; trainer|B1|Az edző elégedett volt a csapattal.|The coach was satisfied with the team.
alatti|adj|under (before a noun); during (before a noun)|B1|A hat év alatti gyerekek ingyen utaznak.|Children under six travel free.
mialatt|conj|while|B2|Mialatt főztem, ő megterített.|While I was cooking, he laid the table.
fogyasztás|n|consumption|B2|Ennek az autónak alacsony a fogyasztása.|This car has low fuel consumption.
átkozott|adj|cursed; [informal] damned|B2|Hol van az az átkozott kulcs?|Where is that cursed key?
alma|n|apple|A1|Mennyibe kerül egy kiló alma?|How much is a kilo of apples?
nélküle|pron|without him; without her; without it|B1|Nélküle nem indulunk el.|We won't set off without him.
randizik|v|[informal] to date {valakivel}; [informal] to go on a date {valakivel}|B1|Egy kedves fiúval randizom.|I am dating a nice boy.
beszáll|v|to get in (a vehicle) {valamibe}; to board {valamibe}; [informal] to join in {valamibe}|A2|Szállj be az autóba!|Get in the car.
kilencedik|num|ninth|A2|A fiam kilencedik osztályba jár.|My son is in the ninth grade.
nektek|pron|to you (several people, informal); for you (several people, informal)|A1|Hoztam nektek egy kis süteményt.|I have brought you some cake.
aznap|adv|that day; the same day|B1|Aznap nem mentem dolgozni.|I did not go to work that day.
lázadás|n|rebellion; revolt; mutiny|B2|A király leverte a lázadást.|The king put down the rebellion.
irat|n|document; paper|A2|Hiányzik még egy irat.|One document is still missing.
kocsma|n|pub; bar|A2|A faluban két kocsma van.|There are two pubs in the village.
krumpli|n|potato (the everyday word)|A1|Megpucolod a krumplit?|Will you peel the potatoes?
gyanúsít|v|to suspect (someone) {valakit, valamivel}|B2|Lopással gyanúsítják a férfit.|The man is suspected of theft.
szörny|n|monster|B1|Nincs szörny az ágy alatt.|There is no monster under the bed.
tömeg|n|crowd; mass|B1|Nagy tömeg volt a metrón.|There was a big crowd on the metro.
kikerül|v|to go round {valamit}; to avoid {valakit/valamit}; to get out {valahonnan}|B1|A sofőr kikerülte a gödröt.|The driver went round the pothole.
elutazik|v|to go away (on a trip) {valahova}; to leave (on a journey) {valahonnan}|A2|Két hétre elutazunk.|We're going away for two weeks.
növény|n|plant|A2|Öntözd meg a növényeket!|Water the plants!
rózsaszín|adj|pink|A1|A kislány rózsaszín ruhát visel.|The little girl is wearing a pink dress.
egyenlő|adj|equal {valakivel/valamivel}|B1|A törvény előtt mindenki egyenlő.|Everyone is equal before the law.
recept|n|recipe; prescription|A2|Ez a nagymamám receptje.|This is my grandmother's recipe.
tizedik|num|tenth|A2|Ma van a lányom tizedik születésnapja.|Today is my daughter's tenth birthday.
fenntart|v|to maintain; to reserve {valakinek, valamit}|B2|Drága fenntartani egy ekkora házat.|It is expensive to maintain a house this big.
kivisz|v|to take out {valamit, valahova}; to carry out (of a place); to take abroad|A2|Kiviszem a szemetet.|I'll take out the rubbish.
agresszív|adj|aggressive|B1|A kutyánk nem agresszív.|Our dog is not aggressive.
nehézség|n|difficulty|B1|Eleinte sok nehézségünk volt.|At first we had many difficulties.
napló|n|diary; journal; class register|B1|Gyerekkorom óta naplót írok.|I have kept a diary since my childhood.
valóság|n|reality|B1|Az álomból valóság lett.|The dream became reality.
hűtő|n|fridge; refrigerator; radiator (of a car)|A1|Tedd a tejet a hűtőbe!|Put the milk in the fridge!
eltéved|v|to get lost; to lose one's way|A2|Eltévedtünk az erdőben.|We got lost in the forest.
pasas|n|[informal] bloke; [informal] guy|B2|Egy furcsa pasas keresett.|A strange bloke was looking for you.
vallásos|adj|religious|B1|Vallásos családban nőttem fel.|I grew up in a religious family.
megismétel|v|to repeat; to say again|A1|Megismételné a kérdést?|Would you repeat the question?
elit|n|elite|B2|A politikai elit nem hallgat az emberekre.|The political elite does not listen to the people.
beavatkozás|n|intervention; interference; procedure (medical)|B2|Gyors orvosi beavatkozásra volt szükség.|Quick medical intervention was needed.
próba|n|test; rehearsal; try; fitting (of clothes)|B1|Ez csak egy próba volt.|This was only a test.
ellenez|v|to oppose {valamit}; to be against {valamit}|B2|A szüleim ellenezték a házasságot.|My parents opposed the marriage.
meglepődik|v|to be surprised {valamin}; to be taken aback {valamin}|B1|Meglepődtem a híren.|I was surprised at the news.
ázsiai|adj|Asian|B1|Japán ázsiai ország.|Japan is an Asian country.
gyertya|n|candle; spark plug|A2|Gyújtsunk gyertyát!|Let's light a candle!
szemben|adv|opposite; across the way; as opposed to (with -val); towards (in attitude, with -val)|A2|A nővérem itt lakik szemben.|My elder sister lives just across the way.
szerel|v|to fit {valamit, valahova}; to mend; to assemble; to repair|B1|Polcot szerelek a falra.|I'm fitting a shelf to the wall.
gyűlik|v|to gather; to pile up|B2|Gyűlnek a felhők az égen.|Clouds are gathering in the sky.
külső|adj|outer; external; outside|B1|A ház külső falát újrafestették.|The outer wall of the house has been repainted.
rózsa|n|rose|A2|Kaptam egy szál vörös rózsát.|I was given a red rose.
beleért|v|to include (beleértve: including); to count in|B2|Öten vagyunk, beleértve a gyerekeket is.|There are five of us, including the children.
szülinap|n|[informal] birthday|A2|Mikor van a szülinapod?|When is your birthday?
von|v|[formal] to draw (pull); [formal] to pull; to call into (doubt, kétségbe von); to shrug (vállat von)|B2|Magához vonta a síró gyereket.|She drew the crying child to her.
nyilván|adv|obviously; presumably|B1|Nyilván elfelejtette a találkozót.|He has obviously forgotten the meeting.
előírás|n|regulation; rule; requirement|B2|Be kell tartani az előírásokat.|The regulations must be followed.
zsidó|adj|Jewish|B1|Budapesten nagy zsidó közösség él.|There is a large Jewish community in Budapest.
szezon|n|season (in sport or tourism)|B1|A Balatonon júniusban kezdődik a szezon.|The season starts in June at Lake Balaton.
elemzés|n|analysis|B2|Részletes elemzés készült az adatokról.|A detailed analysis of the data was made.
iszlám|n|Islam|B2|Az iszlám világvallás.|Islam is a world religion.
iszlám|adj|Islamic|B2|Érdekel az iszlám művészet.|I am interested in Islamic art.
szentel|v|to devote {valakinek/valaminek, valamit}; to consecrate; to ordain {valakit, valamivé}|B2|Az életét a zenének szentelte.|She devoted her life to music.
gazda|n|farmer; owner; master (of an animal)|B1|A gazda korán reggel eteti az állatokat.|The farmer feeds the animals early in the morning.
nyúlik|v|to stretch; to extend|B2|Ez az anyag jól nyúlik.|This fabric stretches well.
drámai|adj|dramatic|B2|Drámai változás történt.|There has been a dramatic change.
ittas|adj|[formal] under the influence of alcohol; [formal] drunk|B2|Az ittas sofőrt megállította a rendőr.|The police officer stopped the drunk driver.
keresett|adj|sought after; wanted; in demand|B2|Ez a legkeresettebb termékünk.|This is our most sought-after product.
tett|n|deed; act; action|B2|Ez bátor tett volt.|That was a brave deed.
megvan|v|to have been found; to be ready; to get along {valakivel}; to exist (still be there); to have (with -nek for who has it); to manage without {valaki nélkül/valami nélkül}|A2|Megvan a kulcs!|I've found the key!
trükk|n|trick|B1|Mutatok egy egyszerű trükköt.|I will show you a simple trick.
elköltözik|v|to move away {valahonnan/valahova}; to move house|A2|A szomszédaink elköltöztek.|Our neighbours have moved away.
ölel|v|to hug; to embrace|B1|Szeretettel ölellek.|I send you a loving hug.
pakol|v|to pack {valamit, valahova}; to load {valamit, valahova}; to tidy things away|A2|A bőröndbe pakolom a ruhákat.|I'm packing the clothes into the suitcase.
holland|adj|Dutch|A2|Szeretem a holland sajtot.|I like Dutch cheese.
dátum|n|date (in the calendar)|A1|Írja ide a mai dátumot!|Write today's date here.
bekövetkezik|v|to occur; to come about; to happen|B2|Bekövetkezett, amitől féltünk.|What we feared has come about.
étvágy|n|appetite|A1|Jó étvágyat!|Enjoy your meal!
végig|adv|all the way; throughout; all along; to the end|A2|Végig álltam a buszon.|I stood all the way on the bus.
modern|adj|modern|A2|Modern lakásban élnek.|They live in a modern flat.
jobboldali|adj|right-wing|B2|Egy jobboldali párt nyerte a választást.|A right-wing party won the election.
megfordul|v|to turn round; to turn around; to visit (now and then) {valahol}|B1|Az utca végén megfordultunk.|We turned round at the end of the street.
többen|num|several people; more people|B1|Többen is kérdezték ezt.|Several people have asked this.
bűn|n|sin; crime|B1|A hazugság bűn.|Lying is a sin.
iker|n|twin|B1|A nővéremnek ikrei születtek.|My elder sister has had twins.
aláírás|n|signature; signing|A2|Ez az ön aláírása?|Is this your signature?
szabadlábra|adv|to freedom (szabadlábra helyez: to release from custody)|B2|A gyanúsítottat szabadlábra helyezték.|The suspect was released.
paradicsom|n|tomato|A1|A lecsóba paradicsom is kell.|Lecsó needs tomatoes too.
sajtótájékoztató|n|press conference|B2|A miniszter sajtótájékoztatót tartott.|The minister held a press conference.
túlzás|n|exaggeration|B1|Ez azért túlzás!|Now that is an exaggeration!
párizsi|n|bologna sausage; baloney (the sausage); Parisian (also as an adjective)|B1|Tíz deka párizsit kérek.|A hundred grams of bologna sausage, please.
felesleges|adj|unnecessary; superfluous; pointless; spare|B1|Ne vegyél felesleges dolgokat!|Don't buy unnecessary things.
táplál|v|to nourish; to feed {valakit, valamivel}; to harbour (a feeling)|B2|Ez a krém táplálja a bőrt.|This cream nourishes the skin.
kirúg|v|[informal] to sack {valakit, valahonnan}; [informal] to fire (from a job) {valakit, valahonnan}; to kick out|B1|Kirúgták a munkahelyéről.|He was sacked from his job.
rólad|pron|about you (one person, informal)|A2|Sokat hallottam rólad.|I have heard a lot about you.
felöltözik|v|to get dressed; to put one's clothes on|A2|Öltözz fel, indulunk!|Get dressed, we're leaving!
szabadlábon|adv|at large; at liberty (not in custody)|B2|A rabló még szabadlábon van.|The robber is still at large.
újdonság|n|novelty; something new|B1|Ez nekem is újdonság.|This is something new to me too.
megelőző|adj|preceding; previous; preventive|B2|A vizsgát megelőző héten sokat tanultam.|I studied a lot in the week preceding the exam.
megismerkedik|v|to get acquainted {valakivel/valamivel}; to meet (for the first time) {valakivel}; to get to know {valakivel/valamivel}|A2|Megismerkedtem az új szomszéddal.|I met the new neighbour.
vékony|adj|thin; slim|A2|Egy vékony szeletet kérek.|A thin slice, please.
szőnyeg|n|carpet; rug; mat|A2|A kutya a szőnyegen fekszik.|The dog is lying on the carpet.
útlevél|n|passport|A1|Jövőre lejár az útlevelem.|My passport expires next year.
kimutat|v|to show; to demonstrate; to detect|B2|A vizsgálat nem mutatott ki semmit.|The examination did not show anything.
magánélet|n|private life; privacy|B1|Nem szeretek a magánéletemről beszélni.|I don't like talking about my private life.
szakács|n|cook; chef|A2|A fiam szakácsnak tanul.|My son is training to be a chef.
feltűnő|adj|conspicuous; striking; showy|B2|Feltűnő piros kalapot viselt.|She wore a conspicuous red hat.
páros|adj|even (of a number); paired|B1|A négy páros szám.|Four is an even number.
megér|v|to be worth {valamit}; to live to see {valamit}|B1|Ez a kabát megéri az árát.|This coat is worth its price.
kisváros|n|small town|A2|Egy csendes kisvárosban lakunk.|We live in a quiet small town.
sugárút|n|avenue|B1|A sugárút mindkét oldalán fák állnak.|There are trees on both sides of the avenue.
visszavisz|v|to take back {valamit, valahova}; to return (something) {valamit, valahova}|A2|Visszaviszem a könyvet a könyvtárba.|I'm taking the book back to the library.
pszichológus|n|psychologist|B1|Hetente egyszer pszichológushoz járok.|I see a psychologist once a week.
alku|n|bargain (an agreement); deal; bargaining|B2|Alkut kötöttünk az eladóval.|We struck a bargain with the seller.
kockáztat|v|to risk|B2|Az életét kockáztatta értünk.|He risked his life for us.
csodálkozik|v|to be surprised {valakin/valamin}; to wonder (be amazed) {valakin/valamin}|B1|Nem csodálkozom ezen.|I'm not surprised at this.
abból|pron|out of that; from that; of that|A2|Abból a kenyérből kérek egyet.|I would like one of those loaves.
karrier|n|career|B1|Neki fontosabb a család, mint a karrier.|Family is more important to her than a career.
hmm|interj|hmm|A2|Hmm, ezen még gondolkodom.|Hmm, I will think about it.
előrelépés|n|progress; step forward; promotion (at work)|B2|Ez nagy előrelépés a tavalyi évhez képest.|This is great progress compared with last year.
kérelmez|v|to apply for (officially)|B2|A magyar állampolgárságot kérelmezem.|I am applying for Hungarian citizenship.
bosszú|n|revenge; vengeance|B2|Bosszút állt az ellenségein.|He took revenge on his enemies.
csal|v|to cheat {valamiben/valamin}; to lure {valakit, valahova}; to be unfaithful to {valakit}|B1|Aki csal a vizsgán, megbukik.|Anyone who cheats in the exam fails.
szerető|n|lover; mistress|B2|Kiderült, hogy szeretője van.|It turned out that he has a lover.
honosít|v|to naturalise; to have (a diploma) recognised; to naturalize|B2|Az apámat tavaly honosították.|My father was naturalised last year.
telefonszám|n|telephone number; phone number|A1|Mi a telefonszámod?|What is your phone number?
szívesség|n|favour; favor|B1|Kérhetek egy szívességet?|May I ask a favour?
közben|adv|meanwhile; in the meantime; while doing so|A2|Én főzök, te közben teríts meg!|I will cook; meanwhile, you lay the table.
megszabadul|v|to get rid of {valakitől/valamitől}; to break free {valahonnan}|B1|Végre megszabadultam a régi bútoroktól.|I have finally got rid of the old furniture.
őrizet|n|custody; guard (keeping watch)|B2|A rendőrség őrizetbe vette a férfit.|The police took the man into custody.
bajor|adj|Bavarian|B2|München a bajor főváros.|Munich is the Bavarian capital.
mintsem|conj|rather than|B2|Inkább gyalog megyek, mintsem hogy várjak.|I will walk rather than wait.
boldogság|n|happiness|A2|Sok boldogságot kívánok!|I wish you much happiness!
rivális|n|rival|B2|Legyőzte a legnagyobb riválisát.|She beat her biggest rival.
lény|n|being; creature|B2|Az ember társas lény.|Humans are social beings.
sereg|n|army; host (a great many); crowd|B2|A király nagy sereget gyűjtött.|The king gathered a large army.
bűnöző|n|criminal|B1|A veszélyes bűnöző megszökött.|The dangerous criminal has escaped.
unokatestvér|n|cousin|A2|Az unokatestvérem Debrecenben lakik.|My cousin lives in Debrecen.
megsérül|v|to get injured; to get damaged; to get hurt|B1|Két ember megsérült a balesetben.|Two people were injured in the accident.
emlékezik|v|to remember {valakire/valamire}; to recollect {valakire/valamire}; to commemorate {valakire/valamire}|B1|Ma az áldozatokra emlékezünk.|Today we remember the victims.
vak|adj|blind|B1|A vak férfit kutya vezeti.|The blind man is led by a dog.
literes|adj|…-litre; …-liter|B1|A tejet literes dobozban árulják.|Milk is sold in one-litre cartons.
tartós|adj|lasting; durable; long-life (of food)|B2|Tartós békét szeretnénk.|We would like a lasting peace.
seriff|n|sheriff|B2|A filmben a seriff elfogja a rablót.|In the film the sheriff catches the robber.
ragyog|v|to shine; to sparkle; to beam (with joy) {valamitől}|B1|Ragyognak a csillagok.|The stars are shining.
megjelenés|n|appearance; publication; attendance|B2|Az ápolt megjelenés fontos az interjún.|A neat appearance is important at the interview.
értékes|adj|valuable; precious|B1|Ez a gyűrű nagyon értékes.|This ring is very valuable.
tengeri|adj|sea (before a noun); marine; maritime|B1|Szereted a tengeri halat?|Do you like sea fish?
zuhanás|n|fall (from a height); plunge|B2|A pilóta túlélte a zuhanást.|The pilot survived the fall.
oroszlán|n|lion|A2|Az állatkertben láttunk egy oroszlánt.|We saw a lion at the zoo.
félév|n|half-year; term; semester|B1|Az első félévben nőttek az árak.|Prices rose in the first half-year.
kivizsgálás|n|investigation; medical examination; check-up|B2|Az ügy kivizsgálása még tart.|The investigation of the case is still going on.
teli|adj|full|B1|Ne beszélj teli szájjal!|Don't talk with your mouth full!
látványos|adj|spectacular|B2|Látványos tűzijáték volt a Duna felett.|There were spectacular fireworks over the Danube.
hírnév|n|fame; reputation|B2|Ez a regény hozta meg neki a hírnevet.|This novel brought him fame.
jelszó|n|password; slogan|A2|Elfelejtettem a jelszavamat.|I have forgotten my password.
felszerel|v|to equip {valamit, valamivel}; to install {valamit, valahova}; to mount {valamit, valahova}|B2|A konyhát új gépekkel szerelték fel.|The kitchen was equipped with new appliances.
kérvény|n|written application; petition|B2|Kérvényt írtam az igazgatónak.|I wrote an application to the director.
viszontlátásra|interj|goodbye|A1|Köszönöm a segítséget, viszontlátásra!|Thank you for your help, goodbye!
elektromos|adj|electric; electrical|B1|Elektromos autót szeretnék venni.|I would like to buy an electric car.
növekvő|adj|growing; increasing; ascending (order)|B2|A növekvő árak mindenkit érintenek.|Growing prices affect everyone.
nappali|n|living room; sitting room|A1|A vendégek a nappaliban ülnek.|The guests are sitting in the living room.
mindennap|adv|every day|A1|Mindennap gyakorolok.|I practise every day.
parkol|v|to park|A2|A ház mögött parkolok.|I park behind the house.
szavazó|n|voter|B2|A szavazók fele otthon maradt.|Half of the voters stayed at home.
elkötelez|v|to commit (elkötelezi magát: to commit oneself) {valami mellett/valamire}; to oblige|B2|Elkötelezte magát a béke mellett.|He committed himself to peace.
kritika|n|criticism; review|B1|Nehezen viseli a kritikát.|He finds criticism hard to take.
választó|n|voter; elector|B2|A képviselő találkozott a választóival.|The member of parliament met her voters.
kormányfő|n|head of government; prime minister|B2|A kormányfő Brüsszelbe utazott.|The head of government travelled to Brussels.
szorongás|n|anxiety|B2|A sport csökkenti a szorongást.|Sport reduces anxiety.
hercegnő|n|princess; duchess|B1|A kislány hercegnőnek öltözött.|The little girl dressed up as a princess.
egységes|adj|uniform; unified; united|B2|Egységes szabályokra van szükség.|Uniform rules are needed.
hívő|n|believer|B2|A hívők a templomban imádkoznak.|The believers are praying in the church.
szalad|v|to run {valahova}; to hurry along|A2|A kutya a labda után szalad.|The dog runs after the ball.
esedékes|adj|due|B2|A lakbér elsején esedékes.|The rent is due on the first.
homok|n|sand|A2|A gyerekek a homokban játszanak.|The children are playing in the sand.
föl|prefix|up (the same as fel)|B1|Nézz föl az égre!|Look up at the sky!
sztori|n|[informal] story|B1|Elmesélek egy vicces sztorit.|I will tell you a funny story.
benned|pron|in you (one person, informal)|A2|Bízom benned.|I trust you.
kesztyű|n|glove; pair of gloves|A2|Húzz kesztyűt, hideg van!|Put on gloves, it is cold!
sejt|n|cell (in biology)|B2|A testünk sejtekből áll.|Our body is made up of cells.
tiltakozik|v|to protest {valami ellen/valami miatt}; to object {valami ellen}|B2|A lakók tiltakoznak az építkezés ellen.|The residents are protesting against the building work.
izé|n|[informal] thingy; [informal] whatsit; [informal] er (when lost for a word)|B1|Add ide azt az izét!|Give me that thingy.
helyesen|adv|correctly; rightly|A2|Helyesen írtam a nevét?|Have I spelt your name correctly?
hivatkozik|v|to refer to {valakire/valamire}; to cite {valakire/valamire}|B2|Az ügyvéd egy régi törvényre hivatkozott.|The lawyer referred to an old law.
helyette|pron|instead of him; instead of her; instead of it; instead|B1|Anna beteg, én megyek helyette.|Anna is ill; I am going instead of her.
alkotás|n|work (of art); creation|B2|Ez a festő leghíresebb alkotása.|This is the painter's most famous work.
részleges|adj|partial|B2|Holnap részleges napfogyatkozás lesz.|There will be a partial solar eclipse tomorrow.
vers|n|poem; verse|A2|Megtanultam egy verset.|I have learnt a poem.
mechanizmus|n|mechanism|B2|Az óra mechanizmusa nagyon bonyolult.|The clock's mechanism is very complicated.
betesz|v|to put in {valamit, valahova}; to put on (music or a film)|A2|Betettem a vajat a hűtőbe.|I put the butter in the fridge.
nyereség|n|profit; gain|B2|A cég nyereséggel zárta az évet.|The firm ended the year with a profit.
óvatosság|n|caution; care|B2|Egy kis óvatosság sosem árt.|A little caution never hurts.
kétnyelvű|adj|bilingual|B1|A gyerekeink kétnyelvűek.|Our children are bilingual.
fordítás|n|translation|A2|Hiteles fordításra van szükség.|A certified translation is needed.
szürke|adj|grey; gray; dull|A1|Szürke öltönyt viselt.|He wore a grey suit.
krónikus|adj|chronic|B2|Apámnak krónikus betegsége van.|My father has a chronic illness.
tűzoltó|n|firefighter; fireman; fire brigade (tűzoltók)|A2|A tűzoltók öt perc alatt kiértek.|The firefighters arrived within five minutes.
kezdeményezés|n|initiative|B2|Sokan támogatják a kezdeményezést.|Many people support the initiative.
örvend|v|[formal] to be pleased (örvendek: pleased to meet you) {valaminek}; [formal] to rejoice {valaminek}; [formal] to enjoy (health or popularity) {valaminek}|B1|Örvendek, Kovács Anna vagyok.|Pleased to meet you, I am Anna Kovács.
fogy|v|to lose weight; to dwindle; to run low; to sell (of goods)|B1|Három kilót fogytam.|I've lost three kilos.
bevezetés|n|introduction|B2|A könyv rövid bevezetéssel kezdődik.|The book begins with a short introduction.
újbóli|adj|[formal] repeated; [formal] renewed|B2|Kérem az ügy újbóli vizsgálatát.|I request a renewed examination of the case.
emelkedés|n|rise; increase; ascent|B2|Az árak további emelkedése várható.|A further rise in prices is expected.
bizonyára|adv|surely; no doubt; presumably|B2|Bizonyára elfáradt az úton.|No doubt you are tired from the journey.
saláta|n|salad; lettuce|A1|Csak egy salátát kérek.|I would just like a salad.
völgy|n|valley|B1|A falu egy szép völgyben fekszik.|The village lies in a beautiful valley.
meghalad|v|to exceed; to surpass|B2|A csomag súlya meghaladja a húsz kilót.|The weight of the luggage exceeds twenty kilos.
örököl|v|to inherit {valakitől, valamit}|B1|A házat a nagynénémtől örököltem.|I inherited the house from my aunt.
kidolgoz|v|to work out; to elaborate; to draw up|B2|Részletes tervet dolgoztunk ki.|We worked out a detailed plan.
túlél|v|to survive; to outlive|B1|A nagyapám túlélte a háborút.|My grandfather survived the war.
derít|v|to shed (light on) {valamire}; to cheer (jókedvre derít)|B2|A vizsgálat fényt derített az igazságra.|The inquiry shed light on the truth.
recepciós|n|receptionist|A2|A recepciós odaadta a kulcsot.|The receptionist handed over the key.
nős|adj|married (of a man)|A1|Nős vagyok, két gyermekem van.|I am married and have two children.
jogosult|adj|entitled {valamire}; eligible {valamire}; authorised {valamire/-ni}|B2|A diákok kedvezményre jogosultak.|Students are entitled to a discount.
eredet|n|origin|B2|Mi ennek a szónak az eredete?|What is the origin of this word?
türelmes|adj|patient {valakivel/valakihez}|A2|A tanárom nagyon türelmes.|My teacher is very patient.
tekintve|postp|considering; regarding|B2|A korát tekintve nagyon jól van.|Considering his age, he is very well.
őrület|n|madness|B2|Őrület ilyen időben elindulni.|It is madness to set off in this weather.
hozzájárul|v|to contribute {valamihez}; to consent {valamihez}|B2|Mindenki hozzájárult a sikerhez.|Everyone contributed to the success.
rizs|n|rice|A1|Rizst vagy krumplit kér hozzá?|Would you like rice or potatoes with it?
felidéz|v|to recall; to evoke|B2|Felidéztük a régi szép időket.|We recalled the good old days.
felől|postp|from the direction of; about|B1|A vonat Győr felől érkezik.|The train is arriving from the direction of Győr.
nagypapa|n|grandfather; grandpa; grandad|A1|A nagypapa a kertben dolgozik.|Grandpa is working in the garden.
klassz|adj|[informal] great; [informal] cool|B1|Klassz volt a koncert!|The concert was great!
elemez|v|to analyse; to analyze|B2|Az órán egy verset elemeztünk.|We analysed a poem in class.
áram|n|electric current; power; electricity|A2|Elment az áram.|The power has gone off.
bátorság|n|courage; bravery|B1|Ehhez nagy bátorság kellett.|This took great courage.
elhelyez|v|to place {valamit, valahol}; to accommodate {valakit, valahol}|B2|A csomagokat az ülés felett helyezték el.|They placed the luggage above the seat.
szobor|n|statue; sculpture|A2|Kinek a szobra ez?|Whose statue is this?
gyengül|v|to weaken; to get weaker|B2|Estére gyengül a szél.|The wind will weaken by evening.
kezdeményez|v|to initiate|B2|Ki kezdeményezte a találkozót?|Who initiated the meeting?
akárcsak|conj|just like|B2|Orvos lett, akárcsak az apja.|He became a doctor, just like his father.
népesség|n|population|B2|Az ország népessége csökken.|The country's population is falling.
hétköznap|n|weekday; on weekdays|A2|Hétköznap korán kelek.|I get up early on weekdays.
pisztoly|n|pistol; gun (a handgun)|B1|A rablónál pisztoly volt.|The robber had a pistol.
benzin|n|petrol; gasoline; gas (for a car)|A2|Fogytán van a benzin.|We are running low on petrol.
félreért|v|to misunderstand|B1|Elnézést, félreértettem a kérdést.|Sorry, I misunderstood the question.
nyitott|adj|open; open-minded; open to {valamire}|A2|Nyitott ablaknál alszom.|I sleep with the window open.
szokatlan|adj|unusual; unfamiliar|B1|Szokatlan ez a meleg márciusban.|This warmth is unusual in March.
lejön|v|to come down {valahonnan/valahova}; to come off {valamiről}|A2|Lejössz reggelizni?|Are you coming down for breakfast?
hangosan|adv|loudly; aloud|A2|Olvasd fel hangosan!|Read it out loud!
fejlődik|v|to develop; to make progress; to improve|B1|A város gyorsan fejlődik.|The town is developing fast.
gyanú|n|suspicion|B2|A gyanú a szomszédra terelődött.|Suspicion fell on the neighbour.
köd|n|fog; mist|A2|Sűrű köd volt reggel.|There was thick fog in the morning.
gyalog|adv|on foot|A1|Gyalog járok dolgozni.|I walk to work.
részvétel|n|participation; attendance|B2|A részvétel ingyenes.|Participation is free.
mondat|n|sentence (in grammar)|A1|Ismételje meg a mondatot!|Repeat the sentence.
felébreszt|v|to wake (someone) up|A2|Ébressz fel hétkor!|Wake me up at seven.
tét|n|stake|B2|Most nagy a tét.|The stakes are high now.
udvarias|adj|polite {valakivel/valakihez/valakivel szemben}; courteous|A2|A pincér udvarias volt.|The waiter was polite.
meló|n|[informal] work; [informal] job|B2|Meló után iszunk egy sört?|Shall we have a beer after work?
eskü|n|oath; vow|B1|Az esküt a konzul előtt tettem le.|I took the oath before the consul.
megjavít|v|to repair; to mend; to fix|A2|Meg tudja javítani a biciklimet?|Can you repair my bicycle?
hogyhogy|adv|how come|B1|Hogyhogy még itt vagy?|How come you are still here?
allergiás|adj|allergic {valamire}|A2|Allergiás vagyok a dióra.|I am allergic to walnuts.
meggyógyul|v|to recover {valamiből}; to get well; to heal|A2|Gyógyulj meg hamar!|Get well soon.
lila|adj|purple; violet|A1|Vettem egy lila pulóvert.|I bought a purple jumper.
rák|n|cancer; crab; crayfish; shrimp|B1|A dohányzás rákot okozhat.|Smoking can cause cancer.
egér|n|mouse|A2|A macska egeret fogott.|The cat has caught a mouse.
súly|n|weight|A2|Mennyi a csomag súlya?|What is the weight of the parcel?
mennyiség|n|quantity; amount|B1|A minőség fontosabb, mint a mennyiség.|Quality is more important than quantity.
otthagy|v|to leave behind; to walk out on; to quit (a job)|B1|Otthagytam az esernyőmet a buszon.|I left my umbrella behind on the bus.
lusta|adj|lazy|A2|Ma lusta vagyok főzni.|I am too lazy to cook today.
kegyelem|n|mercy; pardon; grace|B2|A rab kegyelemért könyörgött.|The prisoner begged for mercy.
órás|adj|… hours long|B1|Huszonnégy órás jegyet kérek.|I would like a twenty-four-hour ticket.
só|n|salt|A1|Ideadnád a sót?|Would you pass the salt?
úristen|interj|oh my God; good heavens|B1|Úristen, már nyolc óra van!|Oh my God, it is already eight o'clock!
posta|n|post office; post (letters); mail|A1|Feladom a levelet a postán.|I will send the letter at the post office.
hármas|adj|number three; triple|A2|A hármas metróval megyek.|I am taking the number three metro.
igazságügyi|adj|judicial; of justice; forensic|B2|Igazságügyi reformra készül a kormány.|The government is preparing a judicial reform.
old|v|to dissolve; to loosen; to solve (usually megold); to ease (tension)|B2|A víz oldja a sót.|Water dissolves salt.
évszázad|n|century|B1|A család évszázadok óta itt él.|The family has lived here for centuries.
napi|adj|daily; a day (per day)|A2|Mi a napi menü?|What is the daily menu?
tárgy|n|object; subject (a topic or school subject)|B1|Mi ez a furcsa tárgy az asztalon?|What is this strange object on the table?
kard|n|sword; sabre; saber|B1|A huszár kardot viselt.|The hussar wore a sword.
balhé|n|[informal] row (a quarrel); [informal] trouble|B2|Nagy balhé volt tegnap a kocsmában.|There was a big row in the pub yesterday.
média|n|the media; media|B1|A média sokat foglalkozott az üggyel.|The media gave the case a lot of coverage.
dug|v|to stick (put) {valamit, valahova}; to tuck {valamit, valahova}; to hide {valamit, valahova}; [vulgar] to screw (have sex)|B1|Zsebre dugta a kezét.|He stuck his hands in his pockets.
kiegészít|v|to complete {valamit, valamivel}; to supplement {valamit, valamivel}|B1|Egészítse ki a mondatot a hiányzó szóval!|Complete the sentence with the missing word.
áfa|n|VAT; value added tax|B1|Az ár tartalmazza az áfát.|The price includes VAT.
érvényesség|n|validity|B2|Lejárt a kártyám érvényessége.|My card's validity has expired.
fülhallgató|n|earphones; headphones; earbuds|B1|Fülhallgatóval hallgatok zenét.|I listen to music with earphones.
ismertet|v|to outline {valakivel, valamit}; to make known {valakivel, valamit}; to review (a book)|B2|Az igazgató ismertette a terveket.|The director outlined the plans.
ifjúság|n|youth; young people|B2|A mai ifjúság sokat utazik.|Today's youth travel a lot.
szenvedély|n|passion; addiction|B2|A főzés a szenvedélyem.|Cooking is my passion.
tagállam|n|member state|B2|Magyarország az Európai Unió tagállama.|Hungary is a member state of the European Union.
lekésik|v|to miss (a train or bus) {valamit/valamiről}|A2|Lekéstük a vonatot.|We missed the train.
ifjú|adj|[formal] young; junior (before a name); newly married (ifjú pár)|B2|Az ifjú költő hamar híres lett.|The young poet soon became famous.
tészta|n|pasta; dough; pastry; noodles|A1|Kifőztem a tésztát.|I have cooked the pasta.
kitesz|v|to put out {valamit, valahova}; to expose {valakit, valaminek}; to amount to; to drop off (a passenger)|B1|Kitettem a virágokat az erkélyre.|I put the flowers out on the balcony.
szomjas|adj|thirsty|A1|Igyál, ha szomjas vagy!|Have a drink if you are thirsty!
kötelező|adj|compulsory; mandatory; obligatory|B1|A személyes megjelenés kötelező.|Attending in person is compulsory.
bámul|v|to stare {valakit/valamit/valakire/valamire}; to gaze {valahova}|B1|Miért bámulsz rám?|Why are you staring at me?
labor|n|lab; laboratory|B1|A vért elküldték a laborba.|The blood was sent to the lab.
óvatosan|adv|carefully; cautiously|A2|Vezess óvatosan!|Drive carefully!
séta|n|walk; stroll|A2|Tettünk egy sétát a parton.|We took a walk along the shore.
bejut|v|to get in {valahova}; to qualify (for a round) {valamibe}|B1|Kulcs nélkül nem jutunk be a lakásba.|We can't get into the flat without a key.
gyanúsított|n|suspect|B2|A gyanúsított mindent tagad.|The suspect denies everything.
minthogy|conj|[formal] since (because); [formal] seeing that|B2|Minthogy senki sem jött, az ülés elmaradt.|Since no one came, the meeting was cancelled.
halálos|adj|deadly; fatal; lethal|B1|Ez a gomba halálos méreg.|This mushroom is a deadly poison.
stressz|n|stress|B1|Sok a stressz a munkahelyemen.|There is a lot of stress at my workplace.
pók|n|spider|A2|Félek a pókoktól.|I am afraid of spiders.
mocskos|adj|filthy; dirty|B1|Vedd le a mocskos cipődet!|Take off your filthy shoes!
legmagasabb|adj|highest; tallest|A2|Ez a város legmagasabb épülete.|This is the tallest building in the town.
szégyen|n|shame; disgrace|B1|Nem szégyen segítséget kérni.|There is no shame in asking for help.
reptér|n|[informal] airport|A2|Taxival megyünk a reptérre.|We are going to the airport by taxi.
foci|n|football; soccer|A1|Szereted a focit?|Do you like football?
angyal|n|angel|B1|Egy angyal van a karácsonyfa tetején.|There is an angel on top of the Christmas tree.
démon|n|demon|B2|A mesében egy gonosz démon őrzi a kincset.|In the tale an evil demon guards the treasure.
azonnali|adj|immediate; instant|B2|Azonnali segítségre van szükség.|Immediate help is needed.
hat|v|to have an effect {valakire/valamire}; to work (of medicine); to come across as {valaminek}|B1|A kávé nem hat rám.|Coffee has no effect on me.
had|n|[dated] army; host (a great many); war (hadat üzen: to declare war)|B2|A török hadak elfoglalták Budát.|The Turkish armies captured Buda.
titkol|v|to keep secret {valaki elől/valaki előtt}; to hide (a fact) {valaki elől/valaki előtt}|B2|Valamit titkol előlem.|She is keeping something secret from me.
eladó|n|shop assistant; seller; sales clerk|A1|Az eladó segített választani.|The shop assistant helped me choose.
borzasztó|adj|awful; terrible; awfully|B1|Borzasztó idő van ma.|The weather is awful today.
pincér|n|waiter|A1|A pincér hozza a számlát.|The waiter is bringing the bill.
mindenféle|pron|all kinds of; all sorts of|A2|A piacon mindenféle gyümölcs kapható.|All kinds of fruit are available at the market.
szándékos|adj|deliberate; intentional|B2|Bocsánat, nem volt szándékos.|Sorry, it was not deliberate.
évi|adj|annual; yearly; of the year (after a year's number)|B2|Az évi díj tízezer forint.|The annual fee is ten thousand forints.
nagyi|n|[informal] granny; [informal] grandma|A2|A nagyi palacsintát süt.|Granny is making pancakes.
kód|n|code|A2|Írja be a kódot!|Enter the code.
óvadék|n|bail; security deposit|B2|Óvadék ellenében elengedték.|He was released on bail.
`;
