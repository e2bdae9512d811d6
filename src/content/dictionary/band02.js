export default `
bizottság|n|committee
számos|num|numerous
innen|adv|from here||Messze van innen a piac?|Is the market far from here?
fekete|adj|black||Fekete autónk van.|We have a black car.
kocsi|n|car; carriage||Hol hagytad a kocsit?|Where did you leave the car?
tiszta|adj|clean; clear; pure||Kérek egy tiszta törülközőt.|I would like a clean towel.
egyetem|n|university||Szegeden végeztem el az egyetemet.|I graduated from university in Szeged.
megfelelő|adj|suitable; appropriate||Megfelelő önnek ez az időpont?|Is this time suitable for you?
lép|v|to step||Ne lépj a fűre!|Don't step on the grass.
föld|n|earth; ground; land||Leesett a földre.|It fell to the ground.
során|postp|in the course of||Az interjú során magyarul beszélünk.|We speak Hungarian during the interview.
velem|pron|with me||Gyere velem!|Come with me!
további|adj|further; additional||Van további kérdése?|Do you have any further questions?
társaság|n|company (people); society||Jó társaságban gyorsan telik az idő.|Time passes quickly in good company.
hiszen|conj|since; after all||Ismered őt, hiszen együtt dolgoztok.|You know him; after all, you work together.
köt|v|to tie; to knit; to conclude (a contract)||Tíz éve kötöttünk házasságot.|We got married ten years ago.
otthon|n|home||Ez a város lett az otthonom.|This town has become my home.
mennyi|pron|how much; how many||Mennyibe kerül a jegy?|How much does the ticket cost?
második|num|second||Ez a második utam ide.|This is my second trip here.
információ|n|information||Hol kaphatok több információt?|Where can I get more information?
nő|v|to grow||Gyorsan nőnek a gyerekek.|Children grow fast.
baleset|n|accident||Baleset történt az autópályán.|There has been an accident on the motorway.
hat|num|six||Hat napot töltöttünk Egerben.|We spent six days in Eger.
ötlet|n|idea||Van egy ötletem!|I have an idea!
iroda|n|office||Kilencre érek be az irodába.|I get to the office by nine.
remek|adj|splendid; great||Remek szakács vagy!|You are a splendid cook!
kíván|v|to wish||Jó étvágyat kívánok!|Enjoy your meal!
gyors|adj|fast; quick||Köszönöm a gyors választ.|Thank you for the quick reply.
boldog|adj|happy||Boldog születésnapot!|Happy birthday!
alá|postp|to under||Tedd a táskát a szék alá!|Put the bag under the chair!
szív|n|heart||Gyorsan ver a szívem.|My heart is beating fast.
fog|n|tooth||Lefekvés előtt fogat mosok.|I brush my teeth before bed.
belül|postp|within; inside (with -n)||Egy héten belül válaszolunk.|We will reply within a week.
dönt|v|to decide||Úgy döntöttünk, hogy maradunk.|We decided to stay.
drága|adj|expensive; dear||Ez nekem túl drága.|This is too expensive for me.
készül|v|to get ready; to be made||A vizsgára készülök.|I'm preparing for the exam.
film|n|film||Láttad már ezt a filmet?|Have you seen this film yet?
jel|n|sign; signal||Ez jó jel.|That is a good sign.
támogat|v|to support||A családom mindenben támogat.|My family supports me in everything.
könyv|n|book||Kölcsönadod ezt a könyvet?|Will you lend me this book?
nyilatkozik|v|to make a statement; to declare||Írásban kell nyilatkoznia.|You have to make a statement in writing.
ugyanaz|pron|the same (one)||Én is ugyanazt kérem.|I would like the same too.
múlik|v|to pass (of time); to depend||Gyorsan múlik az idő.|Time passes quickly.
összeg|n|sum; amount||Átutaltam az összeget.|I have transferred the amount.
lehetséges|adj|possible||Lehetséges, hogy tévedek.|It is possible that I am wrong.
ügyfél|n|client; customer||Sok ügyfél várakozik.|Many clients are waiting.
hölgy|n|lady||Átadtam a helyem egy idős hölgynek.|I gave up my seat to an elderly lady.
elnézést|interj|excuse me; sorry||Elnézést, szabad ez a hely?|Excuse me, is this seat free?
fegyver|n|weapon||Fegyvert tilos behozni.|It is forbidden to bring in weapons.
férj|n|husband||A férjem otthonról dolgozik.|My husband works from home.
levél|n|letter; leaf||Levelet írok a nagymamámnak.|I am writing a letter to my grandma.
gyermek|n|[formal] child||Három gyermek édesapja vagyok.|I am the father of three children.
ezelőtt|postp|ago (with -val/-vel); before now||Öt évvel ezelőtt költöztünk ide.|We moved here five years ago.
érték|n|value||Mekkora a lakás értéke?|What is the value of the flat?
holnap|adv|tomorrow||Holnap korán kelek.|I am getting up early tomorrow.
előző|adj|previous||Mi volt az előző címe?|What was your previous address?
gyakran|adv|often||Gyakran főzök levest.|I often make soup.
zár|v|to close; to lock||Hánykor zár a posta?|What time does the post office close?
egyre|adv|more and more; increasingly||Egyre jobban beszélsz.|You speak better and better.
nyújt|v|to stretch; to provide; to hold out||Kezet nyújtott nekem.|He held out his hand to me.
alig|adv|hardly; barely||Alig hallak.|I can hardly hear you.
jobban|adv|better; more||Ma már jobban vagyok.|I am better today.
készít|v|to make; to prepare||Salátát készítek vacsorára.|I'm making a salad for dinner.
válság|n|crisis
tökéletes|adj|perfect||Senki sem tökéletes.|Nobody is perfect.
pár|n|pair; couple||Vettem egy pár cipőt.|I bought a pair of shoes.
mindkettő|pron|both (standing alone)||Mindkettő tetszik.|I like both.
mozi|n|cinema||Mit játszanak a moziban?|What is on at the cinema?
energia|n|energy||Tele vagyok energiával.|I am full of energy.
jövő|n|the future||Mik a tervei a jövőre nézve?|What are your plans for the future?
azok|pron|those||Azok a házak nagyon régiek.|Those houses are very old.
könnyű|adj|easy; light||Könnyű volt a vizsga.|The exam was easy.
bizonyos|adj|certain||Bizonyos ételeket nem ehetek.|I cannot eat certain foods.
kedves|adj|kind; dear||Nagyon kedvesek a szomszédaink.|Our neighbours are very kind.
sincs|v|to not be either||Nekem sincs autóm.|I don't have a car either.
utazás|n|journey; travel||Fárasztó volt az utazás.|The journey was tiring.
kérem|interj|please; you're welcome||Kérem, várjon egy percet!|Please wait a minute.
nevez|v|to call; to name||A Balatont magyar tengernek nevezik.|Lake Balaton is called the Hungarian sea.
cseh|adj|Czech
megért|v|to understand; to grasp||Végre megértettem a szabályt.|At last I understood the rule.
veled|pron|[informal] with you||Beszélhetek veled?|May I speak with you?
ügyvéd|n|lawyer||Ügyvédhez fordultam.|I turned to a lawyer.
közöl|v|to announce; to publish||Holnap közlik az eredményt.|They'll announce the result tomorrow.
anyag|n|material; substance||Milyen anyagból van ez az ing?|What material is this shirt made of?
nála|pron|at his or her place; on him or her; than him or her||Nincs nála pénz.|He has no money on him.
történet|n|story||Ez hosszú történet.|It is a long story.
belőle|pron|out of him, her or it; of it||Kérsz még belőle?|Would you like some more of it?
micsoda|pron|what (emphatic); what a||Micsoda meglepetés!|What a surprise!
néha|adv|sometimes||Néha étteremben ebédelünk.|We sometimes have lunch in a restaurant.
annyira|adv|so; so much||Annyira örülök neked!|I am so glad to see you!
játék|n|game; toy||Rakd el a játékaidat!|Put your toys away!
régi|adj|old (of things); former||Ez egy régi fénykép.|This is an old photograph.
utána|adv|afterwards; after him, her or it||Mit csináltatok utána?|What did you do afterwards?
nemzetközi|adj|international||Nemzetközi cégnél dolgozik.|She works for an international company.
közös|adj|common; shared||Sok közös barátunk van.|We have many friends in common.
különleges|adj|special||Ez különleges nap számomra.|This is a special day for me.
legjobb|adj|best||Ő a legjobb barátom.|He is my best friend.
később|adv|later||Később visszahívom.|I will call you back later.
alszik|v|to sleep||Jól aludtál?|Did you sleep well?
fehér|adj|white||Fehér inget vettem fel.|I put on a white shirt.
főnök|n|boss||Beszélnem kell a főnökkel.|I have to speak to the boss.
láb|n|leg; foot||Elfáradt a lábam.|My legs are tired.
különös|adj|strange; peculiar||Különös álmom volt.|I had a strange dream.
irány|n|direction||Jó irányba megyek?|Am I going in the right direction?
vita|n|debate; argument||Hosszú vita után megegyeztünk.|After a long argument we came to an agreement.
olvas|v|to read||Egy érdekes könyvet olvasok.|I'm reading an interesting book.
indul|v|to set off; to depart||Mikor indul a vonat?|When does the train leave?
igazgató|n|director; head teacher||Az igazgató most tárgyal.|The director is in a meeting now.
honnan|adv|where from||Honnan származik a családja?|Where does your family come from?
hadd|part|let (me, him, us)||Hadd segítsek!|Let me help!
vagyis|conj|that is; in other words||Holnap, vagyis kedden indulunk.|We leave tomorrow, that is, on Tuesday.
személy|n|person||Négy személyre foglaltam asztalt.|I booked a table for four people.
nagyszerű|adj|great; magnificent||Ez nagyszerű hír!|That is great news!
hiba|n|mistake; fault||Csak egy hibát ejtettem.|I made only one mistake.
súlyos|adj|serious; heavy||Nem súlyos a sérülés.|The injury is not serious.
bízik|v|to trust||Bízom benned.|I trust you.
hang|n|voice; sound||Szép hangod van.|You have a lovely voice.
át|prefix|across; over; through||Menjen át a hídon!|Go across the bridge.
foglal|v|to book; to reserve; to occupy||Asztalt foglaltam két főre.|I've booked a table for two.
pénzügyi|adj|financial
betegség|n|illness; disease||Betegség miatt hiányzott.|He was absent because of illness.
elér|v|to reach; to achieve; to catch (a train)||Elértem az utolsó buszt.|I caught the last bus.
bele|pron|into him, her or it||Tegyél bele egy kis sót!|Put a little salt into it!
központ|n|centre||A szálloda a központban van.|The hotel is in the centre.
orvos|n|doctor||Orvoshoz kell mennem.|I have to go to the doctor.
áldozat|n|victim; sacrifice||Az árvíznek nem volt áldozata.|The flood claimed no victims.
minket|pron|us (as the object)||Meghívtak minket vacsorára.|They invited us to dinner.
csökken|v|to decrease; to fall||Este csökken a forgalom.|Traffic decreases in the evening.
szinte|adv|almost; practically||Szinte mindent értek.|I understand almost everything.
arról|pron|about that; from that direction
vizsgálat|n|examination; investigation||A vizsgálat nem fáj.|The examination does not hurt.
amint|conj|as soon as; as||Felhívlak, amint megérkezem.|I will call you as soon as I arrive.
végül|adv|in the end; finally||Végül otthon maradtunk.|In the end we stayed at home.
ezzel|pron|with this
felelős|adj|responsible||Ki a felelős ezért?|Who is responsible for this?
köz|n|lane; interval; the public
ajtó|n|door||Csukd be az ajtót!|Close the door!
vigyáz|v|to take care; to look after||Vigyázz magadra!|Take care of yourself.
iszik|v|to drink||Reggel mindig kávét iszom.|I always drink coffee in the morning.
valóban|adv|indeed; really||A kilátás valóban gyönyörű.|The view is indeed beautiful.
haza|n|homeland||Magyarországot a hazámnak tekintem.|I regard Hungary as my homeland.
rövid|adj|short||Tartsunk egy rövid szünetet!|Let's take a short break!
ruha|n|clothes; dress||Vigyél meleg ruhát!|Take warm clothes!
gép|n|machine; plane; computer||Elromlott a gép.|The machine has broken down.
halott|adj|dead||A regényben a király már halott.|In the novel the king is already dead.
közben|postp|during; while (doing something)||Evés közben ne olvass!|Don't read while eating!
létezik|v|to exist||Ez az utca már nem létezik.|This street no longer exists.
mai|adj|today's||Hol van a mai újság?|Where is today's paper?
megint|adv|again||Megint esik az eső.|It is raining again.
veszély|n|danger||Elmúlt a veszély.|The danger has passed.
megerősít|v|to confirm; to strengthen||Kérem, erősítse meg az időpontot!|Please confirm the appointment.
vélemény|n|opinion||Mi a véleményed erről?|What is your opinion of this?
önkormányzat|n|local government; council||Az önkormányzat új óvodát épít.|The council is building a new nursery school.
tenger|n|sea||Magyarországnak nincs tengere.|Hungary has no sea.
visel|v|to wear; to bear||Március tizenötödikén kokárdát viselünk.|On 15 March we wear a cockade.
dal|n|song||Ezt a dalt mindenki ismeri.|Everyone knows this song.
válaszol|v|to answer; to reply||Kérem, válaszoljon a kérdésre!|Please answer the question.
egyébként|adv|by the way; otherwise||Egyébként hol dolgozol?|By the way, where do you work?
sokan|num|many people
utas|n|passenger||Az utasok már beszálltak.|The passengers have already boarded.
szeptember|n|September||Szeptembertől új helyen dolgozom.|From September I am working at a new place.
igazán|adv|really; truly||Ez igazán kedves tőled.|That is really kind of you.
arc|n|face||Ismerős az arca.|His face is familiar.
miniszter|n|minister
fordít|v|to translate; to turn (something)||Angolról magyarra fordítok.|I translate from English into Hungarian.
téged|pron|you (as the object, informal)||Téged kereslek.|It is you I am looking for.
alkalom|n|occasion; opportunity||Két alkalommal jártam ott.|I have been there on two occasions.
méh|n|bee; womb
víz|n|water||Igyál sok vizet!|Drink plenty of water!
kezel|v|to treat; to handle; to operate||Melyik orvos kezeli Önt?|Which doctor is treating you?
egyáltalán|adv|at all||Egyáltalán nem vagyok éhes.|I am not hungry at all.
általában|adv|usually; in general||Általában tízkor fekszem le.|I usually go to bed at ten.
telefon|n|telephone||Csörög a telefonod.|Your phone is ringing.
gazdaság|n|economy; farm
észak|n|north||Északon hidegebb a tél.|Winter is colder in the north.
elmúlt|adj|past; last||Az elmúlt évben sokat tanultam.|I have learnt a lot in the past year.
személyes|adj|personal||Kérem a személyes adatait.|Your personal details, please.
rendelkezik|v|to possess; to give orders||Rendelkezik érvényes útlevéllel?|Do you hold a valid passport?
hangzik|v|to sound||Ez jól hangzik.|That sounds good.
nyom|n|trace; track; clue||Friss nyomokat láttunk a hóban.|We saw fresh tracks in the snow.
található|adj|to be found; located||A múzeum a főtéren található.|The museum is located in the main square.
angol|adj|English||Az anyanyelvem az angol.|My mother tongue is English.
fordul|v|to turn; to turn to (for help)||A sarkon forduljon jobbra!|Turn right at the corner.
autó|n|car||Autóval járok dolgozni.|I go to work by car.
pontosan|adv|exactly; on time||A vonat pontosan érkezett.|The train arrived on time.
mesél|v|to tell (a story)||Meséljen a családjáról!|Tell me about your family.
eljárás|n|procedure; proceedings||Meddig tart az eljárás?|How long does the procedure take?
gyógyszer|n|medicine||Bevetted a gyógyszert?|Have you taken the medicine?
sötét|adj|dark||Télen korán sötét van.|It is dark early in winter.
öreg|adj|old (of living things)||A kutyánk már öreg.|Our dog is old now.
hatalmas|adj|huge; mighty||Hatalmas fa áll az udvaron.|A huge tree stands in the yard.
eljön|v|to come (along); to come away||Eljössz velem moziba?|Will you come to the cinema with me?
esély|n|chance||Adj még egy esélyt!|Give me one more chance!
magam|pron|myself||Jól érzem magam.|I feel well.
király|n|king||Szent István volt az első magyar király.|Saint Stephen was the first Hungarian king.
hajó|n|ship; boat||Hajóval mentünk Szentendrére.|We went to Szentendre by boat.
miközben|conj|while||Zenét hallgatok, miközben főzök.|I listen to music while I cook.
megöl|v|to kill
hiányzik|v|to be missing; to be missed; to be absent||Hiányzik a családom.|I miss my family.
védelem|n|protection; defence||Ez az erdő védelem alatt áll.|This forest is under protection.
független|adj|independent||Magyarország független állam.|Hungary is an independent state.
határ|n|border; limit||Éjjel léptük át a határt.|We crossed the border at night.
vált|v|to change (money); to switch; to buy (a ticket)||Hol lehet pénzt váltani?|Where can I change money?
ennek|pron|to this; of this
valaha|adv|ever; once||Voltál valaha Egerben?|Have you ever been to Eger?
börtön|n|prison||Két évet töltött börtönben.|He spent two years in prison.
fél|num|half||Fél kiló kenyeret kérek.|Half a kilo of bread, please.
száll|v|to fly; to get (on or off)||A madár az ágra szállt.|The bird flew onto the branch.
jelenlegi|adj|current||Mi a jelenlegi lakcíme?|What is your current address?
mögött|postp|behind||A ház mögött van egy kert.|There is a garden behind the house.
forgalom|n|traffic; turnover||Reggel nagy a forgalom.|Traffic is heavy in the morning.
addig|adv|until then; that far||Addig olvasok egy kicsit.|Until then I will read a little.
hal|n|fish||Karácsonykor halat eszünk.|We eat fish at Christmas.
vizsgál|v|to examine||Az orvos éppen egy beteget vizsgál.|The doctor is examining a patient just now.
helyes|adj|correct; nice-looking||Melyik a helyes válasz?|Which is the correct answer?
ők|pron|they||Ők a szüleim.|They are my parents.
hivatal|n|office; authority||A hivatal nyolckor nyit.|The office opens at eight.
kiderül|v|to turn out; to come to light; to clear up||Kiderült, hogy rokonok vagyunk.|It turned out that we're related.
kezdődik|v|to begin; to start (of an event)||A film nyolckor kezdődik.|The film begins at eight.
megoldás|n|solution||Találtunk megoldást.|We have found a solution.
javaslat|n|suggestion; proposal||Van egy javaslatom.|I have a suggestion.
szerelem|n|love (romantic)||Ő volt az első szerelmem.|She was my first love.
papír|n|paper||Kérek egy lap papírt.|I would like a sheet of paper.
mozgás|n|movement; exercise||A mozgás jót tesz.|Exercise does you good.
péntek|n|Friday||Végre péntek van!|It is Friday at last!
háború|n|war||A háború után Amerikába költöztek.|After the war they moved to America.
tér|n|square; space||A Hősök terén találkozunk.|We are meeting in Heroes' Square.
hagyományos|adj|traditional||A bejgli hagyományos karácsonyi sütemény.|Bejgli is a traditional Christmas pastry.
magyaráz|v|to explain||A tanár a nyelvtant magyarázza.|The teacher is explaining the grammar.
darab|n|piece; play (in a theatre)||Hány darabot kér?|How many pieces would you like?
őszinte|adj|honest; sincere||Őszinte leszek veled.|I will be honest with you.
mély|adj|deep||Itt mély a víz.|The water is deep here.
kedv|n|mood; inclination||Van kedved sétálni?|Do you feel like a walk?
változik|v|to change; to become different||Sokat változott a város.|The town has changed a lot.
előre|adv|forward; in advance||Előre kell fizetni?|Do you have to pay in advance?
igazság|n|truth; justice||Mondd el az igazságot!|Tell the truth!
lényeg|n|the point; essence||A lényeg, hogy jól vagy.|The point is that you are well.
hétvége|n|weekend||Mit csinálsz a hétvégén?|What are you doing at the weekend?
furcsa|adj|strange; odd||Furcsa zajt hallok.|I can hear a strange noise.
hivatalos|adj|official||Az ország hivatalos nyelve a magyar.|The country's official language is Hungarian.
elé|postp|to in front of||A taxi a ház elé állt.|The taxi pulled up in front of the house.
édes|adj|sweet||Ez a dinnye nagyon édes.|This melon is very sweet.
bizonyít|v|to prove||Ez semmit sem bizonyít.|This proves nothing.
kórház|n|hospital||Három napig voltam kórházban.|I was in hospital for three days.
olcsó|adj|cheap||A piacon olcsó a zöldség.|Vegetables are cheap at the market.
szerencse|n|luck||Szerencsénk volt az idővel.|We were lucky with the weather.
bárki|pron|anyone||Ez bárkivel megtörténhet.|This can happen to anyone.
visszatér|v|to return; to come back||Tavasszal visszatérnek a gólyák.|The storks return in spring.
érzés|n|feeling||Jó érzés itthon lenni.|It is a good feeling to be home.
ismét|adv|again; once more||Örülök, hogy ismét találkozunk.|I am glad that we meet again.
megye|n|county||Melyik megyében született a nagyapja?|In which county was your grandfather born?
azután|adv|after that; then||Előbb tanulunk, azután játszunk.|First we study, and after that we play.
ég|n|sky||Egy felhő sincs az égen.|There is not a cloud in the sky.
tessék|interj|here you are; go ahead; pardon?||Tessék, itt az útlevelem.|Here you are, here is my passport.
vásárol|v|to shop; to buy||Szombaton a piacon vásárolunk.|On Saturday we shop at the market.
feladat|n|task; exercise||Megoldottam a feladatot.|I have done the exercise.
tanul|v|to learn; to study||Az egyetemen jogot tanulok.|I study law at university.
közösség|n|community||Városunkban nagy magyar közösség él.|A large Hungarian community lives in our town.
test|n|body||Az egész testem fáj.|My whole body aches.
körülbelül|adv|about; approximately||Körülbelül egy óra az út.|The journey takes about an hour.
lakik|v|to live (somewhere); to reside||A szüleim Szegeden laknak.|My parents live in Szeged.
attól|pron|from that
elő|prefix|out; forth; forward||Vegye elő az útlevelét!|Take out your passport.
természetes|adj|natural||Természetes, hogy segítek.|It is only natural that I help.
eleje|n|the beginning of; the front of||A hónap elején kapok fizetést.|I get paid at the beginning of the month.
hazudik|v|to tell a lie||Ne hazudj nekem!|Don't lie to me.
felhív|v|to phone; to ring up||Este felhívlak.|I'll phone you this evening.
nemcsak|conj|not only||Nemcsak szép, hanem olcsó is.|It is not only pretty but also cheap.
part|n|shore; bank||A parton napozunk.|We are sunbathing on the shore.
állapot|n|state; condition||Jó állapotban van az autó.|The car is in good condition.
nyolc|num|eight||Napi nyolc órát dolgozom.|I work eight hours a day.
asszony|n|woman (married or older); madam||Egy kedves asszony útba igazított.|A kind woman gave me directions.
fal|n|wall||Fehérre festettük a falat.|We painted the wall white.
közül|postp|from among; out of||A három közül ez a legjobb.|Out of the three, this is the best.
annak|pron|to that; of that
remény|n|hope||Van még remény.|There is still hope.
támogatás|n|support||Köszönöm a családom támogatását.|I am thankful for my family's support.
előbb|adv|earlier; first; a moment ago||Előbb moss kezet!|Wash your hands first!
titok|n|secret||Tudsz titkot tartani?|Can you keep a secret?
verseny|n|competition; race||Második lett a versenyen.|She came second in the competition.
kutató|n|researcher
francia|adj|French||A férjem francia.|My husband is French.
különösen|adv|especially||Különösen a halászlét szeretem.|I especially like fish soup.
jelentős|adj|significant
megment|v|to save; to rescue (successfully)||Az orvos megmentette az életét.|The doctor saved her life.
parlament|n|parliament||A Parlament a Duna partján áll.|The Parliament stands on the bank of the Danube.
szövetség|n|alliance; federation
hamarosan|adv|soon; shortly||Hamarosan megérkezünk.|We will arrive shortly.
húz|v|to pull||Két ló húzza a kocsit.|Two horses are pulling the cart.
eltűnik|v|to disappear||Eltűnt a pénztárcám.|My wallet has disappeared.
díj|n|fee; prize||Mennyi a tanfolyam díja?|How much is the course fee?
egyedül|adv|alone||Egyedül élek.|I live alone.
számol|v|to count; to calculate||A kisfiam már tízig számol.|My little boy can already count to ten.
szülő|n|parent||A szüleim nyugdíjasok.|My parents are pensioners.
múlt|adj|last; past||Múlt héten beteg voltam.|I was ill last week.
s|conj|and (short form of és)
sofőr|n|driver||A sofőrnél is lehet jegyet venni.|You can also buy a ticket from the driver.
álom|n|dream; sleep||Régi álmom teljesült.|An old dream of mine has come true.
emelkedik|v|to rise; to go up||Emelkednek az árak.|Prices are rising.
függ|v|to depend; to hang||Ez az időjárástól függ.|It depends on the weather.
testvér|n|sibling; brother or sister||Nincs testvérem.|I have no brothers or sisters.
hajlandó|adj|willing||Hajlandó vagyok várni.|I am willing to wait.
rájön|v|to realise; to figure out||Rájöttem a megoldásra.|I've figured out the solution.
megmond|v|to tell; to say||Meg tudná mondani, hány óra van?|Could you tell me what time it is?
béke|n|peace||Békében szeretnénk élni.|We would like to live in peace.
közvetlen|adj|direct; informal in manner||Van közvetlen járat Debrecenbe?|Is there a direct service to Debrecen?
osztály|n|class; year (at school); department||A fiam harmadik osztályba jár.|My son is in his third year at school.
megnéz|v|to have a look at; to watch; to go and see||Megnéztük a budai várat.|We went to see Buda Castle.
bír|v|to bear; to be able to; to like||Nem bírom a meleget.|I can't stand the heat.
következik|v|to come next; to follow||Ki következik?|Who's next?
folyik|v|to flow; to be in progress||A Duna a Fekete-tengerbe folyik.|The Danube flows into the Black Sea.
diák|n|student; pupil||Húsz diák jár az osztályba.|There are twenty pupils in the class.
gyorsan|adv|quickly; fast||Túl gyorsan beszélsz.|You speak too fast.
főváros|n|capital city||Magyarország fővárosa Budapest.|The capital of Hungary is Budapest.
elhagy|v|to leave; to abandon; to mislay||A nagyszüleim fiatalon hagyták el az országot.|My grandparents left the country when they were young.
utazik|v|to travel||Vonattal utazunk Pécsre.|We're travelling to Pécs by train.
részlet|n|detail; instalment||A részleteket később megírom.|I will send the details later.
augusztus|n|August||Augusztus huszadikán tűzijáték van.|There are fireworks on the twentieth of August.
nekünk|pron|to us; for us||Tudna segíteni nekünk?|Could you help us?
megtud|v|to find out||Tegnap tudtam meg a hírt.|I learnt the news yesterday.
születik|v|to be born||A nagyapám Kolozsváron született.|My grandfather was born in Kolozsvár (Cluj).
foglalkozik|v|to deal with; to do for a living||Ön mivel foglalkozik?|What do you do for a living?
tárgyalás|n|negotiation; trial
elvisz|v|to take away; to give a lift||Elviszlek a repülőtérre.|I'll give you a lift to the airport.
bizonyíték|n|evidence; proof||Erre nincs bizonyíték.|There is no evidence for this.
ugyanakkor|adv|at the same time; however
fogalom|n|concept; notion||Fogalmam sincs.|I have no idea.
magad|pron|yourself||Vigyázz magadra!|Take care of yourself!
sőt|conj|what is more; in fact||Jól beszél, sőt írni is tud magyarul.|He speaks Hungarian well; in fact he can write it too.
srác|n|guy; [informal] lad
találkozó|n|meeting; appointment||Elmarad a mai találkozó.|Today's meeting is cancelled.
bejelent|v|to announce; to register; to report||Be kell jelentenem az új lakcímemet.|I have to register my new address.
újságíró|n|journalist
hatóság|n|authority (official body)||A hatóság megvizsgálja a kérelmet.|The authority examines the application.
kemény|adj|hard; tough||Kemény ez az ágy.|This bed is hard.
megmutat|v|to show; to point out||Megmutatom neked a várost.|I'll show you the town.
turista|n|tourist
üzenet|n|message||Hagyhatok üzenetet?|May I leave a message?
épület|n|building||Mi ez a szép épület?|What is this beautiful building?
szél|n|wind; edge||Erős szél fúj.|A strong wind is blowing.
előny|n|advantage||A nyelvtudás nagy előny.|Knowing languages is a great advantage.
megjelenik|v|to appear; to be published||Személyesen kell megjelennie.|You have to appear in person.
végre|adv|at last||Végre süt a nap!|The sun is shining at last!
író|n|writer||Jókai Mór híres magyar író.|Mór Jókai is a famous Hungarian writer.
épp|adv|just; right now
ebben|pron|in this
széles|adj|wide||A Duna itt nagyon széles.|The Danube is very wide here.
színész|n|actor||Ismered ezt a színészt?|Do you know this actor?
újság|n|newspaper; news||Az újságban olvastam.|I read it in the newspaper.
környék|n|neighbourhood; surroundings||Van posta a környéken?|Is there a post office in the neighbourhood?
október|n|October||Októberben már hűvös van.|It is already cool in October.
úgyhogy|conj|so; and so||Elfogyott a tej, úgyhogy boltba megyek.|The milk has run out, so I am going to the shop.
katona|n|soldier||A dédapám katona volt a háborúban.|My great-grandfather was a soldier in the war.
értem|pron|for me
azzal|pron|with that
szolgál|v|to serve||Mivel szolgálhatok?|How can I help you?
megkap|v|to receive; to get (what is due)||Megkaptam az állampolgárságot.|I've been granted citizenship.
ja|interj|yeah; [informal] oh, I see
hova|adv|where to||Hova mész a hétvégén?|Where are you going at the weekend?
elfogad|v|to accept||Elfogadták a kérelmemet.|They accepted my application.
nemzet|n|nation||Ezen a napon az egész nemzet ünnepel.|On this day the whole nation celebrates.
érdekes|adj|interesting||Érdekes könyvet olvasok.|I am reading an interesting book.
gondolat|n|thought||Érdekes gondolat.|That is an interesting thought.
szervezet|n|organisation; organism
szintén|adv|also; likewise||A feleségem szintén mérnök.|My wife is also an engineer.
harmadik|num|third||A harmadik megállónál szálljon le!|Get off at the third stop.
szavaz|v|to vote||Kire szavaztál?|Who did you vote for?
fut|v|to run||Reggelente öt kilométert futok.|I run five kilometres every morning.
délután|n|afternoon; in the afternoon||Ráérsz ma délután?|Are you free this afternoon?
virtuális|adj|virtual
bíró|n|judge; referee||A bíró meghallgatta a tanúkat.|The judge heard the witnesses.
hová|adv|where to
elkezd|v|to start; to begin (something)||Elkezdtem magyarul tanulni.|I've started learning Hungarian.
tény|n|fact||Ez tény, nem vélemény.|This is a fact, not an opinion.
gyönyörű|adj|gorgeous; beautiful||Gyönyörű a kertetek.|Your garden is gorgeous.
kezdet|n|beginning||Minden kezdet nehéz.|Every beginning is hard.
siker|n|success||Sok sikert a vizsgához!|Good luck with the exam!
száz|num|hundred||Száz forint hiányzik.|A hundred forints are missing.
főleg|adv|mainly; especially||Főleg regényeket olvasok.|I mainly read novels.
ellenőriz|v|to check; to inspect||A kalauz ellenőrzi a jegyeket.|The conductor checks the tickets.
erről|pron|about this; from this direction
félelem|n|fear||Legyőzte a félelmét.|She overcame her fear.
friss|adj|fresh||Friss még a kenyér.|The bread is still fresh.
lélek|n|soul; spirit||Egy lélek sem volt az utcán.|There was not a soul in the street.
imád|v|to adore; to worship||Imádom a palacsintát.|I adore pancakes.
művész|n|artist
lévő|adj|being; located
alakul|v|to take shape; to be formed||Minden jól alakult.|Everything turned out well.
utóbbi|adj|the latter; recent
szolgáltatás|n|service
vajon|part|I wonder||Vajon hol lehet a kulcsom?|Where can my key be, I wonder?
öl|v|to kill; to slay
méret|n|size||Van ebből nagyobb méret?|Do you have this in a bigger size?
melyik|pron|which; which one||Melyik busz megy a központba?|Which bus goes to the centre?
munkahely|n|workplace; job||Közel van a munkahelyem.|My workplace is nearby.
éjjel|adv|at night||Éjjel rosszul aludtam.|I slept badly in the night.
mely|pron|[formal] which
sokáig|adv|for a long time||Vasárnap sokáig alszom.|I sleep late on Sundays.
másodperc|n|second (of time)||Várjon néhány másodpercet!|Wait a few seconds.
meglát|v|to catch sight of; to see||Majd meglátjuk.|We'll see.
iránt|postp|towards; for (of feelings, interest)||Érdeklődöm a történelem iránt.|I am interested in history.
emel|v|to lift; to raise||Ne emelj nehezet!|Don't lift anything heavy.
ugyan|part|admittedly; come now
hirtelen|adv|suddenly||Hirtelen megállt a busz.|The bus stopped suddenly.
helyi|adj|local||A helyi piacon vásárolok.|I shop at the local market.
viselkedik|v|to behave||A gyerekek jól viselkedtek.|The children behaved well.
változás|n|change||Nincs változás a menetrendben.|There is no change in the timetable.
különböző|adj|different; various||Különböző országokból jöttünk.|We come from different countries.
szerepel|v|to appear; to perform; to be listed||A nevem nem szerepel a listán.|My name isn't on the list.
kapcsolatos|adj|related; connected
külföld|n|foreign countries; abroad||A fiam külföldön dolgozik.|My son works abroad.
visszajön|v|to come back||Mindjárt visszajövök.|I'll be right back.
állat|n|animal||A gyerekek szeretik az állatokat.|Children like animals.
gondolkodik|v|to think; to ponder||Min gondolkodsz?|What are you thinking about?
engedély|n|permit; permission||Ehhez engedély kell.|You need a permit for this.
szervez|v|to organise||Kirándulást szervezünk.|We're organising a trip.
képvisel|v|to represent||A nagykövet képviseli az országot.|The ambassador represents the country.
gyenge|adj|weak||Még gyenge vagyok az influenza után.|I am still weak after the flu.
sors|n|fate||Nehéz sorsa volt a családnak.|The family had a hard fate.
elfelejt|v|to forget||Elfelejtettem a nevét.|I've forgotten her name.
természetesen|adv|naturally; of course||Természetesen hozhatod a kutyát is.|Of course you can bring the dog too.
lakás|n|flat; apartment||Kétszobás lakást bérelek.|I rent a two-room flat.
mióta|adv|since when; for how long||Mióta tanul magyarul?|How long have you been learning Hungarian?
bármilyen|pron|any kind of; however||Bármilyen munkát elvállalok.|I will take on any kind of work.
beteg|adj|ill; sick||A fiam beteg, lázas.|My son is ill; he has a temperature.
szerződés|n|contract; treaty||Aláírtuk a szerződést.|We signed the contract.
véd|v|to protect; to defend||A kalap véd a naptól.|A hat protects you from the sun.
csodálatos|adj|wonderful||Csodálatos hetet töltöttünk Tihanyban.|We spent a wonderful week in Tihany.
köszi|interj|[informal] thanks||Köszi, ez jólesett!|Thanks, that was nice!
mérték|n|measure; extent
nemzeti|adj|national||Három nemzeti ünnepünk van.|We have three national holidays.
vicces|adj|funny||Vicces történetet mesélt.|He told a funny story.
képest|postp|compared with (with -hoz/-hez/-höz)||Tegnaphoz képest meleg van.|It is warm compared with yesterday.
tisztelet|n|respect||Tisztelettel beszél a szüleiről.|He speaks of his parents with respect.
csomag|n|parcel; luggage; packet||Csomagja érkezett.|A parcel has come for you.
szabály|n|rule||Minden szabály alól van kivétel.|There is an exception to every rule.
módszer|n|method||Ez a módszer nekem bevált.|This method has worked for me.
siet|v|to hurry||Hová sietsz?|Where are you hurrying to?
óvatos|adj|careful; cautious||Légy óvatos, csúszik az út!|Be careful, the road is slippery!
idén|adv|this year||Idén leszek negyvenéves.|I will be forty this year.
büszke|adj|proud||Büszke vagyok a gyökereimre.|I am proud of my roots.
tanács|n|advice; council||Tanácsot szeretnék kérni.|I would like to ask for advice.
kínál|v|to offer (food or goods)||Süteménnyel kínálom a vendégeket.|I offer the guests some cake.
válasz|n|answer||Még nem kaptam választ.|I have not had an answer yet.
ágy|n|bed||A beteg ágyban fekszik.|The patient is lying in bed.
fél|n|half; party (to a dispute or contract)
`;
