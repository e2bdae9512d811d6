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
`;
