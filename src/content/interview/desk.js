export const DOCUMENTS = `
# passport | May I see your passport or other identity document?
Kérem az útlevelét! / Megmutatná az útlevelét? / Van Önnél valamilyen személyazonosító okmány?
> útlevelét = your passport; személyazonosító okmány = identity document
- Tessék, itt az útlevelem. | Here is my passport.
+ Másolatot is hoztam róla. | I have brought a copy of it too.

# form | Have you filled in the application? | formHelp
Kitöltötte a kérelmet? / Elhozta a kitöltött nyomtatványt? / Ki van töltve az űrlap?
> kérelmet = the application; nyomtatvány = form; űrlap = form
- Igen, kitöltöttem a kérelmet. | Yes, I have filled in the application.
+ Még nem írtam alá. | I have not signed it yet.

# formHelp | Who filled in the form? | form
Ki töltötte ki a nyomtatványt? / Egyedül töltötte ki a kérelmet? / Segített valaki a kitöltésben?
> töltötte ki = filled in; segített = helped
~ Én magam töltöttem ki. | I filled it in myself.
+ Néhány szót megnéztem a szótárban. | I looked a few words up in the dictionary.

# certificate | Have you brought your birth certificate? | ancestorDocuments originals
Elhozta a születési anyakönyvi kivonatát? / Kérem a születési anyakönyvi kivonatát! / Megvan a születési anyakönyvi kivonata?
> születési = of birth; anyakönyvi kivonat = certificate from the register
- Itt van a születési anyakönyvi kivonatom. | Here is my birth certificate.
+ Mellette van a magyar fordítás is. | The Hungarian translation is with it.

# translation | Have the papers been translated?
Le vannak fordítva az iratok? / Van hiteles fordítása? / Lefordíttatta az okiratokat magyarra?
> fordít = translate; hiteles = certified; irat = paper, document
~ Igen, mindenről van hiteles fordításom. | Yes, I have a certified translation of everything.
+ A fordítások az eredeti iratok mellett vannak. | The translations are with the originals.

# originals | Is this the original or a copy?
Ez eredeti vagy másolat? / Az eredeti példányt hozta? / Megvan ennek az eredetije is?
> eredeti = original; másolat = copy
~ Ez az eredeti példány. | This is the original.
+ Másolatot is hoztam. | I have brought a copy too.

# photo | Have you brought a photograph?
Hozott fényképet? / Van Önnél igazolványkép? / Kérek egy fényképet is!
> fénykép = photograph; igazolványkép = passport photo
- Igen, hoztam fényképet. | Yes, I have brought a photograph.
+ Itt van a borítékban. | It is here in the envelope.

# cv | Have you written your CV?
Megírta az önéletrajzát? / Elhozta a kézzel írt önéletrajzát? / Saját kezűleg írta az önéletrajzot?
> önéletrajz = CV; kézzel = by hand; saját kezűleg = in your own hand
- Igen, kézzel írtam meg az önéletrajzomat. | Yes, I wrote my CV by hand.
+ Ha szükséges, itt is le tudom írni. | If need be, I can write it out here too.

# missingPaper | One paper is missing.
Hiányzik egy irat. / Egy okiratot még pótolnia kell. / Sajnos nincs meg minden dokumentum.
> hiányzik = is missing; pótolnia kell = you must supply it later; nincs meg = is not there
- Pontosan melyik iratot kell pótolnom? | Exactly which paper must I supply?
+ Elküldhetem postán? | May I send it by post?

# nameDiffers | Why is the name different in this paper? | birthName
Miért szerepel más név ezen az iraton? / Miért van itt másképp írva a név? / Mi az oka, hogy nem egyeznek a nevek?
> más név = another name; másképp = differently; nem egyeznek = do not match
~ Külföldön másképp írták le a nevet. | The name was written differently abroad.
+ Ugyanarról a személyről van szó. | It is the same person.

# contact | How can we reach you? | address
Hogyan tudjuk elérni? / Milyen elérhetőséget tud megadni? / Hol kereshetjük, ha kérdésünk van?
> elérni = to reach; elérhetőség = contact details; kereshetjük = can we contact you
- Telefonon és e-mailben is elérhető vagyok. | I can be reached by phone and by email.
+ A telefonszámom rajta van a kérelmen. | My phone number is on the application.

# criminalRecord | Do you have a criminal record?
Volt már büntetve? / Büntetett előéletű? / Ítélte már el Önt bíróság?
> büntetve = convicted; előéletű = with a record; bíróság = court
~ Büntetlen előéletű vagyok. | I have no criminal record.
+ Nem folyik ellenem büntetőeljárás. | There are no criminal proceedings against me.
`;

