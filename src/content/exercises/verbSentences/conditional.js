export const CONDITIONAL = `
Én [szeret 1sg] magyar állampolgár lenni. | I would like to be a Hungarian citizen.
Ön {mit} [szeret Ön]? | What would you like?
Mi [szeret 1pl] fizetni. | We would like to pay.
Önök hol [szeret Önök] élni? | Where would you like to live?
Én {egy pohár vizet} [kér 1sg]. | I would like a glass of water.
Én {a másik asztalt} [kér 1sg def]. | I would like the other table.
Ön [megismétel Ön def] {a kérdést}? | Would you repeat the question?
Te [kinyit 2sg def] {az ablakot}? | Would you open the window?
Ön [ad Ön] {egy tollat}? | Would you give me a pen?
Ha lenne időm, {több könyvet} [olvas 1sg]. | If I had time, I would read more books.
Ha itt lennél, [megölel 1sg you] {téged}. | If you were here, I would hug you.
A szüleim nagyon [örül 3pl] neki. | My parents would be very glad of it.
Ti hová [utazik 2pl] szívesen? | Where would you gladly travel?
Péter szívesen [megnéz 3sg def] {a filmet}. | Péter would gladly watch the film.
Mi szívesen [él 1pl] Budapesten. | We would gladly live in Budapest.
Önök [megvár Önök def] {a kollégámat}? | Would you wait for my colleague?

Ön [segít Ön] nekem? | Would you help me?
Én szívesen [segít 1sg]. | I would gladly help.
Te {mit} [választ 2sg]? | What would you choose?
Én {ezt a szobát} [választ 1sg def]. | I would choose this room.
Ön [kitölt Ön def] {ezt az űrlapot}? | Would you fill in this form?
Te [elküld 2sg def] {a címet}? | Would you send the address?
A gyerekek egész nap [játszik 3pl]. | The children would play all day.
Mi {egy nagyobb házat} [épít 1pl]. | We would build a bigger house.
Anna szívesen [tanít 3sg] {angolt}. | Anna would gladly teach English.
Ha lassabban beszélne, én {mindent} [ért 1sg]. | If you spoke more slowly, I would understand everything.
Ti [lefordít 2pl def] {ezt a levelet}? | Would you translate this letter?

Én még [alszik 1sg] egy órát. | I would sleep for another hour.
A fiam délig [alszik 3sg], ha hagynám. | My son would sleep till noon if I let him.
Mi már [lefekszik 1pl], ha lehetne. | We would go to bed now if we could.
Te [haragszik 2sg], ha nem mennék el? | Would you be angry if I did not go?
Ön [emlékszik Ön] rá, ha látná? | Would you remember him if you saw him?
A szüleim [megnyugszik 3pl], ha felhívnád őket. | My parents would calm down if you rang them.

Én szívesen [megy 1sg] veled. | I would gladly go with you.
Ti [elmegy 2pl] a koncertre? | Would you go to the concert?
Te {mit} [tesz 2sg] a helyemben? | What would you do in my place?
Én [eszik 1sg] {valamit}. | I would eat something.
Ön [iszik Ön] {egy kávét}? | Would you drink a coffee?
Ha lenne pénzünk, [vesz 1pl] {egy házat}. | If we had money, we would buy a house.
Péter azonnal [megvesz 3sg def] {ezt az autót}. | Péter would buy this car at once.
Te [elvisz 2sg] {engem} az állomásra? | Would you take me to the station?

Ha lenne autóm, [elvisz 1sg you] {téged} az állomásra. | If I had a car, I would take you to the station.
Ha lenne időm, [meglátogat 1sg you] {titeket}. | If I had time, I would visit you.
Ha tudnám a számát, [felhív 1sg def] {Annát}. | If I knew her number, I would ring Anna.
Ha lenne időm, [megnéz 1sg def] {ezt a filmet}. | If I had time, I would watch this film.
Ha lenne nálam telefon, [hív 1sg] {egy taxit}. | If I had a phone on me, I would call a taxi.
`;

export const PAST_CONDITIONAL = `
Ha tudtam volna, én is [elmegy 1sg]. | If I had known, I would have gone too.
Ön {mit} [tesz Ön] a helyemben? | What would you have done in my place?
Ha szóltál volna, mi [segít 1pl]. | If you had said, we would have helped.
A nagyapám nagyon [örül 3sg] ennek. | My grandfather would have been very glad of this.
Te [megvesz 2sg def] {azt a lakást}? | Would you have bought that flat?
A szüleim szívesen [marad 3pl] még. | My parents would gladly have stayed longer.
`;
