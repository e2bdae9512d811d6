export default `
alkotmányos alapismeretek|nphr|basic knowledge of the constitution (a citizenship exam)
állampolgársági eskü|nphr|oath of citizenship
állandó lakcím|nphr|permanent address
általános iskola|nphr|primary school
anyák napja|nphr|Mother's Day
anyakönyvi hivatal|nphr|register office
bocsánatot kér|vphr|to apologise
büntetlen előélet|nphr|clean criminal record
családi ház|nphr|detached house
egyes szám|nphr|singular
esküt tesz|vphr|to take an oath
eszébe jut|vphr|to come to mind; to occur to someone
feleségül vesz|vphr|to marry (a woman)
felszólító mód|nphr|imperative
feltételes mód|nphr|conditional
férjhez megy|vphr|to get married (of a woman)
figyelembe vesz|vphr|to take into account
fogat mos|vphr|to brush one's teeth
főnévi igenév|nphr|infinitive
hatályba lép|vphr|to come into force
házassági név|nphr|married name
házasságot köt|vphr|to marry; to contract a marriage
házi feladat|nphr|homework
helyet foglal|vphr|to take a seat
hiteles másolat|nphr|certified copy
honosítási kérelem|nphr|application for naturalisation
igaza van|vphr|to be right
igénybe vesz|vphr|to make use of
jelen idő|nphr|present tense
jól érzi magát|vphr|to feel well; to have a good time
jövő idő|nphr|future tense
kertes ház|nphr|house with a garden
leánykori név|nphr|maiden name
lehetővé tesz|vphr|to make possible
múlt idő|nphr|past tense
munkaszüneti nap|nphr|public holiday; day off work
nyugdíjba megy|vphr|to retire
országgyűlési képviselő|nphr|member of parliament
örökbe fogad|vphr|to adopt
rántott hús|nphr|breaded fried cutlet
rendet rak|vphr|to tidy up
részt vesz|vphr|to take part
sorban áll|vphr|to queue
szüksége van|vphr|to need (with -ra/-re)
születési dátum|nphr|date of birth
tartózkodási hely|nphr|place of stay; temporary address
tiszteletbeli konzul|nphr|honorary consul
többes szám|nphr|plural
töltött káposzta|nphr|stuffed cabbage
tudomásul vesz|vphr|to acknowledge; to take note of
véget ér|vphr|to come to an end
`;
