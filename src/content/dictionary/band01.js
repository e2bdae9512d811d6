export default `
a|art|the (before a consonant)||A kulcs az asztalon van.|The key is on the table.
az|pron|that; that one; it||Mi az a kezedben?|What is that in your hand?
van|v|to be; to exist; to have (with a possessive ending)||A kulcs az asztalon van.|The key is on the table.
és|conj|and||Kenyeret és tejet vettem.|I bought bread and milk.
nem|part|no; not||Nem értem a kérdést.|I don't understand the question.
én|pron|I||Én is ott leszek.|I will be there too.
ez|pron|this; this one||Ez az én táskám.|This is my bag.
az|art|the (before a vowel)||Az ablak nyitva van.|The window is open.
egy|num|one||Csak egy jegyet kérek.|Just one ticket, please.
hogy|conj|that; so that||Örülök, hogy eljöttél.|I am glad that you came.
hogy|adv|how||Hogy hívnak?|What is your name?
is|part|also; too||Anyám is tanár.|My mother is a teacher too.
tud|v|to know (a fact); to be able to||Nem tudom a címét.|I don't know his address.
de|conj|but; yes (contradicting a negative)||Kicsi a lakás, de világos.|The flat is small but bright.
kell|v|to be necessary; to be needed; to have to||Holnap dolgoznom kell.|I have to work tomorrow.
egy|art|a; an||Van egy kérdésem.|I have a question.
csak|part|only; just||Csak egy kicsit beszélek németül.|I speak only a little German.
ha|conj|if; when||Ha esik, otthon maradunk.|If it rains, we will stay at home.
meg|conj|and; plus||Kettő meg három az öt.|Two plus three is five.
ami|pron|which, that (relative); what||Mindent megteszek, amit kérsz.|I will do everything that you ask.
mond|v|to say; to tell||Mit mondott az orvos?|What did the doctor say?
már|adv|already; no longer (már nem)||Már ettem.|I have already eaten.
el|prefix|away; off; also marks a completed action||A vonat már elment.|The train has already left.
mi|pron|what; we||Mi a foglalkozása?|What is your occupation?
még|adv|still; yet; more||Még nem vagyok kész.|I am not ready yet.
jó|adj|good||Ez jó kérdés.|That is a good question.
maga|pron|himself, herself, itself; you (formal, less polite than ön)||Csak magára gondol.|He thinks only of himself.
amely|pron|which, that (relative)||Ez az a könyv, amelyet kerestem.|This is the book that I was looking for.
sok|num|many; much; a lot of||Sok rokonom él itt.|Many of my relatives live here.
nagy|adj|big; great||Nagy családom van.|I have a big family.
akar|v|to want||Jól akarok beszélni magyarul.|I want to speak Hungarian well.
igen|part|yes||Igen, beszélek magyarul.|Yes, I speak Hungarian.
mint|conj|than; as; like||A bátyám magasabb, mint én.|My elder brother is taller than me.
ki|pron|who||Ki van a képen?|Who is in the picture?
aki|pron|who (relative); the one who||Van egy barátom, aki Pécsen él.|I have a friend who lives in Pécs.
itt|adv|here||Itt lakom a sarkon.|I live here on the corner.
tesz|v|to put; to do||Hová tetted a kulcsot?|Where did you put the key?
megy|v|to go||Holnap Budapestre megyek.|I'm going to Budapest tomorrow.
volt|adj|former; ex-||Találkoztam egy volt kollégámmal.|I met a former colleague of mine.
jön|v|to come||Honnan jön ez a vonat?|Where does this train come from?
ne|part|don't (with a command)||Ne menj el!|Don't go away!
vagy|conj|or||Teát vagy kávét kérsz?|Would you like tea or coffee?
most|adv|now||Most nem érek rá.|I am not free now.
úgy|adv|like that; in that way; so||Úgy gondolom, igazad van.|I think you are right.
fog|v|to hold; to catch; to be going to||Fogd a kezem!|Hold my hand.
olyan|pron|such; like that; so||Olyan fáradt vagyok!|I am so tired!
ember|n|person; human being; man||Sok ember volt a téren.|There were many people in the square.
mind|pron|all; all of them||A boltok mind zárva vannak.|The shops are all closed.
új|adj|new||Új munkát keresek.|I am looking for a new job.
lát|v|to see||Az ablakból látom a Dunát.|I can see the Danube from the window.
év|n|year||Melyik évben született?|In which year were you born?
szerint|postp|according to||Az orvos szerint pihennem kell.|According to the doctor, I must rest.
be|prefix|in; into||Gyere be!|Come in!
akkor|adv|then; at that time; in that case||Akkor még diák voltam.|I was still a student then.
sem|part|not either; neither||Én sem tudom.|I don't know either.
így|adv|like this; this way; so||Így kell kiejteni.|This is how it is pronounced.
szeret|v|to love; to like||Szeretem a magyar ételeket.|I like Hungarian food.
valami|pron|something; some kind of||Kérsz valamit inni?|Would you like something to drink?
hisz|v|to believe; to think||Azt hiszem, igazad van.|I think you're right.
meg|prefix|marks a completed action (megír, megeszik)||Megírtam a levelet.|I have written the letter.
nincs|v|to not be; to not exist||Ma nincs időm.|I have no time today.
ad|v|to give||Adok neked egy almát.|I'll give you an apple.
vesz|v|to buy; to take||Kenyeret és tejet veszek.|I'm buying bread and milk.
fel|prefix|up||Hatkor kelek fel.|I get up at six.
beszél|v|to speak; to talk||Ön beszél angolul?|Do you speak English?
tart|v|to hold; to keep; to last; to consider||Az út másfél óráig tart.|The journey takes an hour and a half.
jól|adv|well||Köszönöm, jól vagyok.|I am well, thank you.
néz|v|to look at; to watch||Este filmet nézünk.|We're watching a film this evening.
szó|n|word||Mit jelent ez a szó?|What does this word mean?
más|pron|other; different; something else||Kér még valami mást?|Would you like anything else?
idő|n|time; weather||Van egy kis időd?|Do you have a little time?
vele|pron|with him, her or it||Holnap találkozom vele.|I am meeting her tomorrow.
rá|pron|onto him, her or it||Sokat gondolok rá.|I think of her a lot.
vég|n|end||Az utca végén lakunk.|We live at the end of the street.
semmi|pron|nothing||Semmit sem értek.|I don't understand anything.
nap|n|day; sun||Milyen nap van ma?|What day is it today?
csinál|v|to do; to make||Mit csinálsz a hétvégén?|What are you doing at the weekend?
majd|adv|later; some time; then||Majd holnap megbeszéljük.|We will discuss it tomorrow.
te|pron|you (one person, informal)||Te hol laksz?|Where do you live?
ok|n|reason; cause||Mi a késés oka?|What is the reason for the delay?
kér|v|to ask for; to request||Egy pohár vizet kérek.|I'd like a glass of water.
két|num|two (before a noun)||Két lányom van.|I have two daughters.
igaz|adj|true||Igaz, hogy elköltöztök?|Is it true that you are moving away?
rész|n|part||A város melyik részén laksz?|Which part of town do you live in?
azt|pron|that; it (as the object)
gondol|v|to think||Sokat gondolok rád.|I think of you a lot.
le|prefix|down; off||Üljön le, kérem!|Sit down, please.
áll|v|to stand; to consist of||A ház előtt egy autó áll.|A car is standing in front of the house.
ilyen|pron|such; like this; this kind of||Ilyen kabátot keresek.|I am looking for a coat like this.
pedig|conj|whereas; and; although||Én főzök, te pedig mosogatsz.|I cook, and you wash up.
azonban|conj|however||A válasz azonban nem érkezett meg.|The answer, however, did not arrive.
dolog|n|thing; work to do||Sok dolgom van ma.|I have a lot to do today.
néhány|num|a few; some||Néhány napig maradunk.|We are staying for a few days.
mert|conj|because||Sietek, mert késésben vagyok.|I am hurrying because I am late.
vár|v|to wait; to expect||A buszra várunk.|We're waiting for the bus.
élet|n|life||Egész életemben itt laktam.|I have lived here all my life.
minden|pron|every; everything||Minden reggel kávét iszom.|I drink coffee every morning.
lesz|v|to become; to be (in the future)||A fiam orvos lesz.|My son is going to be a doctor.
hely|n|place; space; seat||Foglaljon helyet!|Take a seat.
egész|adj|whole; entire||Egész nap esett.|It rained all day.
százalék|n|per cent||Húsz százalék kedvezményt kaptam.|I got a twenty per cent discount.
egyik|pron|one (of them)||Az egyik fiam orvos.|One of my sons is a doctor.
talán|part|perhaps; maybe||Talán holnap jobb idő lesz.|Perhaps the weather will be better tomorrow.
hagy|v|to leave (behind); to let||Otthon hagytam a telefonomat.|I left my phone at home.
kerül|v|to cost; to end up somewhere; to avoid||Mennyibe kerül a jegy?|How much does the ticket cost?
történik|v|to happen||Mi történt veled?|What happened to you?
való|adj|suitable; meant (for); from (a place)||Ez a film nem gyerekeknek való.|This film is not suitable for children.
ott|adv|there||Ott van a megálló.|The stop is over there.
miért|adv|why||Miért szeretne magyar állampolgár lenni?|Why would you like to be a Hungarian citizen?
jelent|v|to mean; to report||Mit jelent ez a szó?|What does this word mean?
marad|v|to stay; to remain||Ma este otthon maradunk.|We're staying at home tonight.
után|postp|after||Ebéd után sétálunk.|We take a walk after lunch.
arra|adv|that way; onto that||Arra van a folyó.|The river is that way.
úr|n|gentleman; Mr; lord||Kovács úr mindjárt jön.|Mr Kovács will be here in a moment.
amerikai|adj|American||Amerikai útlevelem van.|I have an American passport.
biztos|adj|sure; certain||Biztos vagy benne?|Are you sure about it?
milyen|pron|what kind of; what … like; how||Milyen az idő ma?|What is the weather like today?
nagyon|adv|very; very much||Nagyon finom a leves.|The soup is very tasty.
ő|pron|he; she||Ő a húgom.|She is my younger sister.
ér|v|to reach; to be worth||Mikor érünk a határra?|When do we reach the border?
kap|v|to get; to receive||Levelet kaptam a konzulátustól.|I got a letter from the consulate.
talál|v|to find||Nem találom a szemüvegemet.|I can't find my glasses.
három|num|three||Három nyelven beszélek.|I speak three languages.
ma|adv|today||Ma szerda van.|Today is Wednesday.
név|n|name||Hogy írják a nevét?|How is your name spelt?
ezt|pron|this (as the object)
amikor|adv|when (relative)||Amikor kicsi voltam, falun éltünk.|When I was little, we lived in a village.
elnök|n|president; chair||Az elnök beszédet mondott.|The president gave a speech.
miatt|postp|because of||A hó miatt késik a vonat.|The train is late because of the snow.
elég|adv|enough; quite||Elég hideg van ma.|It is quite cold today.
hoz|v|to bring||Hozok még egy széket.|I'll bring another chair.
segít|v|to help||Segítek anyámnak a konyhában.|I help my mother in the kitchen.
apa|n|father; dad||Apám mérnök volt.|My father was an engineer.
város|n|town; city||Melyik városban lakik?|Which town do you live in?
kis|adj|small, little (before a noun)||Egy kis faluban nőttem fel.|I grew up in a small village.
szám|n|number; song, track||Mondj egy számot egy és tíz között!|Say a number between one and ten!
rossz|adj|bad; wrong; out of order||Rossz számot hívtam.|I called the wrong number.
valaki|pron|someone||Valaki kopog az ajtón.|Someone is knocking on the door.
tűnik|v|to seem||Fáradtnak tűnsz.|You seem tired.
szükség|n|need||Mire van szüksége?|What do you need?
ismer|v|to know (a person or place)||Ismered a bátyámat?|Do you know my elder brother?
bank|n|bank||Számlát nyitottam a bankban.|I opened an account at the bank.
hozzá|pron|to him, her or it; to go with it||Este átmegyek hozzá.|I am going over to his place tonight.
ért|v|to understand||Nem értem a kérdést.|I don't understand the question.
túl|adv|too; beyond (with -n)||Ez a cipő túl kicsi.|These shoes are too small.
által|postp|by; by means of||Csatolom az orvos által kiadott igazolást.|I attach the certificate issued by the doctor.
több|num|more; several||Több időre van szükségem.|I need more time.
hol|adv|where||Hol van a mosdó?|Where is the toilet?
ország|n|country||Melyik országból jött?|Which country have you come from?
hív|v|to call; to invite||Annának hívnak.|My name is Anna.
eset|n|case; incident||Ebben az esetben várni kell.|In this case you have to wait.
vissza|prefix|back||Mikor jössz vissza?|When are you coming back?
alatt|postp|under; during||A macska az ágy alatt alszik.|The cat is sleeping under the bed.
ki|prefix|out||Menjünk ki a kertbe!|Let's go out into the garden!
óra|n|hour; clock, watch; lesson||Hány óra van?|What time is it?
ahol|adv|where (relative)||Ez az a ház, ahol születtem.|This is the house where I was born.
világ|n|world||Szeretném bejárni a világot.|I would like to travel the world.
mindig|adv|always||Mindig busszal járok.|I always go by bus.
lány|n|girl; daughter||A lányom egyetemre jár.|My daughter goes to university.
azért|adv|for that reason; still||Azért jöttem, hogy segítsek.|I came in order to help.
vezető|n|leader; manager; driver||Ki a csoport vezetője?|Who is the leader of the group?
szem|n|eye; grain; single piece (of fruit or medicine)||Csukd be a szemed!|Close your eyes!
érez|v|to feel||Jól érzem magam.|I feel well.
pénz|n|money||Hol lehet pénzt váltani?|Where can I change money?
inkább|adv|rather; preferably||Inkább gyalog megyek.|I would rather walk.
rendben|adv|all right; in order||Rendben, ott leszek.|All right, I will be there.
él|v|to live; to be alive||A nővérem Kanadában él.|My elder sister lives in Canada.
kormány|n|government; steering wheel||A kormányt a miniszterelnök vezeti.|The government is led by the prime minister.
terv|n|plan||Mi a terved holnapra?|What is your plan for tomorrow?
jár|v|to go (regularly); to walk; to have been to (in the past tense)||A lányom már iskolába jár.|My daughter already goes to school.
mit|pron|what (as the object)
benne|pron|in him, her or it||Van benne cukor?|Is there sugar in it?
út|n|road; way; journey||Jó utat!|Have a good journey!
ezért|conj|therefore; that is why; for this||Beteg voltam, ezért nem mentem el.|I was ill; that is why I did not go.
hall|v|to hear||Nem hallom jól, amit mond.|I can't hear properly what you're saying.
anya|n|mother; mum||Mi az anyja neve?|What is your mother's name?
között|postp|between; among||Kettő és három között érek oda.|I will get there between two and three.
teljes|adj|full; complete||Mi a teljes neve?|What is your full name?
piac|n|market||A piacon vettem az epret.|I bought the strawberries at the market.
első|num|first||Az első emeleten lakunk.|We live on the first floor.
saját|adj|own||Saját lakásban élünk.|We live in our own flat.
terület|n|area; territory; field||Mekkora az ország területe?|How big is the country's area?
cég|n|firm; company||Egy kis cégnél dolgozom.|I work at a small firm.
állam|n|state||Szent István alapította a magyar államot.|Saint Stephen founded the Hungarian state.
barát|n|friend; boyfriend||A barátaimmal vacsorázom.|I am having dinner with my friends.
isten|n|god||Hiszel Istenben?|Do you believe in God?
tényleg|adv|really||Tényleg magyar a nagymamád?|Is your grandmother really Hungarian?
ír|v|to write||Levelet írok a nagymamámnak.|I'm writing a letter to my grandmother.
kérdés|n|question||Megismételné a kérdést?|Would you repeat the question?
ár|n|price; flood||Emelkednek az árak.|Prices are rising.
kezd|v|to begin (something); to start||Nyolckor kezdem a munkát.|I start work at eight.
ide|adv|here (to this place)||Ide írja a nevét!|Write your name here.
előtt|postp|in front of; before||A mozi előtt várlak.|I will wait for you in front of the cinema.
képes|adj|able; capable; illustrated||Képes vagyok egyedül megcsinálni.|I am able to do it alone.
pont|n|point; dot; full stop||Tíz pontot szereztem.|I scored ten points.
elmond|v|to tell; to recount||Elmondom, mi történt.|I'll tell you what happened.
másik|pron|the other; another||Hol van a másik kesztyűm?|Where is my other glove?
gyerek|n|child||Hány gyereketek van?|How many children do you have?
keres|v|to look for; to earn||A postát keresem.|I'm looking for the post office.
este|n|evening; in the evening||Este olvasni szoktam.|I usually read in the evening.
aztán|adv|then; after that||Reggelizem, aztán munkába megyek.|I have breakfast, then I go to work.
dolgozik|v|to work||Egy kórházban dolgozom.|I work in a hospital.
négy|num|four||Négy évszak van.|There are four seasons.
senki|pron|no one; nobody||Senki sincs otthon.|No one is at home.
kicsi|adj|small; little||A konyhánk elég kicsi.|Our kitchen is quite small.
munka|n|work; job||Szeretem a munkámat.|I like my job.
rendszer|n|system||Leállt a rendszer.|The system is down.
német|adj|German||Német cégnél dolgozom.|I work for a German company.
kapcsolat|n|relationship; connection; contact||Tartja a kapcsolatot a rokonaival?|Do you keep in contact with your relatives?
nekem|pron|to me; for me||Nekem két gyerekem van.|I have two children.
nő|n|woman||Ki az a nő a képen?|Who is that woman in the picture?
ahogy|adv|as; the way that||Csináld úgy, ahogy mutattam!|Do it the way I showed you!
róla|pron|about him, her or it; off it||Már hallottam róla.|I have already heard about it.
éves|adj|… years old; annual||Hány éves a lányod?|How old is your daughter?
sajnál|v|to be sorry; to feel sorry for||Sajnálom, hogy elkéstem.|I'm sorry I'm late.
mer|v|to dare; to ladle||Nem merek kérdezni.|I don't dare ask.
át|postp|through; across; for (a time) (with -n)||Tíz éven át tanítottam.|I taught for ten years.
szól|v|to speak; to let someone know; to sound; to be about||Szólj, ha kész vagy!|Let me know when you're ready.
baj|n|trouble; problem||Mi a baj?|What is the trouble?
erre|adv|this way; onto this||Erre tessék!|This way, please.
öt|num|five||Öt perc múlva jövök.|I am coming in five minutes.
ügy|n|matter; case; affair||Milyen ügyben keres?|What matter have you come about?
európai|adj|European||Magyarország európai ország.|Hungary is a European country.
milliárd|num|billion
hónap|n|month||Három hónapja lakom itt.|I have lived here for three months.
perc|n|minute||Öt percet késtem.|I was five minutes late.
eredmény|n|result||Mikor lesz meg az eredmény?|When will the result be ready?
nos|interj|well; now then||Nos, kezdjük el!|Now then, let's begin!
figyel|v|to pay attention; to watch||A diákok figyelnek a tanárra.|The pupils are paying attention to the teacher.
fontos|adj|important||Fontos levelet várok.|I am expecting an important letter.
persze|part|of course||Persze, szívesen segítek.|Of course, I am glad to help.
együtt|adv|together||Együtt járunk iskolába.|We go to school together.
magas|adj|tall; high||Milyen magas vagy?|How tall are you?
köszön|v|to thank (someone for something); to say hello||Köszönöm a segítséget.|Thank you for the help.
helyzet|n|situation||Nehéz helyzetben vagyok.|I am in a difficult situation.
találkozik|v|to meet||Holnap találkozom a barátommal.|I'm meeting my friend tomorrow.
se|part|not either; neither (also with a command)||Te se késs el!|Don't you be late either!
hát|n|back (of the body)||Fáj a hátam a sok üléstől.|My back hurts from so much sitting.
hanem|conj|but (rather, after a negative)||Nem hétfőn jövök, hanem kedden.|I am coming not on Monday but on Tuesday.
mutat|v|to show||Mutatok neked egy fényképet.|I'll show you a photograph.
használ|v|to use||Mindennap használom a szótárt.|I use the dictionary every day.
szép|adj|beautiful; nice||Budapest szép város.|Budapest is a beautiful city.
dollár|n|dollar||Száz dollárt szeretnék beváltani.|I would like to change a hundred dollars.
jut|v|to get (somewhere); to reach||Hogyan jutok a pályaudvarra?|How do I get to the railway station?
szerez|v|to obtain; to acquire; to compose||Szereztem két jegyet a koncertre.|I got two tickets for the concert.
férfi|n|man||Egy idős férfi nyitott ajtót.|An elderly man opened the door.
egyetlen|adj|only; single||Ő az egyetlen fiunk.|He is our only son.
cél|n|aim; goal; destination||Mi az utazás célja?|What is the purpose of the journey?
őket|pron|them (as the object)||Tegnap láttam őket.|I saw them yesterday.
sor|n|queue; row; line||Sokáig álltam sorban.|I stood in the queue for a long time.
csoport|n|group||Kis csoportban tanulunk.|We learn in a small group.
probléma|n|problem||Van egy kis probléma.|There is a small problem.
tovább|adv|further; on; longer||Nem várhatok tovább.|I cannot wait any longer.
annyi|pron|that much; so much; so many||Nincs annyi pénzem.|I don't have that much money.
hogyan|adv|how||Hogyan jutok el a pályaudvarra?|How do I get to the railway station?
ház|n|house||Kertes házban lakunk.|We live in a house with a garden.
rend|n|order; tidiness||Rendet rakok a szobámban.|I am tidying up my room.
cím|n|address; title||Megadná a címét?|Would you give me your address?
neki|pron|to him, her or it; for him, her or it||Mit mondtál neki?|What did you say to him?
reggel|n|morning; in the morning||Reggel teát iszom.|I drink tea in the morning.
választás|n|election; choice||Tavasszal választás lesz.|There will be an election in spring.
kettő|num|two (standing alone)||Kettőt kérek.|I would like two.
kéz|n|hand||Fogd meg a kezem!|Hold my hand!
szia|interj|hi; bye (to one person, informal)||Szia, hogy vagy?|Hi, how are you?
tehát|conj|so; therefore||Tehát holnap találkozunk.|So we are meeting tomorrow.
köszönöm|interj|thank you||Köszönöm az ajándékot!|Thank you for the present!
hát|part|well; so||Hát, nem is tudom.|Well, I don't really know.
óta|postp|since; for (a time up to now)||Január óta tanulok magyarul.|I have been learning Hungarian since January.
próbál|v|to try; to rehearse||Próbálok lassan beszélni.|I'm trying to speak slowly.
valószínűleg|adv|probably||Valószínűleg késni fogok.|I will probably be late.
valamint|conj|as well as||Hozza az útlevelét, valamint egy fényképet!|Bring your passport as well as a photograph.
lehetőség|n|opportunity; possibility||Köszönöm a lehetőséget.|Thank you for the opportunity.
hét|n|week||Egy hétig maradok.|I am staying for a week.
elmegy|v|to go away; to leave||A vendégek már elmentek.|The guests have already left.
olasz|adj|Italian||Menjünk egy olasz étterembe!|Let's go to an Italian restaurant!
kész|adj|ready; finished||Kész az ebéd!|Lunch is ready!
hasonló|adj|similar||Nekem is van egy hasonló táskám.|I have a similar bag too.
mindenki|pron|everyone||Mindenki megérkezett már?|Has everyone arrived yet?
visz|v|to take (somewhere); to carry||Reggel iskolába viszem a gyerekeket.|I take the children to school in the morning.
komoly|adj|serious||Semmi komoly nem történt.|Nothing serious happened.
segítség|n|help||Segítségre van szükségem.|I need help.
állít|v|to state; to claim; to set||Azt állítja, hogy ismer téged.|He claims that he knows you.
rendőrség|n|police||Bejelentettem a lopást a rendőrségen.|I reported the theft to the police.
hét|num|seven||Hét órakor kelek.|I get up at seven o'clock.
enged|v|to allow; to let||Nem engedem, hogy te fizess.|I won't let you pay.
na|interj|well; come on||Na, induljunk!|Come on, let's go!
tetszik|v|to please; to appeal to; to be liked||Tetszik nekem ez a város.|I like this town.
biztonság|n|safety; security||Itt biztonságban vagy.|You are safe here.
mód|n|way; manner; mood (of a verb)||Ezt több módon is meg lehet oldani.|This can be solved in several ways.
soha|adv|never||Még soha nem voltam Győrben.|I have never been to Győr.
kör|n|circle; round||A gyerekek körben ülnek.|The children are sitting in a circle.
szóval|adv|so; in short||Szóval nem jössz?|So you are not coming?
többi|pron|the rest; the others||A többit holnap megcsinálom.|I will do the rest tomorrow.
rajta|pron|on him, her or it||Piros sapka van rajta.|He has a red cap on.
nélkül|postp|without||Cukor nélkül iszom a teát.|I drink tea without sugar.
fiatal|adj|young||Az orvosunk nagyon fiatal.|Our doctor is very young.
törvény|n|law; act||A törvény mindenkire vonatkozik.|The law applies to everyone.
figyelem|n|attention||Köszönöm a figyelmet.|Thank you for your attention.
jog|n|right; law (the field)||Mindenkinek joga van tanulni.|Everyone has the right to study.
ugye|part|isn't it?; right?||Ugye holnap is jössz?|You are coming tomorrow too, aren't you?
ellen|postp|against||Van valamije fejfájás ellen?|Do you have anything for a headache?
egyszerű|adj|simple||Ez egy egyszerű recept.|This is a simple recipe.
millió|num|million||Évente több millió turista érkezik.|Several million tourists arrive every year.
például|adv|for example||Szeretem a gyümölcsöt, például a szilvát.|I like fruit, for example plums.
neked|pron|to you; [informal] for you||Ezt neked hoztam.|I brought this for you.
vezet|v|to drive; to lead||Apám óvatosan vezet.|My father drives carefully.
számla|n|bill; invoice; account||A számlát kérem!|The bill, please.
először|adv|first; for the first time||Most vagyok itt először.|This is my first time here.
euró|n|euro||Elfogadnak eurót?|Do you accept euros?
sikerül|v|to turn out well; to succeed (of an attempt); to work out||Jól sikerült a vizsga.|The exam went well.
hosszú|adj|long||Hosszú volt az út.|The journey was long.
számít|v|to count; to matter; to expect||Számíthatsz rám.|You can count on me.
akár|conj|even; whether … or; just like||Akár ma is elkezdhetjük.|We can even start today.
fizet|v|to pay||Kártyával fizetek.|I'll pay by card.
válik|v|to become; to be getting divorced||Az álmom valóra vált.|My dream came true.
mikor|adv|when||Mikor nyit a bolt?|When does the shop open?
tőle|pron|from him, her or it||Levelet kaptam tőle.|I got a letter from her.
össze|prefix|together||Add össze a számokat!|Add the numbers together!
emlékszik|v|to remember||Jól emlékszem a nagyapámra.|I remember my grandfather well.
végez|v|to finish; to carry out; to graduate||Ötkor végzek a munkával.|I finish work at five.
működik|v|to work; to function||Nem működik a lift.|The lift isn't working.
számára|postp|for (someone)||Ez fontos a családom számára.|This is important for my family.
példa|n|example||Tudna mondani egy példát?|Could you give an example?
halál|n|death||Apám halála után eladtuk a házat.|After my father's death we sold the house.
zene|n|music||Milyen zenét szeretsz?|What kind of music do you like?
család|n|family||A családom Kanadában él.|My family lives in Canada.
viszont|conj|however; on the other hand; likewise||Drága, viszont nagyon jó.|It is expensive; on the other hand, it is very good.
összes|num|all (the)||Az összes iratot elhoztam.|I have brought all the documents.
szerintem|adv|in my opinion||Szerintem ez jó ötlet.|I think this is a good idea.
bíróság|n|court of law||Az ügy bíróság elé került.|The case went to court.
mintha|conj|as if||Úgy beszél, mintha magyar lenne.|She speaks as if she were Hungarian.
pillanat|n|moment||Egy pillanat, megnézem.|One moment, I will check.
okoz|v|to cause||A vihar nagy kárt okozott.|The storm caused a lot of damage.
vállalat|n|company; enterprise
értelem|n|sense; meaning; intellect||Ennek nincs értelme.|This makes no sense.
kevés|num|few; little||Kevés pénz van nálam.|I have little money on me.
kép|n|picture||Ezt a képet a lányom festette.|My daughter painted this picture.
szabad|adj|free; vacant; allowed||Van szabad szobájuk?|Do you have a room free?
fej|n|head||Fáj a fejem.|I have a headache.
nehéz|adj|difficult; heavy||Nehéz a magyar nyelv?|Is Hungarian difficult?
hétfő|n|Monday||Hétfőn zárva a múzeum.|The museum is closed on Monday.
mellett|postp|next to; beside||A posta a bank mellett van.|The post office is next to the bank.
képviselő|n|representative; member of parliament||A képviselőket négy évre választják.|Members of parliament are elected for four years.
adat|n|piece of data; detail||Ellenőrizze az adatait!|Check your details.
oldal|n|side; page||A bolt az utca másik oldalán van.|The shop is on the other side of the street.
sosem|adv|never||Sosem eszem húst.|I never eat meat.
meghal|v|to die||A dédapám a háborúban halt meg.|My great-grandfather died in the war.
miután|conj|after||Miután hazaértem, lefeküdtem.|After I got home, I went to bed.
éppen|adv|just; right now; exactly||Éppen ebédelünk.|We are just having lunch.
amíg|conj|while; as long as; until||Várj itt, amíg visszajövök!|Wait here until I come back!
követ|v|to follow||Kérem, kövessen!|Please follow me.
csapat|n|team; troop||Melyik csapatnak szurkolsz?|Which team do you support?
tegnap|adv|yesterday||Tegnap moziban voltunk.|We were at the cinema yesterday.
megtesz|v|to do; to accomplish; to cover (a distance)||Megteszek mindent, amit tudok.|I'll do everything I can.
fogad|v|to receive (a guest); to bet||A konzul tízkor fogadja Önt.|The consul will see you at ten.
egyszer|adv|once; one day||Hetente egyszer úszom.|I swim once a week.
bár|conj|although; if only||Bár fáradt vagyok, elmegyek.|Although I am tired, I will go.
mégis|conj|still; after all; nevertheless||Esett, mégis elmentünk sétálni.|It was raining, but we still went for a walk.
ugyanis|conj|you see; because; namely||Nem jövök, ugyanis dolgozom.|I am not coming; you see, I am working.
párt|n|political party||Melyik párt nyerte a választást?|Which party won the election?
folytat|v|to continue; to carry on with||Holnap folytatjuk a munkát.|We'll continue the work tomorrow.
aggódik|v|to worry||Anyám mindig aggódik értem.|My mother always worries about me.
megtalál|v|to find (what one was looking for)||Megtaláltam az útlevelemet.|I've found my passport.
vér|n|blood||Holnap vért vesznek tőlem.|They are taking blood from me tomorrow.
ön|pron|you (one person, formal)||Ön hol született?|Where were you born?
ezek|pron|these||Ezek az irataim.|These are my documents.
szoba|n|room||A szobám az udvarra néz.|My room looks onto the yard.
következő|adj|next; following||A következő megállónál leszállok.|I am getting off at the next stop.
fiú|n|boy; son||A fiúk az udvaron fociznak.|The boys are playing football in the yard.
mivel|conj|since; as; with what||Mivel késő volt, taxit hívtunk.|Since it was late, we called a taxi.
kérdez|v|to ask (a question)||Kérdezhetek valamit?|May I ask something?
eddig|adv|so far; until now; this far||Eddig minden rendben van.|So far everything is all right.
ül|v|to sit||Az ablak mellett ülünk.|We're sitting by the window.
tartozik|v|to belong; to owe||A falu akkor Magyarországhoz tartozott.|The village belonged to Hungary then.
újra|adv|again; anew||Próbáld meg újra!|Try again!
szerep|n|role||A családnak fontos szerepe van az életemben.|Family has an important role in my life.
utolsó|adj|last||Mikor megy az utolsó metró?|When does the last metro go?
tölt|v|to spend (time); to pour; to fill||A nyarat vidéken töltjük.|We spend the summer in the country.
mielőtt|conj|before||Moss kezet, mielőtt eszel!|Wash your hands before you eat!
vasárnap|n|Sunday; on Sunday||Vasárnap a szüleimnél ebédelünk.|On Sunday we have lunch at my parents'.
jobb|adj|better; right (side)||A te ötleted jobb.|Your idea is better.
program|n|programme; plans, things to do||Van programod estére?|Do you have plans for the evening?
ennyi|pron|this much; this many||Ennyi elég lesz.|This much will be enough.
esik|v|to fall; to rain||Kint esik az eső.|It's raining outside.
kívül|postp|outside; apart from (with -n)||A városon kívül lakunk.|We live outside the town.
bármi|pron|anything||Bármit kérdezhetsz.|You can ask anything.
küld|v|to send||Csomagot küldök a szüleimnek.|I'm sending my parents a parcel.
közel|adv|near; nearly||Közel lakom az állomáshoz.|I live near the station.
korábban|adv|earlier; previously||Korábban Temesváron laktunk.|We previously lived in Timișoara.
ellenére|postp|despite||Az eső ellenére kirándultunk.|We went hiking despite the rain.
fél|v|to be afraid||A húgom fél a kutyáktól.|My younger sister is afraid of dogs.
hé|interj|hey
érdekel|v|to interest||Nagyon érdekel a történelem.|I'm very interested in history.
játszik|v|to play||A gyerekek a kertben játszanak.|The children are playing in the garden.
kor|n|age; era||Hatéves koromban tanultam meg úszni.|I learnt to swim at the age of six.
örül|v|to be glad||Nagyon örülök az ajándéknak.|I'm very pleased with the present.
pár|num|a few; a couple of||Pár perc az egész.|The whole thing takes a few minutes.
iskola|n|school||Hol járt iskolába?|Where did you go to school?
erős|adj|strong; hot (spicy)||Erős kávét kérek.|I would like a strong coffee.
míg|conj|while; until; whereas||Én teát iszom, míg ő inkább kávét.|I drink tea, whereas he prefers coffee.
említ|v|to mention||Említette, hogy van egy húga.|He mentioned that he has a younger sister.
gond|n|problem; worry; care||Nem gond, megvárlak.|No problem, I will wait for you.
választ|v|to choose; to elect||Melyik süteményt választod?|Which cake will you choose?
hatás|n|effect; influence||Nagy hatással volt rám ez a könyv.|This book had a great effect on me.
üzlet|n|shop; business; deal||Az üzlet hatkor zár.|The shop closes at six.
utca|n|street||A Petőfi utcában lakom.|I live in Petőfi Street.
nyit|v|to open||A bolt hétkor nyit.|The shop opens at seven.
feleség|n|wife||Bemutatom a feleségemet.|Let me introduce my wife.
oda|adv|there (to that place)||Gyalog megyek oda.|I am going there on foot.
ész|n|mind; sense||Nem jut eszembe a neve.|His name does not come to mind.
jövő|adj|next; coming||Jövő héten szabadságon leszek.|I will be on holiday next week.
szint|n|level; floor (of a building)||Kezdő szinten beszélek.|I speak at beginner level.
fő|adj|main; chief||Ez a fő oka annak, hogy tanulok.|This is the main reason why I am studying.
hír|n|news; piece of news||Jó hírem van.|I have good news.
késő|adj|late||Késő van, menjünk haza!|It is late; let's go home!
mobil|n|mobile phone||Lemerült a mobilom.|My mobile's battery is flat.
remél|v|to hope||Remélem, jól vagy.|I hope you're well.
szükséges|adj|necessary||Milyen iratok szükségesek?|What documents are necessary?
éjszaka|n|night; at night||Két éjszakát töltünk itt.|We are spending two nights here.
ó|interj|oh
érkezik|v|to arrive||A vendégek hatkor érkeznek.|The guests arrive at six.
tag|n|member||Tagja vagyok egy magyar egyesületnek.|I am a member of a Hungarian association.
ezer|num|thousand||Ezer forintba kerül.|It costs a thousand forints.
megpróbál|v|to try; to attempt||Megpróbálom még egyszer.|I'll try once more.
döntés|n|decision||Nehéz döntést hoztam.|I made a difficult decision.
oké|interj|OK
tervez|v|to plan; to design||Mit terveztek a nyárra?|What are you planning for the summer?
felé|postp|towards||A folyó felé megyünk.|We are going towards the river.
lépés|n|step||Mi a következő lépés?|What is the next step?
keresztül|postp|through; across (with -n)||Bécsen keresztül utazunk.|We are travelling through Vienna.
igazi|adj|real; genuine||Ez igazi magyar paprika.|This is real Hungarian paprika.
eszik|v|to eat||Délben levest eszünk.|We eat soup at midday.
nem|n|sex; gender
legalább|adv|at least||Aludj legalább hét órát!|Sleep at least seven hours!
majdnem|adv|almost||Majdnem elkéstem.|I was almost late.
azonnal|adv|immediately||Azonnal hívj orvost!|Call a doctor immediately!
erő|n|strength; force||Nincs erőm felkelni.|I do not have the strength to get up.
nyelv|n|language; tongue||Hány nyelven beszél?|How many languages do you speak?
alapján|postp|on the basis of||A származásom alapján kérem a honosítást.|I am applying for naturalisation on the basis of my descent.
kicsit|adv|a little||Kicsit lassabban, kérem!|A little more slowly, please.
hallgat|v|to listen to; to keep silent||Főzés közben zenét hallgatok.|I listen to music while cooking.
pontos|adj|exact; punctual||Mennyi a pontos idő?|What is the exact time?
nyer|v|to win||A magyar csapat nyert.|The Hungarian team won.
biztosít|v|to ensure; to provide; to insure||A cég lakást is biztosít.|The company provides a flat too.
jelenleg|adv|at present||Jelenleg Londonban élek.|At present I live in London.
történelem|n|history||Érdekel a magyar történelem.|I am interested in Hungarian history.
tíz|num|ten||Tíz tojást vettem.|I bought ten eggs.
engem|pron|me (as the object)||Engem Annának hívnak.|My name is Anna.
őt|pron|him; her (as the object)||Őt nem ismerem.|I don't know him.
teljesen|adv|completely||Teljesen igazad van.|You are completely right.
`;
