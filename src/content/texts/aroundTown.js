export default [
  {
    id: 'our-flat',
    level: 'A1',
    title: 'A lakásunk',
    english: 'Our flat',
    body: `
Debrecenben lakunk, egy régi házban, a harmadik emeleten. | We live in Debrecen, in an old building, on the third floor.
A házban nincs lift, de ez nem baj. | There is no lift in the building, but that does not matter.
A lakásban két szoba, egy konyha és egy fürdőszoba van. | The flat has two rooms, a kitchen and a bathroom.

A nappali nagy és világos. | The living room is big and bright.
Az ablak mellett áll egy zöld fotel, ott alszik a macskánk. | By the window stands a green armchair, where our cat sleeps.
A sarokban van a zongora. | The piano is in the corner.
A falon sok családi fénykép van. | There are many family photographs on the wall.
A hálószoba kicsi, de nagyon csendes. | The bedroom is small, but very quiet.
Én a konyhát szeretem a legjobban, mert onnan látom a parkot. | I like the kitchen best, because I can see the park from there.

A szomszédunk egy kedves, idős tanár. | Our neighbour is a kind, elderly teacher.
Amikor nem vagyunk otthon, ő ad enni a macskának. | When we are not at home, it is he who feeds the cat.`,
    questions: `
Which floor is the flat on? | The third | The first | The second | The fourth
Which room does the writer like best? | The kitchen | The bedroom | The living room | The bathroom
How does the neighbour help? | He feeds the cat | He waters the plants | He takes in the post | He walks the dog`,
  },
  {
    id: 'asking-the-way',
    level: 'A1',
    title: 'Hol van a posta?',
    english: 'Asking the way',
    body: `
Tamás először van a városban. | Tamás is in the town for the first time.
Egy csomagot szeretne küldeni a nővérének, de nem találja a postát. | He would like to send a parcel to his elder sister, but cannot find the post office.
Az utcán megkérdez egy nőt. | He asks a woman in the street.

– Elnézést, hol van a posta? | Excuse me, where is the post office?

– Menjen egyenesen a templomig, és ott forduljon balra! | Go straight on as far as the church, and turn left there.
A posta a gyógyszertár mellett van, egy sárga házban. | The post office is next to the pharmacy, in a yellow building.

– Messze van? | Is it far?

– Nem, gyalog csak tíz perc. | No, only ten minutes on foot.
De siessen, mert ma csak négyig van nyitva! | But hurry, because today it is open only until four.

– Köszönöm szépen a segítséget! | Thank you very much for your help!

– Nagyon szívesen. | You are very welcome.

Tamás gyorsan megy, és hamar meglátja a sárga házat. | Tamás walks fast, and soon sees the yellow building.
Még csak három óra van. | It is still only three o'clock.
Szerencsére a posta még nyitva van. | Luckily the post office is still open.`,
    questions: `
Who is the parcel for? | His sister | His mother | His daughter | His aunt
What must he do at the church? | Turn left | Turn right | Cross over | Take a bus
What is next to the post office? | A pharmacy | A bakery | A school | A bookshop`,
  },
  {
    id: 'at-the-station',
    level: 'A1',
    title: 'A pályaudvaron',
    english: 'At the station',
    body: `
Kati ma Egerbe utazik, mert ott lakik a barátnője. | Kati is travelling to Eger today, because her friend lives there.
A pályaudvaron sok ember áll a pénztár előtt. | At the station many people are standing at the ticket office.

– Jó napot! | Good afternoon!
Egy jegyet kérek Egerbe. | One ticket to Eger, please.

– Csak oda? | One way?

– Nem, vissza is. | No, a return.
Hétfőn jövök haza. | I am coming home on Monday.
Mikor indul a következő vonat? | When does the next train leave?

– Két órakor, az ötödik vágányról. | At two o'clock, from platform five.

– Át kell szállni? | Do I have to change?

– Nem, ez a vonat egészen Egerig megy. | No, this train goes all the way to Eger.

Katinak még van húsz perce. | Kati still has twenty minutes.
Vesz egy üveg vizet és egy újságot. | She buys a bottle of water and a newspaper.
A vonaton az ablak mellé ül, de nem olvas, mert nagyon álmos. | On the train she sits by the window, but does not read, because she is very sleepy.
Egész úton alszik. | She sleeps the whole way.
Egerben a barátnője már várja az állomáson. | In Eger her friend is already waiting for her at the station.`,
    questions: `
When is Kati coming home? | On Monday | On Sunday | On Friday | On Tuesday
Which platform does her train leave from? | Five | Two | Six | Three
What does she do on the train? | She sleeps | She reads | She works | She eats`,
  },
  {
    id: 'seasons',
    level: 'A1',
    title: 'Négy évszak',
    english: 'Four seasons',
    body: `
Magyarországon négy évszak van: tavasz, nyár, ősz és tél. | Hungary has four seasons: spring, summer, autumn and winter.
Tavasszal gyakran esik az eső, és minden zöld. | In spring it often rains, and everything is green.
Ilyenkor sokat biciklizem a fiammal. | At that time I cycle a lot with my son.
Nyáron nagyon meleg van, és kék az ég. | In summer it is very hot, and the sky is blue.
A feleségem szereti a nyarat, de én nem, mert éjjel nem tudok aludni. | My wife likes the summer, but I do not, because I cannot sleep at night.

Az én kedvencem az ősz. | My favourite is the autumn.
A fák sárgák és pirosak, a levegő pedig friss. | The trees are yellow and red, and the air is fresh.
Hétvégén az erdőben sétálunk. | At the weekend we walk in the forest.
Télen hideg van, és néha esik a hó. | In winter it is cold, and sometimes it snows.
A fiam ilyenkor egész nap kint játszik, én pedig otthon levest főzök. | Then my son plays outside all day, while I make soup at home.`,
    questions: `
Which season is the writer's favourite? | Autumn | Spring | Summer | Winter
What does he do with his son in spring? | They cycle | They swim | They fish | They garden
What does he do when it snows? | He makes soup | He goes skiing | He clears the path | He reads books`,
  },
  {
    id: 'postcard',
    level: 'A1',
    title: 'Képeslap a Balatonról',
    english: 'A postcard from Lake Balaton',
    body: `
Kedves Nagymama! | Dear Grandma,

Már öt napja a Balatonnál vagyunk. | We have been at Lake Balaton for five days now.
Egy kis fehér házban lakunk, közel a parthoz. | We are staying in a small white house, near the shore.
Az idő szép, és a víz nem hideg. | The weather is fine, and the water is not cold.
Délelőtt mindig úszunk, délután pedig kártyázunk a kertben. | In the morning we always swim, and in the afternoon we play cards in the garden.
Apa mindennap halat eszik, de én csak palacsintát kérek. | Dad eats fish every day, but I ask only for pancakes.
Anya sokat olvas, és végre nem dolgozik. | Mum reads a lot, and at last is not working.
Este a parton sétálunk, és fagyit eszünk. | In the evening we walk along the shore and eat ice cream.

Holnap hajóval Tihanyba megyünk. | Tomorrow we are going to Tihany by boat.
Ott veszek neked egy szép bögrét. | There I will buy you a nice mug.
Csütörtökön este érkezünk haza, és pénteken meglátogatunk. | We get home on Thursday evening, and will visit you on Friday.
Hogy vagy? | How are you?
Fáj még a lábad? | Does your leg still hurt?
Vigyázz magadra! | Take care of yourself!

Sok puszit küld az unokád, Zsófi | Lots of kisses from your granddaughter, Zsófi`,
    questions: `
What do they do in the afternoons? | Play cards | Go swimming | Ride bicycles | Have a nap
What will Zsófi buy her grandmother? | A mug | A scarf | A plate | A candle
When will they visit her? | On Friday | On Thursday | On Saturday | On Sunday`,
  },
];
