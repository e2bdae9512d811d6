export const IMPERATIVE = `
Kérem, [vár Ön] egy percet! | Please wait a minute.
Kérem, [beszél Ön] lassabban! | Please speak more slowly.
Kérem, [aláír Ön def] {a kérelmet}! | Please sign the application.
Kérem, [kitölt Ön def] {az űrlapot}! | Please fill in the form.
Kérem, [megismétel Ön def] {a kérdést}! | Please repeat the question.
Kérem, [megmutat Önök def] {az útlevelüket}! | Please show your passports.
Hölgyeim és uraim, [leül Önök]! | Ladies and gentlemen, sit down.
Kérem, [mesél Ön] a családjáról! | Please tell me about your family.
Péter, [segít 2sg] nekem! | Péter, help me!
Anna, [kinyit 2sg def] {az ablakot}! | Anna, open the window!
Gyerekek, [siet 2pl]! | Children, hurry!
Anna, [ír 2sg] {egy üzenetet}! | Anna, write a message!
[kezd 1pl def] {a munkát}! | Let’s start the work!
Péter, ne [fél 2sg]! | Péter, don’t be afraid!

Péter, [elolvas 2sg def] {ezt a cikket}! | Péter, read this article!
Kérem, [felolvas Ön def] {a mondatot}! | Please read out the sentence.
Gyerekek, [olvas 2pl] többet! | Children, read more!
[megnéz 1pl def] {a térképet}! | Let’s look at the map!
Anna, [néz 2sg] rám! | Anna, look at me!
Kérem, [hoz Ön] {egy fényképet}! | Please bring a photograph.
Péter, [hoz 2sg] {kenyeret}! | Péter, bring some bread!
[főz 1pl] {valami finomat}! | Let’s cook something nice!
Gyerekek, [mos 2pl] {kezet}! | Children, wash your hands!
Kérem, [betűz Ön def] {a nevét}! | Please spell your name.
Uraim, [kérdez Önök] bátran! | Gentlemen, feel free to ask.
[találkozik 1pl] a mozi előtt! | Let’s meet in front of the cinema!
Anna, [vigyáz 2sg] magadra! | Anna, take care of yourself!
Gyerekek, [játszik 2pl] kint! | Children, play outside!
Kérem, [megkeres Ön def] {a kollégámat}! | Please go and find my colleague.
Péter, ne [dolgozik 2sg] annyit! | Péter, don’t work so much!

Anna, [alszik 2sg] jól! | Anna, sleep well!
Gyerekek, [lefekszik 2pl]! | Children, go to bed!
Kérem, ne [haragszik Ön]! | Please don’t be angry.
Péter, ne [haragszik 2sg]! | Péter, don’t be angry!
Kérem, [megnyugszik Ön]! | Please calm down.
[igyekszik 1pl], mert késő van! | Let’s hurry, because it is late!
Kérem, itt ne [dohányzik Önök]! | Please don’t smoke here.

Péter, [jön 2sg] velem! | Péter, come with me!
Kérem, [bejön Ön]! | Please come in.
[megy 1pl] moziba! | Let’s go to the cinema!
Kérem, [megy Ön] egyenesen! | Please go straight on.
Anna, [eszik 2sg] {valamit}! | Anna, eat something!
Péter, [megiszik 2sg def] {a teádat}! | Péter, drink up your tea!
Kérem, [letesz Ön def] {a táskáját}! | Please put down your bag.
Gyerekek, [vesz 2pl] {egy almát}! | Children, take an apple!
Anna, [hisz 2sg] nekem! | Anna, believe me!

Gyerekek, [jön 2pl] ebédelni! | Children, come and have lunch!
Kérem, [jön Ön] velem! | Please come with me.
Hölgyeim és uraim, [jön Önök] közelebb! | Ladies and gentlemen, come closer.
Péter, [megy 2sg] aludni! | Péter, go to bed!
Gyerekek, [megy 2pl] a kertbe! | Children, go to the garden!
Kérem, [megy Önök] a másik ablakhoz! | Please go to the other window.
Anna, [hazajön 2sg] vacsorára! | Anna, come home for dinner!
Késő van, [hazamegy 1pl]! | It is late, let’s go home!
Kérem, [visszajön Ön] holnap! | Please come back tomorrow.
Gyerekek, [bejön 2pl] a házba! | Children, come into the house!
Kérem, [felmegy Ön] a második emeletre! | Please go up to the second floor.
Anna, [lesz 2sg] óvatos! | Anna, be careful!
Kérem, [lesz Ön] türelmes! | Please be patient.
Gyerekek, [lesz 2pl] jók! | Children, be good!
[lesz 1pl] barátok! | Let’s be friends!
[eszik 1pl] {egy fagyit}! | Let’s have an ice cream!
Gyerekek, [eszik 2pl] {egy kis gyümölcsöt}! | Children, eat some fruit!
Péter, [megeszik 2sg def] {a levesedet}! | Péter, eat up your soup!
Anna, [iszik 2sg] {egy pohár vizet}! | Anna, drink a glass of water!
[iszik 1pl] {egy kávét}! | Let’s have a coffee!
Kérem, [iszik Ön] {sok vizet}! | Please drink plenty of water.
Péter, [vesz 2sg] {tejet} is! | Péter, buy some milk too!
[vesz 1pl] {egy új asztalt}! | Let’s buy a new table!
Kérem, [levesz Ön def] {a kabátját}! | Please take off your coat.
Gyerekek, [felvesz 2pl def] {a cipőtöket}! | Children, put on your shoes!
Kérem, [elővesz Önök def] {az útlevelüket}! | Please take out your passports.
Anna, [tesz 2sg def] {a tejet} a hűtőbe! | Anna, put the milk in the fridge!
Kérem, [tesz Ön def] {a táskáját} az asztalra! | Please put your bag on the table.
Péter, [visz 2sg] magaddal {egy esernyőt}! | Péter, take an umbrella with you!
[visz 1pl] {virágot} a nagymamának! | Let’s take Grandma some flowers!
Péter, [kivisz 2sg def] {a szemetet}! | Péter, take out the rubbish!
Kérem, [hisz Ön] nekem! | Please believe me.
`;
