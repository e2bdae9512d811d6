export default `
van|v|to be; to exist; to have (with a possessive ending)||A kulcs az asztalon van.|The key is on the table.
megy|v|to go||Holnap Budapestre megyek.|I'm going to Budapest tomorrow.
jön|v|to come||Honnan jön ez a vonat?|Where does this train come from?
tud|v|to know (a fact); to be able to||Nem tudom a címét.|I don't know his address.
akar|v|to want||Jól akarok beszélni magyarul.|I want to speak Hungarian well.
szeret|v|to love; to like||Szeretem a magyar ételeket.|I like Hungarian food.
lát|v|to see||Az ablakból látom a Dunát.|I can see the Danube from the window.
olvas|v|to read||Egy érdekes könyvet olvasok.|I'm reading an interesting book.
ír|v|to write||Levelet írok a nagymamámnak.|I'm writing a letter to my grandmother.
beszél|v|to speak; to talk||Ön beszél angolul?|Do you speak English?
mond|v|to say; to tell||Mit mondott az orvos?|What did the doctor say?
csinál|v|to do; to make||Mit csinálsz a hétvégén?|What are you doing at the weekend?
kér|v|to ask for; to request||Egy pohár vizet kérek.|I'd like a glass of water.
ad|v|to give||Adok neked egy almát.|I'll give you an apple.
néz|v|to look at; to watch||Este filmet nézünk.|We're watching a film this evening.
lakik|v|to live (somewhere); to reside||A szüleim Szegeden laknak.|My parents live in Szeged.
dolgozik|v|to work||Egy kórházban dolgozom.|I work in a hospital.
tanul|v|to learn; to study||Az egyetemen jogot tanulok.|I study law at university.
eszik|v|to eat||Délben levest eszünk.|We eat soup at midday.
iszik|v|to drink||Reggel mindig kávét iszom.|I always drink coffee in the morning.
ért|v|to understand||Nem értem a kérdést.|I don't understand the question.
vár|v|to wait; to expect||A buszra várunk.|We're waiting for the bus.
él|v|to live; to be alive||A nővérem Kanadában él.|My elder sister lives in Canada.
lesz|v|to become; to be (in the future)||A fiam orvos lesz.|My son is going to be a doctor.
vesz|v|to buy; to take||Kenyeret és tejet veszek.|I'm buying bread and milk.
tesz|v|to put; to do||Hová tetted a kulcsot?|Where did you put the key?
hoz|v|to bring||Hozok még egy széket.|I'll bring another chair.
visz|v|to take (somewhere); to carry||Reggel iskolába viszem a gyerekeket.|I take the children to school in the morning.
keres|v|to look for; to earn||A postát keresem.|I'm looking for the post office.
kap|v|to get; to receive||Levelet kaptam a konzulátustól.|I got a letter from the consulate.
hív|v|to call; to invite||Annának hívnak.|My name is Anna.
ismer|v|to know (a person or place)||Ismered a bátyámat?|Do you know my elder brother?
segít|v|to help||Segítek anyámnak a konyhában.|I help my mother in the kitchen.
főz|v|to cook||Vasárnap gulyást főzünk.|On Sunday we're cooking goulash.
játszik|v|to play||A gyerekek a kertben játszanak.|The children are playing in the garden.
alszik|v|to sleep||Jól aludtál?|Did you sleep well?
ül|v|to sit||Az ablak mellett ülünk.|We're sitting by the window.
áll|v|to stand; to consist of||A ház előtt egy autó áll.|A car is standing in front of the house.
kérdez|v|to ask (a question)||Kérdezhetek valamit?|May I ask something?
válaszol|v|to answer; to reply||Kérem, válaszoljon a kérdésre!|Please answer the question.
köszön|v|to thank (someone for something); to say hello||Köszönöm a segítséget.|Thank you for the help.
fizet|v|to pay||Kártyával fizetek.|I'll pay by card.
utazik|v|to travel||Vonattal utazunk Pécsre.|We're travelling to Pécs by train.
születik|v|to be born||A nagyapám Kolozsváron született.|My grandfather was born in Kolozsvár (Cluj).
talál|v|to find||Nem találom a szemüvegemet.|I can't find my glasses.
gondol|v|to think||Sokat gondolok rád.|I think of you a lot.
hisz|v|to believe; to think||Azt hiszem, igazad van.|I think you're right.
hall|v|to hear||Nem hallom jól, amit mond.|I can't hear properly what you're saying.
hallgat|v|to listen to; to keep silent||Főzés közben zenét hallgatok.|I listen to music while cooking.
érez|v|to feel||Jól érzem magam.|I feel well.
jár|v|to go (regularly); to walk; to have been to (in the past tense)||A lányom már iskolába jár.|My daughter already goes to school.
marad|v|to stay; to remain||Ma este otthon maradunk.|We're staying at home tonight.
kezd|v|to begin (something); to start||Nyolckor kezdem a munkát.|I start work at eight.
indul|v|to set off; to depart||Mikor indul a vonat?|When does the train leave?
érkezik|v|to arrive||A vendégek hatkor érkeznek.|The guests arrive at six.
találkozik|v|to meet||Holnap találkozom a barátommal.|I'm meeting my friend tomorrow.
vásárol|v|to shop; to buy||Szombaton a piacon vásárolunk.|On Saturday we shop at the market.
mos|v|to wash||Evés előtt kezet mosunk.|We wash our hands before eating.
süt|v|to bake; to fry; to shine (of the sun)||A nagymamám almás pitét süt.|My grandmother is baking an apple pie.
nyit|v|to open||A bolt hétkor nyit.|The shop opens at seven.
zár|v|to close; to lock||Hánykor zár a posta?|What time does the post office close?
küld|v|to send||Csomagot küldök a szüleimnek.|I'm sending my parents a parcel.
mutat|v|to show||Mutatok neked egy fényképet.|I'll show you a photograph.
tanít|v|to teach||Az édesanyám történelmet tanít.|My mother teaches history.
használ|v|to use||Mindennap használom a szótárt.|I use the dictionary every day.
vezet|v|to drive; to lead||Apám óvatosan vezet.|My father drives carefully.
sétál|v|to go for a walk; to stroll||Ebéd után a parkban sétálunk.|After lunch we stroll in the park.
fut|v|to run||Reggelente öt kilométert futok.|I run five kilometres every morning.
úszik|v|to swim||Nyáron sokat úszunk a Balatonban.|In summer we swim a lot in Lake Balaton.
pihen|v|to rest||Vasárnap egész nap pihenek.|On Sunday I rest all day.
örül|v|to be glad||Nagyon örülök az ajándéknak.|I'm very pleased with the present.
tetszik|v|to please; to appeal to; to be liked||Tetszik nekem ez a város.|I like this town.
kell|v|to be necessary; to be needed; to have to||Holnap dolgoznom kell.|I have to work tomorrow.
választ|v|to choose; to elect||Melyik süteményt választod?|Which cake will you choose?
tart|v|to hold; to keep; to last; to consider||Az út másfél óráig tart.|The journey takes an hour and a half.
hagy|v|to leave (behind); to let||Otthon hagytam a telefonomat.|I left my phone at home.
próbál|v|to try; to rehearse||Próbálok lassan beszélni.|I'm trying to speak slowly.
énekel|v|to sing||A gyerekek népdalokat énekelnek.|The children are singing folk songs.
táncol|v|to dance||Egész este táncoltunk.|We danced all evening.
reggelizik|v|to have breakfast||Hétkor reggelizünk.|We have breakfast at seven.
ebédel|v|to have lunch||Ma étteremben ebédelünk.|We're having lunch in a restaurant today.
vacsorázik|v|to have dinner||A család együtt vacsorázik.|The family has dinner together.
takarít|v|to clean; to tidy up||Szombat délelőtt takarítok.|I do the cleaning on Saturday morning.
siet|v|to hurry||Hová sietsz?|Where are you hurrying to?
fél|v|to be afraid||A húgom fél a kutyáktól.|My younger sister is afraid of dogs.
emlékszik|v|to remember||Jól emlékszem a nagyapámra.|I remember my grandfather well.
költözik|v|to move house||Tavaly Győrbe költöztünk.|We moved to Győr last year.
rendel|v|to order||Rendeljünk egy pizzát!|Let's order a pizza.
készít|v|to make; to prepare||Salátát készítek vacsorára.|I'm making a salad for dinner.
tölt|v|to spend (time); to pour; to fill||A nyarat vidéken töltjük.|We spend the summer in the country.
megnéz|v|to have a look at; to watch; to go and see||Megnéztük a budai várat.|We went to see Buda Castle.
megvesz|v|to buy (a particular thing)||Megvettem a jegyeket.|I've bought the tickets.
elmegy|v|to go away; to leave||A vendégek már elmentek.|The guests have already left.
felkel|v|to get up||Korán felkelek, mert sok a dolgom.|I get up early because I have a lot to do.
megért|v|to understand; to grasp||Végre megértettem a szabályt.|At last I understood the rule.
kitölt|v|to fill in; to pour out||Kérem, töltse ki a nyomtatványt!|Please fill in the form.
aláír|v|to sign||Aláírtam a kérelmet.|I've signed the application.
bemutatkozik|v|to introduce oneself||Szeretnék bemutatkozni.|I'd like to introduce myself.
rajzol|v|to draw||A kislány egy házat rajzol.|The little girl is drawing a house.
fényképez|v|to photograph||Szeretek madarakat fényképezni.|I like photographing birds.
lehet|v|to be possible; to be allowed||Itt lehet kártyával fizetni?|Is it possible to pay by card here?
jelent|v|to mean; to report||Mit jelent ez a szó?|What does this word mean?
származik|v|to come from; to be descended from||A családom Erdélyből származik.|My family comes from Transylvania.
foglalkozik|v|to deal with; to do for a living||Ön mivel foglalkozik?|What do you do for a living?
ünnepel|v|to celebrate||Ma a születésnapomat ünnepeljük.|Today we're celebrating my birthday.
gyakorol|v|to practise||Sokat gyakorlom a kiejtést.|I practise pronunciation a lot.
ismétel|v|to repeat||Este az új szavakat ismételjük.|In the evening we go over the new words.
fordít|v|to translate; to turn (something)||Angolról magyarra fordítok.|I translate from English into Hungarian.
magyaráz|v|to explain||A tanár a nyelvtant magyarázza.|The teacher is explaining the grammar.
mesél|v|to tell (a story)||Meséljen a családjáról!|Tell me about your family.
beszélget|v|to chat; to have a conversation||Sokat beszélgetek a szomszédommal.|I chat with my neighbour a lot.
telefonál|v|to make a phone call||Telefonálnom kell az orvosnak.|I have to phone the doctor.
felhív|v|to phone; to ring up||Este felhívlak.|I'll phone you this evening.
meghív|v|to invite||Meghívtuk a barátainkat vacsorára.|We invited our friends to dinner.
meglátogat|v|to visit||Vasárnap meglátogatjuk a nagyszüleinket.|On Sunday we're visiting our grandparents.
megérkezik|v|to arrive; to get there||Megérkeztünk Budapestre.|We've arrived in Budapest.
hazamegy|v|to go home||Munka után hazamegyek.|I go home after work.
hazajön|v|to come home||Mikor jössz haza?|When are you coming home?
bemegy|v|to go in||Bemegyek a boltba tejért.|I'll go into the shop for some milk.
bejön|v|to come in||Jöjjön be, kérem!|Come in, please.
kimegy|v|to go out||Kimegyünk a kertbe.|We're going out into the garden.
leül|v|to sit down||Üljön le, kérem!|Sit down, please.
feláll|v|to stand up||Mindenki felállt a helyéről.|Everyone stood up from their seats.
lefekszik|v|to go to bed; to lie down||Tízkor fekszem le.|I go to bed at ten.
fekszik|v|to lie; to be lying down||A macska az ágyon fekszik.|The cat is lying on the bed.
felébred|v|to wake up||Felébredtem a zajra.|I woke up at the noise.
öltözik|v|to get dressed||Télen melegen öltözünk.|We dress warmly in winter.
fürdik|v|to have a bath; to bathe||A gyerekek a tóban fürdenek.|The children are bathing in the lake.
zuhanyozik|v|to have a shower||Minden reggel zuhanyozom.|I have a shower every morning.
mosogat|v|to wash up; to do the dishes||Ma én mosogatok.|I'm washing up today.
kinyit|v|to open (up)||Kinyithatom az ablakot?|May I open the window?
becsuk|v|to close; to shut||Csukd be az ajtót!|Close the door.
elolvas|v|to read (to the end)||Elolvastam a leveledet.|I've read your letter.
megír|v|to write (to the end)||Megírtam az önéletrajzomat.|I've written my CV.
leír|v|to write down; to describe||Írja le a nevét, kérem!|Write down your name, please.
megtanul|v|to learn (fully); to master||Megtanultam a verset.|I've learnt the poem.
megcsinál|v|to do; to get done; to fix||Megcsináltad a házi feladatot?|Have you done the homework?
megeszik|v|to eat up||A kutya megette a kolbászt.|The dog ate the sausage.
megiszik|v|to drink up||Idd meg a teádat!|Drink up your tea.
megkérdez|v|to ask (a question); to enquire||Megkérdezem, mikor indul a busz.|I'll ask when the bus leaves.
megmond|v|to tell; to say||Meg tudná mondani, hány óra van?|Could you tell me what time it is?
elmond|v|to tell; to recount||Elmondom, mi történt.|I'll tell you what happened.
megmutat|v|to show; to point out||Megmutatom neked a várost.|I'll show you the town.
megtalál|v|to find (what one was looking for)||Megtaláltam az útlevelemet.|I've found my passport.
elfelejt|v|to forget||Elfelejtettem a nevét.|I've forgotten her name.
elkezd|v|to start; to begin (something)||Elkezdtem magyarul tanulni.|I've started learning Hungarian.
befejez|v|to finish; to complete||Tavaly fejeztem be az egyetemet.|I finished university last year.
elad|v|to sell||Eladtuk a régi autónkat.|We sold our old car.
kíván|v|to wish||Jó étvágyat kívánok!|Enjoy your meal!
sajnál|v|to be sorry; to feel sorry for||Sajnálom, hogy elkéstem.|I'm sorry I'm late.
remél|v|to hope||Remélem, jól vagy.|I hope you're well.
érdekel|v|to interest||Nagyon érdekel a történelem.|I'm very interested in history.
figyel|v|to pay attention; to watch||A diákok figyelnek a tanárra.|The pupils are paying attention to the teacher.
vigyáz|v|to take care; to look after||Vigyázz magadra!|Take care of yourself.
szól|v|to speak; to let someone know; to sound; to be about||Szólj, ha kész vagy!|Let me know when you're ready.
nevet|v|to laugh||Sokat nevettünk a viccen.|We laughed a lot at the joke.
sír|v|to cry; to weep||Miért sír a baba?|Why is the baby crying?
mosolyog|v|to smile||A fényképen mindenki mosolyog.|Everyone in the photograph is smiling.
fáj|v|to hurt; to ache||Fáj a fejem.|I have a headache.
történik|v|to happen||Mi történt veled?|What happened to you?
esik|v|to fall; to rain||Kint esik az eső.|It's raining outside.
sikerül|v|to turn out well; to succeed (of an attempt); to work out||Jól sikerült a vizsga.|The exam went well.
kerül|v|to cost; to end up somewhere; to avoid||Mennyibe kerül a jegy?|How much does the ticket cost?
hiányzik|v|to be missing; to be missed; to be absent||Hiányzik a családom.|I miss my family.
fázik|v|to feel cold||Fázom kabát nélkül.|I'm cold without a coat.
késik|v|to be late||A vonat tíz percet késik.|The train is ten minutes late.
készül|v|to get ready; to be made||A vizsgára készülök.|I'm preparing for the exam.
végez|v|to finish; to carry out; to graduate||Ötkor végzek a munkával.|I finish work at five.
dönt|v|to decide||Úgy döntöttünk, hogy maradunk.|We decided to stay.
tervez|v|to plan; to design||Mit terveztek a nyárra?|What are you planning for the summer?
épít|v|to build||Ezt a házat a nagyapám építette.|My grandfather built this house.
fest|v|to paint||Fehérre festjük a falat.|We're painting the wall white.
javít|v|to repair; to correct||A bátyám autókat javít.|My elder brother repairs cars.
vág|v|to cut||Vágok egy szelet kenyeret.|I'll cut a slice of bread.
húz|v|to pull||Két ló húzza a kocsit.|Two horses are pulling the cart.
fog|v|to hold; to catch; to be going to||Fogd a kezem!|Hold my hand.
rak|v|to put; to stack||A polcra rakom a könyveket.|I'm putting the books on the shelf.
hord|v|to wear; to carry||Télen sapkát hordok.|I wear a hat in winter.
felvesz|v|to put on; to pick up; to answer (the phone); to hire; to record||Vedd fel a kabátodat!|Put your coat on.
levesz|v|to take off; to take down||Az ajtóban levesszük a cipőnket.|We take off our shoes at the door.
száll|v|to fly; to get (on or off)||A madár az ágra szállt.|The bird flew onto the branch.
felszáll|v|to get on; to take off (of a plane)||Felszállunk a villamosra.|We're getting on the tram.
leszáll|v|to get off; to land||A következő megállónál szállok le.|I'm getting off at the next stop.
átszáll|v|to change (trains or buses)||Hol kell átszállni a metróra?|Where do I have to change to the underground?
megáll|v|to stop; to come to a halt||Megáll itt a busz?|Does the bus stop here?
repül|v|to fly||Holnap Londonba repülünk.|We're flying to London tomorrow.
kirándul|v|to go on a trip; to hike||Hétvégén a hegyekben kirándulunk.|At the weekend we go hiking in the mountains.
sportol|v|to do sport||Hetente kétszer sportolok.|I do sport twice a week.
focizik|v|to play football||A fiúk az udvaron fociznak.|The boys are playing football in the yard.
biciklizik|v|to cycle; to ride a bike||Szeretek a Duna mellett biciklizni.|I like cycling along the Danube.
nyaral|v|to spend the summer holiday||Idén a Balatonnál nyaralunk.|This year we're holidaying at Lake Balaton.
kávézik|v|to have coffee||A teraszon kávézunk.|We're having coffee on the terrace.
teázik|v|to have tea||Délután a nagymamánál teázunk.|In the afternoon we have tea at Grandma's.
tévézik|v|to watch television||Ritkán tévézem.|I rarely watch television.
szórakozik|v|to have fun||Jól szórakoztunk a koncerten.|We had fun at the concert.
gondolkodik|v|to think; to ponder||Min gondolkodsz?|What are you thinking about?
megismer|v|to get to know; to recognise||Az egyetemen ismertem meg a férjemet.|I met my husband at university.
bemutat|v|to introduce; to present||Bemutatom a feleségemet.|Let me introduce my wife.
fogad|v|to receive (a guest); to bet||A konzul tízkor fogadja Önt.|The consul will see you at ten.
ajánl|v|to recommend; to offer||Melyik bort ajánlja?|Which wine do you recommend?
ígér|v|to promise||Ígérem, hogy pontos leszek.|I promise I'll be on time.
enged|v|to allow; to let||Nem engedem, hogy te fizess.|I won't let you pay.
számol|v|to count; to calculate||A kisfiam már tízig számol.|My little boy can already count to ten.
mér|v|to measure; to weigh||A nővér lázat mér.|The nurse is taking someone's temperature.
vált|v|to change (money); to switch; to buy (a ticket)||Hol lehet pénzt váltani?|Where can I change money?
cserél|v|to exchange; to swap||Cseréljünk helyet!|Let's swap places.
foglal|v|to book; to reserve; to occupy||Asztalt foglaltam két főre.|I've booked a table for two.
bérel|v|to rent; to hire||Egy kis lakást bérlünk.|We rent a small flat.
költ|v|to spend (money)||Sokat költök könyvekre.|I spend a lot on books.
nyer|v|to win||A magyar csapat nyert.|The Hungarian team won.
veszít|v|to lose||Senki sem szeret veszíteni.|Nobody likes losing.
ér|v|to reach; to be worth||Mikor érünk a határra?|When do we reach the border?
lép|v|to step||Ne lépj a fűre!|Don't step on the grass.
ugrik|v|to jump||A béka a vízbe ugrott.|The frog jumped into the water.
mászik|v|to climb; to crawl||A gyerekek fára másznak.|The children are climbing trees.
dob|v|to throw||A fiú követ dobott a vízbe.|The boy threw a stone into the water.
üt|v|to hit; to strike||Az óra delet ütött.|The clock struck noon.
nő|v|to grow||Gyorsan nőnek a gyerekek.|Children grow fast.
változik|v|to change; to become different||Sokat változott a város.|The town has changed a lot.
működik|v|to work; to function||Nem működik a lift.|The lift isn't working.
kezdődik|v|to begin; to start (of an event)||A film nyolckor kezdődik.|The film begins at eight.
ízlik|v|to taste good||Hogy ízlik a leves?|How do you like the soup?
látszik|v|to be visible; to seem||Innen jól látszik a vár.|The castle is clearly visible from here.
tűnik|v|to seem||Fáradtnak tűnsz.|You seem tired.
érdeklődik|v|to enquire; to be interested||Érdeklődöm a népzene iránt.|I'm interested in folk music.
jelentkezik|v|to apply; to report (to someone); to get in touch||Jelentkeztem egy nyelvtanfolyamra.|I've applied for a language course.
intéz|v|to arrange; to see to||Ezt az ügyet én intézem.|I'm dealing with this matter.
nevel|v|to bring up; to raise||Három gyereket nevelünk.|We're bringing up three children.
meghal|v|to die||A dédapám a háborúban halt meg.|My great-grandfather died in the war.
házasodik|v|to get married||A szüleim fiatalon házasodtak.|My parents married young.
tisztel|v|to respect||Nagyon tisztelem a tanáromat.|I respect my teacher very much.
kedvel|v|to be fond of||Mindenki kedveli az új kollégát.|Everyone likes the new colleague.
imád|v|to adore; to worship||Imádom a palacsintát.|I adore pancakes.
utál|v|to hate; to detest||Utálok sorban állni.|I hate queuing.
zavar|v|to disturb; to bother||Nem zavarok?|Am I disturbing you?
kísér|v|to accompany||Az állomásig kísérlek.|I'll walk you as far as the station.
követ|v|to follow||Kérem, kövessen!|Please follow me.
üdvözöl|v|to greet; to welcome||Üdvözlöm a szüleidet.|Give my regards to your parents.
gratulál|v|to congratulate||Gratulálok a vizsgához!|Congratulations on the exam!
búcsúzik|v|to say goodbye||A vendégek a háziaktól búcsúznak.|The guests are saying goodbye to their hosts.
bízik|v|to trust||Bízom benned.|I trust you.
haragszik|v|to be angry||Ne haragudj rám!|Don't be angry with me.
aggódik|v|to worry||Anyám mindig aggódik értem.|My mother always worries about me.
álmodik|v|to dream||A tengerről álmodtam.|I dreamt about the sea.
unatkozik|v|to be bored||Soha nem unatkozom.|I'm never bored.
dohányzik|v|to smoke (tobacco)||Itt tilos dohányozni.|Smoking is forbidden here.
edz|v|to train; to work out||A csapat minden este edz.|The team trains every evening.
mozog|v|to move; to exercise||Többet kellene mozognom.|I ought to exercise more.
kóstol|v|to taste||Kóstoltál már tokaji bort?|Have you ever tasted Tokaj wine?
kínál|v|to offer (food or goods)||Süteménnyel kínálom a vendégeket.|I offer the guests some cake.
csomagol|v|to pack; to wrap||Csomagolok, mert holnap utazom.|I'm packing because I'm travelling tomorrow.
vasal|v|to iron||Éppen az ingemet vasalom.|I'm just ironing my shirt.
öntöz|v|to water||Este öntözzük a virágokat.|We water the flowers in the evening.
ültet|v|to plant; to seat||Diófát ültettünk a kertbe.|We planted a walnut tree in the garden.
gyűjt|v|to collect||A nagybátyám bélyeget gyűjt.|My uncle collects stamps.
szervez|v|to organise||Kirándulást szervezünk.|We're organising a trip.
rendez|v|to organise; to arrange; to direct (a film)||Ki rendezte ezt a filmet?|Who directed this film?
ellenőriz|v|to check; to inspect||A kalauz ellenőrzi a jegyeket.|The conductor checks the tickets.
betűz|v|to spell (out)||Betűzné a nevét?|Would you spell your name?
másol|v|to copy||A füzetembe másolom a szavakat.|I'm copying the words into my exercise book.
nyomtat|v|to print||Hol tudok nyomtatni?|Where can I print?
elküld|v|to send (off); to send away||Elküldtem az iratokat.|I've sent off the documents.
megkap|v|to receive; to get (what is due)||Megkaptam az állampolgárságot.|I've been granted citizenship.
odaad|v|to hand over; to give||Odaadtam a kulcsot a szomszédnak.|I gave the key to the neighbour.
visszaad|v|to give back||Holnap visszaadom a könyvedet.|I'll give your book back tomorrow.
elhoz|v|to bring along; to fetch||Elhoztad a fényképeket?|Did you bring the photographs?
elvisz|v|to take away; to give a lift||Elviszlek a repülőtérre.|I'll give you a lift to the airport.
letesz|v|to put down; to pass (an exam); to take (an oath)||Ma tettem le az állampolgársági esküt.|I took the citizenship oath today.
bead|v|to hand in; to submit||Hol kell beadni a kérelmet?|Where does the application have to be handed in?
kifizet|v|to pay (in full)||Kifizettem a számlát.|I've paid the bill.
bekapcsol|v|to switch on||Kapcsold be a rádiót!|Switch on the radio.
kikapcsol|v|to switch off||Kérem, kapcsolja ki a telefonját!|Please switch off your phone.
megfőz|v|to cook (until done)||Megfőztem az ebédet.|I've cooked lunch.
megmos|v|to wash (clean)||Mosd meg az almát!|Wash the apple.
meghallgat|v|to listen to (to the end); to hear out||Meghallgattuk a híreket.|We listened to the news.
megvár|v|to wait for (until it comes)||Megvárlak a bejáratnál.|I'll wait for you at the entrance.
megkeres|v|to look for and find; to contact||Megkeresem a szót a szótárban.|I'll look the word up in the dictionary.
megkér|v|to ask (someone to do something)||Megkértem a szomszédot, hogy segítsen.|I asked the neighbour to help.
megköszön|v|to say thank you for||Szeretném megköszönni a segítségét.|I'd like to thank you for your help.
megpróbál|v|to try; to attempt||Megpróbálom még egyszer.|I'll try once more.
megismétel|v|to repeat; to say again||Megismételné a kérdést?|Would you repeat the question?
megbeszél|v|to discuss; to agree on||Megbeszélem a feleségemmel.|I'll discuss it with my wife.
megtud|v|to find out||Tegnap tudtam meg a hírt.|I learnt the news yesterday.
elfogad|v|to accept||Elfogadták a kérelmemet.|They accepted my application.
elveszít|v|to lose (something)||Elveszítettem a kesztyűmet.|I've lost my gloves.
elindul|v|to set off; to start out||Reggeli után elindulunk.|We'll set off after breakfast.
eljön|v|to come (along); to come away||Eljössz velem moziba?|Will you come to the cinema with me?
visszajön|v|to come back||Mindjárt visszajövök.|I'll be right back.
visszamegy|v|to go back||Visszamegyek az esernyőmért.|I'm going back for my umbrella.
elalszik|v|to fall asleep; to oversleep||Elaludtam a vonaton.|I fell asleep on the train.
elkésik|v|to arrive late||Elkéstem a munkából.|I was late for work.
felöltözik|v|to get dressed; to put one's clothes on||Öltözz fel, indulunk!|Get dressed, we're leaving!
megismerkedik|v|to get acquainted; to meet (for the first time)||Megismerkedtem az új szomszéddal.|I met the new neighbour.
egyetért|v|to agree; to share an opinion||Egyetértek Önnel.|I agree with you.
ráér|v|to have time; to be free||Ráérsz holnap délután?|Are you free tomorrow afternoon?
folytat|v|to continue; to carry on with||Holnap folytatjuk a munkát.|We'll continue the work tomorrow.
kérelmez|v|to apply for (officially)||A magyar állampolgárságot kérelmezem.|I am applying for Hungarian citizenship.
honosít|v|to naturalise; to have (a diploma) recognised||Az apámat tavaly honosították.|My father was naturalised last year.
tartózkodik|v|to stay (in a place); to reside; to abstain||Mióta tartózkodik Magyarországon?|How long have you been staying in Hungary?
igazol|v|to certify; to prove; to justify||Ez az okirat igazolja a származásomat.|This document proves my descent.
nyilatkozik|v|to make a statement; to declare||Írásban kell nyilatkoznia.|You have to make a statement in writing.
esküszik|v|to swear; to take an oath||Esküszöm, hogy igazat mondok.|I swear I'm telling the truth.
szavaz|v|to vote||Kire szavaztál?|Who did you vote for?
tartozik|v|to belong; to owe||A falu akkor Magyarországhoz tartozott.|The village belonged to Hungary then.
megvan|v|to have been found; to be ready; to get along||Megvan a kulcs!|I've found the key!
megtesz|v|to do; to accomplish; to cover (a distance)||Megteszek mindent, amit tudok.|I'll do everything I can.
ment|v|to save; to rescue||Az orvosok életeket mentenek.|Doctors save lives.
jut|v|to get (somewhere); to reach||Hogyan jutok a pályaudvarra?|How do I get to the railway station?
számít|v|to count; to matter; to expect||Számíthatsz rám.|You can count on me.
folyik|v|to flow; to be in progress||A Duna a Fekete-tengerbe folyik.|The Danube flows into the Black Sea.
állít|v|to state; to claim; to set||Azt állítja, hogy ismer téged.|He claims that he knows you.
bír|v|to bear; to be able to; to like||Nem bírom a meleget.|I can't stand the heat.
szerez|v|to obtain; to acquire; to compose||Szereztem két jegyet a koncertre.|I got two tickets for the concert.
okoz|v|to cause||A vihar nagy kárt okozott.|The storm caused a lot of damage.
válik|v|to become; to be getting divorced||Az álmom valóra vált.|My dream came true.
hangzik|v|to sound||Ez jól hangzik.|That sounds good.
képzel|v|to imagine||Képzeld, sikerült a vizsgám!|Just imagine, I passed my exam!
visszatér|v|to return; to come back||Tavasszal visszatérnek a gólyák.|The storks return in spring.
viselkedik|v|to behave||A gyerekek jól viselkedtek.|The children behaved well.
viccel|v|to joke||Csak vicceltem.|I was only joking.
téved|v|to be mistaken||Azt hiszem, Ön téved.|I think you are mistaken.
árul|v|to sell; to have for sale||A piacon mézet is árulnak.|They sell honey at the market too.
fordul|v|to turn; to turn to (for help)||A sarkon forduljon jobbra!|Turn right at the corner.
szed|v|to pick; to take (medicine)||Almát szedünk a kertben.|We're picking apples in the garden.
bánt|v|to hurt; to upset||Ne bántsd a macskát!|Don't hurt the cat.
elhagy|v|to leave; to abandon; to mislay||A nagyszüleim fiatalon hagyták el az országot.|My grandparents left the country when they were young.
köt|v|to tie; to knit; to conclude (a contract)||Tíz éve kötöttünk házasságot.|We got married ten years ago.
visel|v|to wear; to bear||Március tizenötödikén kokárdát viselünk.|On 15 March we wear a cockade.
kezel|v|to treat; to handle; to operate||Melyik orvos kezeli Önt?|Which doctor is treating you?
irányít|v|to direct; to control; to steer||Egy rendőr irányítja a forgalmat.|A police officer is directing the traffic.
megold|v|to solve||Megoldottuk a problémát.|We've solved the problem.
elér|v|to reach; to achieve; to catch (a train)||Elértem az utolsó buszt.|I caught the last bus.
elvesz|v|to take away; to marry (a woman)||Ki vette el a tollamat?|Who took my pen?
elhisz|v|to believe (what is said)||Ezt nem hiszem el!|I don't believe this!
elintéz|v|to get done; to take care of||Mindent elintéztem a hivatalban.|I got everything done at the office.
megígér|v|to promise (a particular thing)||Megígérte, hogy felhív.|She promised to phone me.
megváltozik|v|to change (completely); to become different||Megváltozott a lakcímem.|My address has changed.
véd|v|to protect; to defend||A kalap véd a naptól.|A hat protects you from the sun.
élvez|v|to enjoy||Nagyon élveztem az előadást.|I really enjoyed the performance.
létezik|v|to exist||Ez az utca már nem létezik.|This street no longer exists.
biztosít|v|to ensure; to provide; to insure||A cég lakást is biztosít.|The company provides a flat too.
tör|v|to break (something)||Diót török a süteményhez.|I'm cracking walnuts for the cake.
önt|v|to pour||Tejet öntök a kávéba.|I pour milk into the coffee.
kiderül|v|to turn out; to come to light; to clear up||Kiderült, hogy rokonok vagyunk.|It turned out that we're related.
győz|v|to win; to be victorious||A jobb csapat győzött.|The better team won.
szolgál|v|to serve||Mivel szolgálhatok?|How can I help you?
múlik|v|to pass (of time); to depend||Gyorsan múlik az idő.|Time passes quickly.
kitalál|v|to guess; to make up; to invent||Találd ki, hány éves vagyok!|Guess how old I am.
halad|v|to advance; to make progress||Jól haladok a tanulással.|I'm making good progress with my studies.
gondoskodik|v|to take care of; to provide for||Én gondoskodom a szüleimről.|I take care of my parents.
csatlakozik|v|to join; to connect||Csatlakozhatok hozzátok?|May I join you?
kel|v|to rise; to get up||Hétköznap hatkor kelek.|On weekdays I get up at six.
bizonyít|v|to prove||Ez semmit sem bizonyít.|This proves nothing.
eltűnik|v|to disappear||Eltűnt a pénztárcám.|My wallet has disappeared.
emel|v|to lift; to raise||Ne emelj nehezet!|Don't lift anything heavy.
megbocsát|v|to forgive||Bocsásson meg a késésért!|Forgive me for being late.
bán|v|to regret; to mind||Nem bánom, ha várni kell.|I don't mind if we have to wait.
megszerez|v|to get hold of; to obtain||Megszereztem a jogosítványt.|I got my driving licence.
mer|v|to dare; to ladle||Nem merek kérdezni.|I don't dare ask.
megad|v|to give (details); to grant||Kérem, adja meg a telefonszámát!|Please give your phone number.
támogat|v|to support||A családom mindenben támogat.|My family supports me in everything.
vállal|v|to undertake; to take on||Vállalom ezt a feladatot.|I'll take on this task.
észrevesz|v|to notice||Nem vettem észre a táblát.|I didn't notice the sign.
nevez|v|to call; to name||A Balatont magyar tengernek nevezik.|Lake Balaton is called the Hungarian sea.
küzd|v|to struggle; to fight||A szabadságért küzdöttek.|They fought for freedom.
értékel|v|to appreciate; to evaluate||Nagyra értékelem a türelmét.|I greatly appreciate your patience.
kijön|v|to come out; to get along||Jól kijövök a kollégáimmal.|I get along well with my colleagues.
említ|v|to mention||Említette, hogy van egy húga.|He mentioned that he has a younger sister.
javasol|v|to suggest; to propose||Azt javaslom, hogy menjünk gyalog.|I suggest that we walk.
bezár|v|to lock up; to close (down)||Bezártad az ajtót?|Did you lock the door?
igyekszik|v|to try hard; to make an effort||Igyekszem helyesen beszélni.|I try hard to speak correctly.
következik|v|to come next; to follow||Ki következik?|Who's next?
hasonlít|v|to resemble; to compare||Az apámra hasonlítok.|I look like my father.
vágyik|v|to long for||Egy kis nyugalomra vágyom.|I long for a little peace.
telik|v|to pass (of time); to fill up||Hogy telt a hétvége?|How was the weekend?
megtart|v|to keep; to hold (an event)||Megtarthatom a másolatot?|May I keep the copy?
ébred|v|to wake; to be waking up||Ma korán ébredtem.|I woke early today.
meglep|v|to surprise||Meglepett a kérdés.|The question surprised me.
változtat|v|to make a change; to alter||Változtatnunk kell a terven.|We have to change the plan.
látogat|v|to visit; to attend (regularly)||Sok turista látogat Egerbe.|Many tourists visit Eger.
imádkozik|v|to pray||A nagymamám magyarul imádkozott.|My grandmother prayed in Hungarian.
abbahagy|v|to stop (doing); to give up||Abbahagytam a dohányzást.|I've given up smoking.
átad|v|to hand over; to pass on||Átadom az üzenetet.|I'll pass on the message.
függ|v|to depend; to hang||Ez az időjárástól függ.|It depends on the weather.
indít|v|to start (something); to launch||Saját vállalkozást indítok.|I'm starting my own business.
átmegy|v|to cross; to go over; to pass (an exam)||Átmegyünk a hídon.|We're crossing the bridge.
ejt|v|to pronounce; to drop||Hogyan ejtik ezt a nevet?|How is this name pronounced?
átvesz|v|to take over; to collect; to receive||Mikor vehetem át az útlevelemet?|When can I collect my passport?
feltesz|v|to put up; to pose (a question); to suppose||Felteszek néhány kérdést.|I'll ask a few questions.
illik|v|to suit; to be proper||Ez a sál illik a kabátodhoz.|This scarf goes with your coat.
alakul|v|to take shape; to be formed||Minden jól alakult.|Everything turned out well.
megfelel|v|to be suitable; to meet (a requirement)||Megfelel Önnek a keddi időpont?|Does the Tuesday appointment suit you?
elképzel|v|to imagine; to picture||El sem tudom képzelni.|I can't even imagine it.
parancsol|v|to command; to wish for (in polite offers)||Mit parancsol?|What would you like?
megenged|v|to allow; to permit||Engedje meg, hogy bemutatkozzam!|Allow me to introduce myself.
felkészül|v|to prepare (for something)||Jól felkészültem az interjúra.|I prepared well for the interview.
kutat|v|to research; to search||A családom történetét kutatom.|I'm researching my family's history.
megmagyaráz|v|to explain; to account for||Mindent meg tudok magyarázni.|I can explain everything.
kimond|v|to pronounce; to say out loud||Nehéz kimondani ezt a szót.|This word is hard to pronounce.
felismer|v|to recognise; to realise||Felismertem a hangodat.|I recognised your voice.
kihagy|v|to leave out; to miss||Kihagytál egy betűt.|You left out a letter.
eldönt|v|to decide (a question); to settle||Még nem döntöttem el, hová megyek.|I haven't decided yet where I'm going.
felel|v|to answer; to be responsible||Minden kérdésre felelt.|She answered every question.
szerepel|v|to appear; to perform; to be listed||A nevem nem szerepel a listán.|My name isn't on the list.
belép|v|to enter; to join||A tanár belépett a terembe.|The teacher entered the room.
javul|v|to improve; to get better||Sokat javult a kiejtésed.|Your pronunciation has improved a lot.
figyelmeztet|v|to warn||Figyelmeztettem a veszélyre.|I warned him of the danger.
meggyőz|v|to convince; to persuade||Meggyőztél, veled megyek.|You've convinced me, I'll go with you.
távozik|v|to leave; to depart||A vendégek éjfélkor távoztak.|The guests left at midnight.
tárgyal|v|to negotiate; to discuss||A főnök egy ügyféllel tárgyal.|The boss is in talks with a client.
rohan|v|to rush; to dash||Rohanok, mert indul a vonat.|I'm rushing because the train is leaving.
értesít|v|to notify; to inform||Levélben értesítjük Önt.|We will notify you by letter.
megnyer|v|to win (a prize or match); to win over||Megnyertük a meccset.|We won the match.
parkol|v|to park||A ház mögött parkolok.|I park behind the house.
elmagyaráz|v|to explain (in full)||Elmagyarázná még egyszer?|Would you explain it once more?
fúj|v|to blow||Erősen fúj a szél.|The wind is blowing hard.
vizsgál|v|to examine||Az orvos éppen egy beteget vizsgál.|The doctor is examining a patient just now.
megerősít|v|to confirm; to strengthen||Kérem, erősítse meg az időpontot!|Please confirm the appointment.
teljesít|v|to fulfil; to perform||Minden feltételt teljesítettem.|I've met every condition.
töröl|v|to wipe; to delete; to cancel||Törölték a járatot.|The flight has been cancelled.
emlékeztet|v|to remind||Ez a dal a gyerekkoromra emlékeztet.|This song reminds me of my childhood.
felmegy|v|to go up||Felmegyünk a várba.|We're going up to the castle.
lemegy|v|to go down||Lemegyek a pincébe.|I'm going down to the cellar.
közeledik|v|to approach; to draw near||Közeledik a karácsony.|Christmas is approaching.
nyújt|v|to stretch; to provide; to hold out||Kezet nyújtott nekem.|He held out his hand to me.
megfog|v|to take hold of; to catch||Megfognád a táskámat?|Would you hold my bag?
kivesz|v|to take out; to rent (a flat)||Kivettem a tejet a hűtőből.|I took the milk out of the fridge.
lemond|v|to cancel; to resign; to give up||Le kell mondanom a találkozót.|I have to cancel the meeting.
szólít|v|to address; to call (by name)||Szólítson Péternek!|Call me Péter.
megváltoztat|v|to change (something)||Megváltoztatta a nevét.|He changed his name.
közöl|v|to announce; to publish||Holnap közlik az eredményt.|They'll announce the result tomorrow.
oszt|v|to divide; to share out||Négy részre osztom a tortát.|I'm dividing the cake into four.
átnéz|v|to look through; to check over||Az ügyintéző átnézi az iratokat.|The clerk looks through the documents.
őriz|v|to guard; to preserve||Ma is őrzöm a nagyapám leveleit.|I still keep my grandfather's letters.
kiszáll|v|to get out (of a vehicle)||Kiszálltunk az autóból.|We got out of the car.
beszáll|v|to get in (a vehicle)||Szállj be az autóba!|Get in the car.
szállít|v|to transport; to deliver||A teherautó bútort szállít.|The lorry is carrying furniture.
fér|v|to fit; to have room||Hány ember fér az autóba?|How many people fit in the car?
kilép|v|to step out; to quit||Kiléptem az utcára.|I stepped out into the street.
hibázik|v|to make a mistake||Mindenki hibázik néha.|Everyone makes mistakes sometimes.
rendelkezik|v|to possess; to give orders||Rendelkezik érvényes útlevéllel?|Do you hold a valid passport?
felajánl|v|to offer; to volunteer||Felajánlotta a segítségét.|She offered her help.
előfordul|v|to occur; to happen sometimes||Ez bárkivel előfordulhat.|This can happen to anyone.
megjelenik|v|to appear; to be published||Személyesen kell megjelennie.|You have to appear in person.
felnő|v|to grow up||Egy kis faluban nőttem fel.|I grew up in a small village.
megijed|v|to get frightened||Megijedtem a kutyától.|The dog gave me a fright.
elvégez|v|to complete (a task or school)||Elvégeztem egy tanfolyamot.|I completed a course.
hazaér|v|to get home||Hatra hazaérek.|I'll be home by six.
kiad|v|to issue; to publish; to let (a flat); to spend (money)||Kiadjuk a lakásunkat.|We're letting our flat.
leesik|v|to fall down; to fall off||A pohár leesett az asztalról.|The glass fell off the table.
kever|v|to mix; to stir||Tejfölt keverek a levesbe.|I stir sour cream into the soup.
elkerül|v|to avoid||Szeretném elkerülni a dugót.|I'd like to avoid the traffic jam.
elismer|v|to admit; to acknowledge||Elismerem, hogy tévedtem.|I admit that I was wrong.
megoszt|v|to share||Megosztom veled a receptet.|I'll share the recipe with you.
üzen|v|to send word; to leave a message||Mit üzent az édesanyád?|What message did your mother send?
alkot|v|to create; to form||Alkosson mondatot ezzel a szóval!|Make a sentence with this word.
kipróbál|v|to try out; to test||Kipróbáltam egy új receptet.|I tried out a new recipe.
képvisel|v|to represent||A nagykövet képviseli az országot.|The ambassador represents the country.
tájékoztat|v|to inform; to brief||Tájékoztatjuk Önt a döntésről.|We will inform you of the decision.
eldob|v|to throw away||Ne dobd el a jegyet!|Don't throw the ticket away.
ölel|v|to hug; to embrace||Szeretettel ölellek.|I send you a loving hug.
jelez|v|to signal; to indicate||Kérem, jelezze, ha nem érti!|Please say so if you don't understand.
nyílik|v|to open; to bloom||Az ablak az udvarra nyílik.|The window opens onto the yard.
elfoglal|v|to occupy; to take (a seat)||Foglalják el a helyüket!|Take your seats.
panaszkodik|v|to complain||Mindig az időjárásra panaszkodik.|He's always complaining about the weather.
eltör|v|to break (something); to snap||Eltörtem egy tányért.|I broke a plate.
elfogy|v|to run out; to be used up||Elfogyott a kenyér.|The bread has run out.
bejelent|v|to announce; to register; to report||Be kell jelentenem az új lakcímemet.|I have to register my new address.
izgul|v|to be nervous; to be excited||Izgulok a vizsga miatt.|I'm nervous about the exam.
felfedez|v|to discover||Felfedeztünk egy jó éttermet.|We've discovered a good restaurant.
megvizsgál|v|to examine; to inspect||Az orvos megvizsgálta a torkomat.|The doctor examined my throat.
kinéz|v|to look (good or bad); to look out||Nagyon jól nézel ki.|You look very good.
vitatkozik|v|to argue; to debate||Nem akarok veled vitatkozni.|I don't want to argue with you.
bevesz|v|to take (medicine); to take in||Bevetted a gyógyszert?|Have you taken the medicine?
lefoglal|v|to reserve; to keep busy; to seize||Lefoglaltam a szállást.|I've booked the accommodation.
elválik|v|to get divorced; to part||A szüleim öt éve elváltak.|My parents divorced five years ago.
létrehoz|v|to create; to establish||Létrehoztak egy egyesületet.|They set up an association.
ragyog|v|to shine; to sparkle||Ragyognak a csillagok.|The stars are shining.
gyógyít|v|to heal; to cure||Az állatorvos állatokat gyógyít.|A vet treats animals.
kifejez|v|to express||Nehezen fejezem ki magam.|I find it hard to express myself.
végződik|v|to end (in a certain way)||A mese jól végződik.|The story ends well.
köszönt|v|to greet; to toast||Szeretettel köszöntöm a vendégeket.|I warmly welcome the guests.
megjegyez|v|to memorise; to remark||Nehezen jegyzem meg a neveket.|I find it hard to remember names.
eltéved|v|to get lost; to lose one's way||Eltévedtünk az erdőben.|We got lost in the forest.
fejlődik|v|to develop; to make progress||A város gyorsan fejlődik.|The town is developing fast.
csodál|v|to admire||Csodálom a bátorságodat.|I admire your courage.
pakol|v|to pack; to load||A bőröndbe pakolom a ruhákat.|I'm packing the clothes into the suitcase.
előad|v|to perform; to lecture||A kórus három dalt adott elő.|The choir performed three songs.
beleegyezik|v|to consent; to agree to||A szülők beleegyeztek a házasságba.|The parents consented to the marriage.
különbözik|v|to differ||A magyar nagyon különbözik az angoltól.|Hungarian differs a lot from English.
örököl|v|to inherit||A házat a nagynénémtől örököltem.|I inherited the house from my aunt.
alapít|v|to found; to start (a family)||Szent István alapította a magyar államot.|Saint Stephen founded the Hungarian state.
felébreszt|v|to wake (someone) up||Ébressz fel hétkor!|Wake me up at seven.
megjavít|v|to repair; to mend||Meg tudja javítani a biciklimet?|Can you repair my bicycle?
csodálkozik|v|to be surprised; to wonder||Nem csodálkozom ezen.|I'm not surprised at this.
kopog|v|to knock||Valaki kopog az ajtón.|Someone is knocking at the door.
félreért|v|to misunderstand||Elnézést, félreértettem a kérdést.|Sorry, I misunderstood the question.
lekésik|v|to miss (a train or bus)||Lekéstük a vonatot.|We missed the train.
gyárt|v|to manufacture||Győrben autókat gyártanak.|Cars are made in Győr.
szalad|v|to run; to hurry along||A kutya a labda után szalad.|The dog runs after the ball.
tartalmaz|v|to contain||Az ár a reggelit is tartalmazza.|The price includes breakfast too.
elkísér|v|to accompany; to see (someone) to a place||Elkísérlek az orvoshoz.|I'll go with you to the doctor's.
elromlik|v|to break down; to go bad||Elromlott a mosógép.|The washing machine has broken down.
körülnéz|v|to look around||Körülnézünk a belvárosban.|We'll have a look around the town centre.
kicserél|v|to replace; to exchange||Ki tudná cserélni ezt az inget?|Could you exchange this shirt?
kiválaszt|v|to pick out; to select||Válaszd ki a helyes választ!|Pick the right answer.
kiált|v|to shout; to cry out||Valaki segítségért kiáltott.|Someone cried out for help.
kiabál|v|to shout; to keep yelling||Ne kiabálj velem!|Don't shout at me.
elhatároz|v|to decide; to resolve||Elhatároztam, hogy megtanulok magyarul.|I've decided to learn Hungarian.
megnyit|v|to open (a shop or an event)||A polgármester megnyitotta a kiállítást.|The mayor opened the exhibition.
megőriz|v|to preserve; to keep safe||A családunk megőrizte a hagyományokat.|Our family has kept the traditions.
igényel|v|to apply for; to require||Új útlevelet szeretnék igényelni.|I'd like to apply for a new passport.
meglepődik|v|to be surprised; to be taken aback||Meglepődtem a híren.|I was surprised at the news.
felír|v|to note down; to prescribe||Felírom a címet.|I'll note down the address.
előkészít|v|to prepare (in advance)||Készítse elő az iratait!|Have your documents ready.
elkészít|v|to make; to get (something) ready||Elkészítettem a reggelit.|I've made breakfast.
elkészül|v|to be finished; to get ready||Mikor készül el a fordítás?|When will the translation be ready?
átöltözik|v|to change one's clothes||Gyorsan átöltözöm.|I'll quickly get changed.
elesik|v|to fall over||Elestem a jégen.|I fell over on the ice.
tisztít|v|to clean||A szemüvegemet tisztítom.|I'm cleaning my glasses.
spórol|v|to save (money)||Lakásra spórolunk.|We're saving for a flat.
ápol|v|to nurse; to keep up (a tradition)||Otthon ápoljuk a magyar hagyományokat.|We keep up Hungarian traditions at home.
barátkozik|v|to make friends||A fiam könnyen barátkozik.|My son makes friends easily.
tanácsol|v|to advise||Mit tanácsol nekem?|What do you advise me to do?
ismerkedik|v|to get to know people; to familiarise oneself||Még csak ismerkedem a várossal.|I'm still getting to know the town.
varr|v|to sew||Ezt a ruhát anyám varrta.|My mother sewed this dress.
fejleszt|v|to develop (something); to improve||Szeretném fejleszteni a nyelvtudásomat.|I'd like to improve my language skills.
versenyez|v|to compete; to race||Tíz csapat versenyez a kupáért.|Ten teams are competing for the cup.
odafigyel|v|to pay close attention||Odafigyelek az ékezetekre.|I pay close attention to the accents.
beköltözik|v|to move in||Beköltöztünk az új házba.|We've moved into the new house.
elköltözik|v|to move away||A szomszédaink elköltöztek.|Our neighbours have moved away.
megszervez|v|to organise; to set up||Ki szervezi meg az utat?|Who will organise the trip?
elbúcsúzik|v|to say goodbye; to take one's leave||Elbúcsúztam a barátaimtól.|I said goodbye to my friends.
termel|v|to produce; to grow (crops)||Ezen a vidéken bort termelnek.|Wine is produced in this region.
kölcsönad|v|to lend||Kölcsönadnád a tolladat?|Would you lend me your pen?
kölcsönkér|v|to borrow; to ask for a loan of||Kölcsönkértem a szomszéd létráját.|I borrowed the neighbour's ladder.
lejár|v|to expire; to run out||Jövőre lejár az útlevelem.|My passport expires next year.
betölt|v|to reach (an age); to fill (a post); to load||A lányom betöltötte a tizennyolcat.|My daughter has turned eighteen.
lefordít|v|to translate (in full)||Le kell fordítani az okiratot magyarra.|The document has to be translated into Hungarian.
letölt|v|to download||Letöltöttem a nyomtatványt.|I've downloaded the form.
feltölt|v|to upload; to charge (a battery); to top up||Töltse fel a fényképét!|Upload your photograph.
közlekedik|v|to run (of transport); to get around||A villamos ötpercenként közlekedik.|The tram runs every five minutes.
fűt|v|to heat||Gázzal fűtünk.|We heat with gas.
havazik|v|to snow||Reggel óta havazik.|It's been snowing since the morning.
kitakarít|v|to clean (thoroughly)||Kitakarítottam a lakást.|I've cleaned the flat.
köhög|v|to cough||Három napja köhögök.|I've been coughing for three days.
regisztrál|v|to register; to sign up||Először regisztrálni kell a honlapon.|First you have to register on the website.
étkezik|v|to have one's meals||Egészségesen étkezünk.|We eat healthily.
fogyaszt|v|to consume||Itt fogyasztja, vagy elviszi?|Are you eating it here or taking it away?
virágzik|v|to bloom; to flourish||Májusban virágzik az akác.|The acacia blooms in May.
befejeződik|v|to come to an end||Ötkor fejeződik be az előadás.|The lecture ends at five.
meggyógyul|v|to recover; to get well||Gyógyulj meg hamar!|Get well soon.
megszületik|v|to be born; to come into the world||Megszületett az unokánk.|Our grandchild has been born.
megházasodik|v|to get married; to marry||Az öcsém tavaly megházasodott.|My younger brother got married last year.
megnősül|v|to get married (of a man)||Harmincévesen nősültem meg.|I got married at thirty.
összeházasodik|v|to marry each other||Nyáron összeházasodunk.|We're getting married in the summer.
letelepedik|v|to settle (in a place)||A dédszüleim Amerikában telepedtek le.|My great-grandparents settled in America.
kivándorol|v|to emigrate||A nagyapám kivándorolt Kanadába.|My grandfather emigrated to Canada.
érettségizik|v|to take the school-leaving exam||A fiam idén érettségizik.|My son takes his school-leaving exam this year.
vizsgázik|v|to take an exam||Holnap történelemből vizsgázom.|I have a history exam tomorrow.
diplomázik|v|to graduate (from university)||Debrecenben diplomáztam.|I graduated in Debrecen.
benyújt|v|to submit; to file||A konzulátuson nyújtottam be a kérelmet.|I submitted the application at the consulate.
csatol|v|to attach; to fasten||Csatoltam egy fényképet a kérelemhez.|I attached a photograph to the application.
mellékel|v|to enclose (a document)||Mellékelem az önéletrajzomat.|I enclose my CV.
befizet|v|to pay in; to pay (a bill)||Befizettem a csekket a postán.|I paid the bill at the post office.
átutal|v|to transfer (money)||Holnap átutalom a pénzt.|I'll transfer the money tomorrow.
bevásárol|v|to do the shopping||Hazafelé bevásárolok.|I'll do the shopping on the way home.
felpróbál|v|to try on||Felpróbálhatom ezt a kabátot?|May I try on this coat?
megrendel|v|to order; to place an order for||Megrendeltük a tortát.|We've ordered the cake.
megkóstol|v|to taste; to try (food)||Kóstold meg a levest!|Taste the soup.
megsüt|v|to bake; to roast; to fry (until done)||Megsütöttem a csirkét.|I've roasted the chicken.
terít|v|to lay the table; to spread||Hat főre terítek.|I'm laying the table for six.
elmosogat|v|to do the washing-up||Vacsora után elmosogatok.|I'll do the washing-up after dinner.
kimos|v|to wash (clothes)||Kimostam az ingeket.|I've washed the shirts.
porszívózik|v|to vacuum||Hetente egyszer porszívózom.|I vacuum once a week.
söpör|v|to sweep||A szomszéd a járdát söpri.|The neighbour is sweeping the pavement.
mosakodik|v|to wash oneself||Hideg vízben mosakodtunk.|We washed in cold water.
borotválkozik|v|to shave||Apám minden reggel borotválkozik.|My father shaves every morning.
fésülködik|v|to comb one's hair||A tükör előtt fésülködöm.|I comb my hair in front of the mirror.
vetkőzik|v|to undress||A kisfiú már egyedül vetkőzik.|The little boy already undresses by himself.
kertészkedik|v|to do the gardening||A szabadidőmben kertészkedem.|I do gardening in my free time.
horgászik|v|to go fishing; to angle||Nagyapám a Tiszán horgászik.|My grandfather fishes on the Tisza.
túrázik|v|to hike; to go trekking||Ősszel a Mátrában túráztunk.|In autumn we hiked in the Mátra.
síel|v|to ski||Télen Ausztriában síelünk.|In winter we ski in Austria.
korcsolyázik|v|to skate||Tudsz korcsolyázni?|Can you skate?
kerékpározik|v|to cycle||Sokan kerékpároznak a tó körül.|Many people cycle round the lake.
teniszezik|v|to play tennis||Kedden a kollégámmal teniszezem.|On Tuesday I play tennis with my colleague.
sakkozik|v|to play chess||Apámtól tanultam sakkozni.|I learnt to play chess from my father.
kártyázik|v|to play cards||Vacsora után kártyáztunk.|We played cards after dinner.
zongorázik|v|to play the piano||A húgom szépen zongorázik.|My younger sister plays the piano beautifully.
gitározik|v|to play the guitar||Tíz éve gitározom.|I've been playing the guitar for ten years.
zenél|v|to play music||A családban mindenki zenél.|Everyone in the family plays music.
tornázik|v|to do exercises||Reggel tíz percet tornázom.|I exercise for ten minutes in the morning.
gyalogol|v|to walk; to go on foot||Egy órát gyalogoltunk.|We walked for an hour.
internetezik|v|to use the internet||A könyvtárban ingyen lehet internetezni.|You can use the internet for free in the library.
levelezik|v|to correspond; to exchange letters||Magyarul levelezünk a rokonainkkal.|We correspond with our relatives in Hungarian.
fotózik|v|to take photos||A múzeumban nem szabad fotózni.|You may not take photos in the museum.
elutazik|v|to go away (on a trip)||Két hétre elutazunk.|We're going away for two weeks.
hazautazik|v|to travel home||Karácsonyra hazautazom.|I'm travelling home for Christmas.
odaér|v|to get there||Tíz perc alatt odaérünk.|We'll get there in ten minutes.
odamegy|v|to go there; to go up to||Odamentem az ablakhoz.|I went up to the window.
idejön|v|to come here||Gyere ide!|Come here.
átjön|v|to come over||Gyertek át hozzánk vasárnap!|Come over to our place on Sunday.
lejön|v|to come down; to come off||Lejössz reggelizni?|Are you coming down for breakfast?
feljön|v|to come up||Jöjjön fel a második emeletre!|Come up to the second floor.
befordul|v|to turn into (a street)||Az autó befordult az utcánkba.|The car turned into our street.
megfordul|v|to turn round||Az utca végén megfordultunk.|We turned round at the end of the street.
visszahív|v|to call back||Később visszahívom Önt.|I'll call you back later.
visszahoz|v|to bring back||Visszahoztam az esernyődet.|I've brought back your umbrella.
visszavisz|v|to take back||Visszaviszem a könyvet a könyvtárba.|I'm taking the book back to the library.
bevisz|v|to take in; to carry in||Vidd be a székeket a házba!|Take the chairs into the house.
kivisz|v|to take out; to carry out (of a place)||Kiviszem a szemetet.|I'll take out the rubbish.
behoz|v|to bring in; to import||A pincér behozta a levest.|The waiter brought in the soup.
betesz|v|to put in||Betettem a vajat a hűtőbe.|I put the butter in the fridge.
eltesz|v|to put away; to preserve (food)||Tedd el a telefonodat!|Put your phone away.
elővesz|v|to take out; to produce (from a bag)||Elővettem az útlevelemet.|I took out my passport.
kidob|v|to throw out||Kidobtuk a régi újságokat.|We threw out the old newspapers.
felvág|v|to cut up; to show off||Felvágom a hagymát.|I'll cut up the onion.
levág|v|to cut off||A fodrász levágta a hajamat.|The hairdresser cut my hair.
becsomagol|v|to wrap up; to pack||Becsomagolná az ajándékot?|Would you wrap the present?
kicsomagol|v|to unpack; to unwrap||Még nem csomagoltam ki a bőröndöt.|I haven't unpacked the suitcase yet.
elolt|v|to put out (a fire or light)||A tűzoltók eloltották a tüzet.|The firefighters put out the fire.
felkapcsol|v|to switch on (a light)||Kapcsold fel a villanyt!|Switch on the light.
lekapcsol|v|to switch off (a light)||Lekapcsoltam a lámpát.|I switched off the lamp.
megnyom|v|to press; to push (a button)||Nyomja meg a zöld gombot!|Press the green button.
nyom|v|to press; to weigh||Hány kilót nyom a bőrönd?|How many kilos does the suitcase weigh?
tol|v|to push||Az apa tolja a babakocsit.|The father is pushing the pram.
kattint|v|to click||Kattintson a képre!|Click on the picture.
elment|v|to save (a file)||Elmentetted a fájlt?|Did you save the file?
kinyomtat|v|to print out||Kinyomtattam a jegyet.|I've printed out the ticket.
felolvas|v|to read aloud||Olvassa fel az első mondatot!|Read the first sentence aloud.
kijavít|v|to correct; to put right||Kérem, javítsa ki a hibáimat!|Please correct my mistakes.
megtanít|v|to teach (successfully)||Apám megtanított úszni.|My father taught me to swim.
megszeret|v|to come to love; to grow fond of||Hamar megszerettem ezt a várost.|I soon came to love this town.
megszokik|v|to get used to||Megszoktam a korai kelést.|I've got used to getting up early.
megölel|v|to give a hug||Megöleltem a nagymamámat.|I gave my grandmother a hug.
csókol|v|to kiss||Kezét csókolom!|I kiss your hand (a polite greeting to a woman).
ajándékoz|v|to give as a present||Könyvet ajándékoztam a barátomnak.|I gave my friend a book as a present.
megünnepel|v|to celebrate (an occasion)||Ezt meg kell ünnepelni!|This calls for a celebration!
megemlékezik|v|to commemorate||Októberben megemlékezünk a forradalomról.|In October we commemorate the revolution.
meglát|v|to catch sight of; to see||Majd meglátjuk.|We'll see.
meghall|v|to hear; to catch (a sound)||Nem hallottam meg a csengőt.|I didn't hear the bell.
rájön|v|to realise; to figure out||Rájöttem a megoldásra.|I've figured out the solution.
meggondol|v|to think over; to reconsider||Meggondoltam magam.|I've changed my mind.
megegyezik|v|to come to an agreement; to be identical||Megegyeztünk az árban.|We agreed on the price.
megment|v|to save; to rescue (successfully)||Az orvos megmentette az életét.|The doctor saved her life.
megvéd|v|to defend; to protect (successfully)||A katonák megvédték a várat.|The soldiers defended the castle.
felad|v|to give up; to post (a letter)||Szeretnék feladni egy csomagot.|I'd like to post a parcel.
eltölt|v|to spend (time); to fill (with a feeling)||Egy szép hetet töltöttünk el Sopronban.|We spent a lovely week in Sopron.
elkölt|v|to spend (all of a sum)||Elköltöttem az összes pénzemet.|I've spent all my money.
elfárad|v|to get tired||Nagyon elfáradtam az úton.|I got very tired on the journey.
megbetegszik|v|to fall ill||A tanárunk megbetegedett.|Our teacher has fallen ill.
megfázik|v|to catch a cold||Öltözz melegen, különben megfázol!|Dress warmly or you'll catch a cold.
megnyugszik|v|to calm down||Nyugodjon meg, minden rendben van!|Calm down, everything is all right.
lélegzik|v|to breathe||Lélegezzen mélyeket!|Take deep breaths.
fogy|v|to lose weight; to dwindle||Három kilót fogytam.|I've lost three kilos.
hízik|v|to put on weight||Télen mindig hízom egy kicsit.|I always put on a little weight in winter.
öregszik|v|to grow old||Mindannyian öregszünk.|We're all growing old.
ég|v|to burn; to be on (of a light)||A konyhában ég a villany.|The light is on in the kitchen.
fagy|v|to freeze||Éjjel fagyni fog.|It will freeze tonight.
olvad|v|to melt; to thaw||Már olvad a hó.|The snow is already melting.
fő|v|to be cooking; to boil||Fő a krumpli.|The potatoes are boiling.
sül|v|to be baking; to be roasting||A kalács a sütőben sül.|The sweet loaf is baking in the oven.
forr|v|to boil; to be boiling||Forr a víz.|The water is boiling.
törik|v|to break; to get broken||Az üveg könnyen törik.|Glass breaks easily.
csökken|v|to decrease; to fall||Este csökken a forgalom.|Traffic decreases in the evening.
emelkedik|v|to rise; to go up||Emelkednek az árak.|Prices are rising.
etet|v|to feed||A gyerekek a kacsákat etetik.|The children are feeding the ducks.
tapsol|v|to clap; to applaud||A közönség sokáig tapsolt.|The audience applauded for a long time.
mutogat|v|to point; to gesture; to show off||Nem illik ujjal mutogatni.|It's rude to point.
sorol|v|to list; to classify||A magyart a finnugor nyelvek közé sorolják.|Hungarian is classed among the Finno-Ugric languages.
felsorol|v|to list; to enumerate||Sorolja fel a nemzeti ünnepeket!|List the national holidays.
összead|v|to add up||Add össze a két számot!|Add up the two numbers.
megszámol|v|to count (up)||Megszámoltam a pénzt.|I counted the money.
összehasonlít|v|to compare||Összehasonlítjuk az árakat.|We compare the prices.
utánanéz|v|to look into; to look up||Utánanézek a menetrendnek.|I'll look up the timetable.
hozzáad|v|to add||Adj hozzá egy kis sót!|Add a little salt.
elnéz|v|to overlook; to misread; to look away||Elnéztem a dátumot.|I misread the date.
elenged|v|to let go; to release||Ne engedd el a kezem!|Don't let go of my hand.
beenged|v|to let in||Engedd be a macskát!|Let the cat in.
meghosszabbít|v|to extend; to renew||Szeretném meghosszabbítani az engedélyemet.|I'd like to extend my permit.
megújít|v|to renew||Meg kell újítanom a jogosítványomat.|I have to renew my driving licence.
felújít|v|to renovate||Felújítottuk a konyhát.|We've renovated the kitchen.
alkalmaz|v|to employ; to apply||A gyár száz embert alkalmaz.|The factory employs a hundred people.
pályázik|v|to apply (for a job or grant)||Egy tanári állásra pályázom.|I'm applying for a teaching post.
ingázik|v|to commute||Vác és Budapest között ingázom.|I commute between Vác and Budapest.
szerel|v|to fit; to mend; to assemble||Polcot szerelek a falra.|I'm fitting a shelf to the wall.
kiszolgál|v|to serve (a customer)||Az eladó gyorsan kiszolgált minket.|The assistant served us quickly.
tapasztal|v|to experience||Azt tapasztalom, hogy az emberek kedvesek.|I find that people are kind.
szándékozik|v|to intend||Magyarországon szándékozik élni?|Do you intend to live in Hungary?
ragaszkodik|v|to insist; to be attached to||Ragaszkodom a régi szokásokhoz.|I'm attached to the old customs.
veszekedik|v|to quarrel||Soha nem veszekedtem a testvéremmel.|I never quarrelled with my brother.
hazudik|v|to tell a lie||Ne hazudj nekem!|Don't lie to me.
hazatér|v|to return home||Húsz év után hazatért a falujába.|After twenty years he returned home to his village.
bejelentkezik|v|to log in; to register; to book an appointment||Bejelentkeztem a fogorvoshoz.|I've booked an appointment with the dentist.
kiállít|v|to issue (a document); to exhibit||Hol állították ki az útlevelét?|Where was your passport issued?
felnevel|v|to bring up (to adulthood)||A nagyszüleim öt gyereket neveltek fel.|My grandparents brought up five children.
elmesél|v|to tell (a whole story)||Elmesélem a családom történetét.|I'll tell you my family's story.
megválaszol|v|to answer (a question)||Minden kérdést megválaszoltam.|I answered every question.
beiratkozik|v|to enrol||Beiratkoztam a könyvtárba.|I've joined the library.
megtörténik|v|to happen; to take place||Ez velem is megtörtént.|This has happened to me too.
elveszik|v|to get lost; to go missing||Elveszett a csomagom.|My luggage has got lost.
dicsér|v|to praise||Mindenki dicséri a főztödet.|Everyone praises your cooking.
nincs|v|to not be; to not exist||Ma nincs időm.|I have no time today.
sincs|v|to not be either||Nekem sincs autóm.|I don't have a car either.
szabad|v|to be allowed||Itt nem szabad parkolni.|Parking is not allowed here.
szokik|v|to get accustomed; to usually do (in its past forms)||Reggel teát szoktam inni.|I usually drink tea in the morning.
a|art|the (before a consonant)||A kulcs az asztalon van.|The key is on the table.
ablak|n|window||Kinyithatom az ablakot?|May I open the window?
adag|n|portion; dose||Egy kis adagot kérek.|A small portion, please.
addig|adv|until then; that far||Addig olvasok egy kicsit.|Until then I will read a little.
ágy|n|bed||A beteg ágyban fekszik.|The patient is lying in bed.
ahogy|adv|as; the way that||Csináld úgy, ahogy mutattam!|Do it the way I showed you!
ahol|adv|where (relative)||Ez az a ház, ahol születtem.|This is the house where I was born.
ajándék|n|present; gift||Ajándékot keresek anyámnak.|I am looking for a present for my mother.
ajánlat|n|offer||Elfogadom az ajánlatot.|I accept the offer.
ajtó|n|door||Csukd be az ajtót!|Close the door!
akár|conj|even; whether … or; just like||Akár ma is elkezdhetjük.|We can even start today.
akció|n|special offer; action||Ezen a héten akció van a boltban.|There is a special offer in the shop this week.
aki|pron|who (relative); the one who||Van egy barátom, aki Pécsen él.|I have a friend who lives in Pécs.
akkor|adv|then; at that time; in that case||Akkor még diák voltam.|I was still a student then.
alá|postp|to under||Tedd a táskát a szék alá!|Put the bag under the chair!
alacsony|adj|short; low||Alacsony a fizetésem.|My salary is low.
alapján|postp|on the basis of||A származásom alapján kérem a honosítást.|I am applying for naturalisation on the basis of my descent.
alatt|postp|under; during||A macska az ágy alatt alszik.|The cat is sleeping under the bed.
áldozat|n|victim; sacrifice||Az árvíznek nem volt áldozata.|The flood claimed no victims.
alig|adv|hardly; barely||Alig hallak.|I can hardly hear you.
alkalom|n|occasion; opportunity||Két alkalommal jártam ott.|I have been there on two occasions.
állapot|n|state; condition||Jó állapotban van az autó.|The car is in good condition.
állás|n|job; post; standing||Új állást kaptam.|I have got a new job.
állat|n|animal||A gyerekek szeretik az állatokat.|Children like animals.
allergiás|adj|allergic||Allergiás vagyok a dióra.|I am allergic to walnuts.
állomás|n|station||Kikísérlek az állomásra.|I will see you to the station.
alma|n|apple||Mennyibe kerül egy kiló alma?|How much is a kilo of apples?
álmos|adj|sleepy||Ebéd után álmos vagyok.|I am sleepy after lunch.
alól|postp|from under||A kutya kibújt az asztal alól.|The dog crawled out from under the table.
álom|n|dream; sleep||Régi álmom teljesült.|An old dream of mine has come true.
alsó|adj|lower||Nézd meg az alsó fiókban!|Look in the bottom drawer!
által|postp|by; by means of||Csatolom az orvos által kiadott igazolást.|I attach the certificate issued by the doctor.
általában|adv|usually; in general||Általában tízkor fekszem le.|I usually go to bed at ten.
amely|pron|which, that (relative)||Ez az a könyv, amelyet kerestem.|This is the book that I was looking for.
amelyik|pron|the one which; whichever||Azt kérem, amelyik olcsóbb.|I would like the one which is cheaper.
amerikai|adj|American||Amerikai útlevelem van.|I have an American passport.
ami|pron|which, that (relative); what||Mindent megteszek, amit kérsz.|I will do everything that you ask.
amíg|conj|while; as long as; until||Várj itt, amíg visszajövök!|Wait here until I come back!
amikor|adv|when (relative)||Amikor kicsi voltam, falun éltünk.|When I was little, we lived in a village.
amint|conj|as soon as; as||Felhívlak, amint megérkezem.|I will call you as soon as I arrive.
amióta|adv|ever since||Amióta itt élek, sokat sétálok.|Ever since I have lived here, I have walked a lot.
angol|adj|English||Az anyanyelvem az angol.|My mother tongue is English.
angolul|adv|in English||Beszél angolul?|Do you speak English?
anya|n|mother; mum||Mi az anyja neve?|What is your mother's name?
anyag|n|material; substance||Milyen anyagból van ez az ing?|What material is this shirt made of?
annyi|pron|that much; so much; so many||Nincs annyi pénzem.|I don't have that much money.
annyira|adv|so; so much||Annyira örülök neked!|I am so glad to see you!
anyós|n|mother-in-law||Az anyósom remekül főz.|My mother-in-law cooks splendidly.
apa|n|father; dad||Apám mérnök volt.|My father was an engineer.
ápoló|n|nurse; carer||Ápolóként dolgozik egy kórházban.|He works as a nurse in a hospital.
após|n|father-in-law||Az apósom szőlőt termeszt.|My father-in-law grows grapes.
április|n|April||Áprilisban születtem.|I was born in April.
apró|adj|tiny||Nem látom az apró betűket.|I cannot see the tiny letters.
ár|n|price; flood||Emelkednek az árak.|Prices are rising.
áram|n|electric current; power||Elment az áram.|The power has gone off.
arany|n|gold||Ez a lánc aranyból van.|This chain is made of gold.
aranyos|adj|sweet; cute||De aranyos ez a kiscica!|How sweet this kitten is!
arc|n|face||Ismerős az arca.|His face is familiar.
árnyék|n|shade; shadow||Maradjunk az árnyékban!|Let's stay in the shade!
arra|adv|that way; onto that||Arra van a folyó.|The river is that way.
ártatlan|adj|innocent||Kiderült, hogy ártatlan.|It turned out that he was innocent.
asszony|n|woman (married or older); madam||Egy kedves asszony útba igazított.|A kind woman gave me directions.
asztal|n|table||Terítsd meg az asztalt!|Lay the table!
át|prefix|across; over; through||Menjen át a hídon!|Go across the bridge.
át|postp|through; across; for (a time) (with -n)||Tíz éven át tanítottam.|I taught for ten years.
augusztus|n|August||Augusztus huszadikán tűzijáték van.|There are fireworks on the twentieth of August.
autó|n|car||Autóval járok dolgozni.|I go to work by car.
autópálya|n|motorway||Dugó van az autópályán.|There is a traffic jam on the motorway.
az|art|the (before a vowel)||Az ablak nyitva van.|The window is open.
az|pron|that; that one; it||Mi az a kezedben?|What is that in your hand?
azért|adv|for that reason; still||Azért jöttem, hogy segítsek.|I came in order to help.
azok|pron|those||Azok a házak nagyon régiek.|Those houses are very old.
azonban|conj|however||A válasz azonban nem érkezett meg.|The answer, however, did not arrive.
azonnal|adv|immediately||Azonnal hívj orvost!|Call a doctor immediately!
azóta|adv|since then||Azóta nem beszéltünk.|We have not spoken since then.
aztán|adv|then; after that||Reggelizem, aztán munkába megyek.|I have breakfast, then I go to work.
azután|adv|after that; then||Előbb tanulunk, azután játszunk.|First we study, and after that we play.
baba|n|baby; doll||Elaludt a baba.|The baby has fallen asleep.
bácsi|n|uncle; Mr (for an older man)||Pista bácsi a szomszédunk.|Uncle Pista is our neighbour.
baj|n|trouble; problem||Mi a baj?|What is the trouble?
bal|adj|left||Fáj a bal lábam.|My left leg hurts.
baleset|n|accident||Baleset történt az autópályán.|There has been an accident on the motorway.
balra|adv|to the left||A sarkon forduljon balra!|Turn left at the corner.
bank|n|bank||Számlát nyitottam a bankban.|I opened an account at the bank.
bár|conj|although; if only||Bár fáradt vagyok, elmegyek.|Although I am tired, I will go.
barack|n|apricot; peach||A barackból lekvárt főzünk.|We make jam from the apricots.
barát|n|friend; boyfriend||A barátaimmal vacsorázom.|I am having dinner with my friends.
barátnő|n|girlfriend; female friend||A barátnőm szegedi.|My girlfriend is from Szeged.
barátság|n|friendship||Régi barátság köt össze minket.|An old friendship binds us together.
barátságos|adj|friendly||Barátságos emberek élnek itt.|Friendly people live here.
bárcsak|part|if only||Bárcsak itt lennél!|If only you were here!
bárhol|adv|anywhere||Bárhol el tudok aludni.|I can fall asleep anywhere.
bárki|pron|anyone||Ez bárkivel megtörténhet.|This can happen to anyone.
bármelyik|pron|any; either; whichever||Bármelyik nap jó nekem.|Any day is fine for me.
bármi|pron|anything||Bármit kérdezhetsz.|You can ask anything.
bármikor|adv|at any time||Bármikor felhívhatsz.|You can call me at any time.
bármilyen|pron|any kind of; however||Bármilyen munkát elvállalok.|I will take on any kind of work.
barna|adj|brown||Barna szemem van.|I have brown eyes.
bátor|adj|brave||A bátor tűzoltó megmentette a gyereket.|The brave firefighter saved the child.
báty|n|elder brother||A bátyám két évvel idősebb nálam.|My brother is two years older than me.
be|prefix|in; into||Gyere be!|Come in!
bejárat|n|entrance||A bejáratnál találkozunk.|We will meet at the entrance.
béke|n|peace||Békében szeretnénk élni.|We would like to live in peace.
bele|pron|into him, her or it||Tegyél bele egy kis sót!|Put a little salt into it!
belőle|pron|out of him, her or it; of it||Kérsz még belőle?|Would you like some more of it?
belül|postp|within; inside (with -n)||Egy héten belül válaszolunk.|We will reply within a week.
belváros|n|town centre||A belvárosban drága a parkolás.|Parking is expensive in the town centre.
bélyeg|n|postage stamp||Ragassz bélyeget a képeslapra!|Stick a stamp on the postcard!
benne|pron|in him, her or it||Van benne cukor?|Is there sugar in it?
bent|adv|inside||Bent várunk.|We will wait inside.
benzin|n|petrol||Fogytán van a benzin.|We are running low on petrol.
bérlet|n|season ticket; pass||Havi bérletet szeretnék.|I would like a monthly pass.
beszéd|n|speech||Rövid beszédet tartott.|He gave a short speech.
beszélgetés|n|conversation||Köszönöm a beszélgetést.|Thank you for the conversation.
beteg|adj|ill; sick||A fiam beteg, lázas.|My son is ill; he has a temperature.
beteg|n|patient; sick person||Az orvos megvizsgálja a beteget.|The doctor examines the patient.
betegség|n|illness; disease||Betegség miatt hiányzott.|He was absent because of illness.
betű|n|letter (of the alphabet)||Nyomtatott betűkkel írjon!|Write in block letters.
bicikli|n|bicycle||Ellopták a biciklimet.|My bicycle has been stolen.
bíró|n|judge; referee||A bíró meghallgatta a tanúkat.|The judge heard the witnesses.
bizalom|n|trust||Köszönöm a bizalmát.|Thank you for your trust.
bizony|part|certainly; indeed||Bizony, ez nem könnyű.|Indeed, this is not easy.
bizonyíték|n|evidence; proof||Erre nincs bizonyíték.|There is no evidence for this.
bizonyos|adj|certain||Bizonyos ételeket nem ehetek.|I cannot eat certain foods.
biztonság|n|safety; security||Itt biztonságban vagy.|You are safe here.
biztonságos|adj|safe||Ez biztonságos környék.|This is a safe neighbourhood.
biztos|adj|sure; certain||Biztos vagy benne?|Are you sure about it?
biztosan|adv|surely; for certain||Biztosan otthon felejtettem.|I must have left it at home.
biztosítás|n|insurance||Van biztosítása?|Do you have insurance?
bocsánat|interj|sorry; excuse me||Bocsánat, nem akartam.|Sorry, I did not mean to.
boldog|adj|happy||Boldog születésnapot!|Happy birthday!
bolt|n|shop||Leugrom a boltba.|I am popping down to the shop.
bonyolult|adj|complicated||Ez a szabály kicsit bonyolult.|This rule is a little complicated.
bor|n|wine||Egri bort ittunk.|We drank wine from Eger.
boríték|n|envelope||Tegye az iratokat egy borítékba!|Put the documents in an envelope.
borravaló|n|tip (money)||Adtál borravalót?|Did you leave a tip?
bőr|n|skin; leather||Ez a táska bőrből készült.|This bag is made of leather.
bőrönd|n|suitcase||Becsomagoltam a bőröndöt.|I have packed the suitcase.
börtön|n|prison||Két évet töltött börtönben.|He spent two years in prison.
buli|n|party||Szombaton buli lesz nálunk.|There is a party at our place on Saturday.
busz|n|bus||Lekéstem a buszt.|I missed the bus.
buta|adj|stupid; silly||Nincs buta kérdés.|There is no such thing as a stupid question.
bútor|n|furniture||Új bútort vettünk a nappaliba.|We bought new furniture for the living room.
büntetés|n|punishment; fine||Büntetést kellett fizetnem.|I had to pay a fine.
büszke|adj|proud||Büszke vagyok a gyökereimre.|I am proud of my roots.
cég|n|firm; company||Egy kis cégnél dolgozom.|I work at a small firm.
cél|n|aim; goal; destination||Mi az utazás célja?|What is the purpose of the journey?
ceruza|n|pencil||Ceruzával rajzolok.|I draw with a pencil.
cikk|n|article||Olvastam erről egy cikket.|I read an article about this.
cím|n|address; title||Megadná a címét?|Would you give me your address?
cipő|n|shoe; pair of shoes||Vedd le a cipődet!|Take off your shoes!
cukor|n|sugar||Nem kérek cukrot.|No sugar for me, thank you.
csak|part|only; just||Csak egy kicsit beszélek németül.|I speak only a little German.
család|n|family||A családom Kanadában él.|My family lives in Canada.
családi|adj|family||Családi ünnepre készülünk.|We are getting ready for a family celebration.
csap|n|tap||Csöpög a csap.|The tap is dripping.
csapat|n|team; troop||Melyik csapatnak szurkolsz?|Which team do you support?
csend|n|silence||Csendet kérek!|Silence, please!
csendes|adj|quiet||Csendes szobát szeretnék.|I would like a quiet room.
csésze|n|cup||Megittam egy csésze teát.|I drank a cup of tea.
csillag|n|star||Ma este látszanak a csillagok.|The stars are visible tonight.
csinos|adj|pretty; smart||Csinos vagy ebben a ruhában.|You look pretty in this dress.
csípős|adj|hot; spicy||Szereted a csípős kolbászt?|Do you like spicy sausage?
csirke|n|chicken||Vasárnap rántott csirke lesz.|We are having fried chicken on Sunday.
csoda|n|miracle; wonder||Nem csoda, hogy fáradt vagy.|No wonder you are tired.
csodálatos|adj|wonderful||Csodálatos hetet töltöttünk Tihanyban.|We spent a wonderful week in Tihany.
csokoládé|n|chocolate||Vettem egy tábla csokoládét.|I bought a bar of chocolate.
csomag|n|parcel; luggage; packet||Csomagja érkezett.|A parcel has come for you.
csoport|n|group||Kis csoportban tanulunk.|We learn in a small group.
csúnya|adj|ugly; nasty||Csúnya idő van.|The weather is nasty.
csütörtök|n|Thursday||Csütörtökön van a nyelvóra.|The language lesson is on Thursday.
dal|n|song||Ezt a dalt mindenki ismeri.|Everyone knows this song.
darab|n|piece; play (in a theatre)||Hány darabot kér?|How many pieces would you like?
de|conj|but; yes (contradicting a negative)||Kicsi a lakás, de világos.|The flat is small but bright.
december|n|December||December végén hazautazom.|I am travelling home at the end of December.
dédanya|n|great-grandmother||A dédanyámat Erzsébetnek hívták.|My great-grandmother was called Erzsébet.
dédapa|n|great-grandfather||A dédapám 1910-ben vándorolt ki.|My great-grandfather emigrated in 1910.
dédszülő|n|great-grandparent||A dédszüleim Nagyváradon éltek.|My great-grandparents lived in Oradea.
dehogy|interj|of course not; not at all||Dehogy haragszom!|Of course I am not angry!
dél|n|noon; south||Délben ebédelünk.|We have lunch at noon.
délelőtt|n|morning (from about nine until noon); in the morning||Délelőtt dolgozom.|I work in the morning.
déli|adj|southern; midday||Szerbia Magyarország déli szomszédja.|Serbia is Hungary's southern neighbour.
délután|n|afternoon; in the afternoon||Ráérsz ma délután?|Are you free this afternoon?
diák|n|student; pupil||Húsz diák jár az osztályba.|There are twenty pupils in the class.
díj|n|fee; prize||Mennyi a tanfolyam díja?|How much is the course fee?
diploma|n|degree; diploma||Jogi diplomám van.|I have a law degree.
doboz|n|box||Mi van a dobozban?|What is in the box?
doktor|n|doctor||Doktor úr, mikor mehetek haza?|Doctor, when can I go home?
dollár|n|dollar||Száz dollárt szeretnék beváltani.|I would like to change a hundred dollars.
dolog|n|thing; work to do||Sok dolgom van ma.|I have a lot to do today.
döntés|n|decision||Nehéz döntést hoztam.|I made a difficult decision.
drága|adj|expensive; dear||Ez nekem túl drága.|This is too expensive for me.
dühös|adj|furious; angry||Dühös voltam magamra.|I was angry with myself.
ebéd|n|lunch||Mi lesz ebédre?|What is for lunch?
ébren|adv|awake||Ébren vagy még?|Are you still awake?
eddig|adv|so far; until now; this far||Eddig minden rendben van.|So far everything is all right.
édes|adj|sweet||Ez a dinnye nagyon édes.|This melon is very sweet.
édesanya|n|mother (respectful)||Édesanyámtól tanultam magyarul.|I learnt Hungarian from my mother.
édesapa|n|father (respectful)||Hol született az édesapja?|Where was your father born?
ég|n|sky||Egy felhő sincs az égen.|There is not a cloud in the sky.
egér|n|mouse||A macska egeret fogott.|The cat has caught a mouse.
egész|adj|whole; entire||Egész nap esett.|It rained all day.
egészen|adv|quite; entirely; all the way||Menjen egészen a hídig!|Go all the way to the bridge.
egészség|n|health||Az egészség a legfontosabb.|Health is the most important thing.
egészségedre|interj|cheers; [informal] bless you||Egészségedre, Péter!|Cheers, Péter!
egészséges|adj|healthy||A zöldség egészséges.|Vegetables are healthy.
egy|art|a; an||Van egy kérdésem.|I have a question.
egy|num|one||Csak egy jegyet kérek.|Just one ticket, please.
egyáltalán|adv|at all||Egyáltalán nem vagyok éhes.|I am not hungry at all.
egyébként|adv|by the way; otherwise||Egyébként hol dolgozol?|By the way, where do you work?
egyedül|adv|alone||Egyedül élek.|I live alone.
egyelőre|adv|for the time being||Egyelőre a szüleimnél lakom.|For the time being I live with my parents.
egyenesen|adv|straight; straight on||Menjen tovább egyenesen!|Carry straight on.
egyetem|n|university||Szegeden végeztem el az egyetemet.|I graduated from university in Szeged.
egyetlen|adj|only; single||Ő az egyetlen fiunk.|He is our only son.
egyik|pron|one (of them)||Az egyik fiam orvos.|One of my sons is a doctor.
egymás|pron|each other||Régóta ismerjük egymást.|We have known each other for a long time.
egyre|adv|more and more; increasingly||Egyre jobban beszélsz.|You speak better and better.
egyszer|adv|once; one day||Hetente egyszer úszom.|I swim once a week.
egyszerre|adv|at the same time; all at once||Ne beszéljetek egyszerre!|Don't all talk at once!
egyszerű|adj|simple||Ez egy egyszerű recept.|This is a simple recipe.
együtt|adv|together||Együtt járunk iskolába.|We go to school together.
éhes|adj|hungry||Éhesek a gyerekek.|The children are hungry.
éjfél|n|midnight||Éjfélkor elénekeljük a Himnuszt.|At midnight we sing the national anthem.
éjjel|adv|at night||Éjjel rosszul aludtam.|I slept badly in the night.
éjszaka|n|night; at night||Két éjszakát töltünk itt.|We are spending two nights here.
el|prefix|away; off; also marks a completed action||A vonat már elment.|The train has already left.
eladó|n|shop assistant; seller||Az eladó segített választani.|The shop assistant helped me choose.
elé|postp|to in front of||A taxi a ház elé állt.|The taxi pulled up in front of the house.
elég|adv|enough; quite||Elég hideg van ma.|It is quite cold today.
elégedett|adj|satisfied||Elégedett vagyok a munkámmal.|I am satisfied with my job.
eléggé|adv|quite; sufficiently||Eléggé elfáradtam.|I have got quite tired.
eleinte|adv|at first||Eleinte semmit sem értettem.|At first I understood nothing.
eleje|n|the beginning of; the front of||A hónap elején kapok fizetést.|I get paid at the beginning of the month.
élet|n|life||Egész életemben itt laktam.|I have lived here all my life.
elfoglalt|adj|busy||Ezen a héten elfoglalt vagyok.|I am busy this week.
ellen|postp|against||Van valamije fejfájás ellen?|Do you have anything for a headache?
ellenére|postp|despite||Az eső ellenére kirándultunk.|We went hiking despite the rain.
ellenség|n|enemy||Nincsenek ellenségeim.|I have no enemies.
élmény|n|experience (something lived through)||Nagy élmény volt az utazás.|The journey was a great experience.
elmúlt|adj|past; last||Az elmúlt évben sokat tanultam.|I have learnt a lot in the past year.
elnézést|interj|excuse me; sorry||Elnézést, szabad ez a hely?|Excuse me, is this seat free?
elő|prefix|out; forth; forward||Vegye elő az útlevelét!|Take out your passport.
előadás|n|performance; lecture||Hétkor kezdődik az előadás.|The performance starts at seven.
előbb|adv|earlier; first; a moment ago||Előbb moss kezet!|Wash your hands first!
elöl|adv|in front; at the front||Elöl van még hely.|There is still room at the front.
előny|n|advantage||A nyelvtudás nagy előny.|Knowing languages is a great advantage.
előre|adv|forward; in advance||Előre kell fizetni?|Do you have to pay in advance?
először|adv|first; for the first time||Most vagyok itt először.|This is my first time here.
előtt|postp|in front of; before||A mozi előtt várlak.|I will wait for you in front of the cinema.
előző|adj|previous||Mi volt az előző címe?|What was your previous address?
első|num|first||Az első emeleten lakunk.|We live on the first floor.
e-mail|n|email||Küldök egy e-mailt.|I will send an email.
ember|n|person; human being; man||Sok ember volt a téren.|There were many people in the square.
emelet|n|floor; storey (above the ground)||Az iroda a második emeleten van.|The office is on the second floor.
emiatt|adv|because of this||Emiatt ne aggódj!|Don't worry about this!
emlék|n|memory; souvenir||Szép emlékeim vannak a faluról.|I have fond memories of the village.
én|pron|I||Én is ott leszek.|I will be there too.
energia|n|energy||Tele vagyok energiával.|I am full of energy.
engem|pron|me (as the object)||Engem Annának hívnak.|My name is Anna.
enyém|pron|mine||Ez a bőrönd az enyém.|This suitcase is mine.
ennyi|pron|this much; this many||Ennyi elég lesz.|This much will be enough.
éppen|adv|just; right now; exactly||Éppen ebédelünk.|We are just having lunch.
épület|n|building||Mi ez a szép épület?|What is this beautiful building?
érdekes|adj|interesting||Érdekes könyvet olvasok.|I am reading an interesting book.
érdemes|adj|worthwhile||Érdemes előre jegyet venni.|It is worth buying a ticket in advance.
erdő|n|forest||Gombát szedtünk az erdőben.|We picked mushrooms in the forest.
eredmény|n|result||Mikor lesz meg az eredmény?|When will the result be ready?
erkély|n|balcony||Az erkélyen kávézunk.|We have coffee on the balcony.
érkezés|n|arrival||Érkezés után bejelentkezünk a szállodába.|After arrival we check in at the hotel.
erő|n|strength; force||Nincs erőm felkelni.|I do not have the strength to get up.
erős|adj|strong; hot (spicy)||Erős kávét kérek.|I would like a strong coffee.
erre|adv|this way; onto this||Erre tessék!|This way, please.
érte|pron|for him, her or it||Mennyit fizettél érte?|How much did you pay for it?
érték|n|value||Mekkora a lakás értéke?|What is the value of the flat?
értelem|n|sense; meaning; intellect||Ennek nincs értelme.|This makes no sense.
érzés|n|feeling||Jó érzés itthon lenni.|It is a good feeling to be home.
és|conj|and||Kenyeret és tejet vettem.|I bought bread and milk.
esély|n|chance||Adj még egy esélyt!|Give me one more chance!
esemény|n|event||Ez volt az év legfontosabb eseménye.|This was the most important event of the year.
esernyő|n|umbrella||A buszon felejtettem az esernyőmet.|I left my umbrella on the bus.
eset|n|case; incident||Ebben az esetben várni kell.|In this case you have to wait.
esetén|postp|in case of||Tűz esetén ne használja a liftet!|In case of fire do not use the lift.
esetleg|adv|perhaps; by any chance||Van esetleg egy tolla?|Do you have a pen, by any chance?
esküvő|n|wedding||Júniusban lesz az esküvőnk.|Our wedding will be in June.
eső|n|rain||Elállt az eső.|The rain has stopped.
este|n|evening; in the evening||Este olvasni szoktam.|I usually read in the evening.
esti|adj|evening||Az esti vonattal jövök.|I am coming on the evening train.
ész|n|mind; sense||Nem jut eszembe a neve.|His name does not come to mind.
észak|n|north||Északon hidegebb a tél.|Winter is colder in the north.
északi|adj|northern||A Balaton északi partján nyaralunk.|We spend our holidays on the northern shore of Lake Balaton.
étel|n|food; dish||Szeretem a magyar ételeket.|I like Hungarian dishes.
étlap|n|menu||Kaphatnánk egy étlapot?|Could we have a menu?
étterem|n|restaurant||Tudsz egy jó éttermet a közelben?|Do you know a good restaurant nearby?
étvágy|n|appetite||Jó étvágyat!|Enjoy your meal!
euró|n|euro||Elfogadnak eurót?|Do you accept euros?
európai|adj|European||Magyarország európai ország.|Hungary is a European country.
év|n|year||Melyik évben született?|In which year were you born?
évente|adv|yearly; every year; per year||Évente egyszer hazautazunk.|We travel home once a year.
éves|adj|… years old; annual||Hány éves a lányod?|How old is your daughter?
évforduló|n|anniversary||Ma van a házassági évfordulónk.|Today is our wedding anniversary.
évszak|n|season||Melyik a kedvenc évszakod?|Which is your favourite season?
ez|pron|this; this one||Ez az én táskám.|This is my bag.
ezek|pron|these||Ezek az irataim.|These are my documents.
ezelőtt|postp|ago (with -val/-vel); before now||Öt évvel ezelőtt költöztünk ide.|We moved here five years ago.
ezer|num|thousand||Ezer forintba kerül.|It costs a thousand forints.
ezért|conj|therefore; that is why; for this||Beteg voltam, ezért nem mentem el.|I was ill; that is why I did not go.
ezután|adv|after this; from now on||Mi történt ezután?|What happened after this?
fa|n|tree; wood||Üljünk a fa alá!|Let's sit under the tree!
fagylalt|n|ice cream||Két gombóc fagylaltot kérek.|Two scoops of ice cream, please.
fájdalom|n|pain||Hol érzi a fájdalmat?|Where do you feel the pain?
fajta|n|kind; sort; breed||Milyen fajta kutyád van?|What breed of dog do you have?
fal|n|wall||Fehérre festettük a falat.|We painted the wall white.
falu|n|village||A falunkban ezren élnek.|A thousand people live in our village.
fáradt|adj|tired||Estére nagyon fáradt leszek.|I will be very tired by evening.
február|n|February||A február a legrövidebb hónap.|February is the shortest month.
fegyver|n|weapon||Fegyvert tilos behozni.|It is forbidden to bring in weapons.
fehér|adj|white||Fehér inget vettem fel.|I put on a white shirt.
fej|n|head||Fáj a fejem.|I have a headache.
fekete|adj|black||Fekete autónk van.|We have a black car.
fel|prefix|up||Hatkor kelek fel.|I get up at six.
fél|num|half||Fél kiló kenyeret kérek.|Half a kilo of bread, please.
feladat|n|task; exercise||Megoldottam a feladatot.|I have done the exercise.
felé|postp|towards||A folyó felé megyünk.|We are going towards the river.
félelem|n|fear||Legyőzte a félelmét.|She overcame her fear.
felelős|adj|responsible||Ki a felelős ezért?|Who is responsible for this?
felelősség|n|responsibility||Vállalom a felelősséget.|I take responsibility.
feleség|n|wife||Bemutatom a feleségemet.|Let me introduce my wife.
felett|postp|above; over||A kanapé felett egy kép lóg.|A picture hangs above the sofa.
felhő|n|cloud||Sötét felhők gyülekeznek.|Dark clouds are gathering.
felirat|n|inscription; subtitle||Magyar felirattal nézem a filmet.|I am watching the film with Hungarian subtitles.
felnőtt|n|adult||Két felnőtt és egy gyerek jön.|Two adults and one child are coming.
felől|postp|from the direction of; about||A vonat Győr felől érkezik.|The train is arriving from the direction of Győr.
félreértés|n|misunderstanding||Ez csak félreértés volt.|It was only a misunderstanding.
felső|adj|upper||A poharak a felső polcon vannak.|The glasses are on the top shelf.
feltétel|n|condition; requirement||Mik a honosítás feltételei?|What are the conditions for naturalisation?
fent|adv|up; upstairs; above||A hálószoba fent van.|The bedroom is upstairs.
fény|n|light||Kevés a fény a szobában.|There is little light in the room.
fénykép|n|photograph||Két fénykép kell a kérelemhez.|Two photographs are needed for the application.
férfi|n|man||Egy idős férfi nyitott ajtót.|An elderly man opened the door.
férj|n|husband||A férjem otthonról dolgozik.|My husband works from home.
fiatal|adj|young||Az orvosunk nagyon fiatal.|Our doctor is very young.
figyelem|n|attention||Köszönöm a figyelmet.|Thank you for your attention.
film|n|film||Láttad már ezt a filmet?|Have you seen this film yet?
finom|adj|delicious; fine||Finom lett a pörkölt.|The stew has turned out delicious.
fiú|n|boy; son||A fiúk az udvaron fociznak.|The boys are playing football in the yard.
fizetés|n|salary; payment||Holnap kapok fizetést.|I get my salary tomorrow.
foci|n|football||Szereted a focit?|Do you like football?
fog|n|tooth||Lefekvés előtt fogat mosok.|I brush my teeth before bed.
fogalom|n|concept; notion||Fogalmam sincs.|I have no idea.
foglalás|n|booking; reservation||Van foglalásom Nagy névre.|I have a booking in the name of Nagy.
foglalt|adj|taken; engaged; reserved||Ez az asztal foglalt.|This table is reserved.
fogorvos|n|dentist||Félek a fogorvostól.|I am afraid of the dentist.
fok|n|degree||Ma harminc fok lesz.|It will be thirty degrees today.
folyékonyan|adv|fluently||Anyám folyékonyan beszél magyarul.|My mother speaks Hungarian fluently.
folyó|n|river||Átúsztuk a folyót.|We swam across the river.
folyosó|n|corridor||Várjon a folyosón!|Wait in the corridor.
fontos|adj|important||Fontos levelet várok.|I am expecting an important letter.
forgalom|n|traffic; turnover||Reggel nagy a forgalom.|Traffic is heavy in the morning.
forró|adj|hot; boiling||Vigyázz, forró a leves!|Careful, the soup is hot!
fő|adj|main; chief||Ez a fő oka annak, hogy tanulok.|This is the main reason why I am studying.
föld|n|earth; ground; land||Leesett a földre.|It fell to the ground.
földszint|n|ground floor||A pénztár a földszinten van.|The cash desk is on the ground floor.
főleg|adv|mainly; especially||Főleg regényeket olvasok.|I mainly read novels.
fölött|postp|above; over||Repülő száll a város fölött.|A plane is flying over the town.
főnök|n|boss||Beszélnem kell a főnökkel.|I have to speak to the boss.
francia|adj|French||A férjem francia.|My husband is French.
friss|adj|fresh||Friss még a kenyér.|The bread is still fresh.
furcsa|adj|strange; odd||Furcsa zajt hallok.|I can hear a strange noise.
fű|n|grass||Le kell nyírni a füvet.|The grass needs mowing.
független|adj|independent||Magyarország független állam.|Hungary is an independent state.
fül|n|ear||Fázik a fülem.|My ears are cold.
fürdő|n|baths; spa; bath||Budapest a fürdőiről híres.|Budapest is famous for its baths.
fürdőszoba|n|bathroom||Foglalt a fürdőszoba.|The bathroom is occupied.
fűtés|n|heating||Bekapcsoltam a fűtést.|I have turned on the heating.
füzet|n|exercise book||Írd le a füzetedbe!|Write it down in your exercise book!
gáz|n|gas||Gázzal fűtünk.|We heat with gas.
gazdag|adj|rich||A nagybátyám gazdag ember.|My uncle is a rich man.
gép|n|machine; plane; computer||Elromlott a gép.|The machine has broken down.
gimnázium|n|grammar school||A gimnáziumban németet tanultam.|I studied German at grammar school.
gomb|n|button||Nyomja meg a zöld gombot!|Press the green button.
gond|n|problem; worry; care||Nem gond, megvárlak.|No problem, I will wait for you.
gondolat|n|thought||Érdekes gondolat.|That is an interesting thought.
gulyás|n|goulash (a soup); herdsman||Bográcsban főzzük a gulyást.|We cook the goulash in a cauldron.
gyakori|adj|frequent; common||A Nagy gyakori vezetéknév.|Nagy is a common surname.
gyakorlat|n|practice; exercise||Gyakorlat teszi a mestert.|Practice makes perfect.
gyakran|adv|often||Gyakran főzök levest.|I often make soup.
gyalog|adv|on foot||Gyalog járok dolgozni.|I walk to work.
gyár|n|factory||Apám egy gyárban dolgozott.|My father worked in a factory.
gyenge|adj|weak||Még gyenge vagyok az influenza után.|I am still weak after the flu.
gyerek|n|child||Hány gyereketek van?|How many children do you have?
gyerekkor|n|childhood||A gyerekkoromat Újvidéken töltöttem.|I spent my childhood in Novi Sad.
gyermek|n|[formal] child||Három gyermek édesapja vagyok.|I am the father of three children.
gyertya|n|candle||Gyújtsunk gyertyát!|Let's light a candle!
gyógyszer|n|medicine||Bevetted a gyógyszert?|Have you taken the medicine?
gyógyszertár|n|pharmacy||Hol a legközelebbi gyógyszertár?|Where is the nearest pharmacy?
gyors|adj|fast; quick||Köszönöm a gyors választ.|Thank you for the quick reply.
gyorsan|adv|quickly; fast||Túl gyorsan beszélsz.|You speak too fast.
gyökér|n|root||Fontosak nekem a magyar gyökereim.|My Hungarian roots are important to me.
gyönyörű|adj|gorgeous; beautiful||Gyönyörű a kertetek.|Your garden is gorgeous.
gyümölcs|n|fruit||Nyáron olcsóbb a gyümölcs.|Fruit is cheaper in summer.
gyűrű|n|ring||Ez a gyűrű a nagyanyámé volt.|This ring was my grandmother's.
ha|conj|if; when||Ha esik, otthon maradunk.|If it rains, we will stay at home.
háború|n|war||A háború után Amerikába költöztek.|After the war they moved to America.
hadd|part|let (me, him, us)||Hadd segítsek!|Let me help!
hagyma|n|onion||Vágd apróra a hagymát!|Chop the onion finely!
hagyományos|adj|traditional||A bejgli hagyományos karácsonyi sütemény.|Bejgli is a traditional Christmas pastry.
haj|n|hair (of the head)||Levágattam a hajam.|I have had my hair cut.
hajlandó|adj|willing||Hajlandó vagyok várni.|I am willing to wait.
hajnal|n|dawn||Hajnalban indul a gépünk.|Our plane leaves at dawn.
hajó|n|ship; boat||Hajóval mentünk Szentendrére.|We went to Szentendre by boat.
hal|n|fish||Karácsonykor halat eszünk.|We eat fish at Christmas.
halál|n|death||Apám halála után eladtuk a házat.|After my father's death we sold the house.
hálás|adj|grateful||Hálás vagyok a segítségért.|I am grateful for the help.
halló|interj|hello (on the phone)||Halló, ki beszél?|Hello, who is speaking?
hálószoba|n|bedroom||A házban három hálószoba van.|There are three bedrooms in the house.
halott|adj|dead||A regényben a király már halott.|In the novel the king is already dead.
hamar|adv|soon; quickly||Hamar besötétedett.|It got dark quickly.
hamarosan|adv|soon; shortly||Hamarosan megérkezünk.|We will arrive shortly.
hamis|adj|false; fake||Ez a bankjegy hamis.|This banknote is fake.
hanem|conj|but (rather, after a negative)||Nem hétfőn jövök, hanem kedden.|I am coming not on Monday but on Tuesday.
hang|n|voice; sound||Szép hangod van.|You have a lovely voice.
hangos|adj|loud||Túl hangos a zene.|The music is too loud.
hangosan|adv|loudly; aloud||Olvasd fel hangosan!|Read it out loud!
hangulat|n|mood; atmosphere||Jó volt a hangulat a bulin.|The atmosphere at the party was good.
hány|pron|how many||Hány testvéred van?|How many brothers and sisters do you have?
hányadik|pron|which (in order); which day of the month||Hányadik emeleten laksz?|Which floor do you live on?
hányszor|adv|how many times||Hányszor járt Magyarországon?|How many times have you been to Hungary?
harmadik|num|third||A harmadik megállónál szálljon le!|Get off at the third stop.
harminc|num|thirty||Harminc perc múlva ott leszek.|I will be there in thirty minutes.
három|num|three||Három nyelven beszélek.|I speak three languages.
háromnegyed|num|three quarters||Háromnegyed ötkor végzek.|I finish at a quarter to five.
has|n|belly; stomach||Tele a hasam.|My belly is full.
hasonló|adj|similar||Nekem is van egy hasonló táskám.|I have a similar bag too.
használt|adj|used; second-hand||Használt autót vettünk.|We bought a second-hand car.
hasznos|adj|useful||Köszönöm a hasznos tanácsot.|Thank you for the useful advice.
hat|num|six||Hat napot töltöttünk Egerben.|We spent six days in Eger.
hát|part|well; so||Hát, nem is tudom.|Well, I don't really know.
hát|n|back (of the body)||Fáj a hátam a sok üléstől.|My back hurts from so much sitting.
hatalmas|adj|huge; mighty||Hatalmas fa áll az udvaron.|A huge tree stands in the yard.
hatás|n|effect; influence||Nagy hatással volt rám ez a könyv.|This book had a great effect on me.
hátha|part|in case; maybe (hopefully)||Kérdezd meg, hátha tudja!|Ask him, maybe he knows!
hátra|adv|backwards; to the back||Lépjen hátra!|Step back.
hátsó|adj|rear; back||A hátsó ajtónál szálljon le!|Get off at the rear door.
hátul|adv|at the back||A gyerekek hátul ülnek.|The children sit in the back.
havonta|adv|monthly; every month; per month||Havonta fizetjük a lakbért.|We pay the rent monthly.
ház|n|house||Kertes házban lakunk.|We live in a house with a garden.
haza|adv|home (homewards)||Ötkor megyek haza.|I go home at five.
házi|adj|home-made; domestic||Kóstold meg a házi lekvárt!|Taste the home-made jam!
hegy|n|mountain; hill; tip||A Kékes az ország legmagasabb hegye.|Kékes is the country's highest mountain.
hely|n|place; space; seat||Foglaljon helyet!|Take a seat.
helyes|adj|correct; nice-looking||Melyik a helyes válasz?|Which is the correct answer?
helyett|postp|instead of||Hús helyett halat kérek.|I would like fish instead of meat.
helyi|adj|local||A helyi piacon vásárolok.|I shop at the local market.
helyzet|n|situation||Nehéz helyzetben vagyok.|I am in a difficult situation.
hét|num|seven||Hét órakor kelek.|I get up at seven o'clock.
hét|n|week||Egy hétig maradok.|I am staying for a week.
hetente|adv|weekly; every week; per week||Hetente kétszer van magyarórám.|I have a Hungarian lesson twice a week.
hétfő|n|Monday||Hétfőn zárva a múzeum.|The museum is closed on Monday.
hétvége|n|weekend||Mit csinálsz a hétvégén?|What are you doing at the weekend?
hiába|adv|in vain||Hiába vártam rá.|I waited for him in vain.
hiba|n|mistake; fault||Csak egy hibát ejtettem.|I made only one mistake.
híd|n|bridge||A híd összeköti Budát és Pestet.|The bridge links Buda and Pest.
hideg|adj|cold||Hideg a kezed.|Your hands are cold.
hihetetlen|adj|unbelievable||Hihetetlen, milyen gyorsan nőnek a gyerekek.|It is unbelievable how fast children grow.
hír|n|news; piece of news||Jó hírem van.|I have good news.
híres|adj|famous||Tokaj a boráról híres.|Tokaj is famous for its wine.
hirtelen|adv|suddenly||Hirtelen megállt a busz.|The bus stopped suddenly.
hiszen|conj|since; after all||Ismered őt, hiszen együtt dolgoztok.|You know him; after all, you work together.
hó|n|snow||Leesett az első hó.|The first snow has fallen.
hobbi|n|hobby||A főzés a hobbim.|Cooking is my hobby.
hogy|conj|that; so that||Örülök, hogy eljöttél.|I am glad that you came.
hogy|adv|how||Hogy hívnak?|What is your name?
hogyan|adv|how||Hogyan jutok el a pályaudvarra?|How do I get to the railway station?
hogyne|interj|of course; certainly||Hogyne, máris hozom.|Certainly, I will bring it at once.
hol|adv|where||Hol van a mosdó?|Where is the toilet?
hold|n|moon||Feljött a hold.|The moon has risen.
holnap|adv|tomorrow||Holnap korán kelek.|I am getting up early tomorrow.
holnapután|adv|the day after tomorrow||Holnapután lesz a vizsgám.|My exam is the day after tomorrow.
hónap|n|month||Három hónapja lakom itt.|I have lived here for three months.
honnan|adv|where from||Honnan származik a családja?|Where does your family come from?
hosszú|adj|long||Hosszú volt az út.|The journey was long.
hova|adv|where to||Hova mész a hétvégén?|Where are you going at the weekend?
hozzá|pron|to him, her or it; to go with it||Este átmegyek hozzá.|I am going over to his place tonight.
hölgy|n|lady||Átadtam a helyem egy idős hölgynek.|I gave up my seat to an elderly lady.
hős|n|hero||Ma a forradalom hőseire emlékezünk.|Today we remember the heroes of the revolution.
húg|n|younger sister||A húgom most érettségizik.|My younger sister is taking her school-leaving exams now.
hús|n|meat||Nem eszem húst.|I do not eat meat.
húsvét|n|Easter||Húsvétkor tojást festünk.|We paint eggs at Easter.
húsz|num|twenty||Húsz éve vagyunk házasok.|We have been married for twenty years.
hűtő|n|fridge||Tedd a tejet a hűtőbe!|Put the milk in the fridge!
hűvös|adj|cool; chilly||Hűvösek már az esték.|The evenings are chilly now.
ide|adv|here (to this place)||Ide írja a nevét!|Write your name here.
idegen|adj|foreign; strange; unfamiliar||Milyen idegen nyelven beszél?|What foreign language do you speak?
ideges|adj|nervous; irritated||Vizsga előtt mindig ideges vagyok.|I am always nervous before an exam.
idén|adv|this year||Idén leszek negyvenéves.|I will be forty this year.
idő|n|time; weather||Van egy kis időd?|Do you have a little time?
időben|adv|in time; on time||Időben odaértünk.|We got there in time.
időjárás|n|weather||Változékony az időjárás.|The weather is changeable.
idős|adj|elderly; old||Idős szüleimről gondoskodom.|I look after my elderly parents.
igaz|adj|true||Igaz, hogy elköltöztök?|Is it true that you are moving away?
igazán|adv|really; truly||Ez igazán kedves tőled.|That is really kind of you.
igazgató|n|director; head teacher||Az igazgató most tárgyal.|The director is in a meeting now.
igazi|adj|real; genuine||Ez igazi magyar paprika.|This is real Hungarian paprika.
igazság|n|truth; justice||Mondd el az igazságot!|Tell the truth!
ige|n|verb||Hogyan ragozzuk ezt az igét?|How do we conjugate this verb?
igen|part|yes||Igen, beszélek magyarul.|Yes, I speak Hungarian.
ígéret|n|promise||Betartotta az ígéretét.|He kept his promise.
így|adv|like this; this way; so||Így kell kiejteni.|This is how it is pronounced.
illat|n|scent; pleasant smell||Szeretem a friss kenyér illatát.|I love the smell of fresh bread.
illetve|conj|and; or rather; respectively||Hétfőn, illetve szerdán vagyunk nyitva.|We are open on Mondays and Wednesdays.
ilyen|pron|such; like this; this kind of||Ilyen kabátot keresek.|I am looking for a coat like this.
ilyesmi|pron|something like this; this sort of thing||Ilyesmit még sosem láttam.|I have never seen anything like this.
indulás|n|departure||Indulás előtt hívj fel!|Call me before you leave!
információ|n|information||Hol kaphatok több információt?|Where can I get more information?
ing|n|shirt||Kivasaltam az inget.|I have ironed the shirt.
ingyen|adv|free of charge||A gyerekek ingyen utaznak.|Children travel free.
ingyenes|adj|free of charge||A belépés ingyenes.|Admission is free.
inkább|adv|rather; preferably||Inkább gyalog megyek.|I would rather walk.
innen|adv|from here||Messze van innen a piac?|Is the market far from here?
internet|n|internet||Az interneten találtam.|I found it on the internet.
iránt|postp|towards; for (of feelings, interest)||Érdeklődöm a történelem iránt.|I am interested in history.
irány|n|direction||Jó irányba megyek?|Am I going in the right direction?
író|n|writer||Jókai Mór híres magyar író.|Mór Jókai is a famous Hungarian writer.
iroda|n|office||Kilencre érek be az irodába.|I get to the office by nine.
irodalom|n|literature||Irodalmat tanít.|She teaches literature.
is|part|also; too||Anyám is tanár.|My mother is a teacher too.
iskola|n|school||Hol járt iskolába?|Where did you go to school?
ismeretlen|adj|unknown||Ismeretlen számról hívtak.|I got a call from an unknown number.
ismerős|n|acquaintance||Egy ismerősöm ajánlotta ezt a helyet.|An acquaintance of mine recommended this place.
ismert|adj|well-known||Ismert író lakott itt.|A well-known writer lived here.
ismét|adv|again; once more||Örülök, hogy ismét találkozunk.|I am glad that we meet again.
isten|n|god||Hiszel Istenben?|Do you believe in God?
ital|n|drink||Milyen italt hozhatok?|What drink can I bring you?
itt|adv|here||Itt lakom a sarkon.|I live here on the corner.
itthon|adv|at home (here)||Ma egész nap itthon vagyok.|I am here at home all day today.
íz|n|taste; flavour||Milyen az íze?|What does it taste like?
izgalmas|adj|exciting||Izgalmas meccset láttunk.|We saw an exciting match.
jaj|interj|oh dear; ouch||Jaj, de fáj!|Ouch, that hurts!
január|n|January||Januárban sokat havazott.|It snowed a lot in January.
járat|n|service (bus, flight); passage||Törölték a londoni járatot.|The London flight has been cancelled.
játék|n|game; toy||Rakd el a játékaidat!|Put your toys away!
javaslat|n|suggestion; proposal||Van egy javaslatom.|I have a suggestion.
jég|n|ice||Jég nélkül kérem.|Without ice, please.
jegy|n|ticket; mark (at school)||Hol lehet jegyet venni?|Where can I buy a ticket?
jel|n|sign; signal||Ez jó jel.|That is a good sign.
jelenleg|adv|at present||Jelenleg Londonban élek.|At present I live in London.
jelenlegi|adj|current||Mi a jelenlegi lakcíme?|What is your current address?
jelentés|n|meaning; report||Ennek a szónak több jelentése van.|This word has several meanings.
jelszó|n|password; slogan||Elfelejtettem a jelszavamat.|I have forgotten my password.
jó|adj|good||Ez jó kérdés.|That is a good question.
jobb|adj|better; right (side)||A te ötleted jobb.|Your idea is better.
jobban|adv|better; more||Ma már jobban vagyok.|I am better today.
jobbra|adv|to the right||Jobbra van a lift.|The lift is to the right.
jogosítvány|n|driving licence||Tavaly szereztem jogosítványt.|I got my driving licence last year.
jól|adv|well||Köszönöm, jól vagyok.|I am well, thank you.
jövő|adj|next; coming||Jövő héten szabadságon leszek.|I will be on holiday next week.
jövő|n|the future||Mik a tervei a jövőre nézve?|What are your plans for the future?
jövőre|adv|next year||Jövőre Szegedre költözünk.|We are moving to Szeged next year.
július|n|July||Júliusban a Balatonnál nyaralunk.|In July we go on holiday at Lake Balaton.
június|n|June||Júniusban kezdődik a szünidő.|The school holidays begin in June.
kabát|n|coat||Vedd fel a kabátodat!|Put on your coat!
kanál|n|spoon||Két kanál cukorral kérem.|With two spoons of sugar, please.
kanapé|n|sofa||Elaludtam a kanapén.|I fell asleep on the sofa.
kapcsolat|n|relationship; connection; contact||Tartja a kapcsolatot a rokonaival?|Do you keep in contact with your relatives?
káposzta|n|cabbage||Töltött káposztát főzök.|I am cooking stuffed cabbage.
kapu|n|gate; goal (in sport)||Zárd be a kaput!|Lock the gate!
kar|n|arm; faculty; choir||Eltört a karja.|His arm is broken.
kár|n|damage; pity||Kár, hogy nem jöhetsz.|It is a pity that you cannot come.
karácsony|n|Christmas||Karácsonykor együtt van a család.|At Christmas the family is together.
kártya|n|card||Fizethetek kártyával?|Can I pay by card?
katona|n|soldier||A dédapám katona volt a háborúban.|My great-grandfather was a soldier in the war.
kávé|n|coffee||Meghívhatlak egy kávéra?|May I buy you a coffee?
kávézó|n|café||Üljünk be egy kávézóba!|Let's go and sit in a café!
kedd|n|Tuesday||Kedden fogorvoshoz megyek.|I am going to the dentist on Tuesday.
kedv|n|mood; inclination||Van kedved sétálni?|Do you feel like a walk?
kedvenc|adj|favourite||Mi a kedvenc ételed?|What is your favourite food?
kedves|adj|kind; dear||Nagyon kedvesek a szomszédaink.|Our neighbours are very kind.
kedvezmény|n|discount||A diákok kedvezményt kapnak.|Students get a discount.
kék|adj|blue||Kék az ég.|The sky is blue.
kelet|n|east||A nap keleten kel fel.|The sun rises in the east.
keleti|adj|eastern||Az ország keleti részén születtem.|I was born in the eastern part of the country.
kellemes|adj|pleasant||Kellemes ünnepeket!|Happy holidays!
kellemetlen|adj|unpleasant||Kellemetlen helyzetbe kerültem.|I found myself in an unpleasant situation.
kemény|adj|hard; tough||Kemény ez az ágy.|This bed is hard.
kényelmes|adj|comfortable||Kényelmes ez a fotel.|This armchair is comfortable.
kenyér|n|bread||Vágj egy szelet kenyeret!|Cut a slice of bread!
kép|n|picture||Ezt a képet a lányom festette.|My daughter painted this picture.
képes|adj|able; capable; illustrated||Képes vagyok egyedül megcsinálni.|I am able to do it alone.
képest|postp|compared with (with -hoz/-hez/-höz)||Tegnaphoz képest meleg van.|It is warm compared with yesterday.
kérdés|n|question||Megismételné a kérdést?|Would you repeat the question?
kérem|interj|please; you're welcome||Kérem, várjon egy percet!|Please wait a minute.
kérés|n|request||Lenne egy kérésem.|I have a request.
keresztül|postp|through; across (with -n)||Bécsen keresztül utazunk.|We are travelling through Vienna.
kert|n|garden||Paradicsomot termesztek a kertben.|I grow tomatoes in the garden.
kés|n|knife||Ez a kés nem vág.|This knife does not cut.
keserű|adj|bitter||Keserű ez az orvosság.|This medicine is bitter.
késés|n|delay; lateness||Elnézést a késésért!|Sorry for the delay!
keskeny|adj|narrow||Keskeny utcán mentünk végig.|We walked down a narrow street.
késő|adj|late||Késő van, menjünk haza!|It is late; let's go home!
később|adv|later||Később visszahívom.|I will call you back later.
későn|adv|late||Tegnap későn értem haza.|I got home late yesterday.
kész|adj|ready; finished||Kész az ebéd!|Lunch is ready!
készpénz|n|cash||Csak készpénzt fogadunk el.|We accept only cash.
kesztyű|n|glove||Húzz kesztyűt, hideg van!|Put on gloves, it is cold!
két|num|two (before a noun)||Két lányom van.|I have two daughters.
kétszer|adv|twice||Kétszer is csengettem.|I rang the bell twice.
kettő|num|two (standing alone)||Kettőt kérek.|I would like two.
kevés|num|few; little||Kevés pénz van nálam.|I have little money on me.
kéz|n|hand||Fogd meg a kezem!|Hold my hand!
kezdet|n|beginning||Minden kezdet nehéz.|Every beginning is hard.
ki|pron|who||Ki van a képen?|Who is in the picture?
ki|prefix|out||Menjünk ki a kertbe!|Let's go out into the garden!
kiállítás|n|exhibition; issuing (of a document)||Holnap nyílik a kiállítás.|The exhibition opens tomorrow.
kicsi|adj|small; little||A konyhánk elég kicsi.|Our kitchen is quite small.
kicsit|adv|a little||Kicsit lassabban, kérem!|A little more slowly, please.
kiejtés|n|pronunciation||Szép a kiejtésed.|Your pronunciation is good.
kifejezés|n|expression; phrase||Ezt a kifejezést nem ismerem.|I do not know this expression.
kijárat|n|exit||Nem találom a kijáratot.|I cannot find the exit.
kilátás|n|view; prospect||A várból szép a kilátás.|There is a fine view from the castle.
kilenc|num|nine||A bank kilenckor nyit.|The bank opens at nine.
kiló|n|kilo||Két kilót fogytam.|I have lost two kilos.
kilométer|n|kilometre||Tíz kilométert gyalogoltunk.|We walked ten kilometres.
kint|adv|outside||Kint hideg van.|It is cold outside.
király|n|king||Szent István volt az első magyar király.|Saint Stephen was the first Hungarian king.
kirándulás|n|excursion; hike||Kirándulást tervezünk a Mátrába.|We are planning a trip to the Mátra.
kis|adj|small, little (before a noun)||Egy kis faluban nőttem fel.|I grew up in a small village.
kisfiú|n|little boy||A kisfiú az anyját keresi.|The little boy is looking for his mother.
kislány|n|little girl||Kislányuk született.|They have had a baby girl.
kiváló|adj|excellent||Kiváló bort termelnek itt.|They produce excellent wine here.
kíváncsi|adj|curious||Kíváncsi vagyok a véleményedre.|I am curious to hear your opinion.
kivétel|n|exception||Most kivételt teszek.|I will make an exception this time.
kivéve|postp|except||Mindennap dolgozom, kivéve vasárnap.|I work every day except Sunday.
kívül|postp|outside; apart from (with -n)||A városon kívül lakunk.|We live outside the town.
kocsi|n|car; carriage||Hol hagytad a kocsit?|Where did you leave the car?
kocsma|n|pub||A faluban két kocsma van.|There are two pubs in the village.
kolbász|n|sausage||A csabai kolbász csípős.|Csaba sausage is spicy.
kolléga|n|colleague||A kollégáim segítőkészek.|My colleagues are helpful.
komoly|adj|serious||Semmi komoly nem történt.|Nothing serious happened.
koncert|n|concert||Van két jegyem a koncertre.|I have two tickets for the concert.
konyha|n|kitchen; cuisine||A konyhában reggelizünk.|We have breakfast in the kitchen.
kor|n|age; era||Hatéves koromban tanultam meg úszni.|I learnt to swim at the age of six.
korábban|adv|earlier; previously||Korábban Temesváron laktunk.|We previously lived in Timișoara.
korán|adv|early||A pék korán kel.|The baker gets up early.
kórház|n|hospital||Három napig voltam kórházban.|I was in hospital for three days.
kő|n|stone||A ház kőből épült.|The house is built of stone.
köd|n|fog||Sűrű köd volt reggel.|There was thick fog in the morning.
kölcsön|n|loan||Kölcsönt vettünk fel a házra.|We took out a loan for the house.
költő|n|poet||Petőfi a kedvenc költőm.|Petőfi is my favourite poet.
költség|n|cost; expense||Ki fizeti a költségeket?|Who pays the costs?
könnyen|adv|easily||Könnyen megtalálod a házat.|You will find the house easily.
könnyű|adj|easy; light||Könnyű volt a vizsga.|The exam was easy.
könyv|n|book||Kölcsönadod ezt a könyvet?|Will you lend me this book?
könyvtár|n|library||A könyvtárban tanulok.|I study in the library.
kör|n|circle; round||A gyerekek körben ülnek.|The children are sitting in a circle.
környék|n|neighbourhood; surroundings||Van posta a környéken?|Is there a post office in the neighbourhood?
körte|n|pear||Ez a körte még kemény.|This pear is still hard.
körül|postp|around; about (a time)||Nyolc körül érkezem.|I will arrive around eight.
körülbelül|adv|about; approximately||Körülbelül egy óra az út.|The journey takes about an hour.
köszi|interj|[informal] thanks||Köszi, ez jólesett!|Thanks, that was nice!
köszönöm|interj|thank you||Köszönöm az ajándékot!|Thank you for the present!
kövér|adj|fat||A macskánk túl kövér.|Our cat is too fat.
következő|adj|next; following||A következő megállónál leszállok.|I am getting off at the next stop.
közben|postp|during; while (doing something)||Evés közben ne olvass!|Don't read while eating!
közé|postp|to between; in among||Ülj a gyerekek közé!|Sit among the children!
közel|adv|near; nearly||Közel lakom az állomáshoz.|I live near the station.
közeli|adj|nearby; close||Egy közeli faluban laknak.|They live in a nearby village.
közép|n|middle||A tér közepén szobor áll.|A statue stands in the middle of the square.
középiskola|n|secondary school||Középiskola után dolgozni kezdtem.|After secondary school I started working.
közös|adj|common; shared||Sok közös barátunk van.|We have many friends in common.
közösség|n|community||Városunkban nagy magyar közösség él.|A large Hungarian community lives in our town.
között|postp|between; among||Kettő és három között érek oda.|I will get there between two and three.
központ|n|centre||A szálloda a központban van.|The hotel is in the centre.
közül|postp|from among; out of||A három közül ez a legjobb.|Out of the three, this is the best.
közvetlen|adj|direct; informal in manner||Van közvetlen járat Debrecenbe?|Is there a direct service to Debrecen?
krumpli|n|potato||Megpucolod a krumplit?|Will you peel the potatoes?
kulcs|n|key||Otthon hagytam a kulcsot.|I left the key at home.
kultúra|n|culture||Közel áll hozzám a magyar kultúra.|Hungarian culture is close to my heart.
kutya|n|dog||Megsétáltatom a kutyát.|I am taking the dog for a walk.
külföld|n|foreign countries; abroad||A fiam külföldön dolgozik.|My son works abroad.
külföldi|adj|foreign; from abroad||Sok külföldi diák tanul itt.|Many foreign students study here.
külön|adv|separately||Külön fizetünk.|We are paying separately.
különben|conj|otherwise; by the way||Indulj, különben lekésed a buszt!|Get going, otherwise you will miss the bus!
különböző|adj|different; various||Különböző országokból jöttünk.|We come from different countries.
különbség|n|difference||Mi a különbség a kettő között?|What is the difference between the two?
különleges|adj|special||Ez különleges nap számomra.|This is a special day for me.
különös|adj|strange; peculiar||Különös álmom volt.|I had a strange dream.
különösen|adv|especially||Különösen a halászlét szeretem.|I especially like fish soup.
láb|n|leg; foot||Elfáradt a lábam.|My legs are tired.
labda|n|ball||Dobd ide a labdát!|Throw the ball here!
lakás|n|flat; apartment||Kétszobás lakást bérelek.|I rent a two-room flat.
lakbér|n|rent (for a home)||Mennyi a lakbér havonta?|How much is the rent a month?
lakos|n|inhabitant||Hány lakosa van a városnak?|How many inhabitants does the town have?
lámpa|n|lamp; traffic light||Kapcsold le a lámpát!|Switch off the lamp!
lány|n|girl; daughter||A lányom egyetemre jár.|My daughter goes to university.
lassan|adv|slowly; soon||Lassan vezess!|Drive slowly!
lassú|adj|slow||Lassú az internet.|The internet is slow.
láz|n|fever||Magas lázam van.|I have a high fever.
le|prefix|down; off||Üljön le, kérem!|Sit down, please.
lecke|n|homework; lesson||Kész a leckéd?|Is your homework done?
legalább|adv|at least||Aludj legalább hét órát!|Sleep at least seven hours!
legfeljebb|adv|at most||Legfeljebb egy órát maradok.|I will stay an hour at most.
legjobb|adj|best||Ő a legjobb barátom.|He is my best friend.
legkésőbb|adv|at the latest||Legkésőbb hétfőn válaszolok.|I will reply on Monday at the latest.
legközelebb|adv|next time; nearest||Legközelebb én fizetek.|Next time I will pay.
légy|n|fly (the insect)||Berepült egy légy az ablakon.|A fly has flown in through the window.
lehetetlen|adj|impossible||Itt lehetetlen parkolni.|It is impossible to park here.
lehetőség|n|opportunity; possibility||Köszönöm a lehetőséget.|Thank you for the opportunity.
lehetséges|adj|possible||Lehetséges, hogy tévedek.|It is possible that I am wrong.
lélek|n|soul; spirit||Egy lélek sem volt az utcán.|There was not a soul in the street.
lent|adv|down; downstairs; below||Lent várlak a kapunál.|I will wait for you down at the gate.
lényeg|n|the point; essence||A lényeg, hogy jól vagy.|The point is that you are well.
lépcső|n|stairs; step||Menjünk a lépcsőn!|Let's take the stairs!
lépés|n|step||Mi a következő lépés?|What is the next step?
levegő|n|air||Menjünk ki a friss levegőre!|Let's go out into the fresh air!
levél|n|letter; leaf||Levelet írok a nagymamámnak.|I am writing a letter to my grandma.
leves|n|soup||Az ebéd levessel kezdődik.|Lunch begins with soup.
lift|n|lift; elevator||Nem működik a lift.|The lift is not working.
lista|n|list||Írtam egy listát a bevásárláshoz.|I wrote a list for the shopping.
liszt|n|flour||A palacsintához liszt és tojás kell.|You need flour and eggs for pancakes.
liter|n|litre||Hozz egy liter tejet!|Bring a litre of milk!
ló|n|horse||Ültél már lovon?|Have you ever sat on a horse?
lusta|adj|lazy||Ma lusta vagyok főzni.|I am too lazy to cook today.
lyuk|n|hole||Lyuk van a zsebemen.|There is a hole in my pocket.
ma|adv|today||Ma szerda van.|Today is Wednesday.
macska|n|cat||Megetetted a macskát?|Have you fed the cat?
madár|n|bird||Énekelnek a madarak.|The birds are singing.
maga|pron|himself, herself, itself; you (formal, less polite than ön)||Csak magára gondol.|He thinks only of himself.
magad|pron|yourself||Vigyázz magadra!|Take care of yourself!
magam|pron|myself||Jól érzem magam.|I feel well.
magányos|adj|lonely||Eleinte magányos voltam a városban.|At first I was lonely in the city.
magas|adj|tall; high||Milyen magas vagy?|How tall are you?
magyar|adj|Hungarian||A nagyapám magyar volt.|My grandfather was Hungarian.
magyarázat|n|explanation||Világos volt a magyarázat.|The explanation was clear.
magyarul|adv|in Hungarian||Hogy mondják ezt magyarul?|How do you say this in Hungarian?
mai|adj|today's||Hol van a mai újság?|Where is today's paper?
majd|adv|later; some time; then||Majd holnap megbeszéljük.|We will discuss it tomorrow.
majdnem|adv|almost||Majdnem elkéstem.|I was almost late.
május|n|May||Május első vasárnapja anyák napja.|The first Sunday of May is Mother's Day.
manapság|adv|nowadays||Manapság kevesen írnak levelet.|Few people write letters nowadays.
már|adv|already; no longer (már nem)||Már ettem.|I have already eaten.
március|n|March||Március tizenötödike nemzeti ünnep.|The fifteenth of March is a national holiday.
máris|adv|right away; already||Máris indulok.|I am leaving right away.
más|pron|other; different; something else||Kér még valami mást?|Would you like anything else?
másfél|num|one and a half||Másfél órát utaztunk.|We travelled for an hour and a half.
máshol|adv|elsewhere||Máshol olcsóbb.|It is cheaper elsewhere.
másik|pron|the other; another||Hol van a másik kesztyűm?|Where is my other glove?
másképp|adv|differently||Én ezt másképp látom.|I see this differently.
máskor|adv|another time||Majd máskor elmesélem.|I will tell you about it another time.
másnap|adv|the next day||Másnap továbbutaztunk.|The next day we travelled on.
második|num|second||Ez a második utam ide.|This is my second trip here.
másodperc|n|second (of time)||Várjon néhány másodpercet!|Wait a few seconds.
meccs|n|match; game||Ki nyerte a meccset?|Who won the match?
meddig|adv|until when; how long; how far||Meddig maradtok?|How long are you staying?
meg|conj|and; plus||Kettő meg három az öt.|Two plus three is five.
meg|prefix|marks a completed action (megír, megeszik)||Megírtam a levelet.|I have written the letter.
még|adv|still; yet; more||Még nem vagyok kész.|I am not ready yet.
megálló|n|stop (bus, tram)||Még két megálló van hátra.|There are two more stops to go.
megbeszélés|n|meeting; discussion||Tízkor megbeszélésem van.|I have a meeting at ten.
megbízható|adj|reliable||Megbízható szerelőt ajánlottak.|They recommended a reliable mechanic.
megfelelő|adj|suitable; appropriate||Megfelelő önnek ez az időpont?|Is this time suitable for you?
meghívás|n|invitation||Köszönjük a meghívást.|Thank you for the invitation.
megint|adv|again||Megint esik az eső.|It is raining again.
mégis|conj|still; after all; nevertheless||Esett, mégis elmentünk sétálni.|It was raining, but we still went for a walk.
meglepetés|n|surprise||Van egy meglepetésem számodra.|I have a surprise for you.
megoldás|n|solution||Találtunk megoldást.|We have found a solution.
megtiszteltetés|n|honour||Nagy megtiszteltetés ez számomra.|This is a great honour for me.
mekkora|pron|how big; what size||Mekkora a lakásotok?|How big is your flat?
meleg|adj|warm; hot; gay (of a person)||Nincs meleg víz.|There is no hot water.
mellé|postp|to next to||Ülj az ablak mellé!|Sit next to the window!
mellett|postp|next to; beside||A posta a bank mellett van.|The post office is next to the bank.
mély|adj|deep||Itt mély a víz.|The water is deep here.
melyik|pron|which; which one||Melyik busz megy a központba?|Which bus goes to the centre?
menetrend|n|timetable||Megnézem a menetrendet.|I will check the timetable.
mentő|n|ambulance; paramedic||Hívják a mentőket!|Call an ambulance!
menyasszony|n|bride; fiancée||A menyasszony fehér ruhát viselt.|The bride wore a white dress.
mennyi|pron|how much; how many||Mennyibe kerül a jegy?|How much does the ticket cost?
mennyire|adv|how much; to what extent||Mennyire fáj?|How much does it hurt?
méret|n|size||Van ebből nagyobb méret?|Do you have this in a bigger size?
mérges|adj|angry; poisonous||Ne légy mérges rám!|Don't be angry with me!
mérnök|n|engineer||Mérnökként dolgozom.|I work as an engineer.
merre|adv|which way||Merre van a kijárat?|Which way is the exit?
mert|conj|because||Sietek, mert késésben vagyok.|I am hurrying because I am late.
mese|n|fairy tale; story||Este mesét olvasok a gyerekeknek.|In the evening I read the children a story.
messze|adv|far||Nincs messze a szálloda.|The hotel is not far.
méter|n|metre||Száz méterre van innen.|It is a hundred metres from here.
metró|n|underground; metro||Metróval gyorsabb.|It is quicker by metro.
méz|n|honey||Mézzel iszom a teát.|I drink my tea with honey.
mi|pron|what; we||Mi a foglalkozása?|What is your occupation?
miatt|postp|because of||A hó miatt késik a vonat.|The train is late because of the snow.
micsoda|pron|what (emphatic); what a||Micsoda meglepetés!|What a surprise!
mielőtt|conj|before||Moss kezet, mielőtt eszel!|Wash your hands before you eat!
miénk|pron|ours||Az a ház a miénk.|That house is ours.
miért|adv|why||Miért szeretne magyar állampolgár lenni?|Why would you like to be a Hungarian citizen?
míg|conj|while; until; whereas||Én teát iszom, míg ő inkább kávét.|I drink tea, whereas he prefers coffee.
mikor|adv|when||Mikor nyit a bolt?|When does the shop open?
miközben|conj|while||Zenét hallgatok, miközben főzök.|I listen to music while I cook.
millió|num|million||Évente több millió turista érkezik.|Several million tourists arrive every year.
milyen|pron|what kind of; what … like; how||Milyen az idő ma?|What is the weather like today?
mind|pron|all; all of them||A boltok mind zárva vannak.|The shops are all closed.
mindegy|adj|all the same; making no difference||Nekem mindegy, hová megyünk.|It is all the same to me where we go.
mindegyik|pron|each; every one||Mindegyik szobában van tévé.|There is a TV in each room.
minden|pron|every; everything||Minden reggel kávét iszom.|I drink coffee every morning.
mindenhol|adv|everywhere||Mindenhol lehet kártyával fizetni.|You can pay by card everywhere.
mindenki|pron|everyone||Mindenki megérkezett már?|Has everyone arrived yet?
mindennap|adv|every day||Mindennap gyakorolok.|I practise every day.
mindig|adv|always||Mindig busszal járok.|I always go by bus.
mindjárt|adv|in a moment; right away||Mindjárt kész a vacsora.|Dinner will be ready in a moment.
mindkét|pron|both (before a noun)||Mindkét szülőm magyar.|Both my parents are Hungarian.
mindkettő|pron|both (standing alone)||Mindkettő tetszik.|I like both.
minket|pron|us (as the object)||Meghívtak minket vacsorára.|They invited us to dinner.
mint|conj|than; as; like||A bátyám magasabb, mint én.|My elder brother is taller than me.
mintha|conj|as if||Úgy beszél, mintha magyar lenne.|She speaks as if she were Hungarian.
mióta|adv|since when; for how long||Mióta tanul magyarul?|How long have you been learning Hungarian?
miután|conj|after||Miután hazaértem, lefeküdtem.|After I got home, I went to bed.
mivel|conj|since; as; with what||Mivel késő volt, taxit hívtunk.|Since it was late, we called a taxi.
mobil|n|mobile phone||Lemerült a mobilom.|My mobile's battery is flat.
mód|n|way; manner; mood (of a verb)||Ezt több módon is meg lehet oldani.|This can be solved in several ways.
módszer|n|method||Ez a módszer nekem bevált.|This method has worked for me.
mondat|n|sentence||Ismételje meg a mondatot!|Repeat the sentence.
mosdó|n|toilet; washbasin||A mosdó a folyosó végén van.|The toilet is at the end of the corridor.
mosoly|n|smile||Kedves mosollyal fogadott.|She welcomed me with a kind smile.
most|adv|now||Most nem érek rá.|I am not free now.
mostanában|adv|lately; these days||Mostanában sokat dolgozom.|I have been working a lot lately.
mozgás|n|movement; exercise||A mozgás jót tesz.|Exercise does you good.
mozi|n|cinema||Mit játszanak a moziban?|What is on at the cinema?
mögé|postp|to behind||A fiú a fa mögé bújt.|The boy hid behind the tree.
mögött|postp|behind||A ház mögött van egy kert.|There is a garden behind the house.
múlt|adj|last; past||Múlt héten beteg voltam.|I was ill last week.
múlt|n|the past||Sokat mesélt a család múltjáról.|He talked a lot about the family's past.
múlva|postp|in (after a time)||Tíz perc múlva indulunk.|We leave in ten minutes.
munka|n|work; job||Szeretem a munkámat.|I like my job.
munkahely|n|workplace; job||Közel van a munkahelyem.|My workplace is nearby.
munkanélküli|adj|unemployed||Fél évig munkanélküli voltam.|I was unemployed for six months.
muszáj|adj|necessary; a must||Muszáj ma elmenned?|Must you leave today?
múzeum|n|museum||Megnéztük a Nemzeti Múzeumot.|We visited the National Museum.
műsor|n|programme; show||Nyolckor kezdődik a műsor.|The programme starts at eight.
műtét|n|operation; surgery||Jól sikerült a műtét.|The operation went well.
művészet|n|art||Nem értek a modern művészethez.|I know little about modern art.
na|interj|well; come on||Na, induljunk!|Come on, let's go!
nadrág|n|trousers||Felpróbálhatom ezt a nadrágot?|May I try on these trousers?
nagy|adj|big; great||Nagy családom van.|I have a big family.
nagyanya|n|grandmother||A nagyanyám csak magyarul beszélt.|My grandmother spoke only Hungarian.
nagyapa|n|grandfather||A nagyapám asztalos volt.|My grandfather was a joiner.
nagybácsi|n|uncle||A nagybácsi ajándékot hozott.|Uncle has brought a present.
nagymama|n|grandmother; grandma||A nagymama rétest süt.|Grandma is baking strudel.
nagynéni|n|aunt||A nagynéném tanítónő.|My aunt is a primary school teacher.
nagyon|adv|very; very much||Nagyon finom a leves.|The soup is very tasty.
nagypapa|n|grandfather; grandpa||A nagypapa a kertben dolgozik.|Grandpa is working in the garden.
nagyszerű|adj|great; magnificent||Ez nagyszerű hír!|That is great news!
nagyszülő|n|grandparent||A nyarat a nagyszüleimnél töltöttem.|I spent the summer at my grandparents'.
nála|pron|at his or her place; on him or her; than him or her||Nincs nála pénz.|He has no money on him.
nálunk|pron|at our place; in our country||Nálunk hétkor van a vacsora.|At our place dinner is at seven.
nap|n|day; sun||Milyen nap van ma?|What day is it today?
naponta|adv|daily; every day; per day||Naponta húsz szót tanulok meg.|I learn twenty words a day.
nappal|adv|by day||Nappal meleg van, éjjel hideg.|It is warm by day and cold at night.
nappali|n|living room||A vendégek a nappaliban ülnek.|The guests are sitting in the living room.
ne|part|don't (with a command)||Ne menj el!|Don't go away!
négy|num|four||Négy évszak van.|There are four seasons.
negyed|num|quarter||Negyed nyolc van.|It is a quarter past seven.
negyven|num|forty||Negyven percet vártam.|I waited forty minutes.
néha|adv|sometimes||Néha étteremben ebédelünk.|We sometimes have lunch in a restaurant.
néhány|num|a few; some||Néhány napig maradunk.|We are staying for a few days.
nehéz|adj|difficult; heavy||Nehéz a magyar nyelv?|Is Hungarian difficult?
nehogy|conj|so that … not; mind you don't||Siess, nehogy elkéss!|Hurry, so that you are not late!
neked|pron|to you; [informal] for you||Ezt neked hoztam.|I brought this for you.
nekem|pron|to me; for me||Nekem két gyerekem van.|I have two children.
neki|pron|to him, her or it; for him, her or it||Mit mondtál neki?|What did you say to him?
nekünk|pron|to us; for us||Tudna segíteni nekünk?|Could you help us?
nélkül|postp|without||Cukor nélkül iszom a teát.|I drink tea without sugar.
nem|part|no; not||Nem értem a kérdést.|I don't understand the question.
nemcsak|conj|not only||Nemcsak szép, hanem olcsó is.|It is not only pretty but also cheap.
német|adj|German||Német cégnél dolgozom.|I work for a German company.
nemrég|adv|recently; not long ago||Nemrég házasodtunk össze.|We got married recently.
nemsokára|adv|soon; before long||Nemsokára itt a tavasz.|Spring will soon be here.
nemzetközi|adj|international||Nemzetközi cégnél dolgozik.|She works for an international company.
néni|n|auntie; Mrs (for an older woman)||Mari néni virágot árul.|Auntie Mari sells flowers.
nép|n|people; nation||Minden népnek megvannak a szokásai.|Every people has its own customs.
népszerű|adj|popular||A vízilabda népszerű sport.|Water polo is a popular sport.
név|n|name||Hogy írják a nevét?|How is your name spelt?
névnap|n|name day||Boldog névnapot kívánok!|I wish you a happy name day!
normális|adj|normal||Normális, ha izgulsz.|It is normal to be nervous.
nos|interj|well; now then||Nos, kezdjük el!|Now then, let's begin!
november|n|November||Novemberben gyakori a köd.|Fog is common in November.
nő|n|woman||Ki az a nő a képen?|Who is that woman in the picture?
női|adj|women's; female||Hol találom a női cipőket?|Where can I find the women's shoes?
növény|n|plant||Öntözd meg a növényeket!|Water the plants!
nővér|n|elder sister; nurse||A nővérem Bécsben dolgozik.|My elder sister works in Vienna.
nulla|num|zero||Nulla fok van.|It is zero degrees.
nyak|n|neck||Sálat kötött a nyakába.|She tied a scarf round her neck.
nyár|n|summer||Nyáron sokat úszunk.|We swim a lot in summer.
nyaralás|n|summer holiday||Milyen volt a nyaralás?|How was the holiday?
nyelv|n|language; tongue||Hány nyelven beszél?|How many languages do you speak?
nyelvtan|n|grammar||A nyelvtan logikus, de nem könnyű.|The grammar is logical but not easy.
nyitva|adv|open||A múzeum hatig van nyitva.|The museum is open until six.
nyolc|num|eight||Napi nyolc órát dolgozom.|I work eight hours a day.
nyom|n|trace; track; clue||Friss nyomokat láttunk a hóban.|We saw fresh tracks in the snow.
nyugalom|n|calm; rest||Egy kis nyugalomra vágyom.|I long for a little peace and quiet.
nyugat|n|west||Nyugatról fúj a szél.|The wind is blowing from the west.
nyugati|adj|western||Sopron a nyugati határ közelében van.|Sopron is near the western border.
nyugdíj|n|pension; retirement||Apám jövőre nyugdíjba megy.|My father is retiring next year.
nyugdíjas|n|pensioner||Öt éve vagyok nyugdíjas.|I have been a pensioner for five years.
nyugodt|adj|calm; quiet||Nyugodt környéken lakunk.|We live in a quiet neighbourhood.
nyugodtan|adv|calmly; feel free to||Kérdezz nyugodtan!|Feel free to ask!
nyúl|n|rabbit; hare||A nyúl répát eszik.|The rabbit is eating a carrot.
oda|adv|there (to that place)||Gyalog megyek oda.|I am going there on foot.
ok|n|reason; cause||Mi a késés oka?|What is the reason for the delay?
okos|adj|clever||Okos kislány vagy!|You are a clever girl!
október|n|October||Októberben már hűvös van.|It is already cool in October.
olaj|n|oil||Forró olajban sütjük.|We fry it in hot oil.
olasz|adj|Italian||Menjünk egy olasz étterembe!|Let's go to an Italian restaurant!
olcsó|adj|cheap||A piacon olcsó a zöldség.|Vegetables are cheap at the market.
oldal|n|side; page||A bolt az utca másik oldalán van.|The shop is on the other side of the street.
olyan|pron|such; like that; so||Olyan fáradt vagyok!|I am so tired!
onnan|adv|from there||Onnan már látszik a tó.|From there you can already see the lake.
óra|n|hour; clock, watch; lesson||Hány óra van?|What time is it?
óriási|adj|enormous||Óriási tömeg volt a téren.|There was an enormous crowd in the square.
orosz|adj|Russian||Orosz regényeket fordít.|She translates Russian novels.
orr|n|nose||Folyik az orrom.|My nose is running.
ország|n|country||Melyik országból jött?|Which country have you come from?
orvos|n|doctor||Orvoshoz kell mennem.|I have to go to the doctor.
orvosi|adj|medical||Hozzon orvosi igazolást!|Bring a medical certificate.
osztály|n|class; year (at school); department||A fiam harmadik osztályba jár.|My son is in his third year at school.
óta|postp|since; for (a time up to now)||Január óta tanulok magyarul.|I have been learning Hungarian since January.
ott|adv|there||Ott van a megálló.|The stop is over there.
otthon|adv|at home||Otthon magyarul beszélünk.|We speak Hungarian at home.
otthon|n|home||Ez a város lett az otthonom.|This town has become my home.
óvatos|adj|careful; cautious||Légy óvatos, csúszik az út!|Be careful, the road is slippery!
óvoda|n|nursery school; kindergarten||Reggel óvodába viszem a lányomat.|In the morning I take my daughter to nursery school.
ő|pron|he; she||Ő a húgom.|She is my younger sister.
öcs|n|younger brother||Az öcsém még iskolába jár.|My younger brother still goes to school.
ők|pron|they||Ők a szüleim.|They are my parents.
őket|pron|them (as the object)||Tegnap láttam őket.|I saw them yesterday.
öltöny|n|suit (a man's)||Öltönyben megyek az eskütételre.|I am going to the oath ceremony in a suit.
ön|pron|you (one person, formal)||Ön hol született?|Where were you born?
önök|pron|you (several people, formal)||Önök honnan jöttek?|Where have you come from?
öreg|adj|old (of living things)||A kutyánk már öreg.|Our dog is old now.
örökre|adv|for good; forever||Örökre hálás leszek neked.|I will be grateful to you forever.
öröm|n|joy||Örömmel hallom.|I am delighted to hear it.
ősz|n|autumn||Ősszel van a szüret.|The grape harvest is in autumn.
őszinte|adj|honest; sincere||Őszinte leszek veled.|I will be honest with you.
össze|prefix|together||Add össze a számokat!|Add the numbers together!
összeg|n|sum; amount||Átutaltam az összeget.|I have transferred the amount.
összes|num|all (the)||Az összes iratot elhoztam.|I have brought all the documents.
összesen|adv|altogether; in total||Mennyi lesz összesen?|How much will that be altogether?
öt|num|five||Öt perc múlva jövök.|I am coming in five minutes.
őt|pron|him; her (as the object)||Őt nem ismerem.|I don't know him.
ötlet|n|idea||Van egy ötletem!|I have an idea!
ötven|num|fifty||Ötven vendéget hívtunk meg.|We invited fifty guests.
övé|pron|his; hers||A kék bicikli az övé.|The blue bicycle is hers.
padló|n|floor||Felmostam a padlót.|I have mopped the floor.
palacsinta|n|pancake||Lekváros palacsintát sütöttem.|I made pancakes with jam.
pálinka|n|fruit brandy||A nagyapám szilvából főz pálinkát.|My grandfather makes brandy from plums.
pályaudvar|n|main railway station||A vonat a Keleti pályaudvarról indul.|The train leaves from Keleti station.
panasz|n|complaint||Mi a panasza?|What is your complaint?
papír|n|paper||Kérek egy lap papírt.|I would like a sheet of paper.
paprika|n|pepper (the vegetable); paprika||Ez a paprika nem csíp.|This pepper is not hot.
pár|num|a few; a couple of||Pár perc az egész.|The whole thing takes a few minutes.
pár|n|pair; couple||Vettem egy pár cipőt.|I bought a pair of shoes.
paradicsom|n|tomato; paradise||A lecsóba paradicsom is kell.|Lecsó needs tomatoes too.
park|n|park||Reggelente a parkban futok.|I run in the park in the mornings.
parkoló|n|car park||Megtelt a parkoló.|The car park is full.
párna|n|pillow; cushion||Kérhetek még egy párnát?|May I have another pillow?
part|n|shore; bank||A parton napozunk.|We are sunbathing on the shore.
párt|n|political party||Melyik párt nyerte a választást?|Which party won the election?
pedig|conj|whereas; and; although||Én főzök, te pedig mosogatsz.|I cook, and you wash up.
példa|n|example||Tudna mondani egy példát?|Could you give an example?
például|adv|for example||Szeretem a gyümölcsöt, például a szilvát.|I like fruit, for example plums.
péntek|n|Friday||Végre péntek van!|It is Friday at last!
pénz|n|money||Hol lehet pénzt váltani?|Where can I change money?
pénztár|n|cash desk; ticket office||A pénztárnál tessék fizetni!|Please pay at the cash desk.
pénztárca|n|wallet; purse||Nem találom a pénztárcámat.|I cannot find my wallet.
perc|n|minute||Öt percet késtem.|I was five minutes late.
persze|part|of course||Persze, szívesen segítek.|Of course, I am glad to help.
piac|n|market||A piacon vettem az epret.|I bought the strawberries at the market.
pillanat|n|moment||Egy pillanat, megnézem.|One moment, I will check.
pince|n|cellar||A bort a pincében tartjuk.|We keep the wine in the cellar.
pincér|n|waiter||A pincér hozza a számlát.|The waiter is bringing the bill.
piros|adj|red||A magyar zászló piros, fehér, zöld.|The Hungarian flag is red, white and green.
piszkos|adj|dirty||Piszkos a cipőd.|Your shoes are dirty.
pohár|n|glass (for drinking)||Kaphatok egy pohár vizet?|May I have a glass of water?
polc|n|shelf||Tedd vissza a könyvet a polcra!|Put the book back on the shelf!
póló|n|T-shirt||Nyáron pólóban járok.|In summer I wear a T-shirt.
pont|n|point; dot; full stop||Tíz pontot szereztem.|I scored ten points.
pontos|adj|exact; punctual||Mennyi a pontos idő?|What is the exact time?
pontosan|adv|exactly; on time||A vonat pontosan érkezett.|The train arrived on time.
posta|n|post office; post||Feladom a levelet a postán.|I will send the letter at the post office.
pörkölt|n|meat stew with paprika||Nokedlivel kérem a pörköltet.|I would like the stew with dumplings.
probléma|n|problem||Van egy kis probléma.|There is a small problem.
program|n|programme; plans, things to do||Van programod estére?|Do you have plans for the evening?
puha|adj|soft||Puha párnán szeretek aludni.|I like sleeping on a soft pillow.
pulóver|n|jumper; sweater||Ezt a pulóvert anyám kötötte.|My mother knitted this jumper.
rá|pron|onto him, her or it||Sokat gondolok rá.|I think of her a lot.
rádió|n|radio||Vezetés közben rádiót hallgatok.|I listen to the radio while driving.
rajta|pron|on him, her or it||Piros sapka van rajta.|He has a red cap on.
recept|n|recipe; prescription||Ez a nagymamám receptje.|This is my grandmother's recipe.
régen|adv|long ago; in the old days||Régen itt egy malom állt.|A mill stood here long ago.
regény|n|novel||Most egy történelmi regényt olvasok.|I am reading a historical novel now.
reggel|n|morning; in the morning||Reggel teát iszom.|I drink tea in the morning.
reggeli|n|breakfast||A reggeli benne van az árban.|Breakfast is included in the price.
régi|adj|old (of things); former||Ez egy régi fénykép.|This is an old photograph.
régóta|adv|for a long time (up to now)||Régóta vársz?|Have you been waiting long?
remek|adj|splendid; great||Remek szakács vagy!|You are a splendid cook!
remény|n|hope||Van még remény.|There is still hope.
rend|n|order; tidiness||Rendet rakok a szobámban.|I am tidying up my room.
rendben|adv|all right; in order||Rendben, ott leszek.|All right, I will be there.
rendes|adj|decent; tidy; regular||A főnököm rendes ember.|My boss is a decent man.
rendőr|n|police officer||Megkérdeztem egy rendőrt.|I asked a police officer.
rendőrség|n|police||Bejelentettem a lopást a rendőrségen.|I reported the theft to the police.
rendszer|n|system||Leállt a rendszer.|The system is down.
rendszeresen|adv|regularly||Rendszeresen sportolok.|I do sport regularly.
rengeteg|num|a great many; loads of||Rengeteg dolgom van.|I have loads to do.
repülő|n|aeroplane||Repülővel jöttünk.|We came by plane.
repülőtér|n|airport||Kimegyek eléd a repülőtérre.|I will meet you at the airport.
rész|n|part||A város melyik részén laksz?|Which part of town do you live in?
részeg|adj|drunk||A sofőr részeg volt.|The driver was drunk.
részlet|n|detail; instalment||A részleteket később megírom.|I will send the details later.
ritka|adj|rare; sparse||Ritka vezetékneve van.|He has a rare surname.
ritkán|adv|rarely||Ritkán nézek tévét.|I rarely watch TV.
rizs|n|rice||Rizst vagy krumplit kér hozzá?|Would you like rice or potatoes with it?
rokon|n|relative||Vannak rokonai Magyarországon?|Do you have relatives in Hungary?
róla|pron|about him, her or it; off it||Már hallottam róla.|I have already heard about it.
román|adj|Romanian||Román állampolgár vagyok.|I am a Romanian citizen.
rossz|adj|bad; wrong; out of order||Rossz számot hívtam.|I called the wrong number.
rosszul|adv|badly; unwell||Rosszul érzem magam.|I feel unwell.
rögtön|adv|right away||Rögtön jövök.|I will be right back.
rövid|adj|short||Tartsunk egy rövid szünetet!|Let's take a short break!
ruha|n|clothes; dress||Vigyél meleg ruhát!|Take warm clothes!
saját|adj|own||Saját lakásban élünk.|We live in our own flat.
sajnos|adv|unfortunately||Sajnos nincs több jegy.|Unfortunately there are no more tickets.
sajt|n|cheese||Húsz deka sajtot kérek.|Two hundred grams of cheese, please.
saláta|n|salad; lettuce||Csak egy salátát kérek.|I would just like a salad.
sapka|n|cap; woolly hat||Télen sapkát hordok.|I wear a hat in winter.
sárga|adj|yellow||Budapesten sárgák a villamosok.|The trams in Budapest are yellow.
sarok|n|corner; heel||A sarkon van egy pékség.|There is a bakery on the corner.
savanyú|adj|sour||A citrom savanyú.|Lemons are sour.
se|part|not either; neither (also with a command)||Te se késs el!|Don't you be late either!
seb|n|wound||Szépen gyógyul a seb.|The wound is healing nicely.
segítség|n|help||Segítségre van szükségem.|I need help.
sehol|adv|nowhere||Sehol sem találom a szemüvegem.|I cannot find my glasses anywhere.
sem|part|not either; neither||Én sem tudom.|I don't know either.
semmi|pron|nothing||Semmit sem értek.|I don't understand anything.
senki|pron|no one; nobody||Senki sincs otthon.|No one is at home.
séta|n|walk; stroll||Tettünk egy sétát a parton.|We took a walk along the shore.
siker|n|success||Sok sikert a vizsgához!|Good luck with the exam!
sikeres|adj|successful||Sikeres vizsgát tett.|She passed the exam.
sima|adj|smooth; plain||Sima joghurtot kérek.|I would like plain yoghurt.
sír|n|grave||Virágot vittünk a nagyapám sírjára.|We took flowers to my grandfather's grave.
só|n|salt||Ideadnád a sót?|Would you pass the salt?
sofőr|n|driver||A sofőrnél is lehet jegyet venni.|You can also buy a ticket from the driver.
soha|adv|never||Még soha nem voltam Győrben.|I have never been to Győr.
sok|num|many; much; a lot of||Sok rokonom él itt.|Many of my relatives live here.
sokáig|adv|for a long time||Vasárnap sokáig alszom.|I sleep late on Sundays.
sokszor|adv|many times; often||Sokszor jártam már Budapesten.|I have been to Budapest many times.
sonka|n|ham||Húsvétkor sonkát főzünk.|We cook ham at Easter.
sor|n|queue; row; line||Sokáig álltam sorban.|I stood in the queue for a long time.
során|postp|in the course of||Az interjú során magyarul beszélünk.|We speak Hungarian during the interview.
sorozat|n|series||Magyar sorozatokat nézek.|I watch Hungarian series.
sors|n|fate||Nehéz sorsa volt a családnak.|The family had a hard fate.
sós|adj|salty||Kicsit sós a leves.|The soup is a little salty.
sosem|adv|never||Sosem eszem húst.|I never eat meat.
sör|n|beer||Egy korsó sört kérek.|A large glass of beer, please.
sőt|conj|what is more; in fact||Jól beszél, sőt írni is tud magyarul.|He speaks Hungarian well; in fact he can write it too.
sötét|adj|dark||Télen korán sötét van.|It is dark early in winter.
sport|n|sport||Az úszás a kedvenc sportom.|Swimming is my favourite sport.
strand|n|beach; open-air pool||Délután kimegyünk a strandra.|We are going to the beach in the afternoon.
súlyos|adj|serious; heavy||Nem súlyos a sérülés.|The injury is not serious.
sült|adj|roast; fried; baked||Sült krumplit kérek hozzá.|I would like chips with it.
sürgős|adj|urgent||Sürgős ügyben telefonálok.|I am calling about an urgent matter.
sütemény|n|cake; pastry||Vegyél még a süteményből!|Have some more cake!
szabad|adj|free; vacant; allowed||Van szabad szobájuk?|Do you have a room free?
szabadidő|n|free time||Mit csinál a szabadidejében?|What do you do in your free time?
szabadság|n|freedom; leave, holiday||Két hét szabadságot vettem ki.|I took two weeks' leave.
szabály|n|rule||Minden szabály alól van kivétel.|There is an exception to every rule.
szag|n|smell||Füst szagát érzem.|I can smell smoke.
száj|n|mouth||Nyissa ki a száját!|Open your mouth.
szakács|n|cook; chef||A fiam szakácsnak tanul.|My son is training to be a chef.
szakma|n|trade; profession||Mi a szakmája?|What is your trade?
szállás|n|accommodation||Olcsó szállást keresünk.|We are looking for cheap accommodation.
szálloda|n|hotel||Melyik szállodában szálltatok meg?|Which hotel did you stay in?
szám|n|number; song, track||Mondj egy számot egy és tíz között!|Say a number between one and ten!
számára|postp|for (someone)||Ez fontos a családom számára.|This is important for my family.
számítógép|n|computer||Egész nap számítógép előtt ülök.|I sit at a computer all day.
számla|n|bill; invoice; account||A számlát kérem!|The bill, please.
szappan|n|soap||Moss kezet szappannal!|Wash your hands with soap!
száraz|adj|dry||Száraz fehérbort kérek.|I would like a dry white wine.
száz|num|hundred||Száz forint hiányzik.|A hundred forints are missing.
század|n|century; hundredth||A templom a tizennyolcadik században épült.|The church was built in the eighteenth century.
százalék|n|per cent||Húsz százalék kedvezményt kaptam.|I got a twenty per cent discount.
szegény|adj|poor||Szegény családban nőtt fel.|She grew up in a poor family.
szék|n|chair||Hozok még egy széket.|I will bring one more chair.
szekrény|n|cupboard; wardrobe||A kabátod a szekrényben van.|Your coat is in the wardrobe.
szél|n|wind; edge||Erős szél fúj.|A strong wind is blowing.
széles|adj|wide||A Duna itt nagyon széles.|The Danube is very wide here.
szelet|n|slice||Kérsz egy szelet tortát?|Would you like a slice of cake?
szem|n|eye; grain; single piece (of fruit or medicine)||Csukd be a szemed!|Close your eyes!
szemben|postp|opposite; as against (with -val/-vel)||A templommal szemben lakom.|I live opposite the church.
személy|n|person||Négy személyre foglaltam asztalt.|I booked a table for four people.
személyes|adj|personal||Kérem a személyes adatait.|Your personal details, please.
személyesen|adv|in person||A kérelmet személyesen kell beadni.|The application must be submitted in person.
szemét|n|rubbish||Levinnéd a szemetet?|Would you take the rubbish down?
szemüveg|n|glasses||Olvasáshoz szemüveget használok.|I use glasses for reading.
szendvics|n|sandwich||Csináltam szendvicset az útra.|I made sandwiches for the journey.
szent|adj|holy; saint||A Biblia a keresztények szent könyve.|The Bible is the holy book of Christians.
szép|adj|beautiful; nice||Budapest szép város.|Budapest is a beautiful city.
szeptember|n|September||Szeptembertől új helyen dolgozom.|From September I am working at a new place.
szerb|adj|Serbian||Szerb iskolába jártam.|I went to a Serbian school.
szerda|n|Wednesday||Szerdáig várok.|I will wait until Wednesday.
szerelem|n|love (romantic)||Ő volt az első szerelmem.|She was my first love.
szerelmes|adj|in love||Péter szerelmes Annába.|Péter is in love with Anna.
szerencse|n|luck||Szerencsénk volt az idővel.|We were lucky with the weather.
szerencsére|adv|fortunately||Szerencsére senki sem sérült meg.|Fortunately no one was hurt.
szerencsés|adj|lucky||Szerencsés ember vagy.|You are a lucky person.
szerep|n|role||A családnak fontos szerepe van az életemben.|Family has an important role in my life.
szeretet|n|love; affection||Szeretettel gondolok rátok.|I think of you all with love.
szerint|postp|according to||Az orvos szerint pihennem kell.|According to the doctor, I must rest.
szerintem|adv|in my opinion||Szerintem ez jó ötlet.|I think this is a good idea.
szerződés|n|contract; treaty||Aláírtuk a szerződést.|We signed the contract.
szét|prefix|apart; in all directions||Szétszedtem az órát.|I took the clock apart.
szia|interj|hi; bye (to one person, informal)||Szia, hogy vagy?|Hi, how are you?
sziasztok|interj|hi; bye (to several people, informal)||Sziasztok, gyerekek!|Hi, children!
sziget|n|island||Ezen a szigeten nincsenek autók.|There are no cars on this island.
szigorú|adj|strict||Szigorú tanárunk volt.|We had a strict teacher.
szilva|n|plum||Idén sok szilva termett.|There was a big crop of plums this year.
szín|n|colour||A kék a kedvenc színem.|Blue is my favourite colour.
színész|n|actor||Ismered ezt a színészt?|Do you know this actor?
színház|n|theatre||Ma este színházba megyünk.|We are going to the theatre tonight.
szint|n|level; floor (of a building)||Kezdő szinten beszélek.|I speak at beginner level.
szinte|adv|almost; practically||Szinte mindent értek.|I understand almost everything.
szintén|adv|also; likewise||A feleségem szintén mérnök.|My wife is also an engineer.
szív|n|heart||Gyorsan ver a szívem.|My heart is beating fast.
szívesen|adv|gladly; you're welcome||Szívesen elkísérlek.|I will gladly go with you.
szlovák|adj|Slovak||A falu a szlovák határnál van.|The village is at the Slovak border.
szó|n|word||Mit jelent ez a szó?|What does this word mean?
szoba|n|room||A szobám az udvarra néz.|My room looks onto the yard.
szobor|n|statue||Kinek a szobra ez?|Whose statue is this?
szokás|n|custom; habit||Nálunk ez a szokás.|This is the custom where we live.
szoknya|n|skirt||Hosszú szoknyát viselt.|She wore a long skirt.
szombat|n|Saturday||Szombaton piacra megyünk.|On Saturday we go to the market.
szomjas|adj|thirsty||Igyál, ha szomjas vagy!|Have a drink if you are thirsty!
szomorú|adj|sad||Miért vagy szomorú?|Why are you sad?
szomszéd|n|neighbour||A szomszéd locsolja a virágainkat.|The neighbour waters our flowers.
szomszédos|adj|neighbouring||Sok magyar él a szomszédos országokban.|Many Hungarians live in the neighbouring countries.
szorgalmas|adj|hard-working||Szorgalmas diák volt.|He was a hard-working student.
szótár|n|dictionary||Megnézem a szótárban.|I will look it up in the dictionary.
szóval|adv|so; in short||Szóval nem jössz?|So you are not coming?
szőke|adj|blond; fair-haired||Ki az a szőke lány?|Who is that blonde girl?
szőlő|n|grape; vineyard||Megérett a szőlő.|The grapes are ripe.
szőnyeg|n|carpet; rug||A kutya a szőnyegen fekszik.|The dog is lying on the carpet.
szörnyű|adj|terrible||Szörnyű volt a forgalom.|The traffic was terrible.
szöveg|n|text; lyrics||Olvassa fel a szöveget!|Read the text aloud.
szükség|n|need||Mire van szüksége?|What do you need?
szükséges|adj|necessary||Milyen iratok szükségesek?|What documents are necessary?
születésnap|n|birthday||Mikor van a születésnapod?|When is your birthday?
szülő|n|parent||A szüleim nyugdíjasok.|My parents are pensioners.
szünet|n|break; pause||Tíz perc szünet következik.|There will now be a ten-minute break.
szürke|adj|grey||Szürke öltönyt viselt.|He wore a grey suit.
tábla|n|sign; board; bar (of chocolate)||Mi van a táblára írva?|What is written on the sign?
tábor|n|camp||A gyerekek táborba mennek nyáron.|The children are going to camp in the summer.
tag|n|member||Tagja vagyok egy magyar egyesületnek.|I am a member of a Hungarian association.
táj|n|landscape; region||Gyönyörű itt a táj.|The landscape is beautiful here.
takaró|n|blanket||Hozok egy meleg takarót.|I will bring a warm blanket.
található|adj|to be found; located||A múzeum a főtéren található.|The museum is located in the main square.
találkozó|n|meeting; appointment||Elmarad a mai találkozó.|Today's meeting is cancelled.
talán|part|perhaps; maybe||Talán holnap jobb idő lesz.|Perhaps the weather will be better tomorrow.
támogatás|n|support||Köszönöm a családom támogatását.|I am thankful for my family's support.
tanács|n|advice; council||Tanácsot szeretnék kérni.|I would like to ask for advice.
tanár|n|teacher||A tanár lassan beszél.|The teacher speaks slowly.
tánc|n|dance||A csárdás magyar tánc.|The csárdás is a Hungarian dance.
tanfolyam|n|course||Beiratkoztam egy tanfolyamra.|I have enrolled on a course.
tanú|n|witness||A bátyám volt a tanú az esküvőn.|My elder brother was the witness at the wedding.
tányér|n|plate||Kérek egy tányér levest.|I would like a plate of soup.
tapasztalat|n|experience (knowledge gained)||Van tapasztalata ezen a területen?|Do you have experience in this field?
társ|n|companion; partner||A kutya hűséges társ.|A dog is a loyal companion.
társaság|n|company (people); society||Jó társaságban gyorsan telik az idő.|Time passes quickly in good company.
táska|n|bag||Nehéz a táskám.|My bag is heavy.
tavaly|adv|last year||Tavaly Erdélyben nyaraltunk.|Last year we spent our holiday in Transylvania.
tavasz|n|spring||Tavasszal virágoznak a fák.|The trees blossom in spring.
távol|adv|far away; absent||Távol élek a családomtól.|I live far from my family.
távoli|adj|distant||Ő egy távoli rokonom.|He is a distant relative of mine.
taxi|n|taxi||Hívna nekem egy taxit?|Would you call me a taxi?
te|pron|you (one person, informal)||Te hol laksz?|Where do you live?
tea|n|tea||Citrommal kérem a teát.|I would like my tea with lemon.
téged|pron|you (as the object, informal)||Téged kereslek.|It is you I am looking for.
tegnap|adv|yesterday||Tegnap moziban voltunk.|We were at the cinema yesterday.
tegnapelőtt|adv|the day before yesterday||Tegnapelőtt érkeztem.|I arrived the day before yesterday.
tehát|conj|so; therefore||Tehát holnap találkozunk.|So we are meeting tomorrow.
tehén|n|cow||A tehenek a réten legelnek.|The cows are grazing in the meadow.
tej|n|milk||Tejjel iszod a kávét?|Do you take your coffee with milk?
tejföl|n|sour cream||Tejfölt teszek a levesbe.|I put sour cream in the soup.
tél|n|winter||Télen befagy a tó.|The lake freezes over in winter.
tele|adv|full||Tele van a hűtő.|The fridge is full.
telefon|n|telephone||Csörög a telefonod.|Your phone is ringing.
telefonszám|n|telephone number||Mi a telefonszámod?|What is your phone number?
teljes|adj|full; complete||Mi a teljes neve?|What is your full name?
teljesen|adv|completely||Teljesen igazad van.|You are completely right.
téma|n|topic; subject||Váltsunk témát!|Let's change the subject!
temető|n|cemetery||A dédszüleim ebben a temetőben nyugszanak.|My great-grandparents rest in this cemetery.
templom|n|church; temple||Vasárnap templomba járunk.|We go to church on Sundays.
tenger|n|sea||Magyarországnak nincs tengere.|Hungary has no sea.
tény|n|fact||Ez tény, nem vélemény.|This is a fact, not an opinion.
tényleg|adv|really||Tényleg magyar a nagymamád?|Is your grandmother really Hungarian?
tér|n|square; space||A Hősök terén találkozunk.|We are meeting in Heroes' Square.
térd|n|knee||Megütöttem a térdem.|I have banged my knee.
terem|n|hall; room||Melyik teremben lesz a vizsga?|Which room will the exam be in?
terhes|adj|pregnant; burdensome||A nővérem terhes.|My elder sister is pregnant.
térkép|n|map||Meg tudná mutatni a térképen?|Could you show me on the map?
természet|n|nature||Szeretek a természetben lenni.|I like being out in nature.
természetes|adj|natural||Természetes, hogy segítek.|It is only natural that I help.
természetesen|adv|naturally; of course||Természetesen hozhatod a kutyát is.|Of course you can bring the dog too.
terület|n|area; territory; field||Mekkora az ország területe?|How big is the country's area?
terv|n|plan||Mi a terved holnapra?|What is your plan for tomorrow?
tessék|interj|here you are; go ahead; pardon?||Tessék, itt az útlevelem.|Here you are, here is my passport.
test|n|body||Az egész testem fáj.|My whole body aches.
testvér|n|sibling; brother or sister||Nincs testvérem.|I have no brothers or sisters.
tészta|n|pasta; dough; pastry||Kifőztem a tésztát.|I have cooked the pasta.
tető|n|roof; top||Meg kell javítani a tetőt.|The roof needs repairing.
tévé|n|TV||Mi megy a tévében?|What is on TV?
ti|pron|you (several people, informal)||Ti mikor indultok?|When are you leaving?
tiéd|pron|[informal] yours||A tiéd ez a toll?|Is this pen yours?
tilos|adj|forbidden||Itt tilos a dohányzás.|Smoking is forbidden here.
tiszta|adj|clean; clear; pure||Kérek egy tiszta törülközőt.|I would like a clean towel.
tisztelet|n|respect||Tisztelettel beszél a szüleiről.|He speaks of his parents with respect.
titeket|pron|you (as the object, several people)||Várunk titeket!|We are waiting for you!
titkos|adj|secret||A szavazás titkos.|The ballot is secret.
titok|n|secret||Tudsz titkot tartani?|Can you keep a secret?
tíz|num|ten||Tíz tojást vettem.|I bought ten eggs.
tó|n|lake||Körbebicikliztük a tavat.|We cycled round the lake.
tojás|n|egg||Főztem két tojást.|I boiled two eggs.
toll|n|pen; feather||Kék tollal írja alá!|Sign it with a blue pen.
tolvaj|n|thief||Elfogták a tolvajt.|They have caught the thief.
torok|n|throat||Napok óta fáj a torkom.|I have had a sore throat for days.
torony|n|tower||Felmásztunk a toronyba.|We climbed up the tower.
torta|n|cake; gateau||Tortát rendeltem a születésnapjára.|I ordered a cake for her birthday.
tovább|adv|further; on; longer||Nem várhatok tovább.|I cannot wait any longer.
további|adj|further; additional||Van további kérdése?|Do you have any further questions?
több|num|more; several||Több időre van szükségem.|I need more time.
többé|adv|any more (with a negative)||Többé nem dohányzom.|I will not smoke any more.
többi|pron|the rest; the others||A többit holnap megcsinálom.|I will do the rest tomorrow.
többször|adv|several times||Többször is próbáltalak hívni.|I tried to call you several times.
tökéletes|adj|perfect||Senki sem tökéletes.|Nobody is perfect.
tőle|pron|from him, her or it||Levelet kaptam tőle.|I got a letter from her.
történelem|n|history||Érdekel a magyar történelem.|I am interested in Hungarian history.
történet|n|story||Ez hosszú történet.|It is a long story.
törülköző|n|towel||Hol találok törülközőt?|Where can I find a towel?
túl|adv|too; beyond (with -n)||Ez a cipő túl kicsi.|These shoes are too small.
tulajdonos|n|owner||Ki a ház tulajdonosa?|Who is the owner of the house?
tükör|n|mirror||Nézz a tükörbe!|Look in the mirror!
türelem|n|patience||Egy kis türelmet kérek.|A little patience, please.
türelmes|adj|patient||A tanárom nagyon türelmes.|My teacher is very patient.
tűz|n|fire||Tüzet raktunk a kertben.|We made a fire in the garden.
udvar|n|yard; courtyard||A gyerekek az udvaron játszanak.|The children are playing in the yard.
udvarias|adj|polite||A pincér udvarias volt.|The waiter was polite.
úgy|adv|like that; in that way; so||Úgy gondolom, igazad van.|I think you are right.
ugyanaz|pron|the same (one)||Én is ugyanazt kérem.|I would like the same too.
ugyanis|conj|you see; because; namely||Nem jövök, ugyanis dolgozom.|I am not coming; you see, I am working.
ugyanolyan|pron|the same kind of; just as||Ugyanolyan magas, mint az apja.|He is just as tall as his father.
ugyanúgy|adv|in the same way||Ugyanúgy főzöm, ahogy anyám.|I cook it the same way as my mother.
ugye|part|isn't it?; right?||Ugye holnap is jössz?|You are coming tomorrow too, aren't you?
úgyhogy|conj|so; and so||Elfogyott a tej, úgyhogy boltba megyek.|The milk has run out, so I am going to the shop.
úgyis|adv|anyway; in any case||Elviszlek, úgyis arra megyek.|I will give you a lift; I am going that way anyway.
új|adj|new||Új munkát keresek.|I am looking for a new job.
ujj|n|finger; toe; sleeve||Elvágtam az ujjam.|I have cut my finger.
újra|adv|again; anew||Próbáld meg újra!|Try again!
újság|n|newspaper; news||Az újságban olvastam.|I read it in the newspaper.
ukrán|adj|Ukrainian||Az édesanyám ukrán.|My mother is Ukrainian.
unalmas|adj|boring||Unalmas volt a film.|The film was boring.
unoka|n|grandchild||Négy unokánk van.|We have four grandchildren.
unokatestvér|n|cousin||Az unokatestvérem Debrecenben lakik.|My cousin lives in Debrecen.
úr|n|gentleman; Mr; lord||Kovács úr mindjárt jön.|Mr Kovács will be here in a moment.
uszoda|n|swimming pool||Hetente járok uszodába.|I go to the swimming pool every week.
út|n|road; way; journey||Jó utat!|Have a good journey!
után|postp|after||Ebéd után sétálunk.|We take a walk after lunch.
utána|adv|afterwards; after him, her or it||Mit csináltatok utána?|What did you do afterwards?
utas|n|passenger||Az utasok már beszálltak.|The passengers have already boarded.
utazás|n|journey; travel||Fárasztó volt az utazás.|The journey was tiring.
utca|n|street||A Petőfi utcában lakom.|I live in Petőfi Street.
utoljára|adv|last; for the last time||Mikor láttad utoljára?|When did you last see him?
utolsó|adj|last||Mikor megy az utolsó metró?|When does the last metro go?
ügy|n|matter; case; affair||Milyen ügyben keres?|What matter have you come about?
ügyes|adj|skilful; clever||Ügyes szerelőt keresek.|I am looking for a skilful mechanic.
ügyvéd|n|lawyer||Ügyvédhez fordultam.|I turned to a lawyer.
üres|adj|empty||Üres a poharad.|Your glass is empty.
üveg|n|bottle; glass (the material)||Hoztam egy üveg bort.|I have brought a bottle of wine.
üzenet|n|message||Hagyhatok üzenetet?|May I leave a message?
üzlet|n|shop; business; deal||Az üzlet hatkor zár.|The shop closes at six.
vacsora|n|dinner; supper||Ma én főzöm a vacsorát.|I am cooking dinner today.
vágány|n|track; platform||A vonat az ötödik vágányra érkezik.|The train is arriving at platform five.
vagy|conj|or||Teát vagy kávét kérsz?|Would you like tea or coffee?
vagyis|conj|that is; in other words||Holnap, vagyis kedden indulunk.|We leave tomorrow, that is, on Tuesday.
vaj|n|butter||Elfogyott a vaj.|We have run out of butter.
vajon|part|I wonder||Vajon hol lehet a kulcsom?|Where can my key be, I wonder?
valaha|adv|ever; once||Voltál valaha Egerben?|Have you ever been to Eger?
valahogy|adv|somehow||Valahogy megoldjuk.|We will sort it out somehow.
valahol|adv|somewhere||Valahol elhagytam a sálamat.|I have lost my scarf somewhere.
valaki|pron|someone||Valaki kopog az ajtón.|Someone is knocking on the door.
valamelyik|pron|one of them; one or other||Valamelyik nap felhívlak.|I will call you one of these days.
valami|pron|something; some kind of||Kérsz valamit inni?|Would you like something to drink?
valamilyen|pron|some kind of||Van önnél valamilyen igazolvány?|Do you have some kind of ID on you?
valamint|conj|as well as||Hozza az útlevelét, valamint egy fényképet!|Bring your passport as well as a photograph.
válasz|n|answer||Még nem kaptam választ.|I have not had an answer yet.
váll|n|shoulder||A vállára vette a táskát.|He put the bag over his shoulder.
vállalkozó|n|entrepreneur; self-employed person||Egyéni vállalkozó vagyok.|I am self-employed.
vallás|n|religion||Mindenki szabadon gyakorolhatja a vallását.|Everyone may practise their religion freely.
való|adj|suitable; meant (for); from (a place)||Ez a film nem gyerekeknek való.|This film is not suitable for children.
valóban|adv|indeed; really||A kilátás valóban gyönyörű.|The view is indeed beautiful.
valódi|adj|real; genuine||Ez valódi bőr?|Is this real leather?
valójában|adv|in fact; actually||Valójában nem is nehéz.|Actually it is not hard at all.
valószínű|adj|probable; likely||Nem valószínű, hogy esni fog.|It is not likely to rain.
valószínűleg|adv|probably||Valószínűleg késni fogok.|I will probably be late.
változás|n|change||Nincs változás a menetrendben.|There is no change in the timetable.
vár|n|castle||Felsétáltunk a budai várba.|We walked up to Buda Castle.
város|n|town; city||Melyik városban lakik?|Which town do you live in?
vasárnap|n|Sunday; on Sunday||Vasárnap a szüleimnél ebédelünk.|On Sunday we have lunch at my parents'.
vastag|adj|thick||Vegyél fel vastag zoknit!|Put on thick socks!
védelem|n|protection; defence||Ez az erdő védelem alatt áll.|This forest is under protection.
vég|n|end||Az utca végén lakunk.|We live at the end of the street.
végig|adv|all the way; throughout||Végig álltam a buszon.|I stood all the way on the bus.
végre|adv|at last||Végre süt a nap!|The sun is shining at last!
végül|adv|in the end; finally||Végül otthon maradtunk.|In the end we stayed at home.
vékony|adj|thin||Egy vékony szeletet kérek.|A thin slice, please.
vele|pron|with him, her or it||Holnap találkozom vele.|I am meeting her tomorrow.
veled|pron|[informal] with you||Beszélhetek veled?|May I speak with you?
velem|pron|with me||Gyere velem!|Come with me!
vélemény|n|opinion||Mi a véleményed erről?|What is your opinion of this?
véletlenül|adv|by accident; by chance||Véletlenül kitöröltem az üzenetet.|I deleted the message by accident.
vendég|n|guest||Este vendégeket várunk.|We are expecting guests this evening.
vér|n|blood||Holnap vért vesznek tőlem.|They are taking blood from me tomorrow.
vers|n|poem||Megtanultam egy verset.|I have learnt a poem.
verseny|n|competition; race||Második lett a versenyen.|She came second in the competition.
veszély|n|danger||Elmúlt a veszély.|The danger has passed.
veszélyes|adj|dangerous||Itt veszélyes úszni.|It is dangerous to swim here.
vezető|n|leader; manager; driver||Ki a csoport vezetője?|Who is the leader of the group?
vicc|n|joke||Nem értem a viccet.|I don't get the joke.
vicces|adj|funny||Vicces történetet mesélt.|He told a funny story.
vidám|adj|cheerful||Vidám dalt énekeltek.|They sang a cheerful song.
vidék|n|countryside; region||Vidéken nőttem fel.|I grew up in the countryside.
vihar|n|storm||Vihar közeledik.|A storm is coming.
világ|n|world||Szeretném bejárni a világot.|I would like to travel the world.
világos|adj|light; bright; clear||A nappali tágas és világos.|The living room is spacious and bright.
villa|n|fork; villa||Leejtettem a villámat.|I have dropped my fork.
villamos|n|tram||Szálljon fel a négyes villamosra!|Get on the number four tram.
virág|n|flower||Virágot vittem anyámnak.|I took my mother flowers.
viszlát|interj|bye; see you||Viszlát holnap!|See you tomorrow!
viszont|conj|however; on the other hand; likewise||Drága, viszont nagyon jó.|It is expensive; on the other hand, it is very good.
viszontlátásra|interj|goodbye||Köszönöm a segítséget, viszontlátásra!|Thank you for your help, goodbye!
vissza|prefix|back||Mikor jössz vissza?|When are you coming back?
vita|n|debate; argument||Hosszú vita után megegyeztünk.|After a long argument we came to an agreement.
víz|n|water||Igyál sok vizet!|Drink plenty of water!
vizes|adj|wet||Még vizes a hajam.|My hair is still wet.
vizsga|n|exam||Átmentem a vizsgán!|I passed the exam!
vizsgálat|n|examination; investigation||A vizsgálat nem fáj.|The examination does not hurt.
volt|adj|former; ex-||Találkoztam egy volt kollégámmal.|I met a former colleague of mine.
vonal|n|line||Megszakadt a vonal.|The line has gone dead.
vonat|n|train||Mikor indul a vonat Pécsre?|When does the train to Pécs leave?
vőlegény|n|bridegroom; fiancé||A vőlegényem győri.|My fiancé is from Győr.
vörös|adj|deep red; red (of hair or wine)||A húgomnak vörös haja van.|My younger sister has red hair.
zaj|n|noise||Nem tudok aludni a zajtól.|I cannot sleep for the noise.
zár|n|lock||Ki kell cserélni a zárat.|The lock needs changing.
zárva|adv|closed||Vasárnap zárva vagyunk.|We are closed on Sundays.
zene|n|music||Milyen zenét szeretsz?|What kind of music do you like?
zokni|n|sock||Lyukas a zoknim.|My sock has a hole in it.
zöld|adj|green||Zöld a lámpa, mehetünk.|The light is green; we can go.
zöldség|n|vegetable||Egyél több zöldséget!|Eat more vegetables!
zuhany|n|shower||Zuhany is van a szobában?|Is there a shower in the room too?
zseb|n|pocket||A zsebemben van a telefon.|The phone is in my pocket.
adat|n|piece of data; detail||Ellenőrizze az adatait!|Check your details.
adatlap|n|data sheet; form||Az adatlapot magyarul kell kitölteni.|The form must be completed in Hungarian.
adó|n|tax; transmitter||Hol fizet adót?|Where do you pay tax?
aláírás|n|signature||Ez az ön aláírása?|Is this your signature?
alaptörvény|n|Fundamental Law (Hungary's constitution)||Az Alaptörvény 2012-ben lépett hatályba.|The Fundamental Law came into force in 2012.
alkotmány|n|constitution||Az alkotmány védi a jogainkat.|The constitution protects our rights.
állam|n|state||Szent István alapította a magyar államot.|Saint Stephen founded the Hungarian state.
államalapítás|n|founding of the state||Augusztusban az államalapítást ünnepeljük.|In August we celebrate the founding of the state.
állampolgár|n|citizen||A dédapám magyar állampolgár volt.|My great-grandfather was a Hungarian citizen.
állampolgárság|n|citizenship||Szeretném megkapni a magyar állampolgárságot.|I would like to obtain Hungarian citizenship.
állandó|adj|permanent; constant||Van állandó munkahelye?|Do you have a permanent job?
anyai|adj|maternal||Anyai ágon vagyok magyar.|I am Hungarian on my mother's side.
anyakönyv|n|register of births, marriages and deaths||A házasságot bejegyezték az anyakönyvbe.|The marriage was entered in the register.
anyakönyvi kivonat|nphr|certificate of birth, marriage or death||Csatoltam a fiam anyakönyvi kivonatát.|I have attached my son's birth certificate.
anyakönyvvezető|n|registrar||Az anyakönyvvezető átvette az iratokat.|The registrar took the documents.
anyanyelv|n|mother tongue||Apámnak a magyar az anyanyelve.|Hungarian is my father's mother tongue.
apai|adj|paternal||Az apai nagyapám Kassán született.|My paternal grandfather was born in Košice.
Balaton|n|Lake Balaton||A Balaton az ország legnagyobb tava.|Lake Balaton is the country's largest lake.
bíróság|n|court of law||Az ügy bíróság elé került.|The case went to court.
bizonyítvány|n|school report; certificate||Megvan a nagyapám iskolai bizonyítványa.|I have my grandfather's school report.
Budapest|n|Budapest||A húgom Budapesten tanul.|My younger sister studies in Budapest.
címer|n|coat of arms||A címer tetején a Szent Korona látható.|The Holy Crown can be seen on top of the coat of arms.
családfa|n|family tree||Lerajzoltam a családfánkat.|I have drawn our family tree.
családi állapot|nphr|marital status||Mi a családi állapota?|What is your marital status?
dátum|n|date||Írja ide a mai dátumot!|Write today's date here.
Duna|n|the Danube||A Duna átfolyik Budapesten.|The Danube flows through Budapest.
egyszerűsített honosítás|nphr|simplified naturalisation||Az egyszerűsített honosításhoz tudni kell magyarul.|For simplified naturalisation you must know Hungarian.
élettárs|n|cohabiting partner||Az élettársammal lakom.|I live with my partner.
eljárás|n|procedure; proceedings||Meddig tart az eljárás?|How long does the procedure take?
elnök|n|president; chair||Az elnök beszédet mondott.|The president gave a speech.
elvált|adj|divorced||Elvált vagyok, egyedül nevelem a fiamat.|I am divorced and am raising my son alone.
engedély|n|permit; permission||Ehhez engedély kell.|You need a permit for this.
Erdély|n|Transylvania||A nagyanyám Erdélyben született.|My grandmother was born in Transylvania.
eredeti|adj|original||Az eredeti példányt visszakapja.|You will get the original copy back.
erkölcsi bizonyítvány|nphr|certificate of good conduct||A munkához erkölcsi bizonyítvány kell.|The job requires a certificate of good conduct.
értesítés|n|notification||Levélben kap értesítést.|You will be notified by letter.
érvényes|adj|valid||Meddig érvényes az útlevele?|Until when is your passport valid?
eskü|n|oath; vow||Az esküt a konzul előtt tettem le.|I took the oath before the consul.
eskütétel|n|taking of the oath; oath ceremony||Az eskütétel májusban lesz.|The oath ceremony will be in May.
Európai Unió|nphr|European Union||Magyarország 2004 óta az Európai Unió tagja.|Hungary has been a member of the European Union since 2004.
felmenő|n|ancestor; ascendant||Vannak magyar felmenői?|Do you have Hungarian ancestors?
Felvidék|n|former Upper Hungary (today's Slovakia)||Rokonaink élnek a Felvidéken.|We have relatives living in former Upper Hungary.
fénymásolat|n|photocopy||Elég egy fénymásolat?|Is a photocopy enough?
férjezett|adj|married (of a woman)||Ön férjezett vagy hajadon?|Are you married or single?
fogadalom|n|pledge; vow||Eskü helyett fogadalmat is lehet tenni.|One may make a pledge instead of an oath.
foglalkozás|n|occupation; session||A foglalkozásom könyvelő.|I am an accountant by occupation.
fordítás|n|translation||Hiteles fordításra van szükség.|A certified translation is needed.
forint|n|forint (Hungary's currency)||Forintban vagy euróban fizet?|Are you paying in forints or euros?
forradalom|n|revolution||A forradalom 1956. október 23-án tört ki.|The revolution broke out on 23 October 1956.
főváros|n|capital city||Magyarország fővárosa Budapest.|The capital of Hungary is Budapest.
hagyomány|n|tradition||Őrizzük a magyar hagyományokat.|We keep Hungarian traditions.
hajadon|adj|unmarried (of a woman)||A családi állapotom hajadon.|My marital status is single.
határ|n|border; limit||Éjjel léptük át a határt.|We crossed the border at night.
határidő|n|deadline||Pénteken jár le a határidő.|The deadline is on Friday.
határozat|n|official decision; resolution||Megkaptam a határozatot.|I have received the decision.
hatóság|n|authority (official body)||A hatóság megvizsgálja a kérelmet.|The authority examines the application.
haza|n|homeland||Magyarországot a hazámnak tekintem.|I regard Hungary as my homeland.
házas|adj|married||Öt éve vagyok házas.|I have been married for five years.
házasság|n|marriage||Mikor kötöttek házasságot?|When did you get married?
házassági anyakönyvi kivonat|nphr|marriage certificate||Kérem a házassági anyakönyvi kivonatot is.|I need the marriage certificate too, please.
házastárs|n|spouse||A házastársam magyar állampolgár.|My spouse is a Hungarian citizen.
hiánypótlás|n|supplying of missing documents||Harminc napot kaptam a hiánypótlásra.|I was given thirty days to supply the missing documents.
himnusz|n|anthem; hymn||A Himnuszt Kölcsey Ferenc írta.|Ferenc Kölcsey wrote the words of the national anthem.
hiteles|adj|certified; authentic; credible||Hiteles másolatot kérnek.|They ask for a certified copy.
hivatal|n|office; authority||A hivatal nyolckor nyit.|The office opens at eight.
hivatalos|adj|official||Az ország hivatalos nyelve a magyar.|The country's official language is Hungarian.
honfoglalás|n|the Hungarian conquest of the Carpathian Basin||A honfoglalást Árpád vezette.|The Hungarian conquest was led by Árpád.
honosítás|n|naturalisation||Honosítás útján lettem magyar állampolgár.|I became a Hungarian citizen by naturalisation.
honosítási okirat|nphr|certificate of naturalisation||Az eskü után átvettem a honosítási okiratot.|After the oath I received the certificate of naturalisation.
hozzátartozó|n|relative; next of kin||Ki a legközelebbi hozzátartozója?|Who is your next of kin?
ideiglenes|adj|temporary||Ez csak ideiglenes cím.|This is only a temporary address.
időpont|n|appointment; time and date||Időpontot szeretnék foglalni.|I would like to book an appointment.
igazolás|n|certificate; written proof||Igazolást kértem a munkahelyemtől.|I asked my workplace for a certificate.
igazolvány|n|identity card; pass||Mutassa az igazolványát, kérem!|Show your ID card, please.
igazolványkép|n|passport photo||Hol lehet igazolványképet csináltatni?|Where can I have a passport photo taken?
illeték|n|official fee; duty||Kell illetéket fizetni?|Is there a fee to pay?
interjú|n|interview||Az interjú húsz percig tartott.|The interview lasted twenty minutes.
irányítószám|n|postcode||Mi a város irányítószáma?|What is the town's postcode?
irat|n|document; paper||Hiányzik még egy irat.|One document is still missing.
jelkép|n|symbol||A címer és a zászló nemzeti jelkép.|The coat of arms and the flag are national symbols.
jog|n|right; law (the field)||Mindenkinek joga van tanulni.|Everyone has the right to study.
Kárpátalja|n|Transcarpathia (in Ukraine)||A családom Kárpátaljáról származik.|My family comes from Transcarpathia.
képviselő|n|representative; member of parliament||A képviselőket négy évre választják.|Members of parliament are elected for four years.
kérelem|n|application; request||Tavaly adtam be a kérelmet.|I handed in the application last year.
kérelmező|n|applicant||A kérelmezőnek személyesen kell megjelennie.|The applicant must appear in person.
keresztlevél|n|certificate of baptism||Megtaláltuk a dédanyám keresztlevelét.|We found my great-grandmother's certificate of baptism.
keresztnév|n|first name||A keresztnevem Katalin.|My first name is Katalin.
kerület|n|district (of a city); perimeter||Budapestnek huszonhárom kerülete van.|Budapest has twenty-three districts.
kettős állampolgárság|nphr|dual citizenship||Magyarország megengedi a kettős állampolgárságot.|Hungary allows dual citizenship.
kisebbség|n|minority||Romániában jelentős magyar kisebbség él.|A sizeable Hungarian minority lives in Romania.
kiskorú|adj|under age||Van kiskorú gyermeke?|Do you have a child who is under age?
kokárda|n|rosette; cockade||Március tizenötödikén kokárdát viselünk.|We wear a rosette on the fifteenth of March.
konzul|n|consul||A konzul a családomról kérdezett.|The consul asked about my family.
konzulátus|n|consulate||Kedden megyek a konzulátusra.|I am going to the consulate on Tuesday.
kormány|n|government; steering wheel||A kormányt a miniszterelnök vezeti.|The government is led by the prime minister.
kormányablak|n|government service centre||A kormányablakban igényeltem útlevelet.|I applied for a passport at the government service centre.
korona|n|crown||A koronát az Országházban őrzik.|The crown is kept in the Parliament building.
kötelesség|n|duty; obligation||Az állampolgárnak jogai és kötelességei vannak.|A citizen has rights and duties.
kötelező|adj|compulsory||A személyes megjelenés kötelező.|Attending in person is compulsory.
közjegyző|n|notary public||A közjegyző hitelesítette az aláírást.|The notary certified the signature.
köztársaság|n|republic||Magyarország államformája köztársaság.|Hungary's form of state is a republic.
köztársasági elnök|nphr|President of the Republic||A honosításról a köztársasági elnök dönt.|The President of the Republic decides on naturalisation.
lakcím|n|home address||Megváltozott a lakcímem.|My home address has changed.
lakcímkártya|n|address card||A lakcímkártyát postán küldik.|They send the address card by post.
lakóhely|n|place of residence||Hol van az állandó lakóhelye?|Where is your permanent residence?
leszármazott|n|descendant||Magyar kivándorlók leszármazottja vagyok.|I am a descendant of Hungarian emigrants.
levéltár|n|archives||A levéltárban kutattam az őseim után.|I searched for my ancestors in the archives.
Magyarország|n|Hungary||Nyáron Magyarországra utazunk.|We are travelling to Hungary in the summer.
másolat|n|copy||Másolatot készítettem az útlevelemről.|I made a copy of my passport.
meghatalmazás|n|authorisation; power of attorney||Meghatalmazást adtam az ügyvédemnek.|I gave my lawyer power of attorney.
megye|n|county||Melyik megyében született a nagyapja?|In which county was your grandfather born?
melléklet|n|attachment; enclosure||A fordítást mellékletként küldöm.|I am sending the translation as an attachment.
miniszterelnök|n|prime minister||A miniszterelnököt az Országgyűlés választja.|The prime minister is elected by the National Assembly.
nagykorú|adj|of age; adult||A lányom már nagykorú.|My daughter is already of age.
nagykövetség|n|embassy||Hol van a magyar nagykövetség?|Where is the Hungarian embassy?
nemzet|n|nation||Ezen a napon az egész nemzet ünnepel.|On this day the whole nation celebrates.
nemzeti|adj|national||Három nemzeti ünnepünk van.|We have three national holidays.
nemzetiség|n|ethnicity; national minority||Több nemzetiség él a faluban.|Several ethnic groups live in the village.
névmódosítás|n|amendment of one's name||Kér névmódosítást is?|Are you also asking to have your name amended?
nős|adj|married (of a man)||Nős vagyok, két gyermekem van.|I am married and have two children.
nőtlen|adj|unmarried (of a man)||Az öcsém még nőtlen.|My younger brother is still unmarried.
nyelvtudás|n|knowledge of a language||Fejleszteni szeretném a nyelvtudásomat.|I would like to improve my language skills.
nyilatkozat|n|declaration; statement||Írja alá a nyilatkozatot!|Sign the declaration.
nyomtatvány|n|printed form||Töltse ki ezt a nyomtatványt!|Fill in this form.
okirat|n|official document; deed||Az eredeti okiratot is hozza magával!|Bring the original document with you too.
okmány|n|official document; identity paper||Ellopták az okmányaimat.|My papers have been stolen.
országgyűlés|n|National Assembly (Hungary's parliament)||A törvényeket az Országgyűlés alkotja.|Laws are made by the National Assembly.
önéletrajz|n|CV; account of one's life||Kézzel írtam az önéletrajzomat.|I wrote my CV by hand.
önkormányzat|n|local government; council||Az önkormányzat új óvodát épít.|The council is building a new nursery school.
ős|n|ancestor||Az őseim Erdélyben éltek.|My ancestors lived in Transylvania.
özvegy|n|widow; widower||A nagymamám tíz éve özvegy.|My grandmother has been a widow for ten years.
parlament|n|parliament||A Parlament a Duna partján áll.|The Parliament stands on the bank of the Danube.
pecsét|n|stamp; seal||Nincs pecsét az igazoláson.|There is no stamp on the certificate.
példány|n|copy (of a document or book); specimen||Két példányban írja alá!|Sign two copies.
polgármester|n|mayor||A polgármester köszöntötte az új állampolgárokat.|The mayor greeted the new citizens.
rendszerváltás|n|change of regime (the end of communism, 1989–90)||A rendszerváltás után hazaköltöztek.|They moved back home after the change of regime.
sorszám|n|queue number; serial number||Húzzon sorszámot!|Take a number.
szabadságharc|n|war of independence||A szabadságharc 1849-ben ért véget.|The war of independence ended in 1849.
származás|n|origin; descent||Igazolni tudom a magyar származásomat.|I can prove my Hungarian descent.
származású|adj|of … origin||A feleségem magyar származású.|My wife is of Hungarian origin.
személyi igazolvány|nphr|identity card||Elvesztettem a személyi igazolványomat.|I have lost my identity card.
születés|n|birth||A fiam születése után költöztünk ide.|We moved here after my son's birth.
születési anyakönyvi kivonat|nphr|birth certificate||Megvan a nagyapám születési anyakönyvi kivonata.|I have my grandfather's birth certificate.
születési hely|nphr|place of birth||A születési helyem Kolozsvár.|My place of birth is Cluj.
születési idő|nphr|date of birth||Kérem a születési idejét.|Your date of birth, please.
születési név|nphr|name at birth; maiden name||Mi az édesanyja születési neve?|What is your mother's maiden name?
szülőváros|n|home town||Meséljen a szülővárosáról!|Tell me about your home town.
tartózkodási engedély|nphr|residence permit||Meghosszabbították a tartózkodási engedélyemet.|They have extended my residence permit.
település|n|settlement; town or village||Kis településen élünk.|We live in a small settlement.
Tisza|n|the Tisza (river)||Szeged a Tisza partján fekszik.|Szeged lies on the bank of the Tisza.
tolmács|n|interpreter||Nincs szükségem tolmácsra.|I do not need an interpreter.
törvény|n|law; act||A törvény mindenkire vonatkozik.|The law applies to everyone.
útlevél|n|passport||Jövőre lejár az útlevelem.|My passport expires next year.
utónév|n|given name (official term)||Két utónevem van.|I have two given names.
ügyfél|n|client; customer||Sok ügyfél várakozik.|Many clients are waiting.
ügyintéző|n|clerk; case officer||Az ügyintéző mindent elmagyarázott.|The clerk explained everything.
ünnep|n|holiday; celebration||Augusztus huszadika nemzeti ünnep.|The twentieth of August is a national holiday.
űrlap|n|form (to fill in)||Az űrlap letölthető a honlapról.|The form can be downloaded from the website.
Vajdaság|n|Vojvodina (in Serbia)||Szabadka a Vajdaságban van.|Subotica is in Vojvodina.
választás|n|election; choice||Tavasszal választás lesz.|There will be an election in spring.
vármegye|n|county (the official term since 2023)||Magyarországon tizenkilenc vármegye van.|There are nineteen counties in Hungary.
végzettség|n|qualification; level of education||Mi a legmagasabb iskolai végzettsége?|What is your highest educational qualification?
vezetéknév|n|surname||Magyarul a vezetéknév áll elöl.|In Hungarian the surname comes first.
világháború|n|world war||A második világháború 1945-ben ért véget.|The Second World War ended in 1945.
visszahonosítás|n|renaturalisation; restoration of citizenship||A volt állampolgárok visszahonosítást kérhetnek.|Former citizens may apply for renaturalisation.
vízum|n|visa||Nincs szükségem vízumra.|I do not need a visa.
zászló|n|flag||Ünnepnapon kitesszük a zászlót.|We put the flag out on public holidays.
`;
