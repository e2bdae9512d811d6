export const POTENTIAL = `
Én is [bejön+hat 1sg]? | May I come in too?
Ön itt [vár+hat Ön]. | You may wait here.
Mi kártyával is [fizet+hat 1pl]? | May we pay by card too?
Te már [megy+hat 2sg]. | You may go now.
Én [kérdez+hat 1sg] {valamit}? | May I ask something?
Önök is [leül+hat Önök]. | You may sit down too.
Ti nálunk [alszik+hat 2pl]. | You may sleep at our place.
A fiam nem [eszik+hat 3sg] {diót}. | My son may not eat walnuts.
Én [használ+hat 1sg def] {a szótárt}? | May I use the dictionary?
Ön nem [iszik+hat Ön] {alkoholt}. | You may not drink alcohol.

Én is [leül+hat 1sg]? | May I sit down too?
Én [kér+hat 1sg] {egy pohár vizet}? | May I ask for a glass of water?
Én [megnéz+hat 1sg def] {az útlevelét}? | May I have a look at your passport?
Én is [segít+hat 1sg]? | May I help too?
Én [kinyit+hat 1sg def] {az ablakot}? | May I open the window?
Én [felhív+hat 1sg you] {téged}? | May I ring you?
Én nem [iszik+hat 1sg] {kávét}. | I may not drink coffee.
Te is [jön+hat 2sg] velünk. | You may come with us too.
Te nálunk [lakik+hat 2sg]. | You may live at our place.
Te [elvisz+hat 2sg def] {az autót}. | You may take the car.
Te is [vesz+hat 2sg] {egy szelet tortát}. | You may take a slice of cake too.
Te [megeszik+hat 2sg def] {az utolsó almát}. | You may eat the last apple.
Ön magyarul is [válaszol+hat Ön]. | You may answer in Hungarian too.
Ön itt nem [parkol+hat Ön]. | You may not park here.
Ön [megtart+hat Ön def] {a másolatot}. | You may keep the copy.
Ön is [választ+hat Ön] {egy időpontot}. | You may choose an appointment too.
Péter már [vezet+hat 3sg]. | Péter may drive now.
A lányom még nem [szavaz+hat 3sg]. | My daughter may not vote yet.
A beteg már [hazamegy+hat 3sg]. | The patient may go home now.
Mi is [marad+hat 1pl] vacsorára? | May we stay for dinner too?
Mi [kap+hat 1pl] {egy étlapot}? | May we have a menu?
Mi [megkóstol+hat 1pl def] {a levest}? | May we taste the soup?
Mi már [indul+hat 1pl]. | We may set off now.
Ti a kertben [játszik+hat 2pl]. | You may play in the garden.
Ti is [hoz+hat 2pl] {egy vendéget}. | You may bring a guest too.
Ti [használ+hat 2pl def] {a konyhát}. | You may use the kitchen.
Önök itt nem [dohányzik+hat Önök]. | You may not smoke here.
Önök otthon is [kitölt+hat Önök def] {az űrlapot}. | You may fill in the form at home too.
A gyerekek ingyen [utazik+hat 3pl]. | Children may travel free.
A kutyák nem [jön+hat 3pl] az étterembe. | Dogs may not come to the restaurant.
A vendégek [megnéz+hat 3pl def] {a kertet}. | The guests may have a look at the garden.
A diákok nem [használ+hat 3pl] {telefont}. | The students may not use a phone.
`;
