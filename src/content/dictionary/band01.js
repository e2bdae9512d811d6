export default `
a|art|the (before a consonant)|A1|A kulcs az asztalon van.|The key is on the table.
az|pron|that; that one; it|A1|Mi az a kezedben?|What is that in your hand?
van|v|to be; to exist (there is, there are); to have (with a possessive ending); would (volna)|A1|A kulcs az asztalon van.|The key is on the table.
és|conj|and|A1|Kenyeret és tejet vettem.|I bought bread and milk.
nem|part|no; not|A1|Nem értem a kérdést.|I don't understand the question.
én|pron|I|A1|Én is ott leszek.|I will be there too.
ez|pron|this; this one|A1|Ez az én táskám.|This is my bag.
az|art|the (before a vowel)|A1|Az ablak nyitva van.|The window is open.
egy|num|one|A1|Csak egy jegyet kérek.|Just one ticket, please.
hogy|conj|that; so that|A1|Örülök, hogy eljöttél.|I am glad that you came.
hogy|adv|how|A1|Hogy hívnak?|What is your name?
is|part|also; too; as well; even|A1|Anyám is tanár.|My mother is a teacher too.
tud|v|to know (a fact) {valamit/valamiről}; can (ability) {-ni}; to be able to {-ni}; to speak (a language)|A1|Nem tudom a címét.|I don't know his address.
de|conj|but; yes (contradicting a negative); how (in an exclamation)|A1|Kicsi a lakás, de világos.|The flat is small but bright.
kell|v|to be necessary; to be needed {valakinek}; to have to {-ni}; must {-ni}; to need (with -nek for who needs it); should (kellene) {-ni}|A1|Holnap dolgoznom kell.|I have to work tomorrow.
egy|art|a; an|A1|Van egy kérdésem.|I have a question.
csak|part|only; just|A1|Csak egy kicsit beszélek németül.|I speak only a little German.
ha|conj|if; when|A1|Ha esik, otthon maradunk.|If it rains, we will stay at home.
meg|conj|and; plus|A2|Kettő meg három az öt.|Two plus three is five.
ami|pron|which (relative); that (relative); what (relative)|A2|Mindent megteszek, amit kérsz.|I will do everything that you ask.
mond|v|to say {valakinek, valamit}; to tell {valakinek, valamit}|A1|Mit mondott az orvos?|What did the doctor say?
már|adv|already; no longer (már nem); yet (in a question); ever (in a question)|A1|Már ettem.|I have already eaten.
el|prefix|away; off; also marks a completed action|A1|Még nem ment el a vonat.|The train has not left yet.
mi|pron|what|A1|Mi a foglalkozása?|What is your occupation?
mi#we|pron|we|A1|Mi is Budapesten lakunk.|We live in Budapest too.
még|adv|still; yet; more; even (még … is)|A1|Még nem vagyok kész.|I am not ready yet.
jó|adj|good; right (correct); all right; OK|A1|Ez jó kérdés.|That is a good question.
maga|pron|himself; herself; itself; [formal] you (less polite than ön)|A2|Csak magára gondol.|He thinks only of himself.
amely|pron|which (relative); that (relative)|B1|Ez az a könyv, amelyet kerestem.|This is the book that I was looking for.
sok|num|many; much; a lot of|A1|Sok rokonom él itt.|Many of my relatives live here.
nagy|adj|big; great; large|A1|Nagy családom van.|I have a big family.
akar|v|to want {valamit/-ni}|A1|Jól akarok beszélni magyarul.|I want to speak Hungarian well.
igen|part|yes; [formal] very|A1|Igen, beszélek magyarul.|Yes, I speak Hungarian.
mint|conj|than; as; like|A1|A bátyám magasabb, mint én.|My elder brother is taller than me.
ki|pron|who|A1|Ki van a képen?|Who is in the picture?
aki|pron|who (relative); the one who|A2|Van egy barátom, aki Pécsen él.|I have a friend who lives in Pécs.
itt|adv|here|A1|Itt lakom a sarkon.|I live here on the corner.
tesz|v|to put {valamit, valahova}; to do; to make (turn into) {valamivé}|A1|Hová tetted a kulcsot?|Where did you put the key?
megy|v|to go {valahova}; to be on (of a film); to go well (of a skill or work); to go with (match) {valamihez}|A1|Holnap Budapestre megyek.|I'm going to Budapest tomorrow.
volt|adj|former; ex-|B1|Találkoztam egy volt kollégámmal.|I met a former colleague of mine.
jön|v|to come {valahonnan/valahova}|A1|Honnan jön ez a vonat?|Where does this train come from?
ne|part|don't (with a command)|A1|Ne menj el!|Don't go away!
vagy|conj|or; either (vagy … vagy); about (before a number)|A1|Teát vagy kávét kérsz?|Would you like tea or coffee?
most|adv|now; just now|A1|Most nem érek rá.|I am not free now.
úgy|adv|like that; in that way; so|A1|Úgy gondolom, igazad van.|I think you are right.
fog|v|to hold; to catch; to be going to (will, the future) {-ni}; to write (of a pen); will {-ni}|A1|Fogd a kezem!|Hold my hand.
olyan|pron|such; like that; so|A2|Olyan fáradt vagyok!|I am so tired!
ember|n|person; human being; man; one (az ember: people in general)|A1|Sok ember volt a téren.|There were many people in the square.
mind|pron|all; all of them; both (mind … mind)|A2|A boltok mind zárva vannak.|The shops are all closed.
új|adj|new|A1|Új munkát keresek.|I am looking for a new job.
lát|v|to see; to set about {valamihez}|A1|Az ablakból látom a Dunát.|I can see the Danube from the window.
év|n|year|A1|Melyik évben született?|In which year were you born?
szerint|postp|according to; in the opinion of|A2|Az orvos szerint pihennem kell.|According to the doctor, I must rest.
be|prefix|in; into|A1|Gyere be!|Come in!
akkor|adv|then; at that time; in that case|A1|Akkor még diák voltam.|I was still a student then.
sem|part|not either; neither; nor; not even|A1|Én sem tudom.|I don't know either.
így|adv|like this; this way; so|A1|Így kell kiejteni.|This is how it is pronounced.
szeret|v|to love {valakit/valamit}; to like (szeretnék: I would like) {valakit/valamit/-ni}|A1|Szeretem a magyar ételeket.|I like Hungarian food.
valami|pron|something; some kind of; anything (in a question)|A1|Kérsz valamit inni?|Would you like something to drink?
hisz|v|to believe (someone's word) {valakinek}; to think (suppose); to believe in {valakiben/valamiben}|A1|Azt hiszem, igazad van.|I think you're right.
meg|prefix|marks a completed action (megír, megeszik)|A1|Ma írom meg a levelet.|I am writing the letter today.
nincs|v|to not be; to not exist (there is no); to not have (with a possessive ending)|A1|Ma nincs időm.|I have no time today.
ad|v|to give {valakinek, valamit}; to broadcast; to care about (set store by) {valamire}|A1|Adok neked egy almát.|I'll give you an apple.
vesz|v|to buy; to take; to put on (magára vesz); to regard as {valaminek}|A1|Kenyeret és tejet veszek.|I'm buying bread and milk.
fel|prefix|up|A1|Hatkor kelek fel.|I get up at six.
beszél|v|to speak {valakivel/valakihez/valakiről/valamiről}; to talk {valakivel/valakihez/valakiről/valamiről}|A1|Ön beszél angolul?|Do you speak English?
tart|v|to hold; to keep; to last {valameddig}; to consider {valaminek}; to be afraid {valakitől/valamitől}; to head {valahova}|A2|Az út másfél óráig tart.|The journey takes an hour and a half.
jól|adv|well; correctly|A1|Köszönöm, jól vagyok.|I am well, thank you.
néz|v|to look at {valakit/valamit/valakire/valamire}; to watch {valakit/valamit}; to face (of a window) {valamire}; to take for {valaminek}|A1|Este filmet nézünk.|We're watching a film this evening.
szó|n|word|A1|Mit jelent ez a szó?|What does this word mean?
más|pron|other; different; something else; someone else; else|A1|Kér még valami mást?|Would you like anything else?
idő|n|time; weather; tense (of a verb)|A1|Van egy kis időd?|Do you have a little time?
vele|pron|with him; with her; with it|A1|Holnap találkozom vele.|I am meeting her tomorrow.
rá|pron|onto him; onto her; onto it|A2|Sokat gondolok rá.|I think of her a lot.
vég|n|end|A2|Az utca végén lakunk.|We live at the end of the street.
semmi|pron|nothing|A1|Semmit sem értek.|I don't understand anything.
nap|n|day; sun|A1|Milyen nap van ma?|What day is it today?
csinál|v|to do; to make|A1|Mit csinálsz a hétvégén?|What are you doing at the weekend?
majd|adv|later; some time; then; almost|A2|Majd holnap megbeszéljük.|We will discuss it tomorrow.
te|pron|you (one person, informal)|A1|Te hol laksz?|Where do you live?
ok|n|reason; cause|A2|Mi a késés oka?|What is the reason for the delay?
kér|v|to ask for (a thing, not a question) {valakitől, valamit}; to request; to ask (someone to do something) {valakit, valamire}; to want (kérek: I would like)|A1|Egy pohár vizet kérek.|I'd like a glass of water.
két|num|two (before a noun)|A1|Két lányom van.|I have two daughters.
igaz|adj|true; right (igaza van: to be right); genuine; just (righteous)|A1|Igaz, hogy elköltöztök?|Is it true that you are moving away?
rész|n|part; share; episode|A2|A város melyik részén laksz?|Which part of town do you live in?
azt|pron|that (as the object); it (as the object)|A1|Azt kérem, ami a kirakatban van.|I would like the one that is in the shop window.
gondol|v|to think {valakire/valamire/valamit}; to suppose; to mean (have in mind) {valakire/valamire}; to think of (have an opinion) {valakiről/valamiről, valamit}|A1|Sokat gondolok rád.|I think of you a lot.
le|prefix|down; off|A1|Üljön le, kérem!|Sit down, please.
áll|v|to stand {valahol}; to consist of {valamiből}; to be at a standstill; to suit (jól áll) {valakinek}|A1|A ház előtt egy autó áll.|A car is standing in front of the house.
ilyen|pron|such; like this; this kind of; so|A1|Ilyen kabátot keresek.|I am looking for a coat like this.
pedig|conj|whereas; and; although|A2|Én főzök, te pedig mosogatsz.|I cook, and you wash up.
azonban|conj|however|B1|A válasz azonban nem érkezett meg.|The answer, however, did not arrive.
dolog|n|thing; work to do; matter|A1|Sok dolgom van ma.|I have a lot to do today.
néhány|num|a few; some|A1|Néhány napig maradunk.|We are staying for a few days.
mert|conj|because|A1|Sietek, mert késésben vagyok.|I am hurrying because I am late.
vár|v|to wait {valakire/valamire/valakit/valamit}; to expect {valakit/valamit}; to look forward to {valamit}|A1|A buszra várunk.|We're waiting for the bus.
élet|n|life|A1|Egész életemben itt laktam.|I have lived here all my life.
minden|pron|every; everything; all|A1|Minden reggel kávét iszom.|I drink coffee every morning.
lesz|v|to become; to be (in the future); to have (in the future, with a possessive ending)|A1|A fiam orvos lesz.|My son is going to be a doctor.
hely|n|place; space; seat; room (space)|A1|Foglaljon helyet!|Take a seat.
egész|adj|whole; entire; quite|A1|Egész nap esett.|It rained all day.
százalék|n|per cent; percent; percentage|A2|Húsz százalék kedvezményt kaptam.|I got a twenty per cent discount.
egyik|pron|one (of them)|A2|Az egyik fiam orvos.|One of my sons is a doctor.
talán|part|perhaps; maybe|A1|Talán holnap jobb idő lesz.|Perhaps the weather will be better tomorrow.
hagy|v|to leave (behind) {valamit, valahol}; to let {-ni}; to bequeath {valakire, valamit}|A2|Otthon hagytam a telefonomat.|I left my phone at home.
kerül|v|to cost {valamibe}; to end up somewhere {valahova}; to avoid {valakit/valamit}; to go a long way round|A1|Mennyibe kerül a jegy?|How much does the ticket cost?
történik|v|to happen {valakivel/valamivel}; to take place|A2|Mi történt veled?|What happened to you?
való|adj|suitable {valakinek/valamire}; meant (for) {valakinek/valamire}; from (a place) {valahonnan}; made (of) {valamiből}; real|B1|Ez a film nem gyerekeknek való.|This film is not suitable for children.
ott|adv|there|A1|Ott van a megálló.|The stop is over there.
miért|adv|why|A1|Miért szeretne magyar állampolgár lenni?|Why would you like to be a Hungarian citizen?
jelent|v|to mean; to report {valakinek, valamit}|A1|Mit jelent ez a szó?|What does this word mean?
marad|v|to stay {valahol}; to remain; to be left|A1|Ma este otthon maradunk.|We're staying at home tonight.
után|postp|after|A1|Ebéd után sétálunk.|We take a walk after lunch.
arra|adv|that way; onto that|A2|Arra van a folyó.|The river is that way.
úr|n|gentleman; Mr; lord; sir (uram); master|A1|Kovács úr mindjárt jön.|Mr Kovács will be here in a moment.
amerikai|adj|American|A1|Amerikai útlevelem van.|I have an American passport.
biztos|adj|sure {valamiben}; certain {valamiben}; secure; surely|A2|Biztos vagy benne?|Are you sure about it?
milyen|pron|what kind of; what … like; how|A1|Milyen az idő ma?|What is the weather like today?
nagyon|adv|very; very much|A1|Nagyon finom a leves.|The soup is very tasty.
ő|pron|he; she|A1|Ő a húgom.|She is my younger sister.
ér|v|to reach {valahova}; to be worth {valamit}; to touch {valamihez}; to befall {valakit}|A2|Mikor érünk a határra?|When do we reach the border?
kap|v|to get {valakitől, valamit}; to receive {valakitől, valamit}; to catch (an illness); to snatch {valami után}|A1|Levelet kaptam a konzulátustól.|I got a letter from the consulate.
talál|v|to find; to consider {valaminek}; to come across {valakire/valamire}; to hit (a target)|A1|Nem találom a szemüvegemet.|I can't find my glasses.
három|num|three|A1|Három nyelven beszélek.|I speak three languages.
ma|adv|today; nowadays|A1|Ma szerda van.|Today is Wednesday.
név|n|name|A1|Hogy írják a nevét?|How is your name spelt?
ezt|pron|this (as the object)|A1|Ezt kérem, nem a másikat.|I would like this one, not the other.
amikor|adv|when (relative)|A2|Amikor kicsi voltam, falun éltünk.|When I was little, we lived in a village.
elnök|n|president; chair (of a body); chairman|B1|Az elnök beszédet mondott.|The president gave a speech.
miatt|postp|because of; due to|A2|A hó miatt késik a vonat.|The train is late because of the snow.
elég|adv|enough; quite; fairly|A1|Elég hideg van ma.|It is quite cold today.
elég|num|enough (of something); sufficient|A1|Van elég pénzünk.|We have enough money.
hoz|v|to bring {valakinek, valamit}; to yield; to make (a decision or law)|A1|Hozok még egy széket.|I'll bring another chair.
segít|v|to help {valakinek, valamiben}; to support {valakit}; to remedy {valamin}|A1|Segítek anyámnak a konyhában.|I help my mother in the kitchen.
apa|n|father; dad|A1|Apám mérnök volt.|My father was an engineer.
város|n|town; city|A1|Melyik városban lakik?|Which town do you live in?
kis|adj|small (before a noun); little (before a noun); a little (egy kis)|A1|Egy kis faluban nőttem fel.|I grew up in a small village.
szám|n|number; song; track (on an album); issue (of a paper); size (of shoes)|A1|Mondj egy számot egy és tíz között!|Say a number between one and ten!
rossz|adj|bad; wrong; out of order; naughty|A1|Rossz számot hívtam.|I called the wrong number.
valaki|pron|someone; somebody; anyone (in a question)|A1|Valaki kopog az ajtón.|Someone is knocking on the door.
tűnik|v|to seem {valaminek}; to appear (seem) {valaminek}|B1|Fáradtnak tűnsz.|You seem tired.
szükség|n|need; necessity|A2|Mire van szüksége?|What do you need?
ismer|v|to know (a person or place); to be familiar with|A1|Ismered a bátyámat?|Do you know my elder brother?
bank|n|bank|A1|Számlát nyitottam a bankban.|I opened an account at the bank.
hozzá|pron|to him; to her; to it; to go with it|A2|Este átmegyek hozzá.|I am going over to his place tonight.
ért|v|to understand {valakit/valamit}; to be good at {valamihez}; to know about {valamihez}; to mean (by a word)|A1|Nem értem a kérdést.|I don't understand the question.
túl|adv|too (excessively); beyond (with -n)|A1|Ez a cipő túl kicsi.|These shoes are too small.
által|postp|by; by means of|B1|Csatolom az orvos által kiadott igazolást.|I attach the certificate issued by the doctor.
több|num|more; several|A1|Több időre van szükségem.|I need more time.
hol|adv|where|A1|Hol van a mosdó?|Where is the toilet?
ország|n|country|A1|Melyik országból jött?|Which country have you come from?
hív|v|to call (by a name) {valakit, valaminek}; to invite {valakit, valahova}; to phone {valakit}|A1|Annának hívnak.|My name is Anna.
eset|n|case; incident; type (the kind of person one fancies)|B1|Ebben az esetben várni kell.|In this case you have to wait.
vissza|prefix|back|A1|Mikor jössz vissza?|When are you coming back?
alatt|postp|under; during; below; in (within a time)|A1|A macska az ágy alatt alszik.|The cat is sleeping under the bed.
ki|prefix|out|A1|Menjünk ki a kertbe!|Let's go out into the garden!
óra|n|hour; clock; watch; lesson; o'clock; meter (for gas or water)|A1|Hány óra van?|What time is it?
ahol|adv|where (relative)|A2|Ez az a ház, ahol születtem.|This is the house where I was born.
világ|n|world|A2|Szeretném bejárni a világot.|I would like to travel the world.
mindig|adv|always|A1|Mindig busszal járok.|I always go by bus.
lány|n|girl; daughter|A1|A lányom egyetemre jár.|My daughter goes to university.
azért|adv|for that reason; still (all the same); in order to (azért, hogy)|A2|Azért jöttem, hogy segítsek.|I came in order to help.
vezető|n|leader; manager; driver; guide; leading (before a noun)|A2|Ki a csoport vezetője?|Who is the leader of the group?
szem|n|eye; grain; single piece (of fruit or medicine)|A1|Csukd be a szemed!|Close your eyes!
érez|v|to feel; to smell (notice a smell); to taste (notice a taste)|A1|Jól érzem magam.|I feel well.
pénz|n|money|A1|Hol lehet pénzt váltani?|Where can I change money?
inkább|adv|rather; preferably; instead|A2|Inkább gyalog megyek.|I would rather walk.
rendben|adv|all right; in order; OK; okay|A1|Rendben, ott leszek.|All right, I will be there.
él|v|to live {valahol}; to be alive; to live on {valamiből}; to make use of {valamivel}|A1|A nővérem Kanadában él.|My elder sister lives in Canada.
kormány|n|government; steering wheel; handlebars|B1|A kormányt a miniszterelnök vezeti.|The government is led by the prime minister.
terv|n|plan; design|A2|Mi a terved holnapra?|What is your plan for tomorrow?
jár|v|to go (regularly) {valahova}; to walk; to have been to (in the past tense) {valahol}; to run (of a bus or clock); to go out with {valakivel}; to be due {valakinek}; to involve {valamivel}|A1|A lányom már iskolába jár.|My daughter already goes to school.
mit|pron|what (as the object)|A1|Mit kérsz reggelire?|What would you like for breakfast?
benne|pron|in it; in him; in her|A2|Van benne cukor?|Is there sugar in it?
út|n|road; way; journey; trip|A1|Jó utat!|Have a good journey!
ezért|conj|therefore; that is why; for this|A2|Beteg voltam, ezért nem mentem el.|I was ill; that is why I did not go.
hall|v|to hear {valakit/valamit}; to hear about {valakiről/valamiről}|A1|Nem hallom jól, amit mond.|I can't hear properly what you're saying.
anya|n|mother; mum; mom; nut (for a bolt)|A1|Mi az anyja neve?|What is your mother's name?
között|postp|between; among|A1|Kettő és három között érek oda.|I will get there between two and three.
teljes|adj|full; complete; total|A2|Mi a teljes neve?|What is your full name?
piac|n|market|A1|A piacon vettem az epret.|I bought the strawberries at the market.
első|num|first; front|A1|Az első emeleten lakunk.|We live on the first floor.
saját|adj|own|A2|Saját lakásban élünk.|We live in our own flat.
terület|n|area; territory; field|B1|Mekkora az ország területe?|How big is the country's area?
cég|n|firm; company|A2|Egy kis cégnél dolgozom.|I work at a small firm.
állam|n|state|B1|Szent István alapította a magyar államot.|Saint Stephen founded the Hungarian state.
barát|n|friend; boyfriend; friar|A1|A barátaimmal vacsorázom.|I am having dinner with my friends.
isten|n|god|A2|Hiszel Istenben?|Do you believe in God?
tényleg|adv|really|A1|Tényleg magyar a nagymamád?|Is your grandmother really Hungarian?
ír|v|to write {valakinek, valamit}; to spell|A1|Levelet írok a nagymamámnak.|I'm writing a letter to my grandmother.
kérdés|n|question; issue|A1|Megismételné a kérdést?|Would you repeat the question?
ár|n|price|A1|Emelkednek az árak.|Prices are rising.
kezd|v|to begin (something) {valamit/-ni}; to start {valamit/-ni}; to set about {valamibe/valamihez}; to do with (mit kezd) {valamivel}|A1|Nyolckor kezdem a munkát.|I start work at eight.
ide|adv|here (to this place)|A1|Ide írja a nevét!|Write your name here.
előtt|postp|in front of; before|A1|A mozi előtt várlak.|I will wait for you in front of the cinema.
képes|adj|able {valamire/-ni}; capable {valamire}; illustrated|B1|Képes vagyok egyedül megcsinálni.|I am able to do it alone.
pont|n|point; dot; full stop; period (punctuation); exactly|A2|Tíz pontot szereztem.|I scored ten points.
elmond|v|to tell {valakinek, valamit}; to recount; to recite|A2|Elmondom, mi történt.|I'll tell you what happened.
másik|pron|the other; another; other|A1|Hol van a másik kesztyűm?|Where is my other glove?
gyerek|n|child; kid|A1|Hány gyereketek van?|How many children do you have?
keres|v|to look for; to earn; to search for; to ask for (a person)|A1|A postát keresem.|I'm looking for the post office.
este|n|evening; in the evening|A1|Este olvasni szoktam.|I usually read in the evening.
aztán|adv|then; after that|A1|Reggelizem, aztán munkába megyek.|I have breakfast, then I go to work.
dolgozik|v|to work {valahol}; to work on {valamin}; to work as {valamiként}|A1|Egy kórházban dolgozom.|I work in a hospital.
négy|num|four|A1|Négy évszak van.|There are four seasons.
senki|pron|no one; nobody|A1|Senki sincs otthon.|No one is at home.
kicsi|adj|small; little|A1|A konyhánk elég kicsi.|Our kitchen is quite small.
munka|n|work; job|A1|Szeretem a munkámat.|I like my job.
rendszer|n|system; regime|B1|Leállt a rendszer.|The system is down.
német|adj|German|A1|Német cégnél dolgozom.|I work for a German company.
kapcsolat|n|relationship; connection; contact|B1|Tartja a kapcsolatot a rokonaival?|Do you keep in contact with your relatives?
nekem|pron|to me; for me|A1|Nekem két gyerekem van.|I have two children.
nő|n|woman|A1|Ki az a nő a képen?|Who is that woman in the picture?
ahogy|adv|as; the way that; as soon as|A2|Csináld úgy, ahogy mutattam!|Do it the way I showed you!
róla|pron|about him; about her; about it; off it|A2|Már hallottam róla.|I have already heard about it.
éves|adj|… years old; annual|A1|Hány éves a lányod?|How old is your daughter?
sajnál|v|to be sorry; to feel sorry for; to regret; to begrudge {valakitől, valamit}|A1|Sajnálom, hogy elkéstem.|I'm sorry I'm late.
mer|v|to dare {-ni}; to ladle|B1|Nem merek kérdezni.|I don't dare ask.
át|postp|through (with -n); across (with -n); for (a time, with -n)|A2|Tíz éven át tanítottam.|I taught for ten years.
szól|v|to speak {valakihez}; to let someone know {valakinek}; to sound; to be about {valakiről/valamiről}; to be valid for {valamire}|A2|Szólj, ha kész vagy!|Let me know when you're ready.
baj|n|trouble; problem; ailment|A1|Mi a baj?|What is the trouble?
erre|adv|this way; onto this; at that (in response); around here|A2|Erre tessék!|This way, please.
öt|num|five|A1|Öt perc múlva jövök.|I am coming in five minutes.
ügy|n|matter; case; affair; cause (that one works for)|B1|Milyen ügyben keres?|What matter have you come about?
európai|adj|European|A2|Magyarország európai ország.|Hungary is a European country.
milliárd|num|billion|B1|A híd több milliárd forintba került.|The bridge cost several billion forints.
hónap|n|month|A1|Három hónapja lakom itt.|I have lived here for three months.
perc|n|minute|A1|Öt percet késtem.|I was five minutes late.
eredmény|n|result; score (in a match); achievement|A2|Mikor lesz meg az eredmény?|When will the result be ready?
nos|interj|well; now then|B1|Nos, kezdjük el!|Now then, let's begin!
figyel|v|to pay attention {valakire/valamire}; to watch {valakit/valamit}; to listen {valakire/valamire}|A2|A diákok figyelnek a tanárra.|The pupils are paying attention to the teacher.
fontos|adj|important {valakinek/valaki számára}|A1|Fontos levelet várok.|I am expecting an important letter.
persze|part|of course|A1|Persze, szívesen segítek.|Of course, I am glad to help.
együtt|adv|together|A1|Együtt járunk iskolába.|We go to school together.
magas|adj|tall; high|A1|Milyen magas vagy?|How tall are you?
köszön|v|to thank (someone for something) {valakinek, valamit}; to say hello {valakinek}; to greet {valakinek}|A1|Köszönöm a segítséget.|Thank you for the help.
helyzet|n|situation; position|A2|Nehéz helyzetben vagyok.|I am in a difficult situation.
találkozik|v|to meet {valakivel}; to come across {valamivel}|A1|Holnap találkozom a barátommal.|I'm meeting my friend tomorrow.
se|part|not either; neither (also with a command)|A2|Te se késs el!|Don't you be late either!
hát|n|back (of the body)|A2|Fáj a hátam a sok üléstől.|My back hurts from so much sitting.
hanem|conj|but (rather, after a negative)|A1|Nem hétfőn jövök, hanem kedden.|I am coming not on Monday but on Tuesday.
mutat|v|to show {valakinek, valamit}; to point {valakire/valamire}|A2|Mutatok neked egy fényképet.|I'll show you a photograph.
használ|v|to use {valamit}; to do good {valakinek/valaminek}|A2|Mindennap használom a szótárt.|I use the dictionary every day.
szép|adj|beautiful; nice; pretty; lovely|A1|Budapest szép város.|Budapest is a beautiful city.
dollár|n|dollar|A2|Száz dollárt szeretnék beváltani.|I would like to change a hundred dollars.
jut|v|to get (somewhere) {valahova}; to reach {valahova}; to come by (obtain) {valamihez}; to fall to (as a share) {valakinek}|B1|Hogyan jutok a pályaudvarra?|How do I get to the railway station?
szerez|v|to obtain; to acquire; to get; to compose; to cause (joy or sorrow) {valakinek, valamit}|B1|Szereztem két jegyet a koncertre.|I got two tickets for the concert.
férfi|n|man|A1|Egy idős férfi nyitott ajtót.|An elderly man opened the door.
egyetlen|adj|only; single|B1|Ő az egyetlen fiunk.|He is our only son.
cél|n|aim; goal; destination; purpose; target; finish line|A2|Mi az utazás célja?|What is the purpose of the journey?
őket|pron|them (as the object)|A1|Tegnap láttam őket.|I saw them yesterday.
sor|n|queue; row; line; turn (in order); series|A2|Sokáig álltam sorban.|I stood in the queue for a long time.
csoport|n|group|A2|Kis csoportban tanulunk.|We learn in a small group.
probléma|n|problem|A1|Van egy kis probléma.|There is a small problem.
tovább|adv|further; on; longer|A2|Nem várhatok tovább.|I cannot wait any longer.
annyi|pron|that much; so much; so many|A2|Nincs annyi pénzem.|I don't have that much money.
hogyan|adv|how|A1|Hogyan jutok el a pályaudvarra?|How do I get to the railway station?
ház|n|house|A1|Kertes házban lakunk.|We live in a house with a garden.
rend|n|order; tidiness|A2|Rendet rakok a szobámban.|I am tidying up my room.
cím|n|address; title|A1|Megadná a címét?|Would you give me your address?
neki|pron|to him; to her; for him; for her; to it|A1|Mit mondtál neki?|What did you say to him?
reggel|n|morning; in the morning|A1|Reggel teát iszom.|I drink tea in the morning.
választás|n|election; choice|B1|Tavasszal választás lesz.|There will be an election in spring.
kettő|num|two (standing alone)|A1|Kettőt kérek.|I would like two.
kéz|n|hand|A1|Fogd meg a kezem!|Hold my hand!
szia|interj|hello (to one person, informal); hi (informal); bye (informal)|A1|Szia, hogy vagy?|Hi, how are you?
tehát|conj|so; therefore|A2|Tehát holnap találkozunk.|So we are meeting tomorrow.
köszönöm|interj|thank you; thanks|A1|Köszönöm az ajándékot!|Thank you for the present!
hát|part|well; so|A2|Hát, nem is tudom.|Well, I don't really know.
óta|postp|since; for (a time up to now)|A2|Január óta tanulok magyarul.|I have been learning Hungarian since January.
próbál|v|to try {-ni}; to rehearse; to try on|A2|Próbálok lassan beszélni.|I'm trying to speak slowly.
valószínűleg|adv|probably|A2|Valószínűleg késni fogok.|I will probably be late.
valamint|conj|as well as|B2|Hozza az útlevelét, valamint egy fényképet!|Bring your passport as well as a photograph.
lehetőség|n|opportunity; possibility; option|B1|Köszönöm a lehetőséget.|Thank you for the opportunity.
hét|n|week|A1|Egy hétig maradok.|I am staying for a week.
elmegy|v|to go away; to leave {valahonnan}; to go (to a place) {valahova}; to go and fetch {valakiért/valamiért}; [informal] to be passable|A1|A vendégek már elmentek.|The guests have already left.
olasz|adj|Italian|A1|Menjünk egy olasz étterembe!|Let's go to an Italian restaurant!
kész|adj|ready {valamire}; finished {valamivel}|A1|Kész az ebéd!|Lunch is ready!
hasonló|adj|similar {valakihez/valamihez}|B1|Nekem is van egy hasonló táskám.|I have a similar bag too.
mindenki|pron|everyone; everybody|A1|Mindenki megérkezett már?|Has everyone arrived yet?
visz|v|to take (somewhere) {valamit, valahova}; to carry; to lead (of a road) {valahova}|A1|Reggel iskolába viszem a gyerekeket.|I take the children to school in the morning.
komoly|adj|serious|A2|Semmi komoly nem történt.|Nothing serious happened.
segítség|n|help|A1|Segítségre van szükségem.|I need help.
állít|v|to state; to claim; to set (adjust); to stand (something somewhere) {valamit, valahova}|B1|Azt állítja, hogy ismer téged.|He claims that he knows you.
rendőrség|n|police; police station|A1|Bejelentettem a lopást a rendőrségen.|I reported the theft to the police.
hét|num|seven|A1|Hét órakor kelek.|I get up at seven o'clock.
enged|v|to allow; to let; to give in {valakinek/valaminek}; to run (water)|A2|Nem engedem, hogy te fizess.|I won't let you pay.
na|interj|well; come on|A2|Na, induljunk!|Come on, let's go!
tetszik|v|to please {valakinek}; to appeal to {valakinek}; to be liked {valakinek}; to like (with -nek for who likes it)|A1|Tetszik nekem ez a város.|I like this town.
biztonság|n|safety; security|B1|Itt biztonságban vagy.|You are safe here.
mód|n|way; manner; mood (of a verb); means (the chance to do something)|B1|Ezt több módon is meg lehet oldani.|This can be solved in several ways.
soha|adv|never|A1|Még soha nem voltam Győrben.|I have never been to Győr.
kör|n|circle; round; lap (of a track)|A2|A gyerekek körben ülnek.|The children are sitting in a circle.
szóval|adv|so; in short|A2|Szóval nem jössz?|So you are not coming?
többi|pron|the rest; the others|A2|A többit holnap megcsinálom.|I will do the rest tomorrow.
rajta|pron|on it; on him; on her; go on (as a cheer)|A2|Piros sapka van rajta.|He has a red cap on.
nélkül|postp|without|A1|Cukor nélkül iszom a teát.|I drink tea without sugar.
fiatal|adj|young|A1|Az orvosunk nagyon fiatal.|Our doctor is very young.
törvény|n|law; act|B1|A törvény mindenkire vonatkozik.|The law applies to everyone.
figyelem|n|attention|A2|Köszönöm a figyelmet.|Thank you for your attention.
jog|n|right; law (the field)|B1|Mindenkinek joga van tanulni.|Everyone has the right to study.
ugye|part|isn't it?; right?|A2|Ugye holnap is jössz?|You are coming tomorrow too, aren't you?
ellen|postp|against|A2|Van valamije fejfájás ellen?|Do you have anything for a headache?
egyszerű|adj|simple; plain; easy|A2|Ez egy egyszerű recept.|This is a simple recipe.
millió|num|million|A2|Évente több millió turista érkezik.|Several million tourists arrive every year.
például|adv|for example|A1|Szeretem a gyümölcsöt, például a szilvát.|I like fruit, for example plums.
neked|pron|to you (one person, informal); for you (one person, informal)|A1|Ezt neked hoztam.|I brought this for you.
vezet|v|to drive; to lead {valahova}; to run (manage); to keep (records)|A1|Apám óvatosan vezet.|My father drives carefully.
számla|n|bill; invoice; account; check (in a restaurant)|A1|A számlát kérem!|The bill, please.
először|adv|first; for the first time; at first|A1|Most vagyok itt először.|This is my first time here.
euró|n|euro|A1|Elfogadnak eurót?|Do you accept euros?
sikerül|v|to turn out well; to succeed (of an attempt); to work out; to manage (with -nek for who manages) {valakinek, -ni}|A2|Jól sikerült a vizsga.|The exam went well.
hosszú|adj|long|A1|Hosszú volt az út.|The journey was long.
számít|v|to count (rely) {valakire/valamire}; to matter; to expect {valakire/valamire}; to count as {valaminek}; to calculate|B1|Számíthatsz rám.|You can count on me.
akár|conj|even; whether … or; just like|B1|Akár ma is elkezdhetjük.|We can even start today.
fizet|v|to pay {valakinek, valamit}; to pay for {valamiért/valamit}; to pay with {valamivel}|A1|Kártyával fizetek.|I'll pay by card.
válik|v|to become {valamivé}; to be getting divorced {valakitől}|B1|Az álmom valóra vált.|My dream came true.
mikor|adv|when|A1|Mikor nyit a bolt?|When does the shop open?
tőle|pron|from him; from her; from it|A2|Levelet kaptam tőle.|I got a letter from her.
össze|prefix|together|A2|Add össze a számokat!|Add the numbers together!
emlékszik|v|to remember {valakire/valamire}|A2|Jól emlékszem a nagyapámra.|I remember my grandfather well.
végez|v|to finish {valamivel}; to carry out {valamit}; to graduate {valahol}; to kill {valakivel}|A2|Ötkor végzek a munkával.|I finish work at five.
működik|v|to work (of a machine); to function; to operate|A2|Nem működik a lift.|The lift isn't working.
számára|postp|for (someone)|B1|Ez fontos a családom számára.|This is important for my family.
példa|n|example; problem (in maths)|A2|Tudna mondani egy példát?|Could you give an example?
halál|n|death|B1|Apám halála után eladtuk a házat.|After my father's death we sold the house.
zene|n|music|A1|Milyen zenét szeretsz?|What kind of music do you like?
család|n|family|A1|A családom Kanadában él.|My family lives in Canada.
viszont|conj|however; on the other hand; likewise|B1|Drága, viszont nagyon jó.|It is expensive; on the other hand, it is very good.
összes|num|all (the)|A2|Az összes iratot elhoztam.|I have brought all the documents.
szerintem|adv|in my opinion; I think|A1|Szerintem ez jó ötlet.|I think this is a good idea.
bíróság|n|court of law; court|B1|Az ügy bíróság elé került.|The case went to court.
mintha|conj|as if|B1|Úgy beszél, mintha magyar lenne.|She speaks as if she were Hungarian.
pillanat|n|moment|A1|Egy pillanat, megnézem.|One moment, I will check.
okoz|v|to cause {valakinek, valamit}|B1|A vihar nagy kárt okozott.|The storm caused a lot of damage.
vállalat|n|company; enterprise|B1|Apám egy nagy vállalatnál dolgozott.|My father worked for a big company.
értelem|n|sense; meaning; intellect; point (purpose)|B1|Ennek nincs értelme.|This makes no sense.
kevés|num|few; little (not much); not enough|A1|Kevés pénz van nálam.|I have little money on me.
kép|n|picture; image; [informal] face|A1|Ezt a képet a lányom festette.|My daughter painted this picture.
szabad|adj|free (not confined or busy); vacant; allowed {-ni}; may (permission) {-ni}|A1|Van szabad szobájuk?|Do you have a room free?
fej|n|head|A1|Fáj a fejem.|I have a headache.
nehéz|adj|difficult; heavy; hard (not easy)|A1|Nehéz a magyar nyelv?|Is Hungarian difficult?
hétfő|n|Monday|A1|Hétfőn zárva a múzeum.|The museum is closed on Monday.
mellett|postp|next to; beside; besides; in favour of|A1|A posta a bank mellett van.|The post office is next to the bank.
képviselő|n|representative; member of parliament|B1|A képviselőket négy évre választják.|Members of parliament are elected for four years.
adat|n|piece of data; detail; data (adatok)|B1|Ellenőrizze az adatait!|Check your details.
oldal|n|side; page; website|A1|A bolt az utca másik oldalán van.|The shop is on the other side of the street.
sosem|adv|never|A2|Sosem eszem húst.|I never eat meat.
meghal|v|to die {valamiben}|A2|A dédapám a háborúban halt meg.|My great-grandfather died in the war.
miután|conj|after; since (as)|B1|Miután hazaértem, lefeküdtem.|After I got home, I went to bed.
éppen|adv|just; right now; exactly|A2|Éppen ebédelünk.|We are just having lunch.
amíg|conj|while; as long as; until|A2|Várj itt, amíg visszajövök!|Wait here until I come back!
követ|v|to follow|B1|Kérem, kövessen!|Please follow me.
csapat|n|team; troop; group|A2|Melyik csapatnak szurkolsz?|Which team do you support?
tegnap|adv|yesterday|A1|Tegnap moziban voltunk.|We were at the cinema yesterday.
megtesz|v|to do; to accomplish; to cover (a distance); to be good enough (megteszi)|B1|Megteszek mindent, amit tudok.|I'll do everything I can.
fogad|v|to receive (a guest) {valakit}; to bet {valakivel, valamiben}; to bet on {valakire/valamire}; to vow; to hire|B1|A konzul tízkor fogadja Önt.|The consul will see you at ten.
egyszer|adv|once; one day|A1|Hetente egyszer úszom.|I swim once a week.
bár|conj|although; though; if only|B1|Bár fáradt vagyok, elmegyek.|Although I am tired, I will go.
mégis|conj|still; after all; nevertheless|A2|Esett, mégis elmentünk sétálni.|It was raining, but we still went for a walk.
ugyanis|conj|you see; because; namely|B1|Nem jövök, ugyanis dolgozom.|I am not coming; you see, I am working.
párt|n|political party; party (in politics)|B1|Melyik párt nyerte a választást?|Which party won the election?
folytat|v|to continue; to carry on with; to conduct (talks or research)|A2|Holnap folytatjuk a munkát.|We'll continue the work tomorrow.
aggódik|v|to worry {valakiért/valamiért/valaki miatt/valami miatt}|A2|Anyám mindig aggódik értem.|My mother always worries about me.
megtalál|v|to find (what one was looking for)|A2|Megtaláltam az útlevelemet.|I've found my passport.
vér|n|blood|A2|Holnap vért vesznek tőlem.|They are taking blood from me tomorrow.
ön|pron|you (one person, formal)|A1|Ön hol született?|Where were you born?
ezek|pron|these|A1|Ezek az irataim.|These are my documents.
szoba|n|room|A1|A szobám az udvarra néz.|My room looks onto the yard.
következő|adj|next; following|A1|A következő megállónál leszállok.|I am getting off at the next stop.
fiú|n|boy; son; boyfriend|A1|A fiúk az udvaron fociznak.|The boys are playing football in the yard.
mivel|conj|since (because); as (because); with what|A2|Mivel késő volt, taxit hívtunk.|Since it was late, we called a taxi.
kérdez|v|to ask (a question) {valakitől, valamit}; to ask about {valakiről/valamiről}|A1|Kérdezhetek valamit?|May I ask something?
eddig|adv|so far; until now; this far|A2|Eddig minden rendben van.|So far everything is all right.
ül|v|to sit {valahol}; to sit down {valahova}; [informal] to be in prison|A1|Az ablak mellett ülünk.|We're sitting by the window.
tartozik|v|to belong {valakihez/valamihez/valahova}; to owe {valakinek, valamivel}; to concern (be the business of) {valakire}|B1|A falu akkor Magyarországhoz tartozott.|The village belonged to Hungary then.
újra|adv|again; anew|A2|Próbáld meg újra!|Try again!
szerep|n|role; part (in a play)|B1|A családnak fontos szerepe van az életemben.|Family has an important role in my life.
utolsó|adj|last; final|A1|Mikor megy az utolsó metró?|When does the last metro go?
tölt|v|to spend (time) {valamivel}; to pour; to fill; to charge (a battery); to load|A2|A nyarat vidéken töltjük.|We spend the summer in the country.
mielőtt|conj|before|A2|Moss kezet, mielőtt eszel!|Wash your hands before you eat!
vasárnap|n|Sunday; on Sunday|A1|Vasárnap a szüleimnél ebédelünk.|On Sunday we have lunch at my parents'.
jobb|adj|better; right (side)|A1|A te ötleted jobb.|Your idea is better.
program|n|programme; plans (things to do); program|A1|Van programod estére?|Do you have plans for the evening?
ennyi|pron|this much; this many; that's all|A2|Ennyi elég lesz.|This much will be enough.
esik|v|to fall; to rain; to snow (esik a hó); to fall on (a date) {valamire}|A1|Kint esik az eső.|It's raining outside.
kívül|postp|outside (with -n); apart from (with -n); besides (with -n); except (with -n)|A2|A városon kívül lakunk.|We live outside the town.
bármi|pron|anything; whatever|A2|Bármit kérdezhetsz.|You can ask anything.
küld|v|to send {valakinek, valamit}|A1|Csomagot küldök a szüleimnek.|I'm sending my parents a parcel.
közel|adv|near; nearly; close|A1|Közel lakom az állomáshoz.|I live near the station.
korábban|adv|earlier; previously|A2|Korábban Temesváron laktunk.|We previously lived in Timișoara.
ellenére|postp|despite; in spite of|B1|Az eső ellenére kirándultunk.|We went hiking despite the rain.
fél|v|to be afraid {valakitől/valamitől}; to fear {valakitől/valamitől}|A1|A húgom fél a kutyáktól.|My younger sister is afraid of dogs.
hé|interj|hey|A2|Hé, ez az én táskám!|Hey, that is my bag!
érdekel|v|to interest {valakit}|A2|Nagyon érdekel a történelem.|I'm very interested in history.
játszik|v|to play {valakivel/valamivel/valamit}; to play (an instrument) {valamin}; to act (in a play or film)|A1|A gyerekek a kertben játszanak.|The children are playing in the garden.
kor|n|age; era|A2|Hatéves koromban tanultam meg úszni.|I learnt to swim at the age of six.
örül|v|to be glad {valakinek/valaminek}; to be pleased {valakinek/valaminek}; to be happy (about something) {valakinek/valaminek}|A1|Nagyon örülök az ajándéknak.|I'm very pleased with the present.
pár|num|a few; a couple of|A2|Pár perc az egész.|The whole thing takes a few minutes.
iskola|n|school|A1|Hol járt iskolába?|Where did you go to school?
erős|adj|strong; hot (spicy); powerful|A1|Erős kávét kérek.|I would like a strong coffee.
míg|conj|while; until; whereas|B1|Én teát iszom, míg ő inkább kávét.|I drink tea, whereas he prefers coffee.
említ|v|to mention|B1|Említette, hogy van egy húga.|He mentioned that he has a younger sister.
gond|n|problem; worry; care|A2|Nem gond, megvárlak.|No problem, I will wait for you.
választ|v|to choose; to elect {valakit, valaminek/valamivé}; to pick|A2|Melyik süteményt választod?|Which cake will you choose?
hatás|n|effect; influence; impact|B1|Nagy hatással volt rám ez a könyv.|This book had a great effect on me.
üzlet|n|shop; business; deal; store|A1|Az üzlet hatkor zár.|The shop closes at six.
utca|n|street|A1|A Petőfi utcában lakom.|I live in Petőfi Street.
nyit|v|to open|A1|A bolt hétkor nyit.|The shop opens at seven.
feleség|n|wife|A1|Bemutatom a feleségemet.|Let me introduce my wife.
oda|adv|there (to that place)|A1|Gyalog megyek oda.|I am going there on foot.
ész|n|mind; sense; brains|B1|Nem jut eszembe a neve.|His name does not come to mind.
jövő|adj|next; coming|A1|Jövő héten szabadságon leszek.|I will be on holiday next week.
szint|n|level; floor (of a building)|B1|Kezdő szinten beszélek.|I speak at beginner level.
fő|adj|main; chief|A2|Ez a fő oka annak, hogy tanulok.|This is the main reason why I am studying.
hír|n|news; piece of news; reputation|A2|Jó hírem van.|I have good news.
késő|adj|late|A1|Késő van, menjünk haza!|It is late; let's go home!
mobil|n|mobile phone; cell phone|A1|Lemerült a mobilom.|My mobile's battery is flat.
remél|v|to hope {valamit}|A2|Remélem, jól vagy.|I hope you're well.
szükséges|adj|necessary {valamihez}; required {valamihez}|B1|Milyen iratok szükségesek?|What documents are necessary?
éjszaka|n|night; at night|A1|Két éjszakát töltünk itt.|We are spending two nights here.
ó|interj|oh|A1|Ó, de szép ez a virág!|Oh, how beautiful this flower is!
érkezik|v|to arrive {valahova/valahonnan}|A1|A vendégek hatkor érkeznek.|The guests arrive at six.
tag|n|member; limb; [informal] guy|B1|Tagja vagyok egy magyar egyesületnek.|I am a member of a Hungarian association.
ezer|num|thousand|A1|Ezer forintba kerül.|It costs a thousand forints.
megpróbál|v|to try {valamit/-ni}; to attempt {valamit/-ni}|A2|Megpróbálom még egyszer.|I'll try once more.
döntés|n|decision|B1|Nehéz döntést hoztam.|I made a difficult decision.
oké|interj|[informal] OK; [informal] okay|A1|Oké, akkor holnap találkozunk.|OK, see you tomorrow then.
tervez|v|to plan; to design|A2|Mit terveztek a nyárra?|What are you planning for the summer?
felé|postp|towards; toward; at about (a time)|A2|A folyó felé megyünk.|We are going towards the river.
lépés|n|step; move (in a game)|B1|Mi a következő lépés?|What is the next step?
keresztül|postp|through (with -n); across (with -n); via (with -n); for (a time, with -n)|A2|Bécsen keresztül utazunk.|We are travelling through Vienna.
igazi|adj|real; genuine; true|A2|Ez igazi magyar paprika.|This is real Hungarian paprika.
eszik|v|to eat|A1|Délben levest eszünk.|We eat soup at midday.
nem|n|sex (male or female); gender|B1|Már tudjátok a baba nemét?|Do you know the baby's sex yet?
legalább|adv|at least|A2|Aludj legalább hét órát!|Sleep at least seven hours!
majdnem|adv|almost; nearly|A2|Majdnem elkéstem.|I was almost late.
azonnal|adv|immediately; at once; right away|A2|Azonnal hívj orvost!|Call a doctor immediately!
erő|n|strength; force; power|B1|Nincs erőm felkelni.|I do not have the strength to get up.
nyelv|n|language; tongue|A1|Hány nyelven beszél?|How many languages do you speak?
alapján|postp|on the basis of; based on|B1|A származásom alapján kérem a honosítást.|I am applying for naturalisation on the basis of my descent.
kicsit|adv|a little; a bit|A1|Kicsit lassabban, kérem!|A little more slowly, please.
hallgat|v|to listen to {valakit/valamit}; to keep silent {valamiről}; to take the advice of {valakire}|A1|Főzés közben zenét hallgatok.|I listen to music while cooking.
pontos|adj|exact; punctual; accurate; precise|A2|Mennyi a pontos idő?|What is the exact time?
nyer|v|to win; to gain|A2|A magyar csapat nyert.|The Hungarian team won.
biztosít|v|to ensure; to provide {valakinek, valamit}; to insure; to assure {valakit, valamiről}|B2|A cég lakást is biztosít.|The company provides a flat too.
jelenleg|adv|at present; currently|B1|Jelenleg Londonban élek.|At present I live in London.
történelem|n|history|A2|Érdekel a magyar történelem.|I am interested in Hungarian history.
tíz|num|ten|A1|Tíz tojást vettem.|I bought ten eggs.
engem|pron|me (as the object)|A1|Engem Annának hívnak.|My name is Anna.
őt|pron|him (as the object); her (as the object)|A1|Őt nem ismerem.|I don't know him.
teljesen|adv|completely; totally; entirely|A2|Teljesen igazad van.|You are completely right.
`;