export const INSTRUCTIONS = `
# signHere | Sign here, please.
Kérem, itt írja alá! / Ide kérek egy aláírást! / Legyen szíves aláírni a lap alján!
> írja alá = sign; aláírás = signature; aláírni = to sign; a lap alján = at the foot of the page
- Rendben, aláírom. | All right, I will sign it.
+ A teljes nevemet írjam ide? | Shall I write my full name here?

# writeDate | Write today's date here.
Írja ide a mai dátumot! / Kérem, keltezze a nyomtatványt! / A dátumot is írja rá, legyen szíves!
> dátum = date; keltezze = date it
- Máris odaírom a dátumot. | I will write the date straight away.
+ Az évszámmal kezdjem? | Shall I begin with the year?

# capitals | Write in block capitals.
Nyomtatott nagybetűkkel írja! / Kérem, csupa nagybetűvel töltse ki! / Használjon nyomtatott betűket!
> nyomtatott = printed, block; nagybetű = capital letter
- Értem, nagybetűkkel fogom írni. | I see, I will write it in capitals.
+ Kaphatok egy tollat? | May I have a pen?

# checkDetails | Check that your details are right.
Ellenőrizze az adatait! / Nézze át, hogy minden adat helyes-e! / Kérem, olvassa át, jól írtam-e mindent!
> ellenőrizze = check; nézze át = look through; olvassa át = read through
- Átnéztem, minden adat helyes. | I have looked through it, and every detail is right.
+ Nem találtam hibát. | I found no mistake.

# readAloud | Read this aloud.
Olvassa fel ezt a mondatot! / Kérem, olvassa el hangosan! / Fel tudná olvasni ezt a szöveget?
> olvassa fel = read out; hangosan = aloud; olvasni = to read
- Természetesen, felolvasom. | Of course, I will read it out.
+ Az elejétől kezdjem? | Shall I start from the beginning?

# wait | Please wait a moment.
Várjon egy pillanatot! / Egy kis türelmet kérek. / Kérem, várjon, mindjárt jövök!
> várjon = wait; türelmet = patience
- Persze, megvárom. | Of course, I will wait.
+ Nem sietek. | I am in no hurry.

# camera | Look into the camera.
Nézzen a kamerába! / Kérem, forduljon a fényképezőgép felé! / Most lefényképezem, nézzen ide!
> nézzen = look; forduljon = turn; fényképez = photograph
- Így jó lesz a kép? | Will the picture be all right like this?
+ Megigazíthatom előbb a hajamat? | May I tidy my hair first?

# phoneOff | Please switch off your phone.
Kérem, kapcsolja ki a telefonját! / Legyen szíves lenémítani a mobilját! / Itt nem szabad telefont használni.
> kapcsolja ki = switch off; lenémítani = to mute; nem szabad = it is not allowed
- Elnézést, azonnal kikapcsolom. | Sorry, I will switch it off at once.
+ Be is teszem a táskámba. | I will put it in my bag too.
`;

