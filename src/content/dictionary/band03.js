export default `
barátnő|n|girlfriend; female friend|A1|A barátnőm szegedi.|My girlfriend is from Szeged.
figyelmeztet|v|to warn {valakit, valamire}; to remind|B1|Figyelmeztettem a veszélyre.|I warned him of the danger.
szombat|n|Saturday|A1|Szombaton piacra megyünk.|On Saturday we go to the market.
utál|v|to hate; to detest|A2|Utálok sorban állni.|I hate queuing.
fájdalom|n|pain; ache; sorrow|B1|Hol érzi a fájdalmat?|Where do you feel the pain?
gyakorlat|n|practice; exercise|A2|Gyakorlat teszi a mestert.|Practice makes perfect.
veszít|v|to lose (a game, money or weight)|B1|Senki sem szeret veszíteni.|Nobody likes losing.
jelentés|n|meaning; report|B1|Ennek a szónak több jelentése van.|This word has several meanings.
világos|adj|light; bright; clear; obvious|A2|A nappali tágas és világos.|The living room is spacious and bright.
téma|n|topic; subject; theme|A2|Váltsunk témát!|Let's change the subject!
felső|adj|upper; top|A2|A poharak a felső polcon vannak.|The glasses are on the top shelf.
mindjárt|adv|in a moment; right away|A1|Mindjárt kész a vacsora.|Dinner will be ready in a moment.
alacsony|adj|short (not tall); low|A1|Alacsony a fizetésem.|My salary is low.
kevésbé|adv|less (to a smaller degree)|B1|Ez a kabát kevésbé meleg.|This coat is less warm.
elveszít|v|to lose (something)|A2|Elveszítettem a kesztyűmet.|I've lost my gloves.
busz|n|bus|A1|Lekéstem a buszt.|I missed the bus.
szokik|v|to usually do (in its past forms) {-ni}; to get accustomed {valamihez}|A2|Reggel teát szoktam inni.|I usually drink tea in the morning.
tőzsde|n|stock exchange; stock market|B2|A cég részvényeit a tőzsdén lehet megvenni.|The company's shares can be bought on the stock exchange.
ilyesmi|pron|something like this; this sort of thing|B1|Ilyesmit még sosem láttam.|I have never seen anything like this.
bemutat|v|to introduce {valakit, valakinek}; to present; to show (a document)|A2|Bemutatom a feleségemet.|Let me introduce my wife.
megállapodás|n|agreement; deal|B2|Végül megállapodás született.|In the end an agreement was reached.
miniszterelnök|n|prime minister|B1|A miniszterelnököt az Országgyűlés választja.|The prime minister is elected by the National Assembly.
alkalmaz|v|to employ; to apply; to use|B1|A gyár száz embert alkalmaz.|The factory employs a hundred people.
kilenc|num|nine|A1|A bank kilenckor nyit.|The bank opens at nine.
himnusz|n|anthem; hymn|A2|A Himnuszt Kölcsey Ferenc írta.|Ferenc Kölcsey wrote the words of the national anthem.
elad|v|to sell {valamit, valakinek}|A2|Eladtuk a régi autónkat.|We sold our old car.
üt|v|to hit; to strike|A2|Az óra delet ütött.|The clock struck noon.
indít|v|to start (something); to launch|B1|Saját vállalkozást indítok.|I'm starting my own business.
ajánl|v|to recommend {valakinek, valamit}; to offer|A2|Melyik bort ajánlja?|Which wine do you recommend?
esemény|n|event|B1|Ez volt az év legfontosabb eseménye.|This was the most important event of the year.
eszköz|n|tool; device; means|B1|A telefon hasznos eszköz.|The telephone is a useful tool.
képzel|v|to imagine|B1|Képzeld, sikerült a vizsgám!|Just imagine, I passed my exam!
ellenzék|n|opposition (in politics)|B2|Az ellenzék nemmel szavazott.|The opposition voted no.
legnagyobb|adj|biggest; largest; greatest|A2|Budapest az ország legnagyobb városa.|Budapest is the country's biggest city.
igyekszik|v|to try hard {-ni}; to make an effort; to hurry {valahova}|B1|Igyekszem helyesen beszélni.|I try hard to speak correctly.
ti|pron|you (several people, informal)|A1|Ti mikor indultok?|When are you leaving?
illetve|conj|and; or rather; respectively|B1|Hétfőn, illetve szerdán vagyunk nyitva.|We are open on Mondays and Wednesdays.
fene|n|[informal] hell (in mild curses); [informal] damn|B1|A fenébe, elment a busz!|Oh hell, the bus has gone!
kutya|n|dog|A1|Megsétáltatom a kutyát.|I am taking the dog for a walk.
oktatás|n|education; teaching|B1|Az iskolában magyarul folyik az oktatás.|Education at the school is in Hungarian.
tudós|n|scientist; scholar|B1|Sok híres tudós született Budapesten.|Many famous scientists were born in Budapest.
viszlát|interj|bye; see you; see you later|A1|Viszlát holnap!|See you tomorrow!
felvesz|v|to put on; to pick up; to answer (the phone); to hire; to record; to withdraw (money)|A2|Vedd fel a kabátodat!|Put your coat on.
okos|adj|clever; smart|A1|Okos kislány vagy!|You are a clever girl!
japán|adj|Japanese|A2|Japán autónk van.|We have a Japanese car.
feltétel|n|condition; requirement|B1|Mik a honosítás feltételei?|What are the conditions for naturalisation?
szállít|v|to transport; to deliver {valahova}|B1|A teherautó bútort szállít.|The lorry is carrying furniture.
változtat|v|to make a change {valamin}; to alter {valamin}|B1|Változtatnunk kell a terven.|We have to change the plan.
internet|n|internet|A1|Az interneten találtam.|I found it on the internet.
korona|n|crown|B1|A koronát az Országházban őrzik.|The crown is kept in the Parliament building.
repül|v|to fly {valahova}|A2|Holnap Londonba repülünk.|We're flying to London tomorrow.
rengeteg|num|a great many; loads of|B1|Rengeteg dolgom van.|I have loads to do.
megkér|v|to ask (someone to do something) {valakit, valamire}|A2|Megkértem a szomszédot, hogy segítsen.|I asked the neighbour to help.
csatlakozik|v|to join {valakihez/valamihez}; to connect {valamihez/valamire}|B1|Csatlakozhatok hozzátok?|May I join you?
haver|n|[informal] mate; [informal] buddy|B1|Este egy haverommal találkozom.|I am meeting a mate this evening.
kávé|n|coffee|A1|Meghívhatlak egy kávéra?|May I buy you a coffee?
száj|n|mouth|A1|Nyissa ki a száját!|Open your mouth.
hasonlít|v|to resemble {valakire/valamire/valakihez/valamihez}; to compare {valamit, valamihez}|A2|Az apámra hasonlítok.|I look like my father.
látszik|v|to be visible; to seem {valaminek}; to look|A2|Innen jól látszik a vár.|The castle is clearly visible from here.
megszerez|v|to get hold of; to obtain|B1|Megszereztem a jogosítványt.|I got my driving licence.
kedvel|v|to be fond of; to like|A2|Mindenki kedveli az új kollégát.|Everyone likes the new colleague.
szóló|adj|about; addressed to; solo|B2|Egy Budapestről szóló könyvet olvasok.|I am reading a book about Budapest.
egyes|adj|certain; individual; number one; fail (the lowest school mark)|A2|Egyes boltok vasárnap is nyitva vannak.|Certain shops are open on Sundays too.
szabadság|n|freedom; leave (from work); holiday; vacation|A2|Két hét szabadságot vettem ki.|I took two weeks' leave.
fény|n|light; shine|A2|Kevés a fény a szobában.|There is little light in the room.
azóta|adv|since then|A2|Azóta nem beszéltünk.|We have not spoken since then.
tevékenység|n|activity|B1|A kertészkedés nyugodt tevékenység.|Gardening is a quiet activity.
egyszerre|adv|at the same time; all at once|A2|Ne beszéljetek egyszerre!|Don't all talk at once!
ígér|v|to promise {valakinek, valamit}|A2|Ígérem, hogy pontos leszek.|I promise I'll be on time.
hátsó|adj|rear; back|A2|A hátsó ajtónál szálljon le!|Get off at the rear door.
haza|adv|home (homewards)|A1|Ötkor megyek haza.|I go home at five.
kár|n|damage; pity; loss|A2|Kár, hogy nem jöhetsz.|It is a pity that you cannot come.
tör|v|to break (something)|A2|Diót török a süteményhez.|I'm cracking walnuts for the cake.
máris|adv|right away; already|B1|Máris indulok.|I am leaving right away.
gazdasági|adj|economic|B1|Javul a gazdasági helyzet.|The economic situation is improving.
felett|postp|above; over|A2|A kanapé felett egy kép lóg.|A picture hangs above the sofa.
kártya|n|card|A1|Fizethetek kártyával?|Can I pay by card?
felelősség|n|responsibility; liability|B1|Vállalom a felelősséget.|I take responsibility.
hangsúlyoz|v|to emphasise; to emphasize; to stress|B2|A tanár a gyakorlás fontosságát hangsúlyozta.|The teacher emphasised the importance of practice.
sokkal|adv|much (with a comparative)|A2|Ma sokkal jobban vagyok.|I am much better today.
jaj|interj|oh dear; ouch|A1|Jaj, de fáj!|Ouch, that hurts!
sajnos|adv|unfortunately|A1|Sajnos nincs több jegy.|Unfortunately there are no more tickets.
főz|v|to cook; to make (coffee or tea); to boil|A1|Vasárnap gulyást főzünk.|On Sunday we're cooking goulash.
nyílik|v|to open; to bloom; to open onto {valamire}|A2|Az ablak az udvarra nyílik.|The window opens onto the yard.
ajánlat|n|offer; quotation (of a price)|B1|Elfogadom az ajánlatot.|I accept the offer.
származik|v|to come from {valahonnan}; to be descended from {valakitől}|A2|A családom Erdélyből származik.|My family comes from Transylvania.
megold|v|to solve|A2|Megoldottuk a problémát.|We've solved the problem.
emlék|n|memory (something remembered); souvenir|A2|Szép emlékeim vannak a faluról.|I have fond memories of the village.
ezen|pron|on this|A2|Ezen a héten sokat dolgozom.|I am working a lot this week.
ismert|adj|well-known|B1|Ismert író lakott itt.|A well-known writer lived here.
fickó|n|[informal] fellow; [informal] guy|B1|Rendes fickó az új szomszéd.|The new neighbour is a decent fellow.
mindegy|adj|all the same; making no difference|A2|Nekem mindegy, hová megyünk.|It is all the same to me where we go.
doktor|n|doctor (as a title)|A1|Doktor úr, mikor mehetek haza?|Doctor, when can I go home?
megtörténik|v|to happen {valakivel}; to take place|B1|Ez velem is megtörtént.|This has happened to me too.
dob|v|to throw {valahova}|A2|A fiú követ dobott a vízbe.|The boy threw a stone into the water.
értékel|v|to appreciate; to evaluate; to rate|B1|Nagyra értékelem a türelmét.|I greatly appreciate your patience.
egészen|adv|quite; entirely; all the way|A2|Menjen egészen a hídig!|Go all the way to the bridge.
kapu|n|gate; goal (in sport)|A2|Zárd be a kaput!|Lock the gate!
javasol|v|to suggest {valakinek, valamit}; to propose|B1|Azt javaslom, hogy menjünk gyalog.|I suggest that we walk.
többé|adv|any more (with a negative)|B1|Többé nem dohányzom.|I will not smoke any more.
emlékeztet|v|to remind {valakit, valamire}|B1|Ez a dal a gyerekkoromra emlékeztet.|This song reminds me of my childhood.
biztonságos|adj|safe; secure|B1|Ez biztonságos környék.|This is a safe neighbourhood.
megérkezik|v|to arrive {valahova}; to get there|A1|Megérkeztünk Budapestre.|We've arrived in Budapest.
azon|pron|on that|A2|Azon a napon esett az eső.|It rained on that day.
téved|v|to be mistaken {valamiben}; to be wrong|B1|Azt hiszem, Ön téved.|I think you are mistaken.
híres|adj|famous {valamiről}|A2|Tokaj a boráról híres.|Tokaj is famous for its wine.
május|n|May|A1|Május első vasárnapja anyák napja.|The first Sunday of May is Mother's Day.
beszélget|v|to chat {valakivel, valamiről}; to have a conversation {valakivel}; to talk|A1|Sokat beszélgetek a szomszédommal.|I chat with my neighbour a lot.
politika|n|politics; policy|B1|Nem érdekel a politika.|I am not interested in politics.
jelez|v|to signal; to indicate|B1|Kérem, jelezze, ha nem érti!|Please say so if you don't understand.
régen|adv|long ago; in the old days; used to (with a verb in the past)|A2|Régen itt egy malom állt.|A mill stood here long ago.
autóbusz|n|bus; coach|A2|Az autóbusz a főtérről indul.|The bus leaves from the main square.
ám|conj|[formal] but; [formal] however|B2|Sokat vártunk, ám senki sem jött.|We waited a long time, but nobody came.
fáj|v|to hurt {valakinek}; to ache|A1|Fáj a fejem.|I have a headache.
nyár|n|summer|A1|Nyáron sokat úszunk.|We swim a lot in summer.
különben|conj|otherwise; by the way|B1|Indulj, különben lekésed a buszt!|Get going, otherwise you will miss the bus!
rendőr|n|police officer; policeman|A1|Megkérdeztem egy rendőrt.|I asked a police officer.
csökkent|v|to reduce; to lower; to cut|B1|A bolt csökkentette az árakat.|The shop reduced its prices.
gondoskodik|v|to take care of {valakiről/valamiről}; to provide for {valakiről}|B1|Én gondoskodom a szüleimről.|I take care of my parents.
abban|pron|in that|A2|Abban a házban születtem.|I was born in that house.
épít|v|to build; to rely on {valamire}|A2|Ezt a házat a nagyapám építette.|My grandfather built this house.
tél|n|winter|A1|Télen befagy a tó.|The lake freezes over in winter.
vonat|n|train|A1|Mikor indul a vonat Pécsre?|When does the train to Pécs leave?
kedd|n|Tuesday|A1|Kedden fogorvoshoz megyek.|I am going to the dentist on Tuesday.
rögtön|adv|right away; immediately|A2|Rögtön jövök.|I will be right back.
közép|n|middle; centre; center|A2|A tér közepén szobor áll.|A statue stands in the middle of the square.
győzelem|n|victory; win|B1|Az egész város ünnepelte a győzelmet.|The whole town celebrated the victory.
nyugodt|adj|calm; quiet|A2|Nyugodt környéken lakunk.|We live in a quiet neighbourhood.
polgármester|n|mayor|B1|A polgármester köszöntötte az új állampolgárokat.|The mayor greeted the new citizens.
szerinte|pron|in his opinion; in her opinion; according to him; according to her|A2|Szerinte holnap esni fog.|In his opinion it will rain tomorrow.
vezetés|n|driving; leadership; management|B1|Vezetés közben nem telefonálok.|I do not use the phone while driving.
vág|v|to cut; to chop|A2|Vágok egy szelet kenyeret.|I'll cut a slice of bread.
vacsora|n|dinner; supper|A1|Ma én főzöm a vacsorát.|I am cooking dinner today.
szín|n|colour; color|A1|A kék a kedvenc színem.|Blue is my favourite colour.
hó|n|snow|A1|Leesett az első hó.|The first snow has fallen.
nővér|n|elder sister; older sister; nurse|A1|A nővérem Bécsben dolgozik.|My elder sister works in Vienna.
projekt|n|project|B1|Új projekten dolgozunk.|We are working on a new project.
technológia|n|technology|B1|A technológia gyorsan fejlődik.|Technology develops quickly.
rendez|v|to organise; to organize; to arrange; to direct (a film); to settle (a bill)|B1|Ki rendezte ezt a filmet?|Who directed this film?
fekszik|v|to lie {valahol}; to be lying down; to be situated {valahol}|A1|A macska az ágyon fekszik.|The cat is lying on the bed.
kiváló|adj|excellent; outstanding|B1|Kiváló bort termelnek itt.|They produce excellent wine here.
óriási|adj|enormous; huge|A2|Óriási tömeg volt a téren.|There was an enormous crowd in the square.
kevesebb|num|fewer; less|A2|Ma kevesebb ember jött el.|Fewer people came today.
emiatt|adv|because of this|B1|Emiatt ne aggódj!|Don't worry about this!
szóvivő|n|spokesperson; spokesman|B2|A szóvivő nem válaszolt a kérdésre.|The spokesperson did not answer the question.
asztal|n|table; desk|A1|Terítsd meg az asztalt!|Lay the table!
kockázat|n|risk|B1|Ez túl nagy kockázat.|This is too big a risk.
rám|pron|onto me; at me; for me (with vár)|A2|Miért nézel rám így?|Why are you looking at me like that?
szempont|n|point of view; aspect|B2|Ebből a szempontból igazad van.|From this point of view you are right.
állandó|adj|permanent; constant|B1|Van állandó munkahelye?|Do you have a permanent job?
szavazat|n|vote (one cast)|B2|Minden szavazat számít.|Every vote counts.
egyesült|adj|united|B1|Egyesült erővel gyorsabban végzünk.|With united effort we will finish sooner.
hihetetlen|adj|unbelievable; incredible|B1|Hihetetlen, milyen gyorsan nőnek a gyerekek.|It is unbelievable how fast children grow.
halló|interj|hello (on the phone)|A1|Halló, ki beszél?|Hello, who is speaking?
mindkét|pron|both (before a noun)|A2|Mindkét szülőm magyar.|Both my parents are Hungarian.
lehetetlen|adj|impossible|B1|Itt lehetetlen parkolni.|It is impossible to park here.
küzd|v|to struggle {valamivel}; to fight {valamiért/valami ellen}|B1|A szabadságért küzdöttek.|They fought for freedom.
szed|v|to pick; to take (medicine)|A2|Almát szedünk a kertben.|We're picking apples in the garden.
haj|n|hair (of the head)|A1|Levágattam a hajam.|I have had my hair cut.
megkérdez|v|to ask (a question) {valakit/valakitől}; to enquire; to inquire|A1|Megkérdezem, mikor indul a busz.|I'll ask when the bus leaves.
repülő|n|aeroplane; airplane; plane|A1|Repülővel jöttünk.|We came by plane.
házasság|n|marriage|A2|Mikor kötöttek házasságot?|When did you get married?
öröm|n|joy; pleasure|A2|Örömmel hallom.|I am delighted to hear it.
megcsinál|v|to do; to get done; to fix|A1|Megcsináltad a házi feladatot?|Have you done the homework?
finom|adj|delicious; tasty; fine|A1|Finom lett a pörkölt.|The stew has turned out delicious.
tapasztalat|n|experience (knowledge gained)|B1|Van tapasztalata ezen a területen?|Do you have experience in this field?
lista|n|list|A2|Írtam egy listát a bevásárláshoz.|I wrote a list for the shopping.
elvesz|v|to take away {valamit, valakitől}; to marry (a woman) {valakit}|A2|Ki vette el a tollamat?|Who took my pen?
részvény|n|share (in a company); stock|B2|Eladta az összes részvényét.|He sold all his shares.
valamilyen|pron|some kind of|A2|Van önnél valamilyen igazolvány?|Do you have some kind of ID on you?
állás|n|job (a position held); post; standing|A2|Új állást kaptam.|I have got a new job.
azaz|conj|that is; in other words|B1|Holnap, azaz kedden indulunk.|We leave tomorrow, that is, on Tuesday.
nyugalom|n|calm; rest; peace and quiet|B1|Egy kis nyugalomra vágyom.|I long for a little peace and quiet.
túsz|n|hostage|B2|Minden túszt szabadon engedtek.|Every hostage was set free.
meccs|n|match (in sport); game|A2|Ki nyerte a meccset?|Who won the match?
vonatkozó|adj|relevant; relating to {valamire}; relative (in grammar)|B2|Olvassa el a vonatkozó szabályokat!|Read the relevant rules.
érzelem|n|emotion; feeling|B1|Nem mutatja ki az érzelmeit.|She does not show her emotions.
baba|n|baby; doll|A1|Elaludt a baba.|The baby has fallen asleep.
biztosan|adv|surely; for certain|A2|Biztosan otthon felejtettem.|I must have left it at home.
vet|v|to sow; to cast|B2|Tavasszal kukoricát vetnek.|They sow maize in spring.
muszáj|adj|necessary {-ni}; a must|A2|Muszáj ma elmenned?|Must you leave today?
mér|v|to measure; to weigh|A2|A nővér lázat mér.|The nurse is taking someone's temperature.
pénzügy|n|finance|B2|A feleségem intézi a család pénzügyeit.|My wife handles the family's finances.
labda|n|ball|A1|Dobd ide a labdát!|Throw the ball here!
helyez|v|[formal] to place {valahova}; [formal] to put {valahova}|B2|Helyezze a kártyát az olvasóba!|Place the card in the reader.
költség|n|cost; expense|B1|Ki fizeti a költségeket?|Who pays the costs?
külön|adv|separately; apart; extra|A2|Külön fizetünk.|We are paying separately.
halad|v|to advance; to make progress {valamivel}|B1|Jól haladok a tanulással.|I'm making good progress with my studies.
múlva|postp|in (after a time)|A1|Tíz perc múlva indulunk.|We leave in ten minutes.
június|n|June|A1|Júniusban kezdődik a szünidő.|The school holidays begin in June.
polgár|n|citizen; burgher|B2|A város polgárai új hidat szeretnének.|The town's citizens would like a new bridge.
elismer|v|to admit; to acknowledge; to recognise (officially)|B1|Elismerem, hogy tévedtem.|I admit that I was wrong.
mindez|pron|all this|B1|Mindez egy nap alatt történt.|All this happened in one day.
helyett|postp|instead of|A2|Hús helyett halat kérek.|I would like fish instead of meat.
autópálya|n|motorway; highway; freeway|A2|Dugó van az autópályán.|There is a traffic jam on the motorway.
természet|n|nature; temperament|A2|Szeretek a természetben lenni.|I like being out in nature.
meleg|adj|warm; hot; gay (of a person)|A1|Nincs meleg víz.|There is no hot water.
egyetért|v|to agree {valakivel/valamivel}; to share an opinion|A2|Egyetértek Önnel.|I agree with you.
franc|n|[informal] hell (in curses); [informal] damn|B2|A francba, otthon hagytam a kulcsot!|Oh hell, I left the key at home!
kiállítás|n|exhibition; issuing (of a document)|A2|Holnap nyílik a kiállítás.|The exhibition opens tomorrow.
köztársaság|n|republic|B1|Magyarország államformája köztársaság.|Hungary's form of state is a republic.
január|n|January|A1|Januárban sokat havazott.|It snowed a lot in January.
valójában|adv|in fact; actually|B1|Valójában nem is nehéz.|Actually it is not hard at all.
kiad|v|to issue; to publish; to let (a flat); to rent out; to spend (money) {valamire}|B1|Kiadjuk a lakásunkat.|We're letting our flat.
énekel|v|to sing|A1|A gyerekek népdalokat énekelnek.|The children are singing folk songs.
közé|postp|to between; in among|A2|Ülj a gyerekek közé!|Sit among the children!
bán|v|to regret; to mind|B1|Nem bánom, ha várni kell.|I don't mind if we have to wait.
tűz|n|fire|A2|Tüzet raktunk a kertben.|We made a fire in the garden.
többször|adv|several times; more often|A2|Többször is próbáltalak hívni.|I tried to call you several times.
veszélyes|adj|dangerous {valakire/valamire}|A2|Itt veszélyes úszni.|It is dangerous to swim here.
buli|n|[informal] party|A2|Szombaton buli lesz nálunk.|There is a party at our place on Saturday.
lakos|n|inhabitant; resident|A2|Hány lakosa van a városnak?|How many inhabitants does the town have?
forma|n|form; shape|A2|Milyen formája van az asztalnak?|What shape is the table?
folyamatos|adj|continuous; ongoing|B1|A nyelvtanulás folyamatos munka.|Learning a language is continuous work.
barack|n|apricot; peach|A2|A barackból lekvárt főzünk.|We make jam from the apricots.
orosz|adj|Russian|A1|Orosz regényeket fordít.|She translates Russian novels.
vállal|v|to undertake; to take on|B1|Vállalom ezt a feladatot.|I'll take on this task.
esetleg|adv|perhaps; by any chance|A2|Van esetleg egy tolla?|Do you have a pen, by any chance?
előadás|n|performance; lecture; talk|A2|Hétkor kezdődik az előadás.|The performance starts at seven.
ismeretlen|adj|unknown; unfamiliar|B1|Ismeretlen számról hívtak.|I got a call from an unknown number.
kétszer|adv|twice|A1|Kétszer is csengettem.|I rang the bell twice.
tánc|n|dance|A2|A csárdás magyar tánc.|The csárdás is a Hungarian dance.
mű|n|work (of art or literature)|B1|Ez a költő leghíresebb műve.|This is the poet's most famous work.
helló|interj|[informal] hello; [informal] bye|A1|Helló, hogy vagy?|Hello, how are you?
kislány|n|little girl|A1|Kislányuk született.|They have had a baby girl.
nagyobb|adj|bigger; larger|A1|Nagyobb lakást keresünk.|We are looking for a bigger flat.
alkotmány|n|constitution|B1|Az alkotmány védi a jogainkat.|The constitution protects our rights.
szegény|adj|poor|A2|Szegény családban nőtt fel.|She grew up in a poor family.
régóta|adv|for a long time (up to now)|A2|Régóta vársz?|Have you been waiting long?
titkos|adj|secret|B1|A szavazás titkos.|The ballot is secret.
tanár|n|teacher (in a secondary school or above)|A1|A tanár lassan beszél.|The teacher speaks slowly.
szívesen|adv|gladly; you're welcome|A1|Szívesen elkísérlek.|I will gladly go with you.
jelentkezik|v|to apply {valamire/valahova}; to report (to someone) {valakinél}; to get in touch|B1|Jelentkeztem egy nyelvtanfolyamra.|I've applied for a language course.
viccel|v|to joke {valakivel}|A2|Csak vicceltem.|I was only joking.
hatalom|n|power (political); authority|B1|A királynak nagy hatalma volt.|The king had great power.
értesít|v|to notify {valakit, valamiről}; to inform {valakit, valamiről}|B1|Levélben értesítjük Önt.|We will notify you by letter.
számítógép|n|computer|A1|Egész nap számítógép előtt ülök.|I sit at a computer all day.
tekintet|n|look (in the eyes); regard; respect (in this respect)|B2|Szomorú volt a tekintete.|There was a sad look in his eyes.
bánt|v|to hurt; to upset|B1|Ne bántsd a macskát!|Don't hurt the cat.
szent|adj|holy; saint|A2|A Biblia a keresztények szent könyve.|The Bible is the holy book of Christians.
tartomány|n|province; range|B1|Kanadának tíz tartománya van.|Canada has ten provinces.
demokrata|n|democrat|B2|Egész életében demokrata volt.|He was a democrat all his life.
átvesz|v|to take over {valamit, valakitől}; to collect; to receive|B1|Mikor vehetem át az útlevelemet?|When can I collect my passport?
bal|adj|left|A1|Fáj a bal lábam.|My left leg hurts.
ital|n|drink|A1|Milyen italt hozhatok?|What drink can I bring you?
szerda|n|Wednesday|A1|Szerdáig várok.|I will wait until Wednesday.
megígér|v|to promise (a particular thing) {valakinek, valamit}|A2|Megígérte, hogy felhív.|She promised to phone me.
valódi|adj|real; genuine|B1|Ez valódi bőr?|Is this real leather?
közlekedés|n|transport; transportation; traffic|A2|Budapesten jó a közlekedés.|Transport is good in Budapest.
érte|pron|for him; for her; for it|A2|Mennyit fizettél érte?|How much did you pay for it?
ajándék|n|present; gift|A1|Ajándékot keresek anyámnak.|I am looking for a present for my mother.
cikk|n|article (in a newspaper); item (of goods)|B1|Olvastam erről egy cikket.|I read an article about this.
jegy|n|ticket; mark (at school); grade|A1|Hol lehet jegyet venni?|Where can I buy a ticket?
forrás|n|source; spring (of water)|B1|Ezt biztos forrásból tudom.|I know this from a reliable source.
idős|adj|elderly; old (polite, of people)|A2|Idős szüleimről gondoskodom.|I look after my elderly parents.
gazdag|adj|rich {valamiben}; wealthy|A2|A nagybátyám gazdag ember.|My uncle is a rich man.
intéz|v|to arrange; to see to|B1|Ezt az ügyet én intézem.|I'm dealing with this matter.
tulajdonos|n|owner|B1|Ki a ház tulajdonosa?|Who is the owner of the house?
ejt|v|to pronounce; to drop|B1|Hogyan ejtik ezt a nevet?|How is this name pronounced?
beszéd|n|speech|B1|Rövid beszédet tartott.|He gave a short speech.
álló|adj|standing; stationary; consisting of {valamiből}|B2|Az álló utasok kapaszkodjanak!|Standing passengers should hold on.
üdvözöl|v|to greet; to welcome|A2|Üdvözlöm a szüleidet.|Give my regards to your parents.
évente|adv|yearly; every year; per year|A2|Évente egyszer hazautazunk.|We travel home once a year.
jelenség|n|phenomenon|B2|A szivárvány természeti jelenség.|The rainbow is a natural phenomenon.
megismer|v|to get to know; to recognise; to recognize|A2|Az egyetemen ismertem meg a férjemet.|I met my husband at university.
levegő|n|air|A2|Menjünk ki a friss levegőre!|Let's go out into the fresh air!
étel|n|food; dish|A1|Szeretem a magyar ételeket.|I like Hungarian dishes.
ötven|num|fifty|A1|Ötven vendéget hívtunk meg.|We invited fifty guests.
távol|adv|far away {valamitől}; absent|B1|Távol élek a családomtól.|I live far from my family.
munkatárs|n|colleague; co-worker; member of staff|A2|Kedves munkatársaim vannak.|I have nice colleagues.
rendel|v|to order; to see patients (of a doctor)|A1|Rendeljünk egy pizzát!|Let's order a pizza.
kelet|n|east|A2|A nap keleten kel fel.|The sun rises in the east.
nemrég|adv|recently; not long ago|A2|Nemrég házasodtunk össze.|We got married recently.
szakértő|n|expert|B1|Megkérdeztünk egy szakértőt.|We asked an expert.
messze|adv|far {valamitől}|A1|Nincs messze a szálloda.|The hotel is not far.
társ|n|companion; partner|B1|A kutya hűséges társ.|A dog is a loyal companion.
hány|pron|how many|A1|Hány testvéred van?|How many brothers and sisters do you have?
repülőgép|n|aeroplane; airplane; aircraft|A2|A repülőgép pontosan indult.|The aeroplane left on time.
csend|n|silence; quiet|A2|Csendet kérek!|Silence, please!
április|n|April|A1|Áprilisban születtem.|I was born in April.
múlt|n|the past|A2|Sokat mesélt a család múltjáról.|He talked a lot about the family's past.
kulcs|n|key|A1|Otthon hagytam a kulcsot.|I left the key at home.
sokszor|adv|many times; often|A1|Sokszor jártam már Budapesten.|I have been to Budapest many times.
ketten|num|two (people); the two of us, you or them|A2|Csak ketten vagyunk itthon.|There are only two of us at home.
zavar|v|to disturb; to bother|A2|Nem zavarok?|Am I disturbing you?
semmilyen|pron|no kind of; not any|B1|Semmilyen húst nem eszem.|I eat no kind of meat.
minisztérium|n|ministry|B1|A minisztérium levélben válaszolt.|The ministry replied by letter.
megáll|v|to stop {valahol}; to come to a halt|A1|Megáll itt a busz?|Does the bus stop here?
tudat|n|consciousness; knowledge (that something is so)|B2|Az orvos szerint tiszta a tudata.|According to the doctor he is fully conscious.
kék|adj|blue|A1|Kék az ég.|The sky is blue.
valahogy|adv|somehow|B1|Valahogy megoldjuk.|We will sort it out somehow.
önök|pron|you (several people, formal)|A1|Önök honnan jöttek?|Where have you come from?
liter|n|litre; liter|A1|Hozz egy liter tejet!|Bring a litre of milk!
irányít|v|to direct; to control; to steer|B1|Egy rendőr irányítja a forgalmat.|A police officer is directing the traffic.
élvez|v|to enjoy|A2|Nagyon élveztem az előadást.|I really enjoyed the performance.
népszerű|adj|popular|B1|A vízilabda népszerű sport.|Water polo is a popular sport.
sír|n|grave; tomb|B1|Virágot vittünk a nagyapám sírjára.|We took flowers to my grandfather's grave.
megad|v|to give (details); to grant; to pay back (a debt)|B1|Kérem, adja meg a telefonszámát!|Please give your phone number.
valahol|adv|somewhere|A1|Valahol elhagytam a sálamat.|I have lost my scarf somewhere.
bocsánat|interj|sorry; excuse me|A1|Bocsánat, nem akartam.|Sorry, I did not mean to.
kösz|interj|[informal] thanks|A1|Kösz, nem kérek többet.|Thanks, I do not want any more.
gáz|n|gas|A2|Gázzal fűtünk.|We heat with gas.
alkot|v|to create; to form|B2|Alkosson mondatot ezzel a szóval!|Make a sentence with this word.
vél|v|[formal] to think; [formal] to suppose|B2|A szakértők úgy vélik, hogy nincs veszély.|The experts think that there is no danger.
szálloda|n|hotel|A1|Melyik szállodában szálltatok meg?|Which hotel did you stay in?
sorozat|n|series|A2|Magyar sorozatokat nézek.|I watch Hungarian series.
akció|n|special offer; sale; action|A2|Ezen a héten akció van a boltban.|There is a special offer in the shop this week.
irodalom|n|literature|A2|Irodalmat tanít.|She teaches literature.
kedvenc|adj|favourite; favorite|A1|Mi a kedvenc ételed?|What is your favourite food?
esküszik|v|to swear {valamire}; to take an oath|B1|Esküszöm, hogy igazat mondok.|I swear I'm telling the truth.
egyelőre|adv|for the time being|B1|Egyelőre a szüleimnél lakom.|For the time being I live with my parents.
kar|n|arm; faculty; choir|A1|Eltört a karja.|His arm is broken.
szomorú|adj|sad {valami miatt}|A1|Miért vagy szomorú?|Why are you sad?
egészség|n|health|A2|Az egészség a legfontosabb.|Health is the most important thing.
esküvő|n|wedding|A2|Júniusban lesz az esküvőnk.|Our wedding will be in June.
szörnyű|adj|terrible; awful|B1|Szörnyű volt a forgalom.|The traffic was terrible.
színház|n|theatre; theater|A1|Ma este színházba megyünk.|We are going to the theatre tonight.
alap|n|base; basis; foundation; fund|B1|A háznak erős az alapja.|The house has strong foundations.
intézkedés|n|measure (an official step); action|B2|A kormány új intézkedéseket jelentett be.|The government announced new measures.
költözik|v|to move house {valahova}; to move {valahova}|A2|Tavaly Győrbe költöztünk.|We moved to Győr last year.
komolyan|adv|seriously|A2|Komolyan mondod?|Do you mean that seriously?
veszteség|n|loss|B2|A halála nagy veszteség a családnak.|His death is a great loss to the family.
ablak|n|window|A1|Kinyithatom az ablakot?|May I open the window?
hotel|n|hotel|A1|A hotel a tó partján áll.|The hotel stands on the shore of the lake.
mosolyog|v|to smile {valakire}; to be amused {valakin/valamin}|A2|A fényképen mindenki mosolyog.|Everyone in the photograph is smiling.
hozzátesz|v|to add (a remark) {valamit, valamihez}|B1|Szeretne még valamit hozzátenni?|Would you like to add anything else?
különbség|n|difference|A2|Mi a különbség a kettő között?|What is the difference between the two?
vád|n|accusation; charge|B2|A férfi tagadta a vádat.|The man denied the accusation.
vendég|n|guest; customer (in a restaurant)|A1|Este vendégeket várunk.|We are expecting guests this evening.
elhisz|v|to believe (what is said) {valamit, valakinek}|A2|Ezt nem hiszem el!|I don't believe this!
egymás|pron|each other; one another|A2|Régóta ismerjük egymást.|We have known each other for a long time.
húsz|num|twenty|A1|Húsz éve vagyunk házasok.|We have been married for twenty years.
javít|v|to repair; to correct; to improve {valamin}|A2|A bátyám autókat javít.|My elder brother repairs cars.
könnyen|adv|easily|A2|Könnyen megtalálod a házat.|You will find the house easily.
sör|n|beer|A1|Egy korsó sört kérek.|A large glass of beer, please.
távoli|adj|distant; remote|B1|Ő egy távoli rokonom.|He is a distant relative of mine.
enyém|pron|mine|A1|Ez a bőrönd az enyém.|This suitcase is mine.
tárgyal|v|to negotiate {valakivel, valamiről}; to discuss|B1|A főnök egy ügyféllel tárgyal.|The boss is in talks with a client.
szigorú|adj|strict {valakivel/valakihez}|B1|Szigorú tanárunk volt.|We had a strict teacher.
arany|n|gold; golden (before a noun)|A2|Ez a lánc aranyból van.|This chain is made of gold.
politikai|adj|political|B1|A nagyapám politikai okokból hagyta el az országot.|My grandfather left the country for political reasons.
kísérlet|n|experiment; attempt|B1|A kísérlet jól sikerült.|The experiment went well.
bent|adv|inside|A1|Bent várunk.|We will wait inside.
győz|v|to win; to be victorious|B1|A jobb csapat győzött.|The better team won.
érdek|n|interest (what benefits someone)|B2|Ez mindannyiunk közös érdeke.|This is in the common interest of us all.
forint|n|forint (Hungary's currency)|A1|Forintban vagy euróban fizet?|Are you paying in forints or euros?
haragszik|v|to be angry {valakire}|A2|Ne haragudj rám!|Don't be angry with me.
bocs|interj|[informal] sorry|A1|Bocs, nem láttalak.|Sorry, I did not see you.
szomszéd|n|neighbour; neighbor|A1|A szomszéd locsolja a virágainkat.|The neighbour waters our flowers.
elintéz|v|to get done; to take care of|B1|Mindent elintéztem a hivatalban.|I got everything done at the office.
szünet|n|break; pause; school holidays|A1|Tíz perc szünet következik.|There will now be a ten-minute break.
rendes|adj|decent; tidy; regular|A2|A főnököm rendes ember.|My boss is a decent man.
üres|adj|empty; vacant; blank|A1|Üres a poharad.|Your glass is empty.
ahhoz|pron|to that; for that|A2|Menjen ahhoz az ablakhoz!|Go to that window.
érted|pron|for you (informal)|A2|Hatra érted megyek.|I will come for you at six.
zseb|n|pocket|A2|A zsebemben van a telefon.|The phone is in my pocket.
interjú|n|interview|A2|Az interjú húsz percig tartott.|The interview lasted twenty minutes.
beszélgetés|n|conversation; chat|A2|Köszönöm a beszélgetést.|Thank you for the conversation.
utoljára|adv|last; for the last time|A2|Mikor láttad utoljára?|When did you last see him?
tekint|v|to regard {valakit/valamit, valaminek}; [formal] to look {valakire/valamire}|B2|Magyarországot a második hazámnak tekintem.|I regard Hungary as my second homeland.
tartalmaz|v|to contain; to include|B1|Az ár a reggelit is tartalmazza.|The price includes breakfast too.
megvéd|v|to defend {valakit, valamitől}; to protect (successfully) {valakit, valamitől}|B1|A katonák megvédték a várat.|The soldiers defended the castle.
fizetés|n|salary; pay; payment|A2|Holnap kapok fizetést.|I get my salary tomorrow.
ellenőrzés|n|check; inspection|B1|A határon nem volt ellenőrzés.|There was no check at the border.
révén|postp|through; thanks to|B2|Egy közös barát révén ismerkedtünk meg.|We met through a mutual friend.
sarok|n|corner; heel|A1|A sarkon van egy pékség.|There is a bakery on the corner.
július|n|July|A1|Júliusban a Balatonnál nyaralunk.|In July we go on holiday at Lake Balaton.
mellé|postp|to next to|A2|Ülj az ablak mellé!|Sit next to the window!
kérés|n|request|A2|Lenne egy kérésem.|I have a request.
összesen|adv|altogether; in total|A2|Mennyi lesz összesen?|How much will that be altogether?
bezár|v|to lock up; to close (down)|A2|Bezártad az ajtót?|Did you lock the door?
szöveg|n|text; lyrics|A2|Olvassa fel a szöveget!|Read the text aloud.
indulás|n|departure|A2|Indulás előtt hívj fel!|Call me before you leave!
lassan|adv|slowly; soon|A1|Lassan vezess!|Drive slowly!
esetén|postp|in case of|B1|Tűz esetén ne használja a liftet!|In case of fire do not use the lift.
ellenség|n|enemy|B1|Nincsenek ellenségeim.|I have no enemies.
tábor|n|camp|A2|A gyerekek táborba mennek nyáron.|The children are going to camp in the summer.
elvégez|v|to complete (a task or school)|B1|Elvégeztem egy tanfolyamot.|I completed a course.
kultúra|n|culture|A2|Közel áll hozzám a magyar kultúra.|Hungarian culture is close to my heart.
adott|adj|given|B2|Az adott helyzetben ez volt a legjobb.|In the given situation this was best.
mos|v|to wash|A1|Evés előtt kezet mosunk.|We wash our hands before eating.
tanít|v|to teach {valakit, valamire}; to teach (a subject) {valakinek, valamit}|A1|Az édesanyám történelmet tanít.|My mother teaches history.
eléggé|adv|quite; sufficiently|B1|Eléggé elfáradtam.|I have got quite tired.
gyakorol|v|to practise; to practice; to exercise (a right)|A1|Sokat gyakorlom a kiejtést.|I practise pronunciation a lot.
bizony|part|certainly; indeed|B1|Bizony, ez nem könnyű.|Indeed, this is not easy.
jegyez|v|to note; to record; to list (on a stock exchange)|B2|A céget a tőzsdén is jegyzik.|The company is also listed on the stock exchange.
tavaly|adv|last year|A1|Tavaly Erdélyben nyaraltunk.|Last year we spent our holiday in Transylvania.
hamis|adj|false; fake|B1|Ez a bankjegy hamis.|This banknote is fake.
hatékony|adj|efficient; effective|B2|Ez a leghatékonyabb módszer.|This is the most efficient method.
többség|n|majority|B1|A többség igennel szavazott.|The majority voted yes.
rendelkezés|n|provision (of a law); disposal (at one's disposal)|B2|Az új rendelkezés januártól érvényes.|The new provision applies from January.
nyomás|n|pressure|B1|Nyomás alatt nem tudok dolgozni.|I cannot work under pressure.
kampány|n|campaign|B2|Elkezdődött a választási kampány.|The election campaign has begun.
érint|v|to touch; to affect; to concern|B2|Kérjük, ne érintse a képeket!|Please do not touch the pictures.
süt|v|to bake; to fry; to roast; to shine (of the sun)|A1|A nagymamám almás pitét süt.|My grandmother is baking an apple pie.
március|n|March|A1|Március tizenötödike nemzeti ünnep.|The fifteenth of March is a national holiday.
korábbi|adj|earlier; previous; former|B1|Van egy korábbi vonat is?|Is there an earlier train too?
nyilvános|adj|public|B1|Van itt nyilvános mosdó?|Is there a public toilet here?
kel|v|to rise; to get up|A1|Hétköznap hatkor kelek.|On weekdays I get up at six.
agy|n|brain|B1|Az agynak is kell a pihenés.|The brain needs rest too.
nyugat|n|west|A2|Nyugatról fúj a szél.|The wind is blowing from the west.
visszamegy|v|to go back {valahova}; to return {valahova}|A2|Visszamegyek az esernyőmért.|I'm going back for my umbrella.
onnan|adv|from there|A1|Onnan már látszik a tó.|From there you can already see the lake.
mennyire|adv|how much; to what extent|A2|Mennyire fáj?|How much does it hurt?
dél|n|noon; midday; south|A1|Délben ebédelünk.|We have lunch at noon.
befejez|v|to finish; to complete|A1|Tavaly fejeztem be az egyetemet.|I finished university last year.
megtart|v|to keep; to hold (an event)|B1|Megtarthatom a másolatot?|May I keep the copy?
dehogy|interj|of course not; not at all|A2|Dehogy haragszom!|Of course I am not angry!
ragaszkodik|v|to insist {valamihez}; to be attached to {valakihez/valamihez}|B2|Ragaszkodom a régi szokásokhoz.|I'm attached to the old customs.
republikánus|adj|republican|B2|A republikánus jelölt nyert.|The Republican candidate won.
belép|v|to enter {valahova}; to join {valamibe}; to log in|A2|A tanár belépett a terembe.|The teacher entered the room.
hülye|adj|[informal] stupid; [informal] idiotic (rude)|B1|Ez hülye ötlet volt.|That was a stupid idea.
könyvtár|n|library; folder (on a computer)|A1|A könyvtárban tanulok.|I study in the library.
modell|n|model|B1|Ez a legújabb modell.|This is the newest model.
ahogyan|adv|as; the way that|B1|Úgy főzöm, ahogyan anyám tanította.|I cook it as my mother taught me.
időszak|n|period; season|B1|Ez nehéz időszak volt.|That was a difficult period.
letartóztat|v|to arrest|B2|A rendőrség letartóztatta a tolvajt.|The police arrested the thief.
szemben|postp|opposite {valamivel}; as against {valamivel}; towards (in attitude) {valakivel}|A2|A templommal szemben lakom.|I live opposite the church.
kifizet|v|to pay (in full)|A2|Kifizettem a számlát.|I've paid the bill.
elsősorban|adv|primarily; above all|B1|Elsősorban a családom miatt tanulok magyarul.|I am learning Hungarian primarily because of my family.
szállás|n|accommodation|A2|Olcsó szállást keresünk.|We are looking for cheap accommodation.
kilométer|n|kilometre; kilometer|A1|Tíz kilométert gyalogoltunk.|We walked ten kilometres.
élő|adj|living; live|B1|Már nincs élő rokonom a faluban.|I no longer have a living relative in the village.
követel|v|to demand {valamit, valakitől}; to claim|B2|A munkások magasabb bért követelnek.|The workers are demanding higher wages.
ritka|adj|rare; sparse|A2|Ritka vezetékneve van.|He has a rare surname.
hamar|adv|soon; quickly|A2|Hamar besötétedett.|It got dark quickly.
kitalál|v|to guess; to make up; to invent|B1|Találd ki, hány éves vagyok!|Guess how old I am.
csupán|part|[formal] merely; [formal] only|B2|Ez csupán egy javaslat.|This is merely a suggestion.
kezelés|n|treatment; handling|B1|A kezelés két hétig tart.|The treatment lasts two weeks.
egyiptomi|adj|Egyptian|B1|A múzeumban egyiptomi szobrokat láttunk.|We saw Egyptian statues in the museum.
ünnepel|v|to celebrate|A2|Ma a születésnapomat ünnepeljük.|Today we're celebrating my birthday.
tele|adv|full {valamivel}|A2|Tele van a hűtő.|The fridge is full.
táv|n|distance|B2|A táv tíz kilométer.|The distance is ten kilometres.
aláír|v|to sign|A1|Aláírtam a kérelmet.|I've signed the application.
méter|n|metre; meter|A1|Száz méterre van innen.|It is a hundred metres from here.
magyarázat|n|explanation|B1|Világos volt a magyarázat.|The explanation was clear.
átad|v|to hand over {valakinek, valamit}; to pass on {valakinek, valamit}|B1|Átadom az üzenetet.|I'll pass on the message.
unió|n|union (of states)|B1|Az unión belül nem kell vízum.|No visa is needed within the union.
szórakozik|v|to have fun; to enjoy oneself|A2|Jól szórakoztunk a koncerten.|We had fun at the concert.
beteg|n|patient; sick person|A1|Az orvos megvizsgálja a beteget.|The doctor examines the patient.
lehető|adj|possible (with a superlative)|B1|A lehető legjobb megoldást keressük.|We are looking for the best possible solution.
spanyol|adj|Spanish|A1|A szomszédunk spanyol.|Our neighbour is Spanish.
bejön|v|to come in {valahova}; [informal] to work out; [informal] to appeal {valakinek}|A1|Jöjjön be, kérem!|Come in, please.
felkészül|v|to prepare (for something) {valamire}; to get ready {valamire}|B1|Jól felkészültem az interjúra.|I prepared well for the interview.
telefonál|v|to make a phone call {valakinek}; to be on the phone {valakivel}|A1|Telefonálnom kell az orvosnak.|I have to phone the doctor.
legtöbb|num|most|A2|A legtöbb bolt hatkor zár.|Most shops close at six.
hasznos|adj|useful|A2|Köszönöm a hasznos tanácsot.|Thank you for the useful advice.
folyó|n|river|A1|Átúsztuk a folyót.|We swam across the river.
születésnap|n|birthday|A1|Mikor van a születésnapod?|When is your birthday?
`;
