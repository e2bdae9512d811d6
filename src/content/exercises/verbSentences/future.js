export const FUTURE = `
Én <holnap> egész nap [tanul 1sg]. | I will study all day tomorrow.
Mi <holnap> is [dolgozik 1pl]. | We will work tomorrow too.
Ön <hamarosan> [megkap Ön def] {a választ}. | You will get the answer soon.
Önök <jövő héten> [kap Önök] {egy levelet}. | You will get a letter next week.
Én <holnap> [felhív 1sg you] {téged}. | I will ring you tomorrow.
Te [felhív 2sg def] {az orvost}? | Will you ring the doctor?
Anna <jövőre> [megtanul 3sg] úszni. | Anna will learn to swim next year.
A szüleim <jövő nyáron> [meglátogat 3pl] {minket}. | My parents will visit us next summer.
Mi <jövőre> [meglátogat 1pl def] {a rokonainkat}. | We will visit our relatives next year.
Ti <holnap> [pihen 2pl]? | Will you rest tomorrow?
Én <holnap> [megír 1sg def] {az önéletrajzomat}. | I will write my CV tomorrow.
Te [ír 2sg] nekem? | Will you write to me?
<Holnap> [esik 3sg] az eső. | It will rain tomorrow.
Ez a város [tetszik 3sg] Önnek. | You will like this town.
Ti is [nyaral 2pl]? | Will you go on holiday too?
Én [vár 1sg you] {titeket} az állomáson. | I will wait for you at the station.
A barátaim [segít 3pl] nekünk. | My friends will help us.
Mi <jövő héten> [bead 1pl def] {a kérelmet}. | We will hand in the application next week.
Ön [megért Ön def] {a kérdéseket}. | You will understand the questions.
Önök [szeret Önök def] {ezt az éttermet}. | You will love this restaurant.
Péter <jövőre> [elad 3sg def] {a lakását}. | Péter will sell his flat next year.
Te <holnap> [késik 2sg]? | Will you be late tomorrow?
Én <jövőre> is [sportol 1sg]. | I will do sport next year too.
A gyerekek [örül 3pl] az ajándéknak. | The children will be glad of the present.
Ti [megnéz 2pl def] {a várat}? | Will you have a look at the castle?
A konzul [kérdez 3sg] {valamit} a családról. | The consul will ask something about the family.
Mi <hamarosan> [találkozik 1pl]. | We will meet soon.
Én [megpróbál 1sg def] {a vizsgát}. | I will try the exam.
A szomszédok [megtalál 3pl def] {a macskát}. | The neighbours will find the cat.
Ön <holnap> is [vezet Ön]? | Will you drive tomorrow too?

A vonaton én [alszik 1sg]. | On the train I will sleep.
A baba <hamarosan> [elalszik 3sg]. | The baby will fall asleep soon.
Mi mindig [emlékszik 1pl] erre a napra. | We will always remember this day.
Anyám [haragszik 3sg]. | My mother will be angry.
Te <hamarosan> [megnyugszik 2sg]. | You will calm down soon.
Én [igyekszik 1sg]. | I will do my best.

Mi <jövőre> [elmegy 1pl] Erdélybe. | We will go to Transylvania next year.
Ön [visszajön Ön]? | Will you come back?
Én <holnap> [megvesz 1sg def] {a jegyeket}. | I will buy the tickets tomorrow.
A gyerekek [megeszik 3pl def] {az összes süteményt}. | The children will eat all the cakes.
Ti [hazamegy 2pl] karácsonyra? | Will you go home for Christmas?
Péter [elvisz 3sg] {minket} a repülőtérre. | Péter will take us to the airport.
`;
