export default `
veréb|n|sparrow|B1|Egy veréb ül az ablakpárkányon.|A sparrow is sitting on the windowsill.
ujjlenyomat|n|fingerprint|B1|Az útlevélhez ujjlenyomatot is vesznek.|They also take fingerprints for the passport.
lord|n|lord (the British title)|B2|A kastély egy angol lordé volt.|The castle belonged to an English lord.
párbeszéd|n|dialogue; dialog; conversation|B1|Olvassák el a párbeszédet!|Read the dialogue.
gyalogol|v|to walk; to go on foot|A2|Egy órát gyalogoltunk.|We walked for an hour.
változatlan|adj|unchanged; constant|B2|A címem változatlan.|My address is unchanged.
apai|adj|paternal; fatherly|B1|Az apai nagyapám Kassán született.|My paternal grandfather was born in Košice.
teniszezik|v|to play tennis|A2|Kedden a kollégámmal teniszezem.|On Tuesday I play tennis with my colleague.
tudás|n|knowledge|B1|A tudás hatalom.|Knowledge is power.
félidő|n|half (of a match); half-time|B1|Az első félidőben nem esett gól.|No goals were scored in the first half.
sakkozik|v|to play chess {valakivel}|A2|Apámtól tanultam sakkozni.|I learnt to play chess from my father.
kiváltó|adj|triggering; underlying (of a cause)|B2|Mi volt a betegség kiváltó oka?|What was the triggering cause of the illness?
önkéntes|n|volunteer|B1|Önkéntesként dolgozom egy kórházban.|I work as a volunteer in a hospital.
marha|n|cattle; beef; [informal] idiot|B1|A marhák a réten legelnek.|The cattle are grazing in the meadow.
megválaszol|v|to answer (a question)|B1|Minden kérdést megválaszoltam.|I answered every question.
minőségi|adj|high-quality; qualitative|B2|Itt csak minőségi bort árulnak.|They sell only high-quality wine here.
űrlap|n|form (to fill in)|A2|Az űrlap letölthető a honlapról.|The form can be downloaded from the website.
divízió|n|division (of a company or league)|B2|A csapat az első divízióban játszik.|The team plays in the first division.
pörkölt|n|meat stew with paprika; stew (with paprika)|A2|Nokedlivel kérem a pörköltet.|I would like the stew with dumplings.
visszaszerez|v|to get back {valakitől, valamit}; to regain; to recover (something lost)|B2|Sikerült visszaszereznem a pénzemet.|I managed to get my money back.
magyarul|adv|in Hungarian; [informal] in plain words|A1|Hogy mondják ezt magyarul?|How do you say this in Hungarian?
berendezés|n|furnishings; equipment; apparatus|B2|A lakás berendezése egyszerű.|The furnishings of the flat are simple.
nagykorú|adj|of age; adult|B1|A lányom már nagykorú.|My daughter is already of age.
szárazföld|n|dry land; mainland|B2|A hajósok végre szárazföldet láttak.|The sailors finally saw dry land.
kereslet|n|demand (for goods)|B2|Nő a kereslet a lakások iránt.|Demand for flats is growing.
légitársaság|n|airline|B1|Melyik légitársasággal utazol?|Which airline are you travelling with?
összejön|v|to get together {valakivel}; [informal] to work out; [informal] to start going out {valakivel}; to add up (of money)|B1|Karácsonykor összejön a család.|The family gets together at Christmas.
hibás|adj|faulty; at fault {valamiben/valamiért}; incorrect|B1|Visszavittem a hibás készüléket.|I took the faulty appliance back.
lepke|n|butterfly; moth|A2|Egy lepke szállt a virágra.|A butterfly landed on the flower.
kifogás|n|excuse; objection|B1|Mindig talál valami kifogást.|He always finds some excuse.
gyanús|adj|suspicious (causing suspicion) {valakinek}; suspect|B1|Gyanús nekem ez az ajánlat.|This offer looks suspicious to me.
tornázik|v|to do exercises; to do gymnastics|A2|Reggel tíz percet tornázom.|I exercise for ten minutes in the morning.
építés|n|construction; building (the activity)|B1|A híd építése tíz évig tartott.|The construction of the bridge took ten years.
efféle|pron|of this sort; such|B2|Nem hiszek az efféle történetekben.|I don't believe in stories of this sort.
neves|adj|renowned; well-known|B2|A templomot egy neves építész tervezte.|The church was designed by a renowned architect.
úgysem|adv|not … anyway|B1|Ne siess, úgysem érjük el a buszt!|Don't hurry, we won't catch the bus anyway.
túloldal|n|other side; far side; back (of a page)|B1|A megálló a túloldalon van.|The stop is on the other side.
legkésőbb|adv|at the latest|B1|Legkésőbb hétfőn válaszolok.|I will reply on Monday at the latest.
elfogadott|adj|accepted; approved|B2|Ez ma már elfogadott szokás.|This is an accepted custom nowadays.
szembe|adv|face to face; towards (from the opposite direction); opposite (to that place)|B1|Ülj le velem szembe!|Sit down face to face with me.
nátha|n|cold (the illness)|A2|Ez csak egy kis nátha.|It is only a slight cold.
település|n|settlement; town or village|B1|Kis településen élünk.|We live in a small settlement.
internetezik|v|to use the internet|A2|A könyvtárban ingyen lehet internetezni.|You can use the internet for free in the library.
elolt|v|to put out (a fire or light); to extinguish|B1|A tűzoltók eloltották a tüzet.|The firefighters put out the fire.
elmondás|n|account (what someone says); telling|B2|A tanú elmondása szerint sötét volt.|According to the witness's account, it was dark.
feltár|v|to uncover; to reveal {valakinek, valamit}; to excavate|B2|A vizsgálat súlyos hibákat tárt fel.|The inquiry uncovered serious faults.
egyesülés|n|unification; merger; union|B2|Budapest három város egyesülésével jött létre.|Budapest was created by the unification of three towns.
körte|n|pear; [informal] light bulb|A1|Ez a körte még kemény.|This pear is still hard.
levelezik|v|to correspond {valakivel}; to exchange letters {valakivel}|B1|Magyarul levelezünk a rokonainkkal.|We correspond with our relatives in Hungarian.
web|n|web (the internet)|B1|Ezt a receptet a weben találtam.|I found this recipe on the web.
magasság|n|height; altitude|B1|A torony magassága ötven méter.|The height of the tower is fifty metres.
szilva|n|plum|A2|Idén sok szilva termett.|There was a big crop of plums this year.
megszólal|v|to start to speak; to ring out; to speak up|B1|Sokáig senki sem szólalt meg.|For a long time no one spoke.
ügyintéző|n|clerk; case officer|B1|Az ügyintéző mindent elmagyarázott.|The clerk explained everything.
költséges|adj|costly; expensive|B2|A tető javítása költséges lesz.|Repairing the roof will be costly.
konzulátus|n|consulate|A2|Kedden megyek a konzulátusra.|I am going to the consulate on Tuesday.
felújítás|n|renovation; refurbishment|B1|A múzeum felújítás miatt zárva van.|The museum is closed for renovation.
hazautazik|v|to travel home|A2|Karácsonyra hazautazom.|I'm travelling home for Christmas.
férjezett|adj|married (of a woman)|A2|Ön férjezett vagy hajadon?|Are you married or single?
hidegháború|n|Cold War|B2|A hidegháború idején nehéz volt utazni.|It was hard to travel during the Cold War.
komplex|adj|complex; comprehensive|B2|Ez egy komplex probléma.|This is a complex problem.
programozó|n|programmer|A2|A fiam programozóként dolgozik.|My son works as a programmer.
vérzik|v|to bleed|B1|Vérzik az orrom.|My nose is bleeding.
nyilvántartás|n|register; records|B2|A neve nem szerepel a nyilvántartásban.|Your name is not in the register.
ígérkezik|v|to promise to be {valaminek}; to look set to be {valaminek}|B2|A holnapi nap nehéznek ígérkezik.|Tomorrow promises to be a hard day.
palesztin|adj|Palestinian|B2|Van egy palesztin kollégám.|I have a Palestinian colleague.
zsákutca|n|dead end; cul-de-sac|B1|Ne menj arra, zsákutca!|Don't go that way, it is a dead end.
nej|n|[formal] wife (as in nejem: my wife)|B2|Bemutatom a nejemet.|May I introduce my wife.
rang|n|rank|B2|Milyen rangban szolgált a nagyapja?|At what rank did your grandfather serve?
gitáros|n|guitarist|B1|A zenekar új gitárost keres.|The band is looking for a new guitarist.
tényleges|adj|actual; real|B2|A tényleges költség magasabb volt.|The actual cost was higher.
fényes|adj|bright; shiny; splendid|B1|Nézd, milyen fényes az a csillag!|Look how bright that star is!
keksz|n|biscuit; cookie; cracker|A2|Kérsz kekszet a teához?|Would you like a biscuit with your tea?
kivételes|adj|exceptional|B2|A lányának kivételes tehetsége van.|Her daughter has an exceptional talent.
szótár|n|dictionary|A1|Megnézem a szótárban.|I will look it up in the dictionary.
bankkártya|n|bank card; debit card|A1|Fizethetek bankkártyával?|Can I pay by bank card?
nagyszülő|n|grandparent|A1|A nyarat a nagyszüleimnél töltöttem.|I spent the summer at my grandparents'.
kincs|n|treasure|B1|A legnagyobb kincs az egészség.|Health is the greatest treasure.
ahova|adv|to where (relative)|B1|Oda megyek, ahova te.|I will go where you go.
kerülő|n|detour; roundabout way|B1|Nagy kerülőt kellett tennünk.|We had to make a long detour.
döntő|n|final (in sport)|B1|A magyar csapat bejutott a döntőbe.|The Hungarian team got into the final.
folyékonyan|adv|fluently|A2|Anyám folyékonyan beszél magyarul.|My mother speaks Hungarian fluently.
utáni|adj|after (before a noun); following|B1|Szeretem az ebéd utáni kávét.|I like my coffee after lunch.
kiszolgál|v|to serve (a customer)|B1|Az eladó gyorsan kiszolgált minket.|The assistant served us quickly.
kijelentés|n|statement; declaration|B2|A miniszter visszavonta a kijelentését.|The minister withdrew his statement.
szimbolikus|adj|symbolic; token|B2|A belépő ára csak szimbolikus.|The price of admission is only symbolic.
sehová|adv|to nowhere; nowhere (with a verb of going)|A2|Ma nem megyek sehová.|I am not going anywhere today.
reális|adj|realistic; reasonable (of a price)|B2|Ez nem reális terv.|This is not a realistic plan.
kommandó|n|commando unit; special police unit|B2|A kommandó kiszabadította a túszokat.|The commando unit freed the hostages.
térség|n|region; area|B2|A térségben kevés a munkahely.|There are few jobs in the region.
megszerzés|n|acquisition; obtaining|B2|Az állampolgárság megszerzése sokáig tart.|The acquisition of citizenship takes a long time.
hozzátartozó|n|relative; next of kin|B1|Ki a legközelebbi hozzátartozója?|Who is your next of kin?
tehetséges|adj|talented {valamiben}; gifted {valamiben}|B1|A fiad nagyon tehetséges a zenében.|Your son is very talented at music.
kisbaba|n|baby|A1|A kisbaba végre elaludt.|The baby has finally fallen asleep.
sorrend|n|order; sequence|B1|Tedd a szavakat helyes sorrendbe!|Put the words in the right order.
ismeret|n|knowledge (of a subject); familiarity|B2|A magyar nyelv ismerete előnyt jelent.|Knowledge of Hungarian is an advantage.
befordul|v|to turn into (a street) {valahova}; to turn (a corner) {valamin}|B1|Az autó befordult az utcánkba.|The car turned into our street.
bűntudat|n|guilt (the feeling); guilty conscience|B2|Bűntudatom van, mert nem hívtam fel.|I feel guilt because I did not call her.
forgalmi|adj|traffic (before a noun); of sales (forgalmi adó: sales tax)|B2|Forgalmi dugó miatt késtem.|I was late because of a traffic jam.
fúzió|n|merger; fusion|B2|A két bank bejelentette a fúziót.|The two banks announced the merger.
terjeszt|v|to spread (something); to distribute; to submit (to a body) {valamit, valaki elé/valami elé}|B2|Ne terjessz pletykákat!|Don't spread rumours.
javulás|n|improvement; recovery|B2|Az orvos gyors javulást vár.|The doctor expects a quick improvement.
amellett|adv|besides that; next to that; in favour of that|B2|Olcsó, és amellett finom is.|It is cheap, and besides that it is tasty.
megszámol|v|to count (up)|A2|Megszámoltam a pénzt.|I counted the money.
retek|n|radish|B1|Tavasszal sok retket eszünk.|We eat a lot of radishes in spring.
trend|n|trend|B2|Nem követem a legújabb trendeket.|I don't follow the latest trends.
forog|v|to turn; to spin; to revolve {valami körül/valaki körül}|B1|A kerék gyorsan forog.|The wheel is turning fast.
alakítás|n|performance (of a role); shaping; forming|B2|A színész díjat kapott az alakításáért.|The actor won a prize for his performance.
fennmaradó|adj|remaining|B2|A fennmaradó összeget jövő héten fizetem ki.|I will pay the remaining sum next week.
kinyír|v|[informal] to bump off; [informal] to kill; to cut out (with scissors)|B2|A főnök kinyír, ha megint elkésem.|The boss will kill me if I am late again.
felismerés|n|recognition; realisation; realization|B2|A betegség korai felismerése életet menthet.|Early recognition of the illness can save a life.
érvelés|n|reasoning; argument (a line of reasoning)|B2|Nem győzött meg az érvelése.|His reasoning did not convince me.
alany|n|subject (in grammar); subject (of an experiment or interview)|B2|Mi a mondat alanya?|What is the subject of the sentence?
főtitkár|n|secretary general|B2|A szervezet új főtitkárt választott.|The organisation elected a new secretary general.
eljuttat|v|to get (something to someone) {valamit, valakihez/valakinek/valahova}; to deliver {valamit, valakihez/valakinek/valahova}|B2|Eljuttatom hozzá a levelet.|I will get the letter to him.
hátrébb|adv|further back|B1|Lépjen egy kicsit hátrébb!|Step a little further back.
lemondás|n|resignation; cancellation; sacrifice (giving something up)|B2|A miniszter bejelentette a lemondását.|The minister announced his resignation.
vitathatatlan|adj|indisputable; undeniable|B2|A tehetsége vitathatatlan.|Her talent is indisputable.
lóerő|n|horsepower|B2|A motor teljesítménye száz lóerő.|The engine's output is a hundred horsepower.
pokoli|adj|hellish; infernal|B2|Pokoli hőség volt egész héten.|The heat was hellish all week.
jóllehet|conj|[formal] although; [formal] even though|B2|Eljött, jóllehet beteg volt.|He came, although he was ill.
érvel|v|to argue (give reasons) {valami mellett/valami ellen/valamivel}; to reason|B2|A képviselő a javaslat mellett érvelt.|The member of parliament argued for the proposal.
kínálat|n|range (of goods on offer); supply; selection|B2|A piacon nagy a kínálat.|There is a wide range on offer at the market.
nemi|adj|sexual; of gender|B2|Az iskolában a nemi szerepekről beszélgettünk.|At school we talked about gender roles.
számító|adj|calculating (selfish); counting as (with -nak)|B2|Hideg, számító ember.|He is a cold, calculating man.
szubjektív|adj|subjective|B2|Ez csak az én szubjektív véleményem.|This is only my subjective opinion.
tranzakció|n|transaction|B2|A tranzakció sikeres volt.|The transaction was successful.
bál|n|ball (a dance)|B1|A szüleim egy bálban ismerkedtek meg.|My parents met at a ball.
meggyilkol|v|to murder|B2|A királyt a saját testvére gyilkolta meg.|The king was murdered by his own brother.
végrehajtás|n|implementation; execution (of a plan); enforcement (of a debt)|B2|A terv végrehajtása két évig tart.|The implementation of the plan takes two years.
fokozódik|v|to intensify; to increase|B2|Estére fokozódott a fájdalom.|By evening the pain had intensified.
behatol|v|to penetrate {valahova}; to intrude {valahova}; to break in {valahova}|B2|A víz behatolt a falba.|The water penetrated the wall.
státusz|n|status; post (a permanent job)|B2|Hol látom a rendelésem státuszát?|Where can I see the status of my order?
szabálysértés|n|minor offence; misdemeanor; violation (of a rule)|B2|A tilosban parkolás szabálysértés.|Parking illegally is a minor offence.
tudósító|n|correspondent; reporter|B2|Tudósítónk a helyszínről jelentkezik.|Our correspondent is reporting from the scene.
szexel|v|[informal] to have sex {valakivel}|B2|A filmben a főszereplők szexelnek.|In the film the main characters have sex.
fordulat|n|turn; turning point; twist (in a story); turn of phrase|B2|A történet váratlan fordulatot vett.|The story took an unexpected turn.
csodáló|n|admirer|B2|Nagy csodálója vagyok Bartók zenéjének.|I am a great admirer of Bartók's music.
neurológus|n|neurologist|B2|A háziorvos neurológushoz küldött.|The family doctor sent me to a neurologist.
jelölés|n|nomination; marking; notation|B2|A film három jelölést kapott.|The film received three nominations.
műfaj|n|genre|B2|A krimi a kedvenc műfajom.|Crime fiction is my favourite genre.
elektrosokk|n|electric shock treatment; electroshock|B2|Régen sok beteget kezeltek elektrosokkal.|In the past many patients were given electric shock treatment.
szökik|v|to escape {valahonnan/valahova}; to leap; to shoot up (of prices)|B2|A nagyapám 1956-ban Ausztriába szökött.|My grandfather escaped to Austria in 1956.
csekk|n|payment slip; cheque; check (from a bank)|B1|Kitöltöttem a csekket a postán.|I filled in the payment slip at the post office.
elhangzik|v|to be said; to be heard; to be played (of music)|B2|Az ülésen sok fontos dolog elhangzott.|Many important things were said at the meeting.
körzet|n|district; zone; area|B2|Melyik körzethez tartozik ez az utca?|Which district does this street belong to?
felmerül|v|to arise; to come up; to occur to {valakiben}|B2|Felmerült egy új probléma.|A new problem has arisen.
tájékoztató|n|information leaflet; briefing|B1|Olvassa el figyelmesen a tájékoztatót!|Read the information leaflet carefully.
nemde|part|[formal] isn't it so?; [formal] is that not right?|B2|Ön a kérelmező, nemde?|You are the applicant, are you not?
vagyon|n|wealth; fortune; property; assets|B2|Az egész vagyonát a lányára hagyta.|He left all his wealth to his daughter.
fárad|v|to tire {valamitől}; to take the trouble {valamivel}; [formal] to step (this way, as a polite request) {valahova}|B1|Mostanában gyorsan fáradok.|I tire quickly these days.
megúszik|v|to get away with {valamit}; to escape (something bad) {valamit}; to get off with {valamivel}|B2|Ezt nem úszod meg!|You won't get away with this!
akárki|pron|anyone; whoever; anybody|B1|Ezt akárki meg tudja csinálni.|Anyone can do this.
huszonegy|num|twenty-one|A1|Huszonegy éves vagyok.|I am twenty-one years old.
tudomány|n|science|B1|A tudomány gyorsan fejlődik.|Science is developing fast.
elég|v|to burn up; to be consumed by fire|B2|A régi iratok elégtek a háborúban.|The old documents burnt up in the war.
megfigyel|v|to observe; to notice; to keep under surveillance|B1|Figyeld meg, hogyan csinálom!|Observe how I do it.
csupa|adv|all (covered in or full of); nothing but|B1|Csupa sár a cipőd.|Your shoes are all muddy.
szemétláda|n|rubbish bin; trash can; [informal] scumbag|B1|Dobd a szemétládába!|Throw it in the rubbish bin.
becsomagol|v|to wrap up {valamit, valamibe}; to pack|A2|Becsomagolná az ajándékot?|Would you wrap the present?
huszadik|num|twentieth|A2|A ház a huszadik század elején épült.|The house was built at the start of the twentieth century.
elfogadhatatlan|adj|unacceptable|B2|Ez a viselkedés elfogadhatatlan.|This behaviour is unacceptable.
negyed|num|quarter; quarter past (the hour before the one named)|A1|Negyed nyolc van.|It is a quarter past seven.
felkapcsol|v|to switch on (a light); to turn on (a light)|A2|Kapcsold fel a villanyt!|Switch on the light.
tőlük|pron|from them|A2|Tőlük kaptam ezt a könyvet.|I got this book from them.
laza|adj|loose; relaxed; [informal] laid-back|B1|Ez a csavar laza.|This screw is loose.
közúti|adj|road (before a noun)|B2|Nőtt a közúti balesetek száma.|The number of road accidents has risen.
kamion|n|articulated lorry; lorry; truck|B1|Hosszú sorban állnak a kamionok a határon.|The lorries are standing in a long queue at the border.
humor|n|humour; humor; sense of humour|B1|Szeretem a humorát.|I like his humour.
valamiféle|pron|some kind of; some sort of|B1|Valamiféle igazolást kérnek.|They are asking for some kind of certificate.
vegyi|adj|chemical|B2|A gyár veszélyes vegyi anyagokat használ.|The factory uses dangerous chemical substances.
zaklat|v|to harass {valakit, valamivel}; to pester {valakit, valamivel}; to bully|B2|Ne zaklass a kérdéseiddel!|Don't pester me with your questions.
napilap|n|daily newspaper; daily|B1|Melyik napilapot olvassa?|Which daily newspaper do you read?
áremelkedés|n|price rise; price increase|B2|Januártól újabb áremelkedés várható.|Another price rise is expected from January.
árcsökkenés|n|fall in prices; price drop|B2|A vásárlók örülnek az árcsökkenésnek.|Shoppers are pleased about the fall in prices.
szövetkezet|n|cooperative; co-op|B2|A nagyapám a szövetkezetben dolgozott.|My grandfather worked in the cooperative.
árapály|n|tide; ebb and flow|B2|Az árapályt főleg a Hold okozza.|The tide is caused mainly by the Moon.
felvásárol|v|to buy up; to take over (a company)|B2|Egy külföldi cég felvásárolta a földeket.|A foreign firm bought up the land.
bánik|v|to treat {valakivel}; to handle {valamivel}|B1|Jól bánik a gyerekekkel.|She treats children well.
ideér|v|to get here|A2|Mikor ér ide a busz?|When does the bus get here?
cselekszik|v|to act; to take action|B2|Mindig gyorsan cselekszik.|She always acts quickly.
cselekedik|v|to act (another form of cselekszik); to take action|B2|Helyesen cselekedtél.|You acted rightly.
bácsika|n|[informal] uncle (affectionate); [informal] little old man|B1|A bácsikám vidéken él.|My uncle lives in the country.
személyzet|n|staff; crew; personnel|B1|A szálloda személyzete nagyon kedves.|The hotel staff are very kind.
süti|n|[informal] cake; [informal] biscuit; cookie (also on a website)|A2|Kérsz még egy sütit?|Would you like another cake?
sürgősség|n|urgency|B2|Megértem az ügy sürgősségét.|I understand the urgency of the matter.
kinyomtat|v|to print out|A2|Kinyomtattam a jegyet.|I've printed out the ticket.
képregény|n|comic; comic book|B1|A fiam képregényt olvas.|My son is reading a comic.
megvitat|v|to debate {valakivel, valamit}; to talk over {valakivel, valamit}; to discuss {valakivel, valamit}|B2|Holnap megvitatjuk a javaslatot.|We will debate the proposal tomorrow.
ismételten|adv|[formal] repeatedly; [formal] once again|B2|Ismételten megszegte a szabályokat.|He repeatedly broke the rules.
versenyző|n|competitor; contestant|B1|A magyar versenyző lett az első.|The Hungarian competitor came first.
sért|v|to offend; to violate; to hurt (feelings)|B2|Sért, amit mondasz.|What you are saying offends me.
legenda|n|legend|B1|A legenda szerint itt élt egy sárkány.|According to legend, a dragon lived here.
opera|n|opera; opera house|A2|Ma este operát nézünk.|We are seeing an opera tonight.
ámen|interj|amen|B2|A pap azt mondta: ámen.|The priest said amen.
szén|n|coal; carbon|B1|Régen szénnel fűtöttünk.|We used to heat with coal.
elvisel|v|to endure; to put up with; to bear|B2|Nehéz elviselni ezt a zajt.|It is hard to endure this noise.
rakéta|n|rocket; missile|B1|A rakétát hajnalban lőtték fel.|The rocket was launched at dawn.
szerkesztő|n|editor|B2|A szerkesztő kijavította a cikket.|The editor corrected the article.
méteres|adj|… metres long; …-metre; …-meter|B1|Az uszodában huszonöt méteres medence van.|The baths have a twenty-five-metre pool.
egyenruha|n|uniform|B1|A rendőrök egyenruhát viselnek.|Police officers wear a uniform.
varázslat|n|magic; spell|B2|Ez nem varázslat, csak gyakorlás.|It is not magic, just practice.
megmarad|v|to remain; to be left over {valamiből}; to survive|B1|A régi házból csak a kapu maradt meg.|Only the gate of the old house remains.
működő|adj|working (in order); functioning; operating|B1|Van a közelben működő automata?|Is there a working cash machine nearby?
néhányszor|adv|a few times|A2|Néhányszor már jártam Pécsen.|I have been to Pécs a few times.
mérsékelt|adj|moderate; temperate|B2|Holnap mérsékelt szél várható.|A moderate wind is expected tomorrow.
odalent|adv|down there; downstairs|B1|Odalent vár a taxi.|The taxi is waiting down there.
nyilvánít|v|to declare {valakit/valamit, valaminek/valamivé}; to express (an opinion)|B2|A szerződést érvénytelennek nyilvánították.|The contract was declared invalid.
lelki|adj|spiritual; emotional; mental|B2|A hit lelki erőt ad neki.|Faith gives her spiritual strength.
megoldódik|v|to be solved; to sort itself out|B1|Szerencsére megoldódott a probléma.|Luckily the problem has been solved.
megemlékezik|v|to commemorate {valakiről/valamiről}|B2|Októberben megemlékezünk a forradalomról.|In October we commemorate the revolution.
űr|n|outer space; void; space (beyond the Earth)|B1|Az űrben nincs levegő.|There is no air in outer space.
rettenetes|adj|dreadful; terrible|B1|Rettenetes álmom volt.|I had a dreadful dream.
szárny|n|wing|B1|Eltört a madár szárnya.|The bird's wing is broken.
úriember|n|gentleman|B1|A nagyapám igazi úriember volt.|My grandfather was a real gentleman.
végrehajt|v|to carry out; to implement; to execute (an order)|B2|A katona végrehajtotta a parancsot.|The soldier carried out the order.
befelé|adv|inwards; inward|B1|Az ajtó befelé nyílik.|The door opens inwards.
un|v|to be tired of {valakit/valamit}; to be bored with {valakit/valamit}|B1|Unom már ezt a munkát.|I am tired of this job.
zseniális|adj|brilliant; ingenious|B1|Ez zseniális ötlet!|This is a brilliant idea!
fizika|n|physics|B1|A fizika volt a kedvenc tantárgyam.|Physics was my favourite subject.
jövőbeli|adj|future|B2|Meséljen a jövőbeli terveiről!|Tell me about your future plans.
kém|n|spy|B2|A film egy kémről szól.|The film is about a spy.
statisztika|n|statistics|B2|A statisztika szerint a nők tovább élnek.|According to statistics, women live longer.
máshogy|adv|differently; in another way|B1|Én ezt máshogy csinálnám.|I would do this differently.
némelyik|pron|some (of them)|B1|Némelyik szót nehéz kiejteni.|Some of the words are hard to pronounce.
demokrácia|n|democracy|B1|Magyarország parlamentáris demokrácia.|Hungary is a parliamentary democracy.
ellentmondásos|adj|contradictory; controversial|B2|Ellentmondásos hírek érkeztek a balesetről.|Contradictory reports came in about the accident.
félretesz|v|to put aside; to save up {valamire}|B1|Félreteszek neked egy szelet tortát.|I will put a slice of cake aside for you.
gyűlés|n|meeting (of many people); assembly; rally|B2|A lakók gyűlést tartottak.|The residents held a meeting.
merészel|v|to dare {-ni}; to have the nerve {-ni}|B2|Hogy merészelsz így beszélni velem?|How dare you speak to me like that?
életkor|n|age (of a person)|B1|Kérem, adja meg az életkorát!|Please give your age.
hízik|v|to put on weight; to gain weight|B1|Télen mindig hízom egy kicsit.|I always put on a little weight in winter.
felsorol|v|to list; to enumerate|B1|Sorolja fel a nemzeti ünnepeket!|List the national holidays.
összead|v|to add up; to pool (money); to marry (a couple)|B1|Add össze a két számot!|Add up the two numbers.
hozzáad|v|to add {valamihez, valamit}|B1|Adj hozzá egy kis sót!|Add a little salt.
meghosszabbít|v|to extend {valamit, valamivel}; to renew|B1|Szeretném meghosszabbítani az engedélyemet.|I'd like to extend my permit.
ingázik|v|to commute|B2|Vác és Budapest között ingázom.|I commute between Vác and Budapest.
beiratkozik|v|to enrol {valahova}; to enroll {valahova}; to sign up {valahova}|B1|Beiratkoztam a könyvtárba.|I've joined the library.
dédanya|n|great-grandmother|A2|A dédanyámat Erzsébetnek hívták.|My great-grandmother was called Erzsébet.
dédapa|n|great-grandfather|A2|A dédapám 1910-ben vándorolt ki.|My great-grandfather emigrated in 1910.
dédszülő|n|great-grandparent|A2|A dédszüleim Nagyváradon éltek.|My great-grandparents lived in Oradea.
e-mail|n|email|A1|Küldök egy e-mailt.|I will send an email.
gulyás|n|goulash (a soup); herdsman|A1|Bográcsban főzzük a gulyást.|We cook the goulash in a cauldron.
kiejtés|n|pronunciation|A2|Szép a kiejtésed.|Your pronunciation is good.
névnap|n|name day|A2|Boldog névnapot kívánok!|I wish you a happy name day!
pálinka|n|fruit brandy|A2|A nagyapám szilvából főz pálinkát.|My grandfather makes brandy from plums.
szlovák|adj|Slovak|A2|A falu a szlovák határnál van.|The village is at the Slovak border.
tejföl|n|sour cream|A2|Tejfölt teszek a levesbe.|I put sour cream in the soup.
uszoda|n|swimming pool|A2|Hetente járok uszodába.|I go to the swimming pool every week.
vágány|n|track; platform|A2|A vonat az ötödik vágányra érkezik.|The train is arriving at platform five.
adatlap|n|data sheet; form|B1|Az adatlapot magyarul kell kitölteni.|The form must be completed in Hungarian.
alaptörvény|n|Fundamental Law (Hungary's constitution)|B2|Az Alaptörvény 2012-ben lépett hatályba.|The Fundamental Law came into force in 2012.
államalapítás|n|founding of the state|B1|Augusztusban az államalapítást ünnepeljük.|In August we celebrate the founding of the state.
anyakönyvi kivonat|nphr|certificate of birth, marriage or death|B1|Csatoltam a fiam anyakönyvi kivonatát.|I have attached my son's birth certificate.
anyakönyvvezető|n|registrar|B1|Az anyakönyvvezető átvette az iratokat.|The registrar took the documents.
anyanyelv|n|mother tongue; native language|A2|Apámnak a magyar az anyanyelve.|Hungarian is my father's mother tongue.
Balaton|n|Lake Balaton|A1|A Balaton az ország legnagyobb tava.|Lake Balaton is the country's largest lake.
Budapest|n|Budapest|A1|A húgom Budapesten tanul.|My younger sister studies in Budapest.
címer|n|coat of arms|B1|A címer tetején a Szent Korona látható.|The Holy Crown can be seen on top of the coat of arms.
családfa|n|family tree|B1|Lerajzoltam a családfánkat.|I have drawn our family tree.
családi állapot|nphr|marital status|A2|Mi a családi állapota?|What is your marital status?
Duna|n|the Danube|A1|A Duna átfolyik Budapesten.|The Danube flows through Budapest.
egyszerűsített honosítás|nphr|simplified naturalisation; simplified naturalization|B1|Az egyszerűsített honosításhoz tudni kell magyarul.|For simplified naturalisation you must know Hungarian.
élettárs|n|cohabiting partner|B1|Az élettársammal lakom.|I live with my partner.
Erdély|n|Transylvania|A2|A nagyanyám Erdélyben született.|My grandmother was born in Transylvania.
erkölcsi bizonyítvány|nphr|certificate of good conduct; criminal record certificate|B2|A munkához erkölcsi bizonyítvány kell.|The job requires a certificate of good conduct.
eskütétel|n|taking of the oath; oath ceremony|B1|Az eskütétel májusban lesz.|The oath ceremony will be in May.
Európai Unió|nphr|European Union|A2|Magyarország 2004 óta az Európai Unió tagja.|Hungary has been a member of the European Union since 2004.
felmenő|n|ancestor; ascendant|B1|Vannak magyar felmenői?|Do you have Hungarian ancestors?
Felvidék|n|former Upper Hungary (today's Slovakia)|B1|Rokonaink élnek a Felvidéken.|We have relatives living in former Upper Hungary.
fénymásolat|n|photocopy|B1|Elég egy fénymásolat?|Is a photocopy enough?
házassági anyakönyvi kivonat|nphr|marriage certificate|B1|Kérem a házassági anyakönyvi kivonatot is.|I need the marriage certificate too, please.
hiánypótlás|n|supplying of missing documents|B2|Harminc napot kaptam a hiánypótlásra.|I was given thirty days to supply the missing documents.
honfoglalás|n|the Hungarian conquest of the Carpathian Basin|B1|A honfoglalást Árpád vezette.|The Hungarian conquest was led by Árpád.
honosítás|n|naturalisation; naturalization; recognition (of a foreign diploma)|B1|Honosítás útján lettem magyar állampolgár.|I became a Hungarian citizen by naturalisation.
honosítási okirat|nphr|certificate of naturalisation|B2|Az eskü után átvettem a honosítási okiratot.|After the oath I received the certificate of naturalisation.
igazolványkép|n|passport photo|B1|Hol lehet igazolványképet csináltatni?|Where can I have a passport photo taken?
illeték|n|official fee; duty|B2|Kell illetéket fizetni?|Is there a fee to pay?
irányítószám|n|postcode; zip code|A2|Mi a város irányítószáma?|What is the town's postcode?
Kárpátalja|n|Transcarpathia (in Ukraine)|B1|A családom Kárpátaljáról származik.|My family comes from Transcarpathia.
kérelmező|n|applicant|B1|A kérelmezőnek személyesen kell megjelennie.|The applicant must appear in person.
keresztlevél|n|certificate of baptism|B2|Megtaláltuk a dédanyám keresztlevelét.|We found my great-grandmother's certificate of baptism.
kettős állampolgárság|nphr|dual citizenship|B1|Magyarország megengedi a kettős állampolgárságot.|Hungary allows dual citizenship.
kokárda|n|rosette; cockade|B1|Március tizenötödikén kokárdát viselünk.|We wear a rosette on the fifteenth of March.
kormányablak|n|government service centre; government service center|B1|A kormányablakban igényeltem útlevelet.|I applied for a passport at the government service centre.
közjegyző|n|notary public|B2|A közjegyző hitelesítette az aláírást.|The notary certified the signature.
köztársasági elnök|nphr|President of the Republic|B1|A honosításról a köztársasági elnök dönt.|The President of the Republic decides on naturalisation.
lakcímkártya|n|address card|A2|A lakcímkártyát postán küldik.|They send the address card by post.
Magyarország|n|Hungary|A1|Nyáron Magyarországra utazunk.|We are travelling to Hungary in the summer.
meghatalmazás|n|authorisation; power of attorney; authorization|B2|Meghatalmazást adtam az ügyvédemnek.|I gave my lawyer power of attorney.
melléklet|n|attachment; enclosure; supplement (of a newspaper)|B1|A fordítást mellékletként küldöm.|I am sending the translation as an attachment.
névmódosítás|n|amendment of one's name|B2|Kér névmódosítást is?|Are you also asking to have your name amended?
nyelvtudás|n|knowledge of a language; language skills|B1|Fejleszteni szeretném a nyelvtudásomat.|I would like to improve my language skills.
okirat|n|official document; deed|B2|Az eredeti okiratot is hozza magával!|Bring the original document with you too.
önéletrajz|n|CV; account of one's life; résumé; autobiography|B1|Kézzel írtam az önéletrajzomat.|I wrote my CV by hand.
szabadságharc|n|war of independence|B1|A szabadságharc 1849-ben ért véget.|The war of independence ended in 1849.
személyi igazolvány|nphr|identity card; ID card|A2|Elvesztettem a személyi igazolványomat.|I have lost my identity card.
születési anyakönyvi kivonat|nphr|birth certificate|B1|Megvan a nagyapám születési anyakönyvi kivonata.|I have my grandfather's birth certificate.
születési hely|nphr|place of birth|A2|A születési helyem Kolozsvár.|My place of birth is Cluj.
születési idő|nphr|date of birth|A2|Kérem a születési idejét.|Your date of birth, please.
születési név|nphr|name at birth; maiden name|A2|Mi az édesanyja születési neve?|What is your mother's maiden name?
tartózkodási engedély|nphr|residence permit|B1|Meghosszabbították a tartózkodási engedélyemet.|They have extended my residence permit.
Tisza|n|the Tisza (river)|A2|Szeged a Tisza partján fekszik.|Szeged lies on the bank of the Tisza.
utónév|n|given name (official term); first name (official term)|B1|Két utónevem van.|I have two given names.
Vajdaság|n|Vojvodina (in Serbia)|B1|Szabadka a Vajdaságban van.|Subotica is in Vojvodina.
vármegye|n|county (the official term since 2023)|B1|Magyarországon tizenkilenc vármegye van.|There are nineteen counties in Hungary.
visszahonosítás|n|renaturalisation; restoration of citizenship|B2|A volt állampolgárok visszahonosítást kérhetnek.|Former citizens may apply for renaturalisation.
anyai ágon|phr|on the mother's side|B1|Anyai ágon magyar származású vagyok.|I am of Hungarian descent on my mother's side.
anyja neve|nphr|mother's maiden name (on forms)|A2|Ide írja az anyja nevét!|Write your mother's maiden name here.
apai ágon|phr|on the father's side|B1|Apai ágon erdélyi a családom.|My family is Transylvanian on my father's side.
attól függ|phr|it depends|A2|Attól függ, milyen lesz az idő.|It depends on what the weather will be like.
boldog karácsonyt|phr|merry Christmas; happy Christmas|A1|Boldog karácsonyt kívánok az egész családnak!|I wish the whole family a merry Christmas!
boldog születésnapot|phr|happy birthday|A1|Boldog születésnapot, nagymama!|Happy birthday, Grandma!
boldog új évet|phr|happy New Year|A1|Boldog új évet kívánunk mindenkinek!|We wish everyone a happy New Year!
családi név|nphr|surname; family name; last name|A2|A családi nevem Szabó.|My surname is Szabó.
egy kicsit|phr|a little; a bit|A1|Egy kicsit fáradt vagyok.|I am a little tired.
egyre inkább|phr|more and more; increasingly|B1|Egyre inkább otthon érzem magam itt.|I feel more and more at home here.
fazék|n|cooking pot; pot (for cooking)|A2|A leves a nagy fazékban van.|The soup is in the big cooking pot.
fésű|n|comb|A2|Van nálad fésű?|Do you have a comb on you?
halotti anyakönyvi kivonat|nphr|death certificate|B2|Megvan a dédapám halotti anyakönyvi kivonata.|I have my great-grandfather's death certificate.
határon túli|phr|from beyond the border (of Hungarians in neighbouring countries)|B2|Sok határon túli magyar tanul Budapesten.|Many Hungarians from beyond the border study in Budapest.
házszám|n|house number|A2|Az utcát tudom, de a házszámot nem.|I know the street, but not the house number.
hiteles fordítás|nphr|certified translation|B1|Csatolja az okirat hiteles fordítását!|Attach a certified translation of the document.
hogy vagy|phr|[informal] how are you?|A1|Rég láttalak, hogy vagy?|I haven't seen you for ages, how are you?
Isten éltessen|phr|many happy returns (on a birthday or name day)|A2|Isten éltessen sokáig, Péter!|Many happy returns, Péter!
Isten hozott|phr|welcome (to one person, informal)|A2|Isten hozott nálunk!|Welcome to our home!
Isten hozta|phr|welcome (to one person, formal)|A2|Isten hozta Magyarországon!|Welcome to Hungary!
kefe|n|brush|B1|Kefével tisztítom a cipőmet.|I clean my shoes with a brush.
kerékpár|n|bicycle; bike|A2|Kerékpárral járok munkába.|I go to work by bicycle.
kettős kereszt|nphr|double cross (in the coat of arms)|B2|A magyar címerben kettős kereszt látható.|There is a double cross in the Hungarian coat of arms.
kezét csókolom|phr|hello (a man's polite greeting to a woman)|B1|Kezét csókolom, Mária néni!|Hello, Aunt Mária!
kifli|n|crescent roll|A1|Két kiflit kérek.|Two crescent rolls, please.
koszorú|n|wreath|B2|Koszorút tettünk a sírra.|We laid a wreath on the grave.
legyen szíves|phr|[formal] please|A1|Legyen szíves, csukja be az ajtót!|Please close the door.
légy szíves|phr|[informal] please|A1|Légy szíves, add ide a sót!|Pass me the salt, please.
ma este|phr|tonight; this evening|A1|Ma este moziba megyünk.|We are going to the cinema tonight.
mák|n|poppy seed; poppy; [informal] luck|B1|Mákkal vagy dióval kéred a tésztát?|Would you like your pasta with poppy seed or walnuts?
málna|n|raspberry|A2|Málnát szedtünk a kertben.|We picked raspberries in the garden.
már nem|phr|no longer; not any more|A1|Már nem lakom ott.|I no longer live there.
még egyszer|phr|once more; again|A1|Mondja még egyszer, kérem!|Say it once more, please.
még mindig|phr|still|A2|Még mindig esik az eső.|It is still raining.
még nem|phr|not yet|A1|Még nem reggeliztem.|I have not had breakfast yet.
meggy|n|sour cherry|A2|A meggy savanyúbb, mint a cseresznye.|Sour cherries are sharper than sweet cherries.
minden bizonnyal|phr|in all likelihood; almost certainly|B2|Minden bizonnyal holnap megérkezik a levél.|In all likelihood the letter will arrive tomorrow.
minden jót|phr|all the best|A1|Minden jót kívánok önnek!|I wish you all the best!
mi újság|phr|what's new?|A1|Szia, mi újság nálatok?|Hi, what's new with you?
nem baj|phr|never mind; it doesn't matter|A1|Nem baj, majd holnap megcsináljuk.|Never mind, we will do it tomorrow.
nem is|phr|not even; not at all|A2|Nem is tudtam, hogy itt vagy.|I did not even know that you were here.
nem számít|phr|it doesn't matter|A2|Nem számít, mennyibe kerül.|It doesn't matter how much it costs.
nemzeti ünnep|nphr|national holiday|A2|Március tizenötödike nemzeti ünnep.|The fifteenth of March is a national holiday.
nincs mit|phr|you're welcome; not at all|A1|Nincs mit, szívesen segítettem.|You're welcome, I was glad to help.
oklevél|n|diploma; charter; certificate (of merit)|B1|Júniusban kaptam meg az oklevelemet.|I received my diploma in June.
őszibarack|n|peach|A2|Ez az őszibarack nagyon édes.|This peach is very sweet.
ponty|n|carp|B1|A halászlé pontyból készül.|Fisherman's soup is made from carp.
pünkösd|n|Whitsun; Pentecost|B1|Pünkösdkor hazautazunk a szüleimhez.|At Whitsun we travel home to my parents.
radír|n|rubber (for pencil marks); eraser|A2|Kölcsönadod a radírodat?|Will you lend me your rubber?
sárgabarack|n|apricot|A2|Sárgabarackból főzök lekvárt.|I make jam from apricots.
sárgarépa|n|carrot|A2|Tegyél sárgarépát a levesbe!|Put some carrot in the soup.
semmi baj|phr|no problem; never mind|A1|Semmi baj, bárkivel előfordul.|No problem, it happens to anyone.
sok sikert|phr|good luck; I wish you success|A1|Sok sikert a vizsgához!|Good luck with the exam!
sok szerencsét|phr|good luck|A2|Sok szerencsét az új munkához!|Good luck with the new job!
Szent Korona|nphr|the Holy Crown of Hungary|B1|A Szent Koronát az Országházban őrzik.|The Holy Crown is kept in the Parliament building.
többek között|phr|among other things; among others|B1|Többek között magyarul is tanulok.|Among other things, I am learning Hungarian.
túl sok|phr|too much; too many|A1|Túl sok cukor van a kávéban.|There is too much sugar in the coffee.
ükszülő|n|great-great-grandparent|B2|Mindenkinek tizenhat ükszülője van.|Everyone has sixteen great-great-grandparents.
zsemle|n|bread roll|A1|Vajas zsemlét reggelizem.|I have a buttered bread roll for breakfast.
kérdéses|adj|in question; doubtful|B2|Hol volt a kérdéses napon?|Where were you on the day in question?
városháza|n|town hall; city hall|A2|A városháza a főtéren áll.|The town hall stands on the main square.
pompás|adj|splendid; magnificent|B2|A várból pompás a kilátás.|The view from the castle is splendid.
leány|n|[formal] girl; [formal] daughter|B2|A házaspárnak egy fia és egy leánya született.|The couple had a son and a daughter.
egyesít|v|to unite; to merge {valamit, valamivel}; to combine {valamit, valamivel}|B2|Pestet, Budát és Óbudát 1873-ban egyesítették.|Pest, Buda and Óbuda were united in 1873.
nyertes|n|winner|B1|A nyertes egy utazást kap.|The winner gets a trip.
visszafizet|v|to pay back {valakinek, valamit}; to repay {valakinek, valamit}; to refund|B1|Jövő héten visszafizetem a kölcsönt.|I will pay back the loan next week.
vadász|n|hunter|B1|A vadász az erdőbe indult.|The hunter set off into the forest.
vonzódik|v|to be attracted {valakihez/valamihez}|B2|Mindig vonzódtam a zenéhez.|I have always been attracted to music.
ravasz|adj|cunning; sly|B1|Ravasz, mint a róka.|He is as cunning as a fox.
sugall|v|to suggest (indirectly); to imply|B2|A cikk azt sugallja, hogy hiba történt.|The article suggests that there was a mistake.
üdvözlet|n|greeting; regards|A2|Add át üdvözletemet a szüleidnek!|Give my greetings to your parents.
csalódás|n|disappointment|B1|A film nagy csalódás volt.|The film was a big disappointment.
legjobban|adv|best; most|A2|Ki beszél a legjobban magyarul?|Who speaks Hungarian best?
elront|v|to spoil; to get wrong; to break (a machine); to upset (one's stomach)|B1|Az eső elrontotta a kirándulást.|The rain spoilt the trip.
farm|n|farm|B1|A nagybátyám egy farmon dolgozik Kanadában.|My uncle works on a farm in Canada.
rab|n|prisoner; captive; slave (to a habit)|B2|Két rab megszökött a börtönből.|Two prisoners escaped from the prison.
blokk|n|till receipt; block; receipt (in a shop)|A2|Kéri a blokkot?|Would you like the receipt?
főszereplő|n|main character; lead (in a film or play)|B1|A regény főszereplője egy fiatal orvos.|The novel's main character is a young doctor.
tavalyi|adj|last year's|B1|A tavalyi nyár nagyon meleg volt.|Last year's summer was very hot.
pia|n|[informal] booze|B2|Ki hozza a piát a buliba?|Who is bringing the booze to the party?
szkeptikus|adj|sceptical {valamivel szemben}; skeptical {valamivel szemben}|B2|Szkeptikus vagyok a tervvel szemben.|I am sceptical about the plan.
törzs|n|trunk (of a tree or body); tribe|B2|Ennek a fának vastag a törzse.|This tree has a thick trunk.
medence|n|pool; basin; pelvis|A2|A gyerekek a medencében úsznak.|The children are swimming in the pool.
fegyveres|adj|armed|B2|Fegyveres őrök állnak a kapuban.|Armed guards are standing at the gate.
végzet|n|fate; doom|B2|Senki sem kerülheti el a végzetét.|No one can escape their fate.
landol|v|to land {valahol}|B1|A gép időben landolt Budapesten.|The plane landed in Budapest on time.
alkalmatlan|adj|unsuitable {valamire}; inconvenient; unfit {valamire}|B2|Ez a cipő alkalmatlan a túrázásra.|These shoes are unsuitable for hiking.
szórakoztató|adj|entertaining; amusing; fun|B1|Az előadás nagyon szórakoztató volt.|The show was very entertaining.
önbizalom|n|self-confidence; confidence (in oneself)|B1|A siker önbizalmat ad.|Success gives you self-confidence.
ráadás|n|encore; extra|B2|A közönség ráadást kért.|The audience asked for an encore.
tényező|n|factor|B2|Az ár fontos tényező.|Price is an important factor.
kialakul|v|to take shape; to develop; to form|B2|Lassan kialakul a terv.|The plan is slowly taking shape.
elveszett|adj|lost|B1|Megtalálták az elveszett bőröndömet.|They have found my lost suitcase.
mindaddig|adv|until then; for as long (as)|B2|Itt maradok mindaddig, amíg szükség van rám.|I will stay here for as long as I am needed.
józan|adj|sober; sensible|B1|A sofőr teljesen józan volt.|The driver was completely sober.
mindenütt|adv|everywhere|A2|Mindenütt kerestem a kulcsot.|I have looked for the key everywhere.
lövöldözés|n|shooting; gunfire|B2|A lövöldözésben ketten megsérültek.|Two people were injured in the shooting.
szakszervezet|n|trade union; labor union|B2|A szakszervezet magasabb béreket követel.|The trade union is demanding higher wages.
sárkány|n|dragon; kite|B1|A mesében a sárkánynak hét feje van.|In the tale the dragon has seven heads.
galéria|n|gallery; loft (a raised floor in a room)|B1|Új kiállítás nyílt a galériában.|A new exhibition has opened in the gallery.
készlet|n|set; stock; supply; kit|B2|Egy készlet poharat kaptunk ajándékba.|We got a set of glasses as a present.
folytatás|n|continuation; sequel|B1|Kíváncsian várom a történet folytatását.|I am eager to hear the continuation of the story.
raj|n|swarm; squad; shoal|B2|Egy raj méh szállt a fára.|A swarm of bees settled on the tree.
felszerelés|n|equipment; gear; installation|B1|A síeléshez drága felszerelés kell.|You need expensive equipment for skiing.
bebizonyít|v|to prove (conclusively) {valakinek, valamit}|B2|Bebizonyítom, hogy igazam van.|I will prove that I am right.
rendezvény|n|event (an organised one); function (a gathering)|B1|A rendezvény este hatkor kezdődik.|The event starts at six in the evening.
állítólagos|adj|alleged; supposed|B2|Az állítólagos tolvajt elengedték.|The alleged thief was released.
együttes|n|band; ensemble; group (of musicians)|B1|Melyik a kedvenc együttesed?|Which is your favourite band?
katasztrófa|n|disaster; catastrophe|B1|Az árvíz nagy katasztrófa volt.|The flood was a great disaster.
küszöb|n|threshold; doorstep|B2|Megbotlottam a küszöbben.|I tripped on the threshold.
ezüst|n|silver|A2|Ez a gyűrű ezüstből van.|This ring is made of silver.
itteni|adj|of this place; local|B1|Az itteni emberek nagyon kedvesek.|The local people here are very kind.
önző|adj|selfish|B1|Ne légy ilyen önző!|Don't be so selfish!
előtér|n|foreground; lobby; entrance hall|B2|A kép előterében egy ló áll.|A horse stands in the foreground of the picture.
félelmetes|adj|frightening; formidable; scary|B1|Éjjel félelmetes az erdő.|The forest is frightening at night.
formális|adj|formal|B2|Ez csak egy formális lépés.|This is only a formal step.
valahová|adv|to somewhere; somewhere (with a verb of going)|A2|Menjünk el valahová a hétvégén!|Let's go somewhere at the weekend!
lemarad|v|to fall behind {valakitől/valamiben/valamivel}; to miss {valamiről}|B1|A túrán lemaradtam a többiektől.|On the hike I fell behind the others.
párhuzamos|adj|parallel {valamivel}|B2|Ez az utca párhuzamos a Dunával.|This street is parallel to the Danube.
céges|adj|company (before a noun); corporate|B1|Céges autóval járok.|I drive a company car.
idősebb|adj|older {valakinél}; elder; senior (before a name)|A2|A férjem két évvel idősebb nálam.|My husband is two years older than me.
gyűjtemény|n|collection|B1|A múzeumnak gazdag gyűjteménye van.|The museum has a rich collection.
vonzó|adj|attractive; appealing|B1|Ez nagyon vonzó ajánlat.|This is a very attractive offer.
ambíció|n|ambition|B2|Nincsenek politikai ambícióim.|I have no political ambitions.
hallgató|n|university student; listener; receiver (of a phone)|B1|Az egyetemnek tízezer hallgatója van.|The university has ten thousand students.
császár|n|emperor|B1|Ferenc József osztrák császár és magyar király volt.|Franz Joseph was Emperor of Austria and King of Hungary.
cipel|v|to lug; to carry (something heavy)|B1|Egész nap cipeltem a bőröndöt.|I lugged the suitcase around all day.
automatikus|adj|automatic|B1|Automatikus választ kaptam a levelemre.|I got an automatic reply to my letter.
kívánság|n|wish; request|B1|Teljesült a kívánságom.|My wish has come true.
pezsgő|n|sparkling wine; champagne|A2|Éjfélkor pezsgővel koccintunk.|At midnight we drink a toast with sparkling wine.
példakép|n|role model|B1|A nagyapám a példaképem.|My grandfather is my role model.
indián|n|Native American; American Indian|B1|Gyerekként sokat olvastam az indiánokról.|As a child I read a lot about Native Americans.
bő|adj|loose (of clothes); abundant; baggy; a good (a little more than)|B1|Ez a nadrág túl bő nekem.|These trousers are too loose for me.
napközben|adv|during the day|A2|Napközben nem vagyok otthon.|I am not at home during the day.
bukkan|v|to come across {valakire/valamire}; to emerge|B2|Régi levelekre bukkantam a padláson.|I came across old letters in the attic.
hazavisz|v|to take home; to drive home|A2|Hazaviszlek kocsival.|I will take you home by car.
felül|adv|on top; above; over (an amount or age, with -n)|B1|A törölközők felül vannak a szekrényben.|The towels are at the top of the cupboard.
áruló|n|traitor|B2|Árulónak nevezték a barátai.|His friends called him a traitor.
ár#flood|n|flood; current (of a river)|B2|Az ár elvitte a hidat.|The flood swept away the bridge.
nappal|n|daytime; day (not night)|A2|Nyáron hosszabbak a nappalok.|The days are longer in summer.
hegy#tip|n|tip; point (of a pencil or knife)|B2|Kitört a ceruzám hegye.|The tip of my pencil has broken off.
paradicsom#paradise|n|paradise|B2|Ez a sziget maga a paradicsom.|This island is paradise itself.
sürgősségi|adj|emergency (before a noun)|B1|A mentő a sürgősségi osztályra vitte.|The ambulance took him to the emergency department.
él|n|edge (of a blade); head (of a list or group); crease (in trousers)|B2|Vigyázz a kés élére!|Mind the edge of the knife.
követ|n|envoy; minister (a diplomat)|B2|A király követet küldött Rómába.|The king sent an envoy to Rome.
órás|n|watchmaker|B2|Elvittem az órámat az óráshoz.|I took my watch to the watchmaker.
ravasz|n|trigger|B2|A vadász meghúzta a ravaszt.|The hunter pulled the trigger.
együttes|adj|joint; combined|B2|Együttes erővel sikerült.|We managed it with a joint effort.
bűnös|n|culprit; sinner|B2|A bűnöst megbüntették.|The culprit was punished.
szerelmes|n|lover (someone in love); sweetheart|B1|A szerelmesek kézen fogva sétáltak.|The lovers were walking hand in hand.
ezüst|adj|silver (in colour or material)|A2|Ezüst nyakláncot kaptam ajándékba.|I got a silver necklace as a present.
egész|n|whole; the whole thing; point (in a decimal number)|B1|Az egészet megettem.|I ate the whole thing.
várhatóan|adv|probably (as is expected); in all probability|B2|A vonat várhatóan tíz percet késik.|The train will probably be ten minutes late.
illetően|postp|[formal] regarding (with -t); [formal] concerning (with -t)|B2|Az árat illetően még nem döntöttünk.|We have not yet decided regarding the price.
változatlanul|adv|still (as before); unchanged|B2|Változatlanul ugyanott lakom.|I still live in the same place.
megelőzően|postp|[formal] prior to (with -t); [formal] before (with -t)|B2|A műtétet megelőzően nem szabad enni.|You must not eat prior to the operation.
baloldali|adj|left-wing|B2|Egy baloldali pártra szavazott.|He voted for a left-wing party.
szerzői|adj|author's (szerzői jog: copyright)|B2|A könyvet szerzői jog védi.|The book is protected by copyright.
trendi|adj|[informal] trendy|B2|Ez most nagyon trendi hely.|This is a very trendy place now.
beleértve|postp|including (with -t)|B1|Mindenki eljött, engem is beleértve.|Everyone came, including me.
rátok|pron|onto you (several people, informal); at you (several people, informal)|A2|A bejáratnál várok rátok.|I will wait for you at the entrance.
tőletek|pron|from you (several people, informal)|A2|Sokat tanultam tőletek.|I have learnt a lot from you.
tiétek|pron|yours (several people, informal)|A2|Ez az autó a tiétek?|Is this car yours?
hányas|adj|what number (of a bus or room); what size (of shoes)|A2|Hányas busz megy a pályaudvarra?|What number bus goes to the railway station?
`;
