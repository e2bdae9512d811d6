export default `
ítél|v|to judge; to sentence {valakit, valamire}; to award {valakinek, valamit}|B2|Ne ítélj túl gyorsan!|Don't judge too quickly.
házasodik|v|to get married; to marry into (a family) {valahova}|B1|A szüleim fiatalon házasodtak.|My parents married young.
elhoz|v|to bring along; to fetch {valahonnan}; to pick up|A2|Elhoztad a fényképeket?|Did you bring the photographs?
emelet|n|floor (above the ground floor); storey (above the ground); story (of a building)|A1|Az iroda a második emeleten van.|The office is on the second floor.
fér|v|to fit {valahova}; to have room|B1|Hány ember fér az autóba?|How many people fit in the car?
fáradt|adj|tired {valamitől}|A1|Estére nagyon fáradt leszek.|I will be very tired by evening.
foglalkozás|n|occupation; session; profession; job|A1|A foglalkozásom könyvelő.|I am an accountant by occupation.
vidék|n|countryside; region; country (not the city)|A2|Vidéken nőttem fel.|I grew up in the countryside.
maximális|adj|maximum|B2|Mennyi itt a maximális sebesség?|What is the maximum speed here?
ébred|v|to wake {valamire}; to be waking up|A2|Ma korán ébredtem.|I woke early today.
nagyapa|n|grandfather|A1|A nagyapám asztalos volt.|My grandfather was a joiner.
érkezés|n|arrival|A2|Érkezés után bejelentkezünk a szállodába.|After arrival we check in at the hotel.
noha|conj|[formal] although|B2|Eljött, noha beteg volt.|He came although he was ill.
azonosít|v|to identify; to equate {valamit, valamivel}|B2|A rendőrség azonosította a tolvajt.|The police have identified the thief.
megakadályoz|v|to prevent; to stop (someone from doing) {valakit, valamiben}|B2|A sofőr megakadályozta a balesetet.|The driver prevented the accident.
mindketten|pron|both of us, you or them; both (people)|A2|Mindketten tanárok vagyunk.|We are both teachers.
leginkább|adv|most of all; mostly|B1|Leginkább a nyarat szeretem.|I like summer most of all.
kivéve|postp|except|A2|Mindennap dolgozom, kivéve vasárnap.|I work every day except Sunday.
egyezmény|n|convention (a treaty); agreement|B2|Húsz ország írta alá az egyezményt.|Twenty countries signed the convention.
részesedés|n|share; stake|B2|Eladta a részesedését a cégben.|He sold his share in the company.
szex|n|sex|B1|A filmben sok a szex és az erőszak.|There is a lot of sex and violence in the film.
következtében|postp|as a result of|B2|A vihar következtében késnek a vonatok.|The trains are late as a result of the storm.
biztosító|n|insurance company; insurer|B1|A biztosító kifizette a kárt.|The insurance company paid for the damage.
mérkőzés|n|match (in sport); game (in sport)|B1|A mérkőzés hatkor kezdődik.|The match starts at six.
levesz|v|to take off; to take down {valamit, valahonnan}; to withdraw (money)|A2|Az ajtóban levesszük a cipőnket.|We take off our shoes at the door.
vádol|v|to accuse {valakit, valamivel}; to charge (with a crime) {valakit, valamivel}|B2|Lopással vádolják a férfit.|The man is accused of theft.
index|n|index; [informal] indicator (on a car); [informal] turn signal; record book (at university)|B2|A tőzsdei index ma emelkedett.|The stock market index rose today.
gyűrű|n|ring|A2|Ez a gyűrű a nagyanyámé volt.|This ring was my grandmother's.
megtanul|v|to learn (fully) {valamit/-ni}; to master|A1|Megtanultam a verset.|I've learnt the poem.
kolléga|n|colleague; coworker|A1|A kollégáim segítőkészek.|My colleagues are helpful.
hazajön|v|to come home {valahonnan}|A1|Mikor jössz haza?|When are you coming home?
esetleges|adj|possible; any that may arise|B2|Elnézést kérünk az esetleges hibákért.|We apologise for any possible mistakes.
televízió|n|television|A1|A meccset a televízió is közvetíti.|The match is being shown on television too.
körül|postp|around; about (a time)|A2|Nyolc körül érkezem.|I will arrive around eight.
fúj|v|to blow|A2|Erősen fúj a szél.|The wind is blowing hard.
közönség|n|audience; public|B1|A közönség sokáig tapsolt.|The audience clapped for a long time.
bácsi|n|uncle; Mr (for an older man); old man|A2|Pista bácsi a szomszédunk.|Uncle Pista is our neighbour.
kidob|v|to throw out; to throw away|A2|Kidobtuk a régi újságokat.|We threw out the old newspapers.
felmérés|n|survey; assessment|B2|A felmérés szerint keveset alszunk.|According to the survey we sleep too little.
mindannyian|pron|all of us, you or them|B1|Mindannyian jól vagyunk.|We are all well.
piaci|adj|market|B2|Mennyi a lakás piaci értéke?|What is the market value of the flat?
imádkozik|v|to pray {valakihez/valakiért/valamiért}|B1|A nagymamám magyarul imádkozott.|My grandmother prayed in Hungarian.
mekkora|pron|how big; what size|A2|Mekkora a lakásotok?|How big is your flat?
abbahagy|v|to stop (doing); to give up; to quit|B1|Abbahagytam a dohányzást.|I've given up smoking.
forró|adj|hot (very); boiling|A2|Vigyázz, forró a leves!|Careful, the soup is hot!
köszönhető|adj|due to {valakinek/valaminek}; thanks to {valakinek/valaminek}|B2|A siker a csapatnak köszönhető.|The success is due to the team.
nyugodtan|adv|calmly; feel free to|A2|Kérdezz nyugodtan!|Feel free to ask!
seb|n|wound|B1|Szépen gyógyul a seb.|The wound is healing nicely.
műtét|n|operation (medical); surgery|B1|Jól sikerült a műtét.|The operation went well.
pohár|n|glass (for drinking)|A1|Kaphatok egy pohár vizet?|May I have a glass of water?
megnyer|v|to win (a prize or match) {valamit}; to win over {valakit, valaminek/valamire/valamihez}|A2|Megnyertük a meccset.|We won the match.
kizár|v|to exclude {valakit, valahonnan}; to lock out; to rule out; to disqualify|B2|Kizárták a versenyből.|He was excluded from the competition.
leül|v|to sit down {valahova}; to serve (a prison term)|A1|Üljön le, kérem!|Sit down, please.
lent|adv|down; downstairs; below|A1|Lent várlak a kapunál.|I will wait for you down at the gate.
odaad|v|to hand over {valakinek, valamit}; to give {valakinek, valamit}|A2|Odaadtam a kulcsot a szomszédnak.|I gave the key to the neighbour.
árfolyam|n|exchange rate; price (of shares)|B1|Mennyi ma az euró árfolyama?|What is the exchange rate of the euro today?
külföldi|adj|foreign; from abroad|A1|Sok külföldi diák tanul itt.|Many foreign students study here.
pályázat|n|application (for a job or grant); tender; competition (with entries sent in)|B2|Péntekig kell beadni a pályázatot.|The application must be handed in by Friday.
tartó|n|holder; case (container)|B2|Tedd vissza a szemüveget a tartójába!|Put the glasses back in their case.
végződik|v|to end (in a certain way) {valamivel/valamire/valamiben}|B1|A mese jól végződik.|The story ends well.
foglalás|n|booking; reservation|A2|Van foglalásom Nagy névre.|I have a booking in the name of Nagy.
benyújt|v|to submit {valamit, valahova/valahol/valakinek}; to file; to hand in|B1|A konzulátuson nyújtottam be a kérelmet.|I submitted the application at the consulate.
vihar|n|storm|A2|Vihar közeledik.|A storm is coming.
ápol|v|to care for; to keep up (a tradition); to nurse|B1|Otthon ápoljuk a magyar hagyományokat.|We keep up Hungarian traditions at home.
csúnya|adj|ugly; nasty|A1|Csúnya idő van.|The weather is nasty.
macska|n|cat|A1|Megetetted a macskát?|Have you fed the cat?
feláll|v|to stand up {valahonnan}; to be set up|A2|Mindenki felállt a helyéről.|Everyone stood up from their seats.
öltözik|v|to get dressed; to dress {valamibe}; to dress up as {valaminek}|A2|Télen melegen öltözünk.|We dress warmly in winter.
nemsokára|adv|soon; before long|A2|Nemsokára itt a tavasz.|Spring will soon be here.
akadályoz|v|to hinder {valakit, valamiben}; to obstruct|B2|A zaj akadályoz a munkában.|The noise hinders me in my work.
elképzelés|n|idea (of how something should be); notion; plan|B1|Van már elképzelésed a nyaralásról?|Do you have an idea about the holiday yet?
faj|n|species; race (of people)|B2|Ez a faj csak Magyarországon él.|This species lives only in Hungary.
vallomás|n|confession; testimony; statement (to the police)|B2|A tolvaj beismerő vallomást tett.|The thief made a confession.
szerinted|pron|[informal] in your opinion|A1|Szerinted melyik a szebb?|Which one is nicer, in your opinion?
elenged|v|to let go; to release; to waive|B1|Ne engedd el a kezem!|Don't let go of my hand.
megfelel|v|to be suitable {valakinek}; to meet (a requirement) {valaminek}; to correspond to {valaminek}; to suit {valakinek}|B1|Megfelel Önnek a keddi időpont?|Does the Tuesday appointment suit you?
alkalmas|adj|suitable {valamire/valaminek}; convenient {valakinek}; fit {valamire}|B1|Ez a víz nem alkalmas ivásra.|This water is not suitable for drinking.
hálózat|n|network; chain (of shops)|B1|Nem tudok csatlakozni a hálózathoz.|I cannot connect to the network.
elfoglal|v|to occupy; to take (a seat); to capture|B1|Foglalják el a helyüket!|Take your seats.
átlagos|adj|average; ordinary|B1|Milyen egy átlagos napja?|What is an average day like for you?
iránti|adj|towards (of feelings); for (of a request or demand)|B2|Nő a lakások iránti kereslet.|The demand for flats is growing.
áll|n|chin|B1|Borotválkozás közben megvágtam az államat.|I cut my chin while shaving.
stílus|n|style|B1|A templom barokk stílusban épült.|The church was built in the baroque style.
termék|n|product|B1|Ez magyar termék.|This is a Hungarian product.
működés|n|operation (working); functioning|B2|Elmagyarázta a gép működését.|He explained the operation of the machine.
ehhez|pron|to this; for this|A2|Ehhez több idő kell.|More time is needed for this.
felébred|v|to wake up {valamire/valamiből}|A1|Felébredtem a zajra.|I woke up at the noise.
vonatkozik|v|to apply to {valakire/valamire}; to refer to {valakire/valamire}|B2|Ez a szabály mindenkire vonatkozik.|This rule applies to everyone.
társadalom|n|society|B2|A család a társadalom alapja.|The family is the basis of society.
kivétel|n|exception|B1|Most kivételt teszek.|I will make an exception this time.
valószínű|adj|probable; likely|B1|Nem valószínű, hogy esni fog.|It is not likely to rain.
szociális|adj|social (of welfare); welfare|B2|A nővérem szociális munkás.|My elder sister is a social worker.
lejár|v|to expire; to run out (of time); to go down (regularly) {valahova}|B1|Jövőre lejár az útlevelem.|My passport expires next year.
akkori|adj|of that time; then (former)|B2|Az akkori árak sokkal alacsonyabbak voltak.|The prices of that time were much lower.
lap|n|sheet; page; newspaper; card (playing or greeting)|A2|Írja a nevét a lap tetejére!|Write your name at the top of the sheet.
menekül|v|to flee {valaki elől/valami elől/valahonnan/valahova}; to escape|B1|A család a háború elől menekült.|The family fled from the war.
megeszik|v|to eat up|A1|A kutya megette a kolbászt.|The dog ate the sausage.
felnőtt|n|adult; grown-up|A1|Két felnőtt és egy gyerek jön.|Two adults and one child are coming.
önnek|pron|[formal] to you; [formal] for you|A1|Segíthetek önnek?|May I help you?
törődik|v|to care about {valakivel/valamivel}; to take care of {valakivel/valamivel}|B1|Sokat törődik az idős szüleivel.|She cares a lot about her elderly parents.
teher|n|load; burden|B2|A ló nehéz terhet húz.|The horse is pulling a heavy load.
eltérő|adj|different {valamitől}; differing|B2|Eltérő a véleményünk.|Our opinions are different.
jellegű|adj|of a … nature; -type|B2|Ez személyes jellegű kérdés.|This is a question of a personal nature.
házas|adj|married|A1|Öt éve vagyok házas.|I have been married for five years.
frank|n|franc|B2|Svájcban frankkal fizetnek.|In Switzerland they pay in francs.
egyesül|v|to unite {valamivel/valakivel}; to become one; to merge {valamivel}|B2|Buda 1873-ban egyesült Pesttel és Óbudával.|Buda united with Pest and Óbuda in 1873.
mindenhol|adv|everywhere|A2|Mindenhol lehet kártyával fizetni.|You can pay by card everywhere.
fürdik|v|to have a bath; to bathe; to take a bath|A2|A gyerekek a tóban fürdenek.|The children are bathing in the lake.
pokol|n|hell|B2|Hiszel a pokolban?|Do you believe in hell?
lenyűgöző|adj|fascinating; impressive; stunning|B2|Lenyűgöző előadást láttunk.|We saw a fascinating performance.
királynő|n|queen (reigning)|B1|Mária Terézia magyar királynő volt.|Maria Theresa was Queen of Hungary.
elkövet|v|to commit; to make (a mistake)|B2|Nem követtem el bűncselekményt.|I have not committed a crime.
zuhanyozik|v|to have a shower; to take a shower; to shower|A1|Minden reggel zuhanyozom.|I have a shower every morning.
orvosi|adj|medical|A2|Hozzon orvosi igazolást!|Bring a medical certificate.
elolvas|v|to read (to the end)|A2|Elolvastam a leveledet.|I've read your letter.
szag|n|smell; odour; odor|A2|Füst szagát érzem.|I can smell smoke.
örökség|n|inheritance; heritage; legacy|B2|Az örökségből lakást vett.|She bought a flat with her inheritance.
kanadai|adj|Canadian|A2|A feleségem kanadai állampolgár.|My wife is a Canadian citizen.
pasi|n|[informal] guy; [informal] boyfriend|B1|Ki ez a pasi a képen?|Who is this guy in the picture?
mutatkozik|v|to show oneself; to appear; to prove (to be) {valaminek}|B2|Ritkán mutatkozik az emberek előtt.|He rarely shows himself in public.
mosogat|v|to wash up; to do the dishes|A2|Ma én mosogatok.|I'm washing up today.
koncentrál|v|to concentrate {valamire/valakire}; to focus {valamire/valakire}|B1|Nem tudok a munkára koncentrálni.|I cannot concentrate on work.
híd|n|bridge|A1|A híd összeköti Budát és Pestet.|The bridge links Buda and Pest.
kiadás|n|expense; edition; issuing (of a document); publication|B1|Ebben a hónapban sok kiadásunk volt.|We had a lot of expenses this month.
globális|adj|global|B2|A klímaváltozás globális probléma.|Climate change is a global problem.
ingyen|adv|free of charge; for free|A2|A gyerekek ingyen utaznak.|Children travel free.
madár|n|bird|A1|Énekelnek a madarak.|The birds are singing.
megkezd|v|to commence; to start on; to begin|B2|Hamarosan megkezdjük a leszállást.|We will shortly commence our descent.
folyamán|postp|during; in the course of|B2|A nap folyamán felhívom.|I will call you during the day.
tó|n|lake; pond|A1|Körbebicikliztük a tavat.|We cycled round the lake.
lélegzik|v|to breathe|B1|Lélegezzen mélyeket!|Take deep breaths.
elkészül|v|to be finished; to get ready; to finish {valamivel}|A2|Mikor készül el a fordítás?|When will the translation be ready?
has|n|belly; stomach; tummy|A2|Tele a hasam.|My belly is full.
jelölt|n|candidate; nominee|B2|Három jelölt indul a választáson.|Three candidates are standing in the election.
becsuk|v|to close; to shut|A1|Csukd be az ajtót!|Close the door.
utal|v|to refer {valakire/valamire}; to transfer (money) {valakinek, valamit}; to hint at {valamire}; to indicate {valamire}|B2|Mire utal ez a szó?|What does this word refer to?
bevétel|n|revenue; income; takings|B2|Idén nőtt a cég bevétele.|The company's revenue has grown this year.
elindul|v|to set off {valahova/valahonnan}; to start out; to start (of an engine)|A2|Reggeli után elindulunk.|We'll set off after breakfast.
tisztel|v|to respect {valakit, valamiért/valami miatt}|B1|Nagyon tisztelem a tanáromat.|I respect my teacher very much.
hepatitisz|n|hepatitis|B2|Beoltottak hepatitisz ellen.|I have been vaccinated against hepatitis.
képesség|n|ability; skill|B1|Bízom a képességeidben.|I trust your abilities.
déli|adj|southern; midday; south|A2|Szerbia Magyarország déli szomszédja.|Serbia is Hungary's southern neighbour.
legalábbis|adv|at least; at any rate|B1|Holnap jön, legalábbis ezt mondta.|He is coming tomorrow, or at least that is what he said.
megbeszélés|n|meeting; discussion|B1|Tízkor megbeszélésem van.|I have a meeting at ten.
éj|n|night (literary)|B2|Csendes volt az éj.|The night was silent.
megtiszteltetés|n|honour; honor; privilege|B2|Nagy megtiszteltetés ez számomra.|This is a great honour for me.
tucat|num|dozen|B1|Vettem egy tucat tojást.|I bought a dozen eggs.
illet|v|to concern; to be due to (as a right)|B2|Ami engem illet, maradok.|As far as I am concerned, I am staying.
rajongó|n|fan (of a star); admirer|B1|A zenekarnak sok rajongója van.|The band has many fans.
ezenkívül|adv|apart from this; in addition; besides|B1|Ezenkívül kér még valamit?|Would you like anything else apart from this?
elektronikus|adj|electronic|B1|Elektronikus jegyem van.|I have an electronic ticket.
kijelent|v|to declare; to state|B2|Kijelentem, hogy az adatok helyesek.|I declare that the details are correct.
ipar|n|industry; trade (a craft)|B1|Sokan dolgoznak az iparban.|Many people work in industry.
jó éjszakát|phr|good night|A1|Jó éjszakát, aludj jól!|Good night, sleep well!
jó estét|phr|good evening|A1|Jó estét, van szabad asztaluk?|Good evening, do you have a free table?
jó étvágyat|phr|enjoy your meal|A1|Itt a leves, jó étvágyat!|Here is the soup, enjoy your meal!
jó hétvégét|phr|have a good weekend|A1|Jó hétvégét, hétfőn találkozunk!|Have a good weekend, see you on Monday!
jó napot|phr|hello; good day|A1|Jó napot, miben segíthetek?|Hello, how can I help you?
jó napot kívánok|phr|hello (polite); good afternoon; good morning (after about nine)|A1|Jó napot kívánok, Kovács Anna vagyok.|Good afternoon, I am Anna Kovács.
jó reggelt|phr|good morning|A1|Jó reggelt, kérsz kávét?|Good morning, would you like some coffee?
jó szórakozást|phr|have fun|A2|Jó szórakozást a koncerthez!|Have fun at the concert!
jó utat|phr|have a good journey; have a good trip|A1|Jó utat, vezess óvatosan!|Have a good journey, drive carefully!
köszönöm szépen|phr|thank you very much|A1|Köszönöm szépen a segítséget!|Thank you very much for your help!
háttér|n|background|B1|A háttérben a vár látszik.|The castle can be seen in the background.
említett|adj|mentioned; aforementioned|B2|Az említett iratokat elküldtem.|I have sent the documents mentioned.
zászló|n|flag|A2|Ünnepnapon kitesszük a zászlót.|We put the flag out on public holidays.
kereskedelem|n|trade; commerce|B2|Nő a két ország közötti kereskedelem.|Trade between the two countries is growing.
művészet|n|art|B1|Nem értek a modern művészethez.|I know little about modern art.
esti|adj|evening|A2|Az esti vonattal jövök.|I am coming on the evening train.
szakember|n|specialist; expert; tradesman|B1|Ehhez szakembert kell hívni.|You need to call a specialist for this.
idióta|adj|[informal] idiotic; [informal] idiot|B2|Ez idióta ötlet volt.|That was an idiotic idea.
anyu|n|[informal] mum; [informal] mom|A1|Anyu, mi lesz ebédre?|Mum, what is for lunch?
szokásos|adj|usual; customary|B1|Találkozzunk a szokásos helyen!|Let's meet at the usual place!
liberális|adj|liberal|B2|A szüleim elég liberálisak.|My parents are fairly liberal.
gyökér|n|root; parsley root|B1|Fontosak nekem a magyar gyökereim.|My Hungarian roots are important to me.
éjfél|n|midnight|A2|Éjfélkor elénekeljük a Himnuszt.|At midnight we sing the national anthem.
felnő|v|to grow up; to rise to (a task) {valamihez}|A2|Egy kis faluban nőttem fel.|I grew up in a small village.
kamat|n|interest (on money)|B2|Magas a hitel kamata.|The interest on the loan is high.
unalmas|adj|boring; dull|A2|Unalmas volt a film.|The film was boring.
segg|n|[vulgar] arse; [vulgar] ass
műszer|n|instrument (for measuring or surgery); device|B2|Ez a műszer a nyomást méri.|This instrument measures pressure.
résztvevő|n|participant|B1|Minden résztvevő oklevelet kap.|Every participant gets a certificate.
zenei|adj|musical|B1|Hasonló a zenei ízlésünk.|We have similar musical taste.
egyrészt|adv|on the one hand; for one thing|B1|Egyrészt olcsó, másrészt messze van.|On the one hand it is cheap; on the other, it is far away.
érdemes|adj|worthwhile {-ni}; worth (doing) {-ni}; [formal] worthy {valamire}|B1|Érdemes előre jegyet venni.|It is worth buying a ticket in advance.
demokratikus|adj|democratic|B1|Magyarország demokratikus jogállam.|Hungary is a democratic state under the rule of law.
előfordul|v|to occur; to happen sometimes {valakivel}|B1|Ez bárkivel előfordulhat.|This can happen to anyone.
alkalmazott|n|employee|B1|A cégnek húsz alkalmazottja van.|The company has twenty employees.
velünk|pron|with us|A1|Velünk ebédelsz?|Will you have lunch with us?
elem|n|element; battery (a small one); component|B1|Az oxigén kémiai elem.|Oxygen is a chemical element.
fok|n|degree; step (of stairs); cape (headland)|A1|Ma harminc fok lesz.|It will be thirty degrees today.
baszik|v|[vulgar] to fuck
megiszik|v|to drink up|A1|Idd meg a teádat!|Drink up your tea.
parancsol|v|to command {valakinek}; [formal] to wish for (in polite offers) {valamit}; to order {valakinek, valamit}|B1|Mit parancsol?|What would you like?
elkésik|v|to arrive late {valahonnan}; to be late {valahonnan/valamivel}|A2|Elkéstem a munkából.|I was late for work.
kihasznál|v|to make the most of; to exploit; to take advantage of|B1|Használjuk ki a jó időt!|Let's make the most of the good weather!
továbbra|adv|still (továbbra is); for the future|B2|Továbbra is Győrben lakom.|I still live in Győr.
veszt|v|to lose; to be defeated|B1|Senki sem szeret veszteni.|Nobody likes to lose.
fertőzött|adj|infected {valamivel}; contaminated {valamivel}|B2|A fertőzött sebet ki kell tisztítani.|An infected wound must be cleaned.
elérhető|adj|available; reachable; affordable|B1|Délután telefonon elérhető vagyok.|I am available by phone in the afternoon.
tévé|n|TV; television|A1|Mi megy a tévében?|What is on TV?
jellemez|v|to describe (a character); to characterise; to characterize|B2|Hogyan jellemezné magát?|How would you describe yourself?
küzdelem|n|struggle; fight|B2|Hosszú küzdelem után győztek.|They won after a long struggle.
napos|adj|sunny; … days old|A1|Holnap napos idő lesz.|The weather will be sunny tomorrow.
megmagyaráz|v|to explain {valakinek, valamit}; to account for|B1|Mindent meg tudok magyarázni.|I can explain everything.
fura|adj|[informal] odd; [informal] weird|B1|Fura íze van ennek a sajtnak.|This cheese has an odd taste.
váll|n|shoulder|A2|A vállára vette a táskát.|He put the bag over his shoulder.
ing|n|shirt|A1|Kivasaltam az inget.|I have ironed the shirt.
szán|v|to intend (for) {valakinek, valamit}; to devote (time or money) {valamit, valamire}; to pity {valakit}|B2|Ezt a könyvet neked szántam.|I intended this book for you.
lövés|n|shot|B2|Lövést hallottunk az erdőből.|We heard a shot from the forest.
ingyenes|adj|free of charge; free (costing nothing)|A2|A belépés ingyenes.|Admission is free.
belügyminisztérium|n|interior ministry|B2|A rendőrséget a belügyminisztérium irányítja.|The police are run by the interior ministry.
közelebb|adv|closer {valakihez/valamihez}; nearer|A2|Gyere közelebb az ablakhoz!|Come closer to the window.
tárca|n|wallet; ministry; portfolio (of a minister)|B1|Kivette a pénzt a tárcájából.|He took the money out of his wallet.
kiált|v|to shout {valakinek/valakire}; to cry out {valamiért/valakiért}|B1|Valaki segítségért kiáltott.|Someone cried out for help.
alól|postp|from under|A2|A kutya kibújt az asztal alól.|The dog crawled out from under the table.
folyton|adv|constantly; all the time|B1|Folyton csörög a telefon.|The phone is constantly ringing.
ellene|pron|against him, her or it|B1|Nincs ellene kifogásom.|I have nothing against it.
nyugszik|v|to rest; to set (of the sun); to lie buried {valahol}; to be based on {valamin}|B2|Nem nyugszom, amíg meg nem találom.|I will not rest until I find it.
nyugi|interj|[informal] calm down; [informal] take it easy|B1|Nyugi, van még időnk!|Calm down, we still have time!
számtalan|num|countless|B2|Számtalan levelet kaptunk.|We received countless letters.
használt|adj|used; second-hand|A2|Használt autót vettünk.|We bought a second-hand car.
falu|n|village|A1|A falunkban ezren élnek.|A thousand people live in our village.
milliárdos|n|billionaire|B2|A kastélyt egy milliárdos vette meg.|The mansion was bought by a billionaire.
herceg|n|prince; duke|B1|A herceg feleségül vette a lányt.|The prince married the girl.
reakció|n|reaction|B2|Mi volt az első reakciója?|What was her first reaction?
ős|n|ancestor|B1|Az őseim Erdélyben éltek.|My ancestors lived in Transylvania.
központi|adj|central|B1|A lakásban központi fűtés van.|The flat has central heating.
továbbá|conj|[formal] furthermore; [formal] as well as|B2|Kell egy fénykép, továbbá az útlevél.|A photograph is needed, as well as the passport.
megtagad|v|to refuse {valakitől, valamit}; to disown; to deny (a request)|B2|Megtagadta a választ.|He refused to answer.
róka|n|fox|B1|A róka elvitt egy tyúkot.|The fox took a hen.
viselkedés|n|behaviour; behavior; conduct|B1|Nem értem a viselkedését.|I do not understand his behaviour.
adag|n|portion; dose; serving|A2|Egy kis adagot kérek.|A small portion, please.
ismerős|n|acquaintance|A2|Egy ismerősöm ajánlotta ezt a helyet.|An acquaintance of mine recommended this place.
mégsem|conj|still not; not after all|B1|Sokat tanult, mégsem ment át.|He studied a lot and still did not pass.
rendszeresen|adv|regularly|B1|Rendszeresen sportolok.|I do sport regularly.
kissé|adv|slightly; a little|B1|Kissé fáradt vagyok.|I am slightly tired.
atya|n|father (a priest, or God)|B2|János atya keresztelte meg a fiunkat.|Father János christened our son.
december|n|December|A1|December végén hazautazom.|I am travelling home at the end of December.
legfontosabb|adj|most important|A2|Az egészség a legfontosabb.|Health is the most important thing.
miszerint|conj|[formal] according to which; [formal] to the effect that|B2|Igaz a hír, miszerint bezár az iskola?|Is the news that the school is closing true?
ősz|n|autumn; fall (the season)|A1|Ősszel van a szüret.|The grape harvest is in autumn.
emberrabló|n|kidnapper|B2|A rendőrök elfogták az emberrablót.|The police caught the kidnapper.
bocsánat|n|forgiveness; pardon; sorry (said as an apology)|A1|Bocsánatot kérek a késésért.|I apologise for being late.
tapasztal|v|to experience; to find (by experience)|B2|Azt tapasztalom, hogy az emberek kedvesek.|I find that people are kind.
pap|n|priest; clergyman|B1|A pap vasárnap misét tart.|The priest says mass on Sunday.
igényel|v|to apply for {valamit, valakitől/valahol}; to require; to claim|B1|Új útlevelet szeretnék igényelni.|I'd like to apply for a new passport.
barna|adj|brown|A1|Barna szemem van.|I have brown eyes.
jobbra|adv|to the right; on the right|A1|Jobbra van a lift.|The lift is to the right.
látogat|v|to visit {valahova/valakit/valamit}; to attend (regularly) {valamit}|B1|Sok turista látogat Egerbe.|Many tourists visit Eger.
ver|v|to beat; to hit; to hammer (a nail); to defeat|B1|Hevesen vert a szíve.|Her heart was beating hard.
meglep|v|to surprise {valakit, valamivel}|B1|Meglepett a kérdés.|The question surprised me.
végzett|adj|qualified; graduated; carried out|B2|Frissen végzett mérnök vagyok.|I am a newly qualified engineer.
örökre|adv|for good; forever|B1|Örökre hálás leszek neked.|I will be grateful to you forever.
nyomozó|n|detective; investigator|B2|A nyomozó kihallgatta a szomszédokat.|The detective questioned the neighbours.
fedez|v|to cover (costs); to give cover to|B2|A biztosítás fedezi a költségeket.|The insurance covers the costs.
elleni|adj|against; anti-|B2|Megkaptam az influenza elleni oltást.|I have had the vaccination against flu.
felvétel|n|recording; admission; photograph; hiring; withdrawal (of money)|B1|Hallgasd meg újra a felvételt!|Listen to the recording again.
bármikor|adv|at any time; whenever|A2|Bármikor felhívhatsz.|You can call me at any time.
ütközés|n|collision; crash; clash|B2|Az ütközésben senki sem sérült meg.|Nobody was hurt in the collision.
szenátus|n|senate|B2|A szenátus elfogadta a törvényt.|The senate passed the law.
tőlem|pron|from me; than me|A2|Ezt tőlem kapod.|You are getting this from me.
körüli|adj|around|B2|Egy negyven körüli férfi keresett.|A man of around forty was looking for you.
irányuló|adj|aimed at {valamire}; directed at {valamire/valaki ellen/valami ellen}|B2|Támogatjuk a békére irányuló törekvéseket.|We support the efforts aimed at peace.
apu|n|[informal] dad|A1|Apu ma később jön haza.|Dad is coming home later today.
ünnep|n|holiday (a festive day); celebration; feast|A2|Augusztus huszadika nemzeti ünnep.|The twentieth of August is a national holiday.
adófizető|n|taxpayer|B2|A híd az adófizetők pénzéből épült.|The bridge was built with taxpayers' money.
spórol|v|to save (money) {valamire}; to economise {valamin/valamivel}; to economize|B1|Lakásra spórolunk.|We're saving for a flat.
tér|v|to turn {valahova}; to return (to one's senses or home); to get to (a subject) {valamire}|B2|Térjünk a lényegre!|Let's get to the point!
történelmi|adj|historical; historic|B1|Szeretem a történelmi regényeket.|I like historical novels.
szándék|n|intention|B2|Nem volt rossz szándékom.|I had no bad intention.
elkerül|v|to avoid; to bypass; to miss (each other)|B1|Szeretném elkerülni a dugót.|I'd like to avoid the traffic jam.
maraton|n|marathon|B2|Tavaly lefutottam a maratont.|I ran the marathon last year.
panaszkodik|v|to complain {valakire/valamire/valamiről/valami miatt/valakinek}|B1|Mindig az időjárásra panaszkodik.|He's always complaining about the weather.
fotó|n|photo; picture|A1|Csinálnál rólunk egy fotót?|Would you take a photo of us?
hold|n|moon|A2|Feljött a hold.|The moon has risen.
kereskedés|n|trading; shop (a dealer's); dealership|B2|A tőzsdén kilenckor indul a kereskedés.|Trading starts at nine on the stock exchange.
vádlott|n|defendant; accused|B2|A vádlott mindent tagadott.|The defendant denied everything.
tervezet|n|draft; plan|B2|Elkészült a szerződés tervezete.|The draft of the contract is ready.
kelt|v|to wake (someone); to arouse; to make (an impression)|B2|Reggel mindig én keltem a gyerekeket.|It is always me who wakes the children in the morning.
fejlődés|n|development; progress|B1|Az alvás fontos a gyerekek fejlődéséhez.|Sleep is important for children's development.
változat|n|version; variant|B1|Ez a dal rövidebb változata.|This is the shorter version of the song.
szereplő|n|character (in a story); performer; participant|B1|Ki a kedvenc szereplőd a filmben?|Who is your favourite character in the film?
disznó|n|pig; swine|A2|A nagyszüleim disznót is tartottak.|My grandparents kept pigs too.
összefüggés|n|connection; correlation; context|B2|Nincs összefüggés a két eset között.|There is no connection between the two cases.
határidő|n|deadline|B1|Pénteken jár le a határidő.|The deadline is on Friday.
ezáltal|adv|by this means; thereby|B2|Otthon dolgozom, ezáltal időt spórolok.|I work at home, and thereby save time.
távolság|n|distance|B1|Mekkora a távolság a két város között?|What is the distance between the two towns?
tartalom|n|content; contents; summary (of a plot)|B1|Nem ismerem a levél tartalmát.|I do not know the content of the letter.
ment|v|to save; to rescue; to save (a file) {valamit, valahova}|B1|Az orvosok életeket mentenek.|Doctors save lives.
készpénz|n|cash|A2|Csak készpénzt fogadunk el.|We accept only cash.
rekord|n|record (best result)|B1|Az úszó megdöntötte a rekordot.|The swimmer broke the record.
rúg|v|to kick {valamibe/valakibe/valamit}; to score (a goal); to amount to {valamire}|B1|A kisfiú a labdába rúgott.|The little boy kicked the ball.
meglehetősen|adv|rather; fairly; quite|B2|A vizsga meglehetősen nehéz volt.|The exam was rather difficult.
birtok|n|estate; possession|B2|A családnak birtoka volt Erdélyben.|The family had an estate in Transylvania.
ördög|n|devil|B1|Ne fesd az ördögöt a falra!|Don't tempt fate (don't paint the devil on the wall).
koncert|n|concert|A1|Van két jegyem a koncertre.|I have two tickets for the concert.
ugyanez|pron|this same (one)|B1|Velem is ugyanez történt.|This same thing happened to me too.
munkahelyi|adj|workplace; at work|B1|Ez a munkahelyi telefonszámom.|This is my phone number at work.
meggondol|v|to think over; to reconsider; to change one's mind (meggondolja magát)|B1|Meggondoltam magam.|I've changed my mind.
amelyik|pron|the one which; whichever|A2|Azt kérem, amelyik olcsóbb.|I would like the one which is cheaper.
teremt|v|to create|B2|A gyár új munkahelyeket teremt.|The factory creates new jobs.
szűz|adj|virgin; untouched|B2|Szűz olívaolajat használok.|I use virgin olive oil.
eljut|v|to get as far as {valameddig}; to reach {valahova}; to get to {valahova}|B1|Hogyan jutok el az állomásra?|How do I get to the station?
némi|pron|some; a little|B2|Van némi tapasztalatom.|I have some experience.
tagad|v|to deny|B2|Nem tagadom, hogy hibáztam.|I do not deny that I made a mistake.
kinéz|v|to look (good or bad); to look out {valamin/valahova}; to pick out|A2|Nagyon jól nézel ki.|You look very good.
kiabál|v|to shout {valakivel/valakire/valakinek}; to keep yelling; to yell|A2|Ne kiabálj velem!|Don't shout at me.
nyílt|adj|open (not hidden or limited); frank|B1|Holnap nyílt nap lesz az iskolában.|There will be an open day at the school tomorrow.
minta|n|pattern; sample; model|B1|Tetszik a szoknyád mintája.|I like the pattern of your skirt.
tolvaj|n|thief|B1|Elfogták a tolvajt.|They have caught the thief.
illat|n|scent; pleasant smell; fragrance|B1|Szeretem a friss kenyér illatát.|I love the smell of fresh bread.
megszületik|v|to be born; to come into the world|A2|Megszületett az unokánk.|Our grandchild has been born.
befektetés|n|investment|B2|A lakás jó befektetés.|A flat is a good investment.
minőség|n|quality; [formal] capacity (role)|B1|A minőség fontosabb, mint az ár.|Quality is more important than price.
egyéb|pron|other; else|B1|Van egyéb kérdése?|Do you have any other questions?
elnyer|v|to win; to be awarded; to win (off someone) {valakitől, valamit}|B2|A film elnyerte a fődíjat.|The film won the top prize.
létesítmény|n|facility; establishment|B2|Az új létesítmény tavasszal nyílik meg.|The new facility opens in spring.
gőz|n|steam; vapour; vapor|B2|A fürdőszoba tele van gőzzel.|The bathroom is full of steam.
öltöny|n|suit (a man's)|A2|Öltönyben megyek az eskütételre.|I am going to the oath ceremony in a suit.
korán|adv|early|A1|A pék korán kel.|The baker gets up early.
nyitva|adv|open|A1|A múzeum hatig van nyitva.|The museum is open until six.
megkezdődik|v|to commence; to get started|B1|Megkezdődött a tanév.|The school year has started.
termel|v|to produce; to grow (crops)|B1|Ezen a vidéken bort termelnek.|Wine is produced in this region.
másrészt|adv|on the other hand|B1|Egyrészt mennék, másrészt nincs rá pénzem.|On the one hand I would like to go; on the other hand I cannot afford it.
szerinti|adj|according to|B2|Kövesse a recept szerinti sorrendet!|Follow the order according to the recipe.
mosdó|n|toilet; washbasin; restroom; bathroom (in a public place)|A1|A mosdó a folyosó végén van.|The toilet is at the end of the corridor.
minimális|adj|minimal; minimum|B2|A különbség minimális.|The difference is minimal.
velük|pron|with them|A1|Holnap találkozom velük.|I am meeting them tomorrow.
lejátszó|n|player (a device)|B2|Tedd be a lemezt a lejátszóba!|Put the disc in the player.
felel|v|to answer {valamire/valakinek}; to be responsible {valakiért/valamiért}; to be tested orally (at school) {valamiből}|B1|Minden kérdésre felelt.|She answered every question.
kétszáz|num|two hundred|A1|Kétszáz forint egy kifli.|A crescent roll is two hundred forints.
betölt|v|to reach (an age); to fill (a post); to load|B1|A lányom betöltötte a tizennyolcat.|My daughter has turned eighteen.
cucc|n|[informal] stuff; [informal] things (belongings)|B1|Hova tegyem a cuccomat?|Where shall I put my stuff?
kedvezmény|n|discount; concession|A2|A diákok kedvezményt kapnak.|Students get a discount.
elmagyaráz|v|to explain (in full) {valakinek, valamit}|A2|Elmagyarázná még egyszer?|Would you explain it once more?
amilyen|pron|such as; the kind that; as (olyan, amilyen)|B1|Olyan táskát szeretnék, amilyen neked van.|I would like the kind of bag that you have.
erőszak|n|violence; force|B2|Az erőszak nem megoldás.|Violence is not a solution.
szektor|n|sector|B2|Az állami szektorban dolgozom.|I work in the state sector.
közvélemény|n|public opinion|B2|A döntés megosztja a közvéleményt.|The decision divides public opinion.
réteg|n|layer; stratum (of society)|B2|Vékony réteg hó fedi az utat.|A thin layer of snow covers the road.
román|adj|Romanian; Romanesque|A2|Román állampolgár vagyok.|I am a Romanian citizen.
megbízható|adj|reliable; trustworthy|B1|Megbízható szerelőt ajánlottak.|They recommended a reliable mechanic.
összehasonlít|v|to compare {valamit, valamivel/valakivel}|B1|Összehasonlítjuk az árakat.|We compare the prices.
árnyék|n|shade; shadow|B1|Maradjunk az árnyékban!|Let's stay in the shade!
rendkívüli|adj|extraordinary; exceptional; emergency (unscheduled)|B2|Rendkívüli hőség van.|The heat is extraordinary.
felhasznál|v|to use up; to make use of {valamit, valamire}|B1|Felhasználtam az összes lisztet.|I have used up all the flour.
ellentét|n|opposite; conflict; contrast|B1|A hideg a meleg ellentéte.|Cold is the opposite of warm.
összhang|n|harmony; accordance|B2|Összhangban élnek a természettel.|They live in harmony with nature.
odamegy|v|to go there; to go up to {valakihez/valamihez}|A2|Odamentem az ablakhoz.|I went up to the window.
mármint|conj|I mean; that is|B2|Ő mondta, mármint Péter.|He said it, I mean Péter.
kudarc|n|failure|B2|Ne félj a kudarctól!|Don't be afraid of failure.
kabát|n|coat; jacket|A1|Vedd fel a kabátodat!|Put on your coat!
igazgatóság|n|directorate; board of directors|B2|Az igazgatóság havonta ülésezik.|The board of directors meets every month.
belga|adj|Belgian|B1|Szeretem a belga csokoládét.|I like Belgian chocolate.
szakasz|n|section; stage (a phase); platoon|B2|Az útnak ezt a szakaszát lezárták.|This section of the road has been closed.
tizenegy|num|eleven|A1|Tizenegy órakor találkozunk.|We are meeting at eleven o'clock.
terjed|v|to spread; to extend {valameddig}|B2|Gyorsan terjed a hír.|The news is spreading fast.
mester|n|master; craftsman|B1|A mester megmutatta a tanulónak, hogyan kell.|The master showed the apprentice how it is done.
angolul|adv|in English|A1|Beszél angolul?|Do you speak English?
amióta|adv|ever since|B1|Amióta itt élek, sokat sétálok.|Ever since I have lived here, I have walked a lot.
kibaszik|v|[vulgar] to screw over {valakivel}; [vulgar] to throw out
kiadó|n|publisher|B1|Melyik kiadónál jelent meg a könyv?|Which publisher brought out the book?
zárva|adv|closed; locked|A1|Vasárnap zárva vagyunk.|We are closed on Sundays.
színpad|n|stage (in a theatre)|B1|Az énekes kilépett a színpadra.|The singer stepped onto the stage.
lámpa|n|lamp; traffic light; light|A1|Kapcsold le a lámpát!|Switch off the lamp!
visszautasít|v|to refuse; to turn down; to reject|B2|Visszautasította az ajánlatot.|She refused the offer.
gonosz|adj|evil; wicked; mean {valakivel/valakihez}|B1|A mesében van egy gonosz boszorkány.|There is an evil witch in the tale.
megvásárol|v|to purchase; to buy|B1|Megvásároltuk a szomszéd telket.|We purchased the plot next door.
láz|n|fever; temperature (when ill)|A2|Magas lázam van.|I have a high fever.
fázik|v|to feel cold; to be cold (of a person); [informal] to shrink from {valamitől}|A2|Fázom kabát nélkül.|I'm cold without a coat.
gondolkozik|v|to think (use one's mind) {valamin/valamiről}; to reflect {valamin}|A2|Még gondolkozom a válaszon.|I am still thinking about the answer.
felügyelet|n|supervision; supervisory authority|B2|Ne hagyja a csomagját felügyelet nélkül!|Do not leave your luggage without supervision.
keresés|n|search; searching|B1|Hosszú keresés után meglett a kulcs.|After a long search the key turned up.
por|n|dust; powder|B1|Letöröltem a port a polcról.|I wiped the dust off the shelf.
hibázik|v|to make a mistake {valamiben}|B1|Mindenki hibázik néha.|Everyone makes mistakes sometimes.
kijárat|n|exit; way out|A1|Nem találom a kijáratot.|I cannot find the exit.
sár|n|mud|B1|Csupa sár a cipőd.|Your shoes are covered in mud.
római|adj|Roman|B1|Óbudán római romok vannak.|There are Roman ruins in Óbuda.
üzleti|adj|business|B1|A férjem üzleti úton van.|My husband is on a business trip.
szexuális|adj|sexual|B2|A szexuális zaklatás tilos.|Sexual harassment is forbidden.
amennyiben|conj|[formal] provided that; [formal] in so far as; [formal] if|B2|Amennyiben kérdése van, hívjon minket!|If you have a question, call us.
szemüveg|n|glasses; spectacles|A2|Olvasáshoz szemüveget használok.|I use glasses for reading.
közgazdász|n|economist|B1|A lányom közgazdásznak tanul.|My daughter is studying to be an economist.
eltűnt|adj|missing; vanished|B1|Megtalálták az eltűnt kisfiút.|The missing boy has been found.
csirke|n|chicken|A1|Vasárnap rántott csirke lesz.|We are having fried chicken on Sunday.
ügyész|n|prosecutor|B2|Az ügyész öt év börtönt kért.|The prosecutor asked for five years in prison.
sehol|adv|nowhere|A2|Sehol sem találom a szemüvegem.|I cannot find my glasses anywhere.
mama|n|[informal] mum; [informal] granny; [informal] mom; [informal] grandma|A1|A mama palacsintát süt.|Mum is making pancakes.
csodás|adj|wonderful; marvellous; marvelous|B1|Csodás napunk volt.|We had a wonderful day.
hullám|n|wave|B1|Ma nagyok a hullámok a Balatonon.|The waves are big on Lake Balaton today.
tető|n|roof; top; lid|A2|Meg kell javítani a tetőt.|The roof needs repairing.
mögé|postp|to behind; behind (of going there)|A2|A fiú a fa mögé bújt.|The boy hid behind the tree.
szervezett|adj|organised; organized|B2|Szervezett úton voltunk Erdélyben.|We went on an organised trip to Transylvania.
látogatás|n|visit|B1|Köszönjük a látogatást!|Thank you for your visit!
ellop|v|to steal {valakitől/valahonnan, valamit}; to make off with|A2|Ellopták a táskámat a vonaton.|My bag was stolen on the train.
eltör|v|to break (something); to snap|A2|Eltörtem egy tányért.|I broke a plate.
jég|n|ice; hail|A2|Jég nélkül kérem.|Without ice, please.
padló|n|floor (of a room)|A2|Felmostam a padlót.|I have mopped the floor.
tojás|n|egg|A1|Főztem két tojást.|I boiled two eggs.
bemutató|n|premiere; demonstration (showing); presentation|B1|Pénteken lesz a film bemutatója.|The film's premiere is on Friday.
anélkül|conj|without that (anélkül, hogy: without doing)|B1|Elment anélkül, hogy elköszönt volna.|He left without saying goodbye.
hajt|v|to drive; to fold; to bend; to sprout; [informal] to work hard|B1|Hajts lassabban!|Drive more slowly!
eddigi|adj|so far; previous|B2|Ez az eddigi legjobb eredményem.|This is my best result so far.
elmenekül|v|to flee {valahonnan/valahova/valaki elől/valami elől}; to get away; to escape|B1|A nagyapám 1956-ban elmenekült az országból.|My grandfather fled the country in 1956.
bolond|adj|foolish; mad; crazy; fool|B1|Bolond ötlet volt esőben elindulni.|It was a foolish idea to set off in the rain.
megszokik|v|to get used to {valamit/valakit}|B1|Megszoktam a korai kelést.|I've got used to getting up early.
per|n|lawsuit; trial; slash (the sign)|B2|Megnyertük a pert.|We won the lawsuit.
csont|n|bone|B1|A kutya elásta a csontot.|The dog buried the bone.
memória|n|memory (the ability, or a computer's)|B1|Jó a memóriád.|You have a good memory.
közeledik|v|to approach {valakihez/valamihez/valaki felé/valami felé}; to draw near|B1|Közeledik a karácsony.|Christmas is approaching.
ukrán|adj|Ukrainian|A2|Az édesanyám ukrán.|My mother is Ukrainian.
rohan|v|to rush {valahova}; to dash|B1|Rohanok, mert indul a vonat.|I'm rushing because the train is leaving.
hordozható|adj|portable|B2|Vettem egy hordozható rádiót.|I bought a portable radio.
nélküli|adj|without; -less|B1|Cukor nélküli teát kérek.|I would like tea without sugar.
szolgáló|n|[dated] maidservant; [dated] servant|B2|A dédanyám szolgáló volt egy gazdag családnál.|My great-grandmother was a maidservant with a rich family.
idáig|adv|this far; up to now; so far|B1|Idáig ért a víz.|The water came up this far.
kisebb|adj|smaller; minor; younger|A1|Van ebből kisebb is?|Do you have a smaller one of these?
picsa|n|[vulgar] arse; [vulgar] ass; [vulgar] bitch (an insult)
szépen|adv|nicely; beautifully|A1|Nagyon szépen énekelsz.|You sing very nicely.
megállít|v|to stop (someone or something)|B1|Megállított a rendőr.|The police officer stopped me.
néni|n|auntie; Mrs (for an older woman); old lady; aunt|A2|Mari néni virágot árul.|Auntie Mari sells flowers.
mellette|pron|next to him, her or it; in favour of it|A2|Ott a posta, mellette van a bank.|There is the post office; the bank is next to it.
manőver|n|manoeuvre; maneuver|B2|Ez veszélyes manőver volt.|That was a dangerous manoeuvre.
erősít|v|to strengthen; to fasten {valamit, valamire}; to amplify|B2|Az úszás erősíti a hátat.|Swimming strengthens the back.
rögzít|v|to fix (in place) {valamit, valamihez/valamire}; to record; to fasten|B2|Csavarral rögzítettem a polcot.|I fixed the shelf with a screw.
mentőakció|n|rescue operation|B2|A mentőakció egész éjjel tartott.|The rescue operation went on all night.
portré|n|portrait|B2|A falon a nagyapám portréja lóg.|My grandfather's portrait hangs on the wall.
úgynevezett|adj|so-called|B2|Ez az úgynevezett tárgyas ragozás.|This is the so-called definite conjugation.
gyűjt|v|to collect; to gather; to save up {valamire}|B1|A nagybátyám bélyeget gyűjt.|My uncle collects stamps.
vállalkozás|n|business (a firm); enterprise; undertaking|B1|Saját vállalkozást indítottam.|I have started my own business.
művel|v|to cultivate; to be up to|B2|Az őseim földet műveltek.|My ancestors cultivated the land.
kilátás|n|view; prospect|A2|A várból szép a kilátás.|There is a fine view from the castle.
maguk|pron|themselves; you (several people, formal)|B1|A gyerekek maguk főzték az ebédet.|The children cooked lunch themselves.
családi|adj|family|A2|Családi ünnepre készülünk.|We are getting ready for a family celebration.
parancsnok|n|commander|B2|A katonák a parancsnokra vártak.|The soldiers were waiting for the commander.
alakít|v|to shape; to form; to play (a role); to convert {valamit, valamivé/valamire}|B2|Mindenki maga alakítja a sorsát.|Everyone shapes their own fate.
szülőváros|n|home town; hometown|A2|Meséljen a szülővárosáról!|Tell me about your home town.
kifelé|adv|outwards; out; on the way out|B1|Az ajtó kifelé nyílik.|The door opens outwards.
lop|v|to steal {valakitől/valahonnan, valamit}|B1|Pénzt lopott a főnökétől.|He stole money from his boss.
betű|n|letter (of the alphabet)|A1|Nyomtatott betűkkel írjon!|Write in block letters.
farkas|n|wolf|B1|A Bükkben újra élnek farkasok.|Wolves live in the Bükk again.
megfog|v|to take hold of; to catch; to hold; to grab|A2|Megfognád a táskámat?|Would you hold my bag?
fogoly|n|prisoner; captive|B2|A foglyokat szabadon engedték.|The prisoners were set free.
amúgy|adv|anyway; otherwise; by the way|B1|Amúgy is arra megyek.|I am going that way anyway.
csodál|v|to admire {valakit, valamiért/valami miatt}; to be surprised at|B1|Csodálom a bátorságodat.|I admire your courage.
kert|n|garden; yard (with plants)|A1|Paradicsomot termesztek a kertben.|I grow tomatoes in the garden.
`;
