export const INFINITIVE = `
Itt nem szabad [dohányzik]. | Smoking is not allowed here.
Szabad itt [parkol]? | Is one allowed to park here?
A múzeumban nem szabad [fényképez]. | Taking photographs is not allowed in the museum.
A tóban tilos [fürdik]. | Bathing in the lake is forbidden.
A könyvtárban nem szabad [eszik]. | Eating is not allowed in the library.
Ebből a kútból nem szabad [iszik]. | One must not drink from this well.
Hol kell [fizet]? | Where does one have to pay?
Sokat kell [vár]? | Does one have to wait long?
Merre kell [megy]? | Which way does one have to go?
Itt jobbra kell [tart]. | One has to keep right here.
Hová kell [küld] a kérelmet? | Where does one have to send the application?
Szeretek [olvas]. | I like to read.
A fiam szeret [játszik]. | My son likes to play.
Tudok [segít]? | Can I help?
Magyarországon szeretnék [él]. | I would like to live in Hungary.
Nem tudok [alszik]. | I cannot sleep.
A lányom már tud [úszik]. | My daughter can swim already.
Házat akarunk [épít]. | We want to build a house.
Anna angolt szeretne [tanít]. | Anna would like to teach English.
Nehéz [választ]. | It is hard to choose.
Hol lehet jegyet [vesz]? | Where can one buy a ticket?
Jó ezt [hall]. | It is good to hear this.
`;

export const PERSONAL_INFINITIVE = `
Most [megy 1sg] kell. | I have to go now.
Holnap [dolgozik 1sg] kell. | I have to work tomorrow.
Hol kell [aláír 1sg]? | Where do I have to sign?
Nem szabad kávét [iszik 1sg]. | I am not allowed to drink coffee.
Sokat kell [tanul 1sg]. | I have to study a lot.
Korán kell [kel 1sg]. | I have to get up early.
Önnek itt kell [vár Ön]. | You have to wait here.
Önnek nem szabad [vezet Ön]. | You are not allowed to drive.
Önöknek nem kell [fizet Önök]. | You do not have to pay.
Neked többet kell [alszik 2sg]. | You have to sleep more.
Neked nem szabad [késik 2sg]. | You must not be late.
Nekünk [siet 1pl] kell. | We have to hurry.
Nekünk mikor kell [indul 1pl]? | When do we have to leave?
Nektek is [segít 2pl] kell. | You have to help too.
Nektek nem szabad itt [játszik 2pl]. | You are not allowed to play here.
Annának orvoshoz kell [megy 3sg]. | Anna has to go to the doctor.
Péternek nem szabad cukrot [eszik 3sg]. | Péter is not allowed to eat sugar.
A gyerekeknek [tanul 3pl] kell. | The children have to study.
A szüleimnek [pihen 3pl] kell. | My parents have to rest.
Nekünk kenyeret kell [vesz 1pl]. | We have to buy bread.
`;
