export default `
belül|adv|inside; on the inside|A2|A ház belül nagyon szép.|The house is very nice inside.
árt|v|to harm {valakinek/valaminek}; to do damage {valakinek/valaminek}; to be bad for {valakinek/valaminek}|B1|A dohányzás árt az egészségnek.|Smoking harms your health.
ebbe|pron|into this|A2|Ebbe a dobozba tedd!|Put it into this box.
csakis|part|only; solely|B2|Ez csakis rajtad múlik.|This depends on you only.
végleges|adj|final; permanent; definitive|B1|Ez a végleges döntésem.|This is my final decision.
fiatalkor|n|youth (the time of life)|B1|Fiatalkoromban sokat sportoltam.|I did a lot of sport in my youth.
titokzatos|adj|mysterious|B2|Kaptam egy titokzatos levelet.|I got a mysterious letter.
egykori|adj|former; one-time|B2|Találkoztam az egykori tanárommal.|I met my former teacher.
ötödik|num|fifth|A1|A lányom ötödik osztályba jár.|My daughter is in her fifth year at school.
hozzáállás|n|attitude; approach|B2|Tetszik a hozzáállásod.|I like your attitude.
megszáll|v|to stay (at a hotel) {valahol}; to occupy (with an army) {valamit}|B1|Egy kis panzióban szálltunk meg.|We stayed at a small guest house.
est|n|evening; evening event|B2|Irodalmi estet tartanak a könyvtárban.|A literary evening is being held at the library.
fesztivál|n|festival|A2|Nyáron sok fesztivál van az országban.|There are many festivals in the country in summer.
puha|adj|soft|A2|Puha párnán szeretek aludni.|I like sleeping on a soft pillow.
akta|n|file (of papers); dossier|B2|Az ügyintéző elővette az aktámat.|The clerk took out my file.
családtag|n|family member|A2|Minden családtag eljött az esküvőre.|Every family member came to the wedding.
csap|n|tap; faucet|A2|Csöpög a csap.|The tap is dripping.
fed|v|to cover|B2|Hó fedi a hegyeket.|Snow covers the mountains.
polgári|adj|civil; middle-class; civilian|B2|Csak polgári esküvőnk volt.|We only had a civil wedding.
elhatároz|v|to decide; to resolve|B1|Elhatároztam, hogy megtanulok magyarul.|I've decided to learn Hungarian.
rajtam|pron|on me|A2|Nincs rajtam sapka.|I do not have a hat on.
kétségtelen|adj|undoubted; beyond doubt|B2|Kétségtelen, hogy igaza van.|It is beyond doubt that he is right.
igazolvány|n|identity card; pass; ID|A2|Mutassa az igazolványát, kérem!|Show your ID card, please.
metró|n|underground; metro; subway|A1|Metróval gyorsabb.|It is quicker by metro.
kitűnő|adj|excellent|B1|Kitűnő volt a vacsora.|The dinner was excellent.
zenekar|n|orchestra; band|A2|Hegedülök egy zenekarban.|I play the violin in an orchestra.
basszus|interj|[vulgar] damn
sérülés|n|injury; damage|B1|Szerencsére csak könnyű sérülés.|Luckily it is only a minor injury.
benyomás|n|impression|B2|Jó benyomást tett rám.|She made a good impression on me.
bekerül|v|to get in {valahova}; to be admitted {valahova}|B1|A fiam bekerült a csapatba.|My son got into the team.
épül|v|to be built {valamiből}; to be based on {valamire}|B1|Ez a ház téglából épült.|This house was built of brick.
enyhe|adj|mild; slight|B1|Idén enyhe volt a tél.|The winter was mild this year.
kettes|adj|number two; pass (the second lowest school mark)|A2|A kettes villamos a Duna mellett megy.|The number two tram runs along the Danube.
palacsinta|n|pancake; crepe|A1|Lekváros palacsintát sütöttem.|I made pancakes with jam.
mellesleg|adv|incidentally; by the way|B2|Mellesleg én is ott voltam.|Incidentally, I was there too.
bukik|v|to fail (at school) {valamiből}; to fall; [informal] to fall for {valakire/valamire}|B2|Tavaly matekból bukott.|He failed maths last year.
kerítés|n|fence|B1|Zöldre festettük a kerítést.|We painted the fence green.
létező|adj|existing; real|B2|Ez létező probléma.|This is a real problem.
tanárnő|n|teacher (a woman)|A1|A tanárnő lassan beszél.|The teacher speaks slowly.
beenged|v|to let in {valakit, valahova}|B1|Engedd be a macskát!|Let the cat in.
kétségbeesett|adj|desperate; in despair|B2|Kétségbeesett levelet írt.|She wrote a desperate letter.
kacsa|n|duck; hoax (false news)|A2|Kacsák úsznak a tavon.|Ducks are swimming on the lake.
elkísér|v|to accompany {valakit, valahova}; to see (someone) to a place|B1|Elkísérlek az orvoshoz.|I'll go with you to the doctor's.
bejelentés|n|announcement; report (to an authority); registration (of an address)|B2|Fontos bejelentést szeretnék tenni.|I would like to make an important announcement.
jelen|adj|present|B1|Tedd a mondatot jelen időbe!|Put the sentence into the present tense.
mostani|adj|present (of now); current|B1|Szeretem a mostani munkámat.|I like my present job.
lelép|v|to step down {valamiről}; to step off {valamiről}; [informal] to clear off|B2|Óvatosan lépj le a járdáról!|Step down from the pavement carefully.
hetedik|num|seventh|A1|A hetedik kerületben lakom.|I live in the seventh district.
ritkán|adv|rarely; seldom|A1|Ritkán nézek tévét.|I rarely watch TV.
találkozás|n|meeting; encounter|B1|Emlékszel az első találkozásunkra?|Do you remember our first meeting?
függöny|n|curtain|A2|Húzd el a függönyt!|Draw the curtain.
merül|v|to sink {valamibe}; to dive {valahova}; to run down (of a battery)|B2|A csónak lassan a vízbe merült.|The boat slowly sank into the water.
kormányzó|n|governor; regent|B2|Hunyadi János az ország kormányzója volt.|János Hunyadi was the governor of the country.
részletes|adj|detailed|B1|Írjon részletes önéletrajzot!|Write a detailed CV.
körülnéz|v|to look around {valahol}|A2|Körülnézünk a belvárosban.|We'll have a look around the town centre.
mondanivaló|n|what one has to say; message (of a work)|B2|Nincs több mondanivalóm.|I have nothing more to say.
elromlik|v|to break down; to go bad|A2|Elromlott a mosógép.|The washing machine has broken down.
válogat|v|to sort; to be choosy; to pick and choose {valamiből/valami között}|B2|A régi fényképeket válogatom.|I am sorting the old photographs.
többnyire|adv|mostly|B1|Többnyire otthon ebédelek.|I mostly have lunch at home.
rájuk|pron|onto them; at them; for them (of waiting)|A2|Ne várj rájuk!|Don't wait for them.
tyúk|n|hen; chicken|A2|A tyúk mindennap tojik.|The hen lays every day.
állandóan|adv|constantly; all the time|B1|Állandóan fáj a fejem.|I constantly have a headache.
utóbb|adv|later on|B2|Utóbb kiderült, hogy tévedtem.|Later on it turned out that I was wrong.
iskolai|adj|school|A2|Holnap kezdődik az iskolai szünet.|The school holiday starts tomorrow.
képtelen|adj|unable {-ni/valamire}; absurd; incapable {valamire/-ni}|B2|Képtelen vagyok korán felkelni.|I am unable to get up early.
nálad|pron|[informal] at your place; [informal] on you; [informal] than you|A2|Találkozzunk nálad!|Let's meet at your place!
párna|n|pillow; cushion|A2|Kérhetek még egy párnát?|May I have another pillow?
méltóság|n|dignity; dignitary|B2|Méltósággal viselte a betegségét.|She bore her illness with dignity.
heves|adj|fierce; violent; heated|B2|Heves vita alakult ki.|A fierce argument broke out.
odabent|adv|in there; inside|B1|Odabent jó meleg van.|It is nice and warm in there.
oly|adv|so (literary for olyan)|B2|Oly régen láttalak!|It is so long since I saw you!
vizes|adj|wet {valamitől}|A2|Még vizes a hajam.|My hair is still wet.
harcos|n|warrior; fighter|B2|Bátor harcosok védték a várat.|Brave warriors defended the castle.
köszönt|v|to greet; to toast; to welcome|B1|Szeretettel köszöntöm a vendégeket.|I warmly welcome the guests.
kormányzat|n|government; administration|B2|A kormányzat új programot indított.|The government has launched a new programme.
zöldség|n|vegetable; [informal] nonsense|A1|Egyél több zöldséget!|Eat more vegetables!
elsődleges|adj|primary|B2|Az elsődleges célunk a biztonság.|Our primary aim is safety.
hatásos|adj|effective; impressive|B2|Ez a gyógyszer nagyon hatásos.|This medicine is very effective.
lefelé|adv|downwards; down|A2|Ez a lift lefelé megy.|This lift is going down.
világháború|n|world war|B1|A második világháború 1945-ben ért véget.|The Second World War ended in 1945.
szoknya|n|skirt|A1|Hosszú szoknyát viselt.|She wore a long skirt.
szűk|adj|narrow; tight (of clothes)|A2|Szűk utcákon sétáltunk.|We walked along narrow streets.
takaró|n|blanket; cover|A2|Hozok egy meleg takarót.|I will bring a warm blanket.
karakter|n|character|B2|A nagymamám erős karakter volt.|My grandmother was a strong character.
érik|v|to ripen; to mature|B2|Júniusban érik a cseresznye.|Cherries ripen in June.
ellenében|postp|in return for; against|B2|A fordítást díj ellenében készítik el.|The translation is made in return for a fee.
ellenkezőleg|adv|on the contrary|B2|Nem haragszom, ellenkezőleg, örülök.|I am not angry; on the contrary, I am glad.
kicserél|v|to replace {valamit, valamire}; to exchange {valamit, valamire}; to swap|B1|Ki tudná cserélni ezt az inget?|Could you exchange this shirt?
tartalék|n|reserve; spare|B2|Van egy kis tartalékunk a bankban.|We have a small reserve in the bank.
észrevesz|v|to notice|B1|Nem vettem észre a táblát.|I didn't notice the sign.
csakúgy|adv|just as; just like (csakúgy, mint)|B2|Orvos lett, csakúgy, mint az apja.|He became a doctor, just like his father.
rabol|v|to rob {valamit}; to steal (by force) {valakitől, valamit}; to take up (someone's time)|B2|Két férfi bankot rabolt.|Two men robbed a bank.
emleget|v|to keep mentioning; to talk often of|B2|Nagyapám sokat emlegette a faluját.|My grandfather often talked of his village.
javul|v|to improve; to get better|B1|Sokat javult a kiejtésed.|Your pronunciation has improved a lot.
mégpedig|conj|namely; and what is more|B2|Egy gond van, mégpedig az ár.|There is one problem, namely the price.
légi|adj|air; aerial|B2|A vihar miatt leállt a légi közlekedés.|Air traffic has stopped because of the storm.
kiderít|v|to find out {valakiről/valamiről, valamit}; to uncover|B1|Kiderítem, mikor indul a vonat.|I will find out when the train leaves.
húzódik|v|to drag on; to stretch {valahol}; to withdraw {valahova}|B2|Hónapok óta húzódik az ügy.|The matter has been dragging on for months.
holt|adj|dead (literary, or in set phrases)|B2|A latin holt nyelv.|Latin is a dead language.
tányér|n|plate|A1|Kérek egy tányér levest.|I would like a plate of soup.
béka|n|frog|B1|A béka a tóba ugrott.|The frog jumped into the pond.
vastag|adj|thick|A2|Vegyél fel vastag zoknit!|Put on thick socks!
eleinte|adv|at first|B1|Eleinte semmit sem értettem.|At first I understood nothing.
elkészít|v|to make; to get (something) ready; to prepare|A2|Elkészítettem a reggelit.|I've made breakfast.
borravaló|n|tip (money)|A2|Adtál borravalót?|Did you leave a tip?
akad|v|to get stuck {valamibe/valamin}; to turn up; to come across {valakire/valamire}|B2|A kabátom egy szögbe akadt.|My coat got stuck on a nail.
rohad|v|to rot|B2|A fa alatt rohad az alma.|The apples are rotting under the tree.
tanya|n|farmstead; farm|B1|A nagyszüleim tanyán éltek.|My grandparents lived on a farmstead.
valamikor|adv|at some time; once (in the past); sometime|A2|Valamikor délután felhívlak.|I will call you at some time in the afternoon.
ribanc|n|[vulgar] slut; [vulgar] bitch (an insult)
magától|pron|by itself; of one's own accord; [formal] from you|B1|Az ajtó magától becsukódik.|The door closes by itself.
tiszt|n|officer|B2|A dédapám tiszt volt a hadseregben.|My great-grandfather was an officer in the army.
váratlan|adj|unexpected|B1|Váratlan vendégünk érkezett.|We had an unexpected guest.
koalíció|n|coalition|B2|A két párt koalíciót kötött.|The two parties formed a coalition.
csökkenés|n|decrease; fall (in number); decline|B2|Az árak csökkenésére számítunk.|We expect a decrease in prices.
flamenco|n|flamenco|B2|A flamenco spanyol tánc.|Flamenco is a Spanish dance.
botrány|n|scandal; scene (a public row)|B2|Az ügyből nagy botrány lett.|The affair turned into a big scandal.
plusz|adv|plus; extra|A2|Kettő plusz három egyenlő öttel.|Two plus three equals five.
mögötte|pron|behind him, her or it|A2|Ott a templom, mögötte van az iskola.|There is the church; the school is behind it.
kolbász|n|sausage|A1|A csabai kolbász csípős.|Csaba sausage is spicy.
szabadul|v|to be freed {valahonnan}; to get rid of {valakitől/valamitől}|B2|Tavaly szabadult a börtönből.|He was freed from prison last year.
dehogynem|part|of course (contradicting a negative); yes indeed|B1|Nem kérsz sütit? Dehogynem!|Don't you want some cake? Of course I do!
generációs|adj|generational; -generation|B2|Harmadik generációs magyar vagyok.|I am a third-generation Hungarian.
meghívás|n|invitation|A2|Köszönjük a meghívást.|Thank you for the invitation.
kecske|n|goat|A2|A kecske megette a káposztát.|The goat ate the cabbage.
negatív|adj|negative|B1|Negatív lett a tesztem.|My test was negative.
arab|adj|Arab; Arabic|A2|Az arab írás nagyon szép.|Arabic script is very beautiful.
hobbi|n|hobby|A1|A főzés a hobbim.|Cooking is my hobby.
üzemanyag|n|fuel|B1|Megint drágult az üzemanyag.|Fuel has gone up again.
intenzív|adj|intensive; intense|B1|Intenzív tanfolyamra járok.|I am attending an intensive course.
hűvös|adj|cool; chilly|A2|Hűvösek már az esték.|The evenings are chilly now.
tök|n|pumpkin; marrow (the vegetable); squash|B1|Télen gyakran sütünk tököt.|We often bake pumpkin in winter.
vezetéknév|n|surname; last name; family name|A1|Magyarul a vezetéknév áll elöl.|In Hungarian the surname comes first.
hamburger|n|hamburger; burger|A1|Kérek egy hamburgert sült krumplival.|A hamburger with chips, please.
alapít|v|to found; to start (a family); to establish|B1|Szent István alapította a magyar államot.|Saint Stephen founded the Hungarian state.
bika|n|bull|B1|A bika a réten legel.|The bull is grazing in the meadow.
megtilt|v|to forbid {valakinek, valamit}; to ban|B1|Az orvos megtiltotta nekem a kávét.|The doctor has forbidden me coffee.
tízezer|num|ten thousand|A1|Tízezer forintba kerül.|It costs ten thousand forints.
földszint|n|ground floor; first floor (in American use)|A1|A pénztár a földszinten van.|The cash desk is on the ground floor.
várakozás|n|waiting; wait; expectation|B1|Hosszú várakozás után sorra kerültem.|After a long wait my turn came.
kivel|pron|with whom; who with|A1|Kivel beszéltél?|Who did you speak with?
fagy|v|to freeze|B1|Éjjel fagyni fog.|It will freeze tonight.
epizód|n|episode|B1|Láttad az utolsó epizódot?|Have you seen the last episode?
megbirkózik|v|to cope {valamivel}; to manage {valamivel}|B2|Egyedül is megbirkózom a feladattal.|I can cope with the task on my own.
palota|n|palace|B1|Megnéztük a királyi palotát.|We went to see the royal palace.
szimbólum|n|symbol|B2|A galamb a béke szimbóluma.|The dove is the symbol of peace.
sós|adj|salty; savoury; savory|A2|Kicsit sós a leves.|The soup is a little salty.
kihívás|n|challenge|B2|Az új munka nagy kihívás.|The new job is a big challenge.
nagyanya|n|grandmother|A1|A nagyanyám csak magyarul beszélt.|My grandmother spoke only Hungarian.
rajtad|pron|[informal] on you|A2|Szép ruha van rajtad.|You have a nice dress on.
rasszista|adj|racist|B2|Nem tűrjük a rasszista megjegyzéseket.|We do not tolerate racist remarks.
zenész|n|musician|A2|A családban mindenki zenész.|Everyone in the family is a musician.
izgalom|n|excitement; nervousness|B1|Nem tudtam aludni az izgalomtól.|I could not sleep for excitement.
egyértelmű|adj|clear (leaving no doubt); unambiguous; obvious|B2|Egyértelmű választ kérek.|I would like a clear answer.
ártalmatlan|adj|harmless {valakire/valamire}|B2|Ez a kígyó ártalmatlan az emberre.|This snake is harmless to humans.
bánya|n|mine (for coal or ore); quarry|B1|A dédapám bányában dolgozott.|My great-grandfather worked in a mine.
szövetséges|n|ally|B2|Lengyelország régi szövetségesünk.|Poland is an old ally of ours.
kirándulás|n|excursion; hike; trip; outing|A2|Kirándulást tervezünk a Mátrába.|We are planning a trip to the Mátra.
felszín|n|surface|B2|Az olaj a víz felszínén úszik.|Oil floats on the surface of the water.
kopog|v|to knock {valamin}; to patter|A2|Valaki kopog az ajtón.|Someone is knocking at the door.
rock|n|rock music; rock|B1|Fiatalon sok rockot hallgattam.|I listened to a lot of rock music when I was young.
sodor|v|to sweep along; to roll (between the fingers)|B2|A víz a partra sodorta a csónakot.|The water swept the boat onto the shore.
lovas|n|rider; horseman|B2|A lovas leszállt a lóról.|The rider got off the horse.
érzék|n|sense; flair|B2|Jó érzéke van a nyelvekhez.|She has a flair for languages.
kifejt|v|to explain (in detail); to set out (a view); to exert|B2|Kifejtené bővebben a véleményét?|Would you explain your opinion in more detail?
tanácsol|v|to advise {valakinek, valamit}|B1|Mit tanácsol nekem?|What do you advise me to do?
gyógyít|v|to heal; to cure; to treat {valakit, valamivel}|B1|Az állatorvos állatokat gyógyít.|A vet treats animals.
mostanra|adv|by now|B1|Mostanra biztosan hazaért.|She must have got home by now.
kevesen|num|few people|A2|Kevesen jöttek el az órára.|Few people came to the lesson.
nemes|adj|noble; nobleman|B2|Nemes célra gyűjtünk.|We are collecting for a noble cause.
reggeli|n|breakfast|A1|A reggeli benne van az árban.|Breakfast is included in the price.
habár|conj|although|B2|Elmegyek, habár nincs sok kedvem.|I will go, although I do not much feel like it.
profi|adj|[informal] professional; [informal] very good at {valamiben}; [informal] pro|B1|Az öccse profi focista.|His younger brother is a professional footballer.
jogosítvány|n|driving licence; driver's license|A2|Tavaly szereztem jogosítványt.|I got my driving licence last year.
megnősül|v|to get married (of a man)|A2|Harmincévesen nősültem meg.|I got married at thirty.
kábítószer|n|drug (narcotic)|B2|A rendőrök kábítószert találtak az autóban.|The police found drugs in the car.
kosár|n|basket|A2|Tedd az almát a kosárba!|Put the apples in the basket.
tisztáz|v|to clarify {valakivel, valamit}; to clear up|B2|Ezt a kérdést még tisztázni kell.|This question still needs to be clarified.
univerzum|n|universe|B2|Az univerzum folyamatosan tágul.|The universe is constantly expanding.
köröm|n|nail (of a finger or toe); fingernail|A2|Levágtam a körmömet.|I have cut my nails.
másodszor|adv|for the second time; secondly|A2|Másodszor vagyok Magyarországon.|I am in Hungary for the second time.
belüli|adj|within {valamin}; inside {valamin}|B2|Az országon belüli szállítás ingyenes.|Delivery within the country is free.
potenciális|adj|potential|B2|Ma jön egy potenciális vevő.|A potential buyer is coming today.
szövet|n|fabric; tissue (of the body); cloth|B2|A kabát finom szövetből készült.|The coat is made of fine fabric.
sztár|n|star (a famous person); celebrity|B1|Egy film után sztár lett belőle.|After one film she became a star.
miatti|adj|due to; caused by|B2|Elnézést a késés miatti kellemetlenségért.|Sorry for the inconvenience caused by the delay.
galamb|n|pigeon; dove|B1|Ne etesd a galambokat!|Don't feed the pigeons.
megházasodik|v|to get married; to marry|A2|Az öcsém tavaly megházasodott.|My younger brother got married last year.
ág|n|branch; line (of a family)|B1|Egy madár ül az ágon.|A bird is sitting on the branch.
boríték|n|envelope|A2|Tegye az iratokat egy borítékba!|Put the documents in an envelope.
megbízás|n|commission; assignment|B2|Új megbízást kaptunk a várostól.|We have had a new commission from the town.
légkör|n|atmosphere|B2|Jó a légkör a munkahelyemen.|The atmosphere at my workplace is good.
eközben|adv|meanwhile|B2|Én főztem, eközben ő megterített.|I cooked; meanwhile he laid the table.
kínos|adj|embarrassing; awkward|B1|Kínos helyzetbe kerültem.|I got into an embarrassing situation.
ütközik|v|to collide {valamivel/valakivel/valaminek/valamibe}; to clash {valamivel}; to run into (an obstacle) {valamibe}|B2|A busz egy teherautóval ütközött.|The bus collided with a lorry.
befolyás|n|influence|B2|Nagy befolyása van a gyerekekre.|She has a great influence on the children.
bútor|n|furniture; piece of furniture|A2|Új bútort vettünk a nappaliba.|We bought new furniture for the living room.
ritmus|n|rhythm|B1|Tetszik a dal ritmusa.|I like the rhythm of the song.
alkohol|n|alcohol|A2|Nem iszom alkoholt.|I do not drink alcohol.
magában|adv|to oneself; by itself|B1|Gyakran beszél magában.|He often talks to himself.
megfeledkezik|v|to forget about {valakiről/valamiről}|B2|Teljesen megfeledkeztem a találkozóról.|I completely forgot about the meeting.
derék|n|waist; lower back; worthy (as an adjective)|B1|Ez a nadrág derékban szűk.|These trousers are tight at the waist.
elfárad|v|to get tired {valamitől/valamiben}|A2|Nagyon elfáradtam az úton.|I got very tired on the journey.
feljön|v|to come up {valahova}; to rise (of the sun or moon)|A2|Jöjjön fel a második emeletre!|Come up to the second floor.
zuhany|n|shower|A1|Zuhany is van a szobában?|Is there a shower in the room too?
domb|n|hill|A2|A templom egy dombon áll.|The church stands on a hill.
védekezés|n|defence; protection; defense|B2|A legjobb védekezés a támadás.|The best defence is attack.
profil|n|profile|B2|Töltsön fel képet a profiljához!|Upload a picture for your profile.
tehetség|n|talent; gift (ability)|B1|Tehetsége van a zenéhez.|He has a talent for music.
lezár|v|to close off; to lock; to conclude|B1|A rendőrség lezárta a hidat.|The police have closed off the bridge.
zokni|n|sock|A1|Lyukas a zoknim.|My sock has a hole in it.
kukorica|n|maize; sweetcorn; corn|A2|Az Alföldön sok kukoricát termesztenek.|A lot of maize is grown on the Great Plain.
sas|n|eagle|B1|Egy sas köröz a hegy fölött.|An eagle is circling above the mountain.
izom|n|muscle|B1|Minden izmom fáj.|All my muscles ache.
könny|n|tear (from crying)|B1|Könnyek folytak az arcán.|Tears were running down her face.
vállalkozó|n|entrepreneur; self-employed person; contractor|B1|Egyéni vállalkozó vagyok.|I am self-employed.
nahát|interj|well I never; wow|B1|Nahát, te is itt vagy!|Well I never, you are here too!
aréna|n|arena|B2|A koncert az arénában lesz.|The concert will be in the arena.
hű|adj|faithful {valakihez/valamihez}; loyal {valakihez/valamihez}|B2|Hű maradt a hazájához.|He remained faithful to his homeland.
megállapodik|v|to agree (on terms) {valakivel, valamiben/valamiről}; to settle down|B2|Megállapodtunk az eladóval az árban.|We agreed on the price with the seller.
anomália|n|anomaly|B2|A mérés anomáliát mutatott.|The measurement showed an anomaly.
hm|interj|hmm|B1|Hm, ezen még gondolkodnom kell.|Hmm, I need to think about that.
feltölt|v|to upload {valamit, valahova}; to charge (a battery); to top up; to fill up {valamit, valamivel}|B1|Töltse fel a fényképét!|Upload your photograph.
felfedezés|n|discovery|B2|A kutatók fontos felfedezést tettek.|The researchers made an important discovery.
ni|interj|[informal] look there|B2|Ott van, ni!|There it is, look!
pici|adj|tiny; little|A2|Van egy pici kertünk.|We have a tiny garden.
önálló|adj|independent; self-reliant; separate|B1|A lányom már nagyon önálló.|My daughter is very independent now.
értékelés|n|evaluation; assessment; review (by a customer); rating|B2|Jó értékelést kaptam a munkámra.|I got a good evaluation for my work.
akármi|pron|anything; whatever|B1|Akármi történik, hívj fel!|Whatever happens, call me.
puszta|adj|bare; mere; deserted|B2|Puszta kézzel fogott halat.|He caught a fish with his bare hands.
célzó|adj|aimed at; aiming|B2|Elfogadták az árak csökkentését célzó tervet.|The plan aimed at cutting prices was accepted.
eltölt|v|to spend (time) {valamit, valamivel}; to fill (with a feeling) {valakit, valamivel}|B1|Egy szép hetet töltöttünk el Sopronban.|We spent a lovely week in Sopron.
ügyel|v|to take care {valamire/valakire}; to be on duty; to pay attention {valamire}|B2|Ügyeljen a helyesírásra!|Take care with the spelling.
fő|v|to be cooking; to boil|B1|Fő a krumpli.|The potatoes are boiling.
törvénytelen|adj|unlawful; illegal; [dated] illegitimate (of a child)|B2|A bíróság szerint a döntés törvénytelen.|According to the court the decision is unlawful.
vereség|n|defeat|B2|A csapat súlyos vereséget szenvedett.|The team suffered a heavy defeat.
hűha|interj|[informal] wow; [informal] oh my|B1|Hűha, de megnőttél!|Wow, how you have grown!
idei|adj|this year's|B1|Az idei nyár nagyon meleg.|This year's summer is very hot.
pénztárca|n|wallet; purse (for money)|A1|Nem találom a pénztárcámat.|I cannot find my wallet.
tál|n|dish; bowl; platter|A2|Tedd a salátát egy nagy tálba!|Put the salad in a big dish.
megszökik|v|to escape {valahonnan}; to run away {valahonnan/valaki elől/valami elől}|B1|A kutya megszökött az udvarból.|The dog escaped from the yard.
őrnagy|n|major (the rank)|B2|A nagybátyám őrnagy a rendőrségnél.|My uncle is a major in the police.
erőteljes|adj|powerful; vigorous|B2|Az énekesnek erőteljes hangja van.|The singer has a powerful voice.
négyen|num|four (people); the four of us, you or them|A2|Négyen vagyunk a családban.|There are four of us in the family.
bicikli|n|bicycle; bike|A1|Ellopták a biciklimet.|My bicycle has been stolen.
gyémánt|n|diamond|B2|A gyémánt nagyon kemény.|Diamond is very hard.
hazatér|v|to return home {valahonnan/valahova}|B1|Húsz év után hazatért a falujába.|After twenty years he returned home to his village.
versenyez|v|to compete {valakivel/valamiért}; to race {valakivel}|B1|Tíz csapat versenyez a kupáért.|Ten teams are competing for the cup.
esés|n|fall; drop|B2|Az esés után fájt a térdem.|My knee hurt after the fall.
elkezdődik|v|to begin (of an event); to get under way; to start (of an event)|A2|Siess, már elkezdődött a film!|Hurry, the film has already begun!
szál|n|thread; strand; stem (in counting flowers)|B1|Kilóg egy szál a pulóveredből.|A thread is hanging out of your jumper.
ügyvezető|n|managing director; manager|B2|A szerződést az ügyvezető írja alá.|The contract is signed by the managing director.
aukció|n|auction|B2|A festményt aukción adták el.|The painting was sold at auction.
sütemény|n|cake (small or sliced); pastry|A1|Vegyél még a süteményből!|Have some more cake!
hatodik|num|sixth|A1|Június az év hatodik hónapja.|June is the sixth month of the year.
véres|adj|bloody|B2|Véres lett a zsebkendőm.|My handkerchief got bloody.
csokoládé|n|chocolate|A1|Vettem egy tábla csokoládét.|I bought a bar of chocolate.
tartozó|adj|belonging {valakihez/valamihez}|B2|A házhoz tartozó kert elég nagy.|The garden belonging to the house is quite big.
logika|n|logic|B2|Ebben nincs semmi logika.|There is no logic in this.
befejezés|n|ending; completion|B1|Nem tetszett a film befejezése.|I did not like the ending of the film.
féltékeny|adj|jealous {valakire/valamire}|B1|A kisfiú féltékeny a húgára.|The little boy is jealous of his younger sister.
gomba|n|mushroom; fungus|A2|Gombát is teszek a pizzára.|I am putting mushrooms on the pizza too.
hulla|n|corpse; dead body; [informal] dead tired|B2|A krimi elején találnak egy hullát.|At the start of the crime story they find a corpse.
szamár|n|donkey; [informal] fool|B1|A szamár makacs állat.|The donkey is a stubborn animal.
terep|n|terrain; field (as opposed to the office)|B2|Nehéz terepen túráztunk.|We hiked over difficult terrain.
hivatás|n|vocation; calling; profession|B2|A tanítás nekem hivatás.|For me teaching is a vocation.
eszerint|adv|according to this; so then|B2|Eszerint holnap zárva lesznek.|According to this they will be closed tomorrow.
elkövetkezendő|adj|[formal] coming; [formal] forthcoming|B2|Az elkövetkezendő hetekben sok dolgunk lesz.|We will have a lot to do in the coming weeks.
beszámoló|n|report; account|B2|Rövid beszámolót írtam az útról.|I wrote a short report on the trip.
festő|n|painter; decorator|A2|Munkácsy Mihály híres festő volt.|Mihály Munkácsy was a famous painter.
kihoz|v|to bring out {valamit, valahonnan}; to deliver|B1|Hozz ki egy széket a konyhából!|Bring a chair out of the kitchen.
emlékezet|n|memory (the ability)|B2|Emlékezetből mondta el a verset.|She recited the poem from memory.
olló|n|scissors|A2|Vágd el ollóval!|Cut it with scissors.
odafigyel|v|to pay close attention {valakire/valamire}; to listen carefully|B1|Odafigyelek az ékezetekre.|I pay close attention to the accents.
tévedés|n|error; mistake (a wrong belief); wrong number|B1|Itt valami tévedés lesz.|There must be some error here.
felír|v|to note down; to prescribe {valakinek, valamit}; to write down|A2|Felírom a címet.|I'll note down the address.
tükröz|v|to reflect; to mirror|B2|Az ár tükrözi a minőséget.|The price reflects the quality.
pecsét|n|stamp (on a document); seal; stain|B1|Nincs pecsét az igazoláson.|There is no stamp on the certificate.
blog|n|blog|B1|Blogot írok az utazásaimról.|I write a blog about my travels.
rejlik|v|to lie hidden {valamiben/valami mögött}|B2|Miben rejlik a siker titka?|Where does the secret of success lie?
szelet|n|slice; cutlet; bar (of chocolate)|A2|Kérsz egy szelet tortát?|Would you like a slice of cake?
cser|n|Turkey oak|B2|Ebben az erdőben cser és bükk nő.|Turkey oak and beech grow in this forest.
előkészít|v|to prepare (in advance) {valamit, valamire/valamihez}|B1|Készítse elő az iratait!|Have your documents ready.
hozzánk|pron|to us; to our place|A2|Gyertek el hozzánk vasárnap!|Come to our place on Sunday!
kétségkívül|adv|undoubtedly|B2|Kétségkívül ez a legjobb megoldás.|This is undoubtedly the best solution.
egyenes|adj|straight; direct; straightforward|A2|Húzz egy egyenes vonalat!|Draw a straight line.
zongora|n|piano|A2|A nappaliban áll egy zongora.|There is a piano in the living room.
sógor|n|brother-in-law|B1|A sógorom Pécsen lakik.|My brother-in-law lives in Pécs.
nagybácsi|n|uncle|A2|A nagybácsi ajándékot hozott.|Uncle has brought a present.
szocialista|adj|socialist|B2|Magyarország negyven évig szocialista ország volt.|Hungary was a socialist country for forty years.
alapuló|adj|based on {valamin}|B2|Ez igaz történeten alapuló film.|This is a film based on a true story.
alapul|v|to be based on {valamin}|B2|A barátság bizalmon alapul.|Friendship is based on trust.
bőrönd|n|suitcase|A1|Becsomagoltam a bőröndöt.|I have packed the suitcase.
táncosnő|n|dancer (a woman)|B2|A nagynéném táncosnő volt.|My aunt was a dancer.
fogorvos|n|dentist|A1|Félek a fogorvostól.|I am afraid of the dentist.
ekkora|pron|this big; this size|B1|Még sosem láttam ekkora halat.|I have never seen a fish this big.
futó|n|runner; bishop (in chess)|B1|A futók célba értek.|The runners have reached the finish.
átöltözik|v|to change one's clothes; to get changed {valamibe}|A2|Gyorsan átöltözöm.|I'll quickly get changed.
feletti|adj|above; over|B2|A bolt feletti lakásban lakunk.|We live in the flat above the shop.
elnöki|adj|presidential|B2|Az elnöki palota a Várban van.|The presidential palace is in the Castle District.
muzulmán|adj|Muslim|B2|A szomszédunk muzulmán.|Our neighbour is Muslim.
tempó|n|pace; tempo|B2|Túl gyors nekem ez a tempó.|This pace is too fast for me.
hibáztat|v|to blame {valakit, valamiért/valami miatt}|B2|Ne engem hibáztass a késésért!|Don't blame me for the delay.
felnevel|v|to bring up (to adulthood); to raise (children)|B1|A nagyszüleim öt gyereket neveltek fel.|My grandparents brought up five children.
önkéntes|adj|voluntary; volunteer|B1|Önkéntes munkát végzek egy kórházban.|I do voluntary work in a hospital.
nyitás|n|opening|B1|Már nyitás előtt sor állt a boltnál.|There was a queue at the shop even before opening.
negyven|num|forty|A1|Negyven percet vártam.|I waited forty minutes.
tekinthető|adj|to be regarded as {valaminek}|B2|Az ügy lezártnak tekinthető.|The matter can be regarded as closed.
évezred|n|millennium|B2|A magyarok több mint egy évezrede élnek itt.|Hungarians have lived here for more than a millennium.
kanál|n|spoon; spoonful|A1|Két kanál cukorral kérem.|With two spoons of sugar, please.
hangerő|n|volume (of sound)|B1|Vedd lejjebb a hangerőt!|Turn the volume down.
energiaforrás|n|energy source|B2|A szél megújuló energiaforrás.|Wind is a renewable energy source.
pénzintézet|n|[formal] financial institution; [formal] bank|B2|Melyik pénzintézetnél van számlája?|Which financial institution do you have an account with?
mindeddig|adv|so far; until now|B2|Mindeddig nem kaptam választ.|So far I have had no answer.
világszerte|adv|all over the world; worldwide|B2|A tokaji bor világszerte ismert.|Tokaj wine is known all over the world.
gát|n|dam; dyke; levee; barrier; hurdle|B2|A folyó átszakította a gátat.|The river burst the dam.
szerelő|n|mechanic; fitter; repairman|A2|Elvittem az autót a szerelőhöz.|I took the car to the mechanic.
visszaesés|n|decline; downturn; relapse|B2|A turizmusban nagy volt a visszaesés.|There was a big decline in tourism.
modul|n|module|B2|A tanfolyam három modulból áll.|The course consists of three modules.
lakbér|n|rent (for a home)|A2|Mennyi a lakbér havonta?|How much is the rent a month?
mókus|n|squirrel|B1|A mókus felszaladt a fára.|The squirrel ran up the tree.
illető|n|the person in question|B2|Ismeri az illetőt?|Do you know the person in question?
követelés|n|demand; claim|B2|A cég elfogadta a dolgozók követeléseit.|The company accepted the workers' demands.
márka|n|brand; make (of a car); mark (the former German money)|B1|Melyik a kedvenc márkád?|Which is your favourite brand?
élelmiszer|n|food (as goods); groceries|A2|Sokat költünk élelmiszerre.|We spend a lot on food.
mell|n|breast; chest|B1|Az anya a melléhez szorította a babát.|The mother held the baby close to her breast.
felgyorsít|v|to speed up; to accelerate|B2|Fel lehet gyorsítani az eljárást?|Can the procedure be speeded up?
reform|n|reform|B2|Az oktatásban reformra van szükség.|Reform is needed in education.
eláll|v|to stop (of rain); to withdraw {valamitől}; to block {valamit}; to keep (of food); to stick out|B1|Végre elállt az eső.|The rain has stopped at last.
részvényes|n|shareholder; stockholder|B2|A részvényesek új igazgatót választottak.|The shareholders elected a new director.
korszak|n|era; period; age|B2|Új korszak kezdődött az életemben.|A new era has begun in my life.
szándékosan|adv|deliberately; on purpose|B1|Nem szándékosan csináltam.|I did not do it deliberately.
középpont|n|centre (the middle point); focus; center|B2|Szeret a figyelem középpontjában lenni.|He likes to be the centre of attention.
banán|n|banana|A1|Kérek egy kiló banánt.|A kilo of bananas, please.
megnyugszik|v|to calm down {valamitől}; to be reassured|B1|Nyugodjon meg, minden rendben van!|Calm down, everything is all right.
totál|adv|[informal] totally|B2|Totál elfelejtettem.|I totally forgot.
érv|n|argument (a reason)|B2|Ez jó érv.|That is a good argument.
gitár|n|guitar|A2|Kaptam egy gitárt karácsonyra.|I got a guitar for Christmas.
tudatos|adj|conscious (intended); deliberate|B2|Ez tudatos döntés volt.|It was a conscious decision.
apuka|n|daddy; father; dad|A1|Mivel foglalkozik az apukád?|What does your dad do?
munkaidő|n|working hours|A2|A munkaidőm nyolctól négyig tart.|My working hours are from eight to four.
befejeződik|v|to come to an end; to finish (of an event); to end|B1|Ötkor fejeződik be az előadás.|The lecture ends at five.
végtelen|adj|endless; infinite|B2|Végtelen türelme van.|She has endless patience.
elmarad|v|to be cancelled; to lag behind {valakitől/valamitől/valamivel/valaki mögött/valami mögött}; to be canceled|B1|A mai óra elmarad.|Today's lesson is cancelled.
kávézó|n|café; coffee shop; cafe|A1|Üljünk be egy kávézóba!|Let's go and sit in a café!
tulajdonképpen|adv|actually; in fact|B1|Tulajdonképpen igazad van.|Actually, you are right.
későbbi|adj|later|B1|Van egy későbbi vonat is?|Is there a later train too?
átlag|n|average|B1|A fizetése az átlag fölött van.|His pay is above the average.
szánalmas|adj|pathetic; pitiful|B2|Ez szánalmas kifogás.|That is a pathetic excuse.
megünnepel|v|to celebrate (an occasion)|B1|Ezt meg kell ünnepelni!|This calls for a celebration!
hamu|n|ash|B2|A tűzből csak hamu maradt.|Only ash was left of the fire.
barátkozik|v|to make friends {valakivel}|B1|A fiam könnyen barátkozik.|My son makes friends easily.
bab|n|bean|A2|Babból főzök levest.|I am making soup from beans.
utánoz|v|to imitate; to copy|B2|A gyerekek utánozzák a szüleiket.|Children imitate their parents.
szappan|n|soap|A2|Moss kezet szappannal!|Wash your hands with soap!
helyettes|n|deputy; substitute|B2|Az igazgató helyettesével beszéltem.|I spoke to the director's deputy.
romantikus|adj|romantic|B1|Romantikus filmet néztünk.|We watched a romantic film.
védelmez|v|to defend {valakitől/valamitől}; to shield {valakitől/valamitől}|B2|Mindig védelmezte a húgát.|He always defended his younger sister.
vas|n|iron (the metal)|B1|A kapu vasból van.|The gate is made of iron.
stadion|n|stadium|A2|Megtelt a stadion.|The stadium has filled up.
káosz|n|chaos|B2|Reggel káosz volt az utakon.|There was chaos on the roads in the morning.
hűséges|adj|loyal {valakihez/valamihez}; faithful {valakihez/valamihez}|B1|A kutya hűséges a gazdájához.|A dog is loyal to its owner.
burkol|v|to cover {valamit, valamivel}; to tile; to wrap {valamit, valamibe}|B2|Csempével burkoltuk a falat.|We covered the wall with tiles.
strand|n|beach; open-air pool|A1|Délután kimegyünk a strandra.|We are going to the beach in the afternoon.
liba|n|goose|B1|Márton-napon libát eszünk.|We eat goose on Saint Martin's Day.
kizárólagos|adj|exclusive; sole|B2|Ő a lakás kizárólagos tulajdonosa.|She is the sole owner of the flat.
lekapcsol|v|to switch off (a light); to turn off (a light)|A2|Lekapcsoltam a lámpát.|I switched off the lamp.
sakk|n|chess; check (in chess)|A2|A sakk a kedvenc játékom.|Chess is my favourite game.
bújik|v|to hide {valahova}; to snuggle {valakihez}; to slip (into clothes or bed) {valamibe}|B1|A macska az ágy alá bújt.|The cat hid under the bed.
kénytelen|adj|forced {-ni}; having no choice {-ni}|B2|Kénytelen voltam taxit hívni.|I was forced to call a taxi.
tisztít|v|to clean; to peel (vegetables)|B1|A szemüvegemet tisztítom.|I'm cleaning my glasses.
malac|n|piglet; pig|A2|Újévkor malacot sütünk.|At New Year we roast a piglet.
bennük|pron|in them|B1|Nem bízom bennük.|I do not trust them.
izraeli|adj|Israeli|B1|A férje izraeli állampolgár.|Her husband is an Israeli citizen.
sajátos|adj|peculiar; specific; distinctive|B2|Sajátos humora van.|He has a peculiar sense of humour.
feldolgoz|v|to process; to come to terms with; to adapt (a story or song)|B2|Még nem dolgozták fel a kérelmemet.|They have not processed my application yet.
hatáskör|n|authority (legal power); remit; competence|B2|Ez nem tartozik a hatáskörömbe.|This is not within my authority.
vödör|n|bucket|B1|Hozz egy vödör vizet!|Bring a bucket of water.
beköt|v|to tie; to bandage; to fasten; to connect (gas or water)|B1|Kösd be a cipődet!|Tie your shoes.
elnéz|v|to overlook (forgive) {valakinek, valamit}; to misread {valamit}; to look away|B2|Elnéztem a dátumot.|I misread the date.
egészségedre|interj|[informal] cheers; [informal] bless you|A1|Egészségedre, Péter!|Cheers, Péter!
kifinomult|adj|sophisticated; refined|B2|Kifinomult ízlése van.|She has sophisticated taste.
megkönnyít|v|to make easier {valakinek, valamit}|B2|A mosogatógép megkönnyíti az életünket.|The dishwasher makes our life easier.
szarvas|n|deer; stag|B1|Szarvast láttunk az erdőben.|We saw a deer in the forest.
borzalmas|adj|horrible; awful; terrible|B1|Borzalmas idő volt.|The weather was horrible.
támadó|n|attacker; forward (in sport)|B2|A támadó elmenekült.|The attacker got away.
kiáll|v|to stand up (for) {valakiért/valamiért/valaki mellett/valami mellett}; to stick out {valamiből}; to endure {valamit}|B2|Mindig kiáll a barátaiért.|She always stands up for her friends.
csap|v|to strike {valamire/valamibe}; to slam; to make (a noise)|B2|Mérgében az asztalra csapott.|In his anger he struck the table.
dolcsi|n|[informal] buck; [informal] dollar|B2|Csak tíz dolcsi volt.|It was only ten bucks.
felállít|v|to set up; to stand (something) up; to put up|B1|Felállítottuk a sátrat.|We set up the tent.
kontinens|n|continent|B1|Ázsia a legnagyobb kontinens.|Asia is the largest continent.
tapasztalt|adj|experienced {valamiben}|B1|Tapasztalt orvost keresek.|I am looking for an experienced doctor.
újonnan|adv|newly|B2|Újonnan épült házban lakunk.|We live in a newly built house.
érdem|n|merit; credit (for an achievement)|B2|Ez nem az én érdemem.|The credit for this is not mine.
vámpír|n|vampire|B2|A film egy vámpírról szól.|The film is about a vampire.
étlap|n|menu (the list of dishes)|A1|Kaphatnánk egy étlapot?|Could we have a menu?
szélsőséges|adj|extreme; extremist|B2|Egyre gyakoribb a szélsőséges időjárás.|Extreme weather is more and more common.
ismerkedik|v|to get to know people {valakivel}; to familiarise oneself {valamivel}|B1|Még csak ismerkedem a várossal.|I'm still getting to know the town.
rendezett|adj|orderly; settled; tidy|B2|Tiszta, rendezett utcában lakunk.|We live in a clean, orderly street.
nagyváros|n|big city; city|A2|Nem szeretnék nagyvárosban élni.|I would not like to live in a big city.
holott|conj|even though; whereas|B2|Nem jött el, holott megígérte.|He did not come, even though he had promised.
szolgáltat|v|to supply; to provide|B2|Ez a cég szolgáltatja az áramot.|This company supplies the electricity.
lé|n|juice; liquid; broth; [informal] dough (money)|B1|Facsard ki a citrom levét!|Squeeze out the juice of the lemon.
éjszakai|adj|night; nocturnal|A2|Éjszakai busszal mentem haza.|I went home on the night bus.
öregszik|v|to grow old; to age|B1|Mindannyian öregszünk.|We're all growing old.
maradandó|adj|lasting; permanent|B2|Az utazás maradandó élmény volt.|The trip was a lasting experience.
megnyom|v|to press; to push (a button)|A2|Nyomja meg a zöld gombot!|Press the green button.
engedélyez|v|to authorise {valakinek, valamit}; to permit {valakinek, valamit}; to authorize; to allow|B2|A hatóság engedélyezte az építkezést.|The authority has permitted the building work.
munkanélküli|adj|unemployed|A2|Fél évig munkanélküli voltam.|I was unemployed for six months.
gyümölcslé|n|fruit juice; juice|A1|Kérsz egy pohár gyümölcslevet?|Would you like a glass of fruit juice?
összefügg|v|to be related {valamivel}; to be connected {valamivel}|B2|A fejfájás összefügg az időjárással.|The headache is related to the weather.
terrorista|n|terrorist|B2|A rendőrség elfogta a terroristát.|The police caught the terrorist.
mérleg|n|scales; balance sheet; scale (for weighing)|B1|Tegye a csomagot a mérlegre!|Put the parcel on the scales.
repülőjegy|n|plane ticket|A2|Megvetted már a repülőjegyet?|Have you bought the plane ticket yet?
üldöz|v|to chase; to persecute; to pursue|B2|A rendőrök egy autót üldöztek.|The police were chasing a car.
hagyma|n|onion; bulb (of a plant)|A1|Vágd apróra a hagymát!|Chop the onion finely!
csata|n|battle|B1|A mohácsi csata 1526-ban volt.|The Battle of Mohács was in 1526.
jogász|n|lawyer (anyone with a law degree); jurist|B1|Jogászként dolgozom egy bankban.|I work as a lawyer at a bank.
horgászik|v|to go fishing; to angle; to fish (with a rod)|A2|Nagyapám a Tiszán horgászik.|My grandfather fishes on the Tisza.
óvoda|n|nursery school; kindergarten; preschool|A2|Reggel óvodába viszem a lányomat.|In the morning I take my daughter to nursery school.
szörnyeteg|n|monster|B2|A mesében egy szörnyeteg él a tóban.|In the tale a monster lives in the lake.
támaszkodik|v|to lean on {valamire/valakire/valaminek/valamihez}; to rely on {valakire/valamire}|B2|Az öregember a botjára támaszkodott.|The old man leant on his stick.
jelkép|n|symbol; emblem|B1|A címer és a zászló nemzeti jelkép.|The coat of arms and the flag are national symbols.
blokkol|v|to block; to clock in|B2|A bank blokkolta a kártyámat.|The bank has blocked my card.
méz|n|honey|A1|Mézzel iszom a teát.|I drink my tea with honey.
pulóver|n|jumper; sweater; pullover|A1|Ezt a pulóvert anyám kötötte.|My mother knitted this jumper.
légy|n|fly (the insect)|B1|Berepült egy légy az ablakon.|A fly has flown in through the window.
kiskorú|adj|under age; minor (a child)|B1|Van kiskorú gyermeke?|Do you have a child who is under age?
terhel|v|to burden {valakit, valamivel}; to load; to charge (an account)|B2|Nem akarlak a gondjaimmal terhelni.|I do not want to burden you with my troubles.
jóképű|adj|handsome; good-looking (of a man)|A2|A nagyapám jóképű férfi volt.|My grandfather was a handsome man.
csípős|adj|hot (of food); spicy; biting (of cold or a remark)|A2|Szereted a csípős kolbászt?|Do you like spicy sausage?
utasít|v|to instruct {valakit, valamire}; to order {valakit, valamire}|B2|A rendőr megállásra utasította a sofőrt.|The police officer instructed the driver to stop.
csizma|n|boot; pair of boots|A2|Húzz csizmát, esik a hó!|Put on boots, it is snowing!
eltűnés|n|disappearance|B2|Bejelentették a fiú eltűnését.|The boy's disappearance has been reported.
könyvesbolt|n|bookshop; bookstore|A2|A könyvesboltban vettem egy szótárt.|I bought a dictionary in the bookshop.
szab|v|to cut (cloth); to set (a condition); to tailor {valamit, valamire}|B2|Anyám maga szabta és varrta a ruhát.|My mother cut and sewed the dress herself.
uborka|n|cucumber; gherkin|A2|Tegyél uborkát is a salátába!|Put some cucumber in the salad too.
betör|v|to break in {valahova/valakihez}; to smash in {valamit}; to invade {valahova}|B1|Éjjel betörtek a boltba.|The shop was broken into in the night.
megvalósít|v|to realise (a plan or dream); to put into practice; to realize (a plan or dream); to implement|B2|Megvalósította az álmát.|She realised her dream.
korsó|n|beer mug; jug; pint (half a litre of beer)|A2|Két korsó sört kérünk.|Two mugs of beer, please.
magazin|n|magazine|A2|Vettem egy magazint az útra.|I bought a magazine for the journey.
riporter|n|reporter|B1|A riporter a helyszínről jelentkezik.|The reporter is speaking from the scene.
tágas|adj|spacious; roomy|B1|Tágas konyhát szeretnénk.|We would like a spacious kitchen.
`;
