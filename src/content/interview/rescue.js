export const RESCUE = `
# askRepeat | Did you understand the question? (Ask to hear it again.) | *
Értette a kérdést? / Világos, amit kérdeztem? / Érti, mire gondolok?
> ért = understand; világos = clear
- Elnézést, nem értettem. Megismételné? | Sorry, I did not understand. Would you repeat it?
+ Most jobban fogok figyelni. | I will listen more closely now.

# askSlower | Am I speaking too fast? (Ask for slower speech.) | *
Túl gyorsan beszélek? / Tud követni? / Nem mondom túl gyorsan?
> gyorsan = fast; követni = to follow
- Kérem, beszéljen egy kicsit lassabban! | Please speak a little more slowly.
+ Ha lassan mondja, jobban értem. | I understand better if you say it slowly.

# askLouder | Can you hear me through the glass? (Ask for louder speech.) | *
Hall engem az üvegen keresztül? / Elég hangosan beszélek? / Nem vagyok túl halk?
> hall = you hear; hangosan = loudly; halk = quiet
- Mondaná egy kicsit hangosabban? | Would you say it a little louder?
+ Sajnos nem hallom jól. | I am afraid I cannot hear well.

# askOtherWords | Shall I say it again? (Ask for other words.) | *
Elmondjam még egyszer? / Megismételjem a kérdést? / Mondjam újra?
> még egyszer = once more; megismételjem = shall I repeat; újra = again
- El tudná mondani más szavakkal? | Could you say it in other words?
+ Ha egyszerűbben mondja, biztosan megértem. | If you say it more simply, I am sure to understand.

# askMeaning | Do you know this word? (Ask what it means.) | *
Ismeri ezt a szót? / Tudja, mit jelent ez? / Hallotta már ezt a kifejezést?
> szót = word; jelent = means; kifejezés = expression
- Ezt a szót nem ismerem. Mit jelent? | I do not know this word. What does it mean?
+ Le tudná írni? | Could you write it down?

# winTime | Well, what is your answer? (Win some time.) | *
Nos, mi a válasza? / Tud erre válaszolni? / Na, eszébe jutott?
> válasz = answer; eszébe jutott = it has come to you
- Egy pillanat, hadd gondolkodjam! | One moment, let me think.
+ Mindjárt eszembe jut. | It will come to me in a moment.

# correctYourself | Are you sure? (Correct yourself.) | *
Biztos benne? / Biztos ez? A kérelemben más szerepel. / Jól értettem? Az előbb nem ezt mondta.
> biztos = sure; más szerepel = it says something else; az előbb = a moment ago
- Bocsánat, rosszul mondtam. | Sorry, I said it wrong.
+ Hadd mondjam el még egyszer! | Let me say it once more.

# notSure | Do you know exactly? (Say that you do not know exactly.) | *
Pontosan tudja? / Emlékszik a pontos dátumra? / Meg tudja mondani pontosan?
> pontos = exact; emlékszik = you remember
- Sajnos nem tudom pontosan. | I am afraid I do not know exactly.
+ Megnézhetem az irataimban? | May I look in my papers?

# lostWord | What do you mean? (Say that a word has slipped your mind.) | *
Mire gondol? / Ezt hogy érti? / Mit szeretne mondani?
> mire gondol = what do you mean; hogy érti = how do you mean; mondani = to say
- Nem jut eszembe a magyar szó. | I cannot think of the Hungarian word.
+ Megpróbálom másképp elmondani. | I will try to say it another way.

# stayInHungarian | Shall we go on in English? (Stay in Hungarian.) | *
Folytassuk angolul? / Könnyebb lenne angolul? / Szeretne inkább angolul beszélni?
> angolul = in English; folytassuk = shall we go on
- Köszönöm, inkább magyarul folytatnám. | Thank you, I would rather go on in Hungarian.
+ Lassan beszélek, de el tudom mondani. | I speak slowly, but I can say it.
`;
