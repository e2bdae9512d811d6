export const PAST = `
Ön hol [születik Ön]? | Where were you born?
Én Torontóban [születik 1sg]. | I was born in Toronto.
A nagyszüleim <régen> Kassán [él 3pl]. | My grandparents used to live in Kassa.
Mi <tavaly> Pécsre [költözik 1pl]. | We moved to Pécs last year.
Ön <korábban> hol [dolgozik Ön]? | Where did you work before?
Önök <tegnap> mikor [érkezik Önök]? | When did you arrive yesterday?
Te <tegnap> [lát 2sg def] {Annát}? | Did you see Anna yesterday?
Én <tegnap> [lát 1sg you] {téged} a boltban. | I saw you in the shop yesterday.
Péter <múlt héten> [ír 3sg] {egy levelet}. | Péter wrote a letter last week.
Ön már [aláír Ön def] {a kérelmet}? | Have you signed the application yet?
Mi <tegnap> [megkap 1pl def] {a választ}. | We got the answer yesterday.
Ti [kap 2pl] {levelet}? | Did you get a letter?
Anyám <tegnap> {gulyást} [főz 3sg]. | My mother cooked goulash yesterday.
A szüleim <tavaly> [elad 3pl def] {a házat}. | My parents sold the house last year.
Ön {mit} [mond Ön]? | What did you say?
Te hol [tanul 2sg] magyarul? | Where did you learn Hungarian?
Ti [megért 2pl def] {a kérdést}? | Did you understand the question?
A nagymamám <tegnap> {kenyeret} [süt 3sg]. | My grandmother baked bread yesterday.

Te jól [alszik 2sg] <az éjjel>? | Did you sleep well last night?
Én <tegnap> keveset [alszik 1sg]. | I slept little yesterday.
A gyerekek <tegnap> hamar [elalszik 3pl]. | The children soon fell asleep yesterday.
Apám <tavaly> két hétig kórházban [fekszik 3sg]. | My father was in hospital for two weeks last year.
Mi <tegnap> korán [lefekszik 1pl]. | We went to bed early yesterday.
Én nem [emlékszik 1sg] a nevére. | I did not remember her name.
A nagyapám még [emlékszik 3sg] a háborúra. | My grandfather still remembered the war.
Te miért [haragszik 2sg] rám <tegnap>? | Why were you angry with me yesterday?
Mi nagyon [igyekszik 1pl]. | We tried very hard.
A lányom <múlt héten> [megbetegszik 3sg]. | My daughter fell ill last week.
Én végre [megnyugszik 1sg]. | I calmed down at last.
Ön <tegnap> mikor [végez Ön]? | When did you finish yesterday?
Péter {orvosi diplomát} [szerez 3sg]. | Péter earned a medical degree.
Te <tegnap> miért [hiányzik 2sg] az iskolából? | Why were you absent from school yesterday?

Én <tegnap> otthon [van 1sg]. | I was at home yesterday.
Ön [van Ön] már Magyarországon? | Have you been to Hungary?
A nagyszüleim magyarok [van 3pl]. | My grandparents were Hungarian.
Mi <tegnap> színházba [megy 1pl]. | We went to the theatre yesterday.
Te hová [megy 2sg] <tegnap>? | Where did you go yesterday?
Önök autóval [jön Önök]? | Did you come by car?
Én gyalog [jön 1sg]. | I came on foot.
Te {mit} [eszik 2sg] <tegnap>? | What did you eat yesterday?
A kutya [megeszik 3sg def] {a kolbászt}. | The dog ate the sausage.
Péter <tegnap> {egy sört} [iszik 3sg]. | Péter drank a beer yesterday.
Ti [megiszik 2pl def] {a tejet}? | Did you drink the milk?
Mi <tavaly> [vesz 1pl] {egy lakást}. | We bought a flat last year.
Te hová [tesz 2sg def] {a kulcsot}? | Where did you put the key?
Anna <tegnap> [elvisz 3sg def] {az autót}. | Anna took the car yesterday.
A szüleim nem [hisz 3pl] nekem. | My parents did not believe me.

Én <tegnap> kétszer is [hív 1sg you] {téged}. | I called you twice yesterday.
Én <tegnap> egy óráig [vár 1sg you] {téged}. | I waited for you for an hour yesterday.
Én <tegnap> mindenhol [keres 1sg you] {titeket}. | I looked for you everywhere yesterday.
Én <tegnap> rögtön [felismer 1sg you] {téged}. | I recognised you at once yesterday.
`;