export const CLOSING = `
# anyQuestions | Do you have any questions? | missingPaper oath notifying capitals camera
Van kérdése? / Szeretne még kérdezni valamit? / Maradt még valami, ami nem világos?
> kérdése = your question; kérdezni = to ask; nem világos = not clear
- Azt szeretném megkérdezni, mi a következő lépés. | I would like to ask what the next step is.
+ Kell még valamit beadnom? | Do I need to hand in anything else?

# anythingToAdd | Would you like to add anything? | *
Szeretne még valamit hozzátenni? / Van még valami, amit el szeretne mondani? / Kíván még valamit hozzáfűzni?
> hozzátenni = to add; mondani = to say; hozzáfűzni = to add
- Köszönöm, azt hiszem, mindent elmondtam. | Thank you, I think I have said everything.
+ Örülök, hogy magyarul beszélgethettünk. | I am glad that we could talk in Hungarian.

# notifying | We will let you know the decision. | wait anyQuestions contact
A döntésről értesíteni fogjuk. / Az eredményről levelet fog kapni. / Jelentkezünk, amint megszületik a döntés.
> döntés = decision; értesíteni = to notify; eredmény = result
- Köszönöm, várom az értesítést. | Thank you, I look forward to hearing from you.
+ Ha megváltozik a címem, bejelentem. | If my address changes, I will report it.

# oath | Would you take an oath or make a pledge?
Esküt vagy fogadalmat szeretne tenni? / Az esküt választja vagy a fogadalmat? / Esküt tesz majd, vagy inkább fogadalmat?
> esküt = oath; fogadalmat = pledge, without the religious words
~ Esküt szeretnék tenni. | I would like to take the oath.
+ Már olvastam az eskü szövegét. | I have already read the words of the oath.

# goodbye | We have finished. Goodbye! | notifying anyQuestions callGoodbye
Végeztünk. Viszontlátásra! / Köszönöm, ennyi volt. Minden jót! / Készen vagyunk. További szép napot kívánok!
> végeztünk = we have finished; ennyi volt = that is all; készen vagyunk = we are done
- Köszönöm szépen, viszontlátásra! | Thank you very much, goodbye!
+ További szép napot kívánok! | Have a nice day!
`;

export const TELEPHONE = `
# callHello | Hello, I am calling about your application. | callTime greeting
Halló, jó napot kívánok! A honosítási kérelme ügyében keresem. / Jó napot, a konzulátusról telefonálok a kérelme miatt. / Üdvözlöm, a hivatalból hívom az állampolgársági ügyében.
> keresem = I am calling you; telefonálok = I am phoning; hívom = I am calling you
- Jó napot kívánok! Tessék, hallgatom. | Good day! Go ahead, I am listening.
+ Köszönöm, hogy felhívott. | Thank you for calling me.

# callTime | Can you talk now? | callHello callLine
Tud most beszélni? / Nem zavarom? / Van most néhány perce?
> beszélni = to talk; zavarom = I am disturbing you; néhány perce = a few minutes
- Most ráérek, tudok beszélni. | I am free now, I can talk.
+ Egy pillanat, keresek egy csendes helyet. | One moment, I will find a quiet place.

# callLine | Can you hear me well? | callHello
Jól hall engem? / Hallja, amit mondok? / Jó a vonal, ért engem?
> hall = you hear; vonal = line
- Igen, jól hallom Önt. | Yes, I can hear you well.
+ Csak kérem, beszéljen egy kicsit lassabban! | Only please speak a little more slowly.

# callWhen | When did you hand in your application?
Mikor adta be a kérelmét? / Mikor járt nálunk a kérelmével? / Emlékszik, mikor nyújtotta be a kérelmet?
> mikor = when; adta be = you handed in; nyújtotta be = you submitted
~ Három hónapja adtam be. | I handed it in three months ago.
+ Személyesen vittem be az iratokat. | I took the papers in myself.

# callGoodbye | That is all I wanted. Goodbye! | goodbye notifying
Köszönöm, csak ennyit szerettem volna. Viszonthallásra! / Nincs több kérdésem. Viszonthallásra! / Köszönöm a válaszait, nem is zavarom tovább.
> viszonthallásra = goodbye, on the phone; nem is zavarom tovább = I will not keep you
- Köszönöm a hívást, viszonthallásra! | Thank you for the call, goodbye!
+ Minden jót kívánok! | All the best!
`;
