// English verbs whose past is not made by adding -ed, for a prompt such as "I went".
export default `
arise:arose awake:awoke bear:bore beat:beat become:became begin:began bend:bent bet:bet bind:bound
bite:bit bleed:bled blow:blew break:broke breed:bred bring:brought broadcast:broadcast build:built
burst:burst buy:bought cast:cast catch:caught choose:chose cling:clung come:came cost:cost
creep:crept cut:cut deal:dealt dig:dug do:did draw:drew drink:drank drive:drove eat:ate fall:fell
feed:fed feel:felt fight:fought find:found flee:fled fling:flung fly:flew forbid:forbade
foresee:foresaw forget:forgot forgive:forgave freeze:froze get:got give:gave go:went grind:ground
grow:grew hang:hung have:had hear:heard hide:hid hit:hit hold:held hurt:hurt keep:kept kneel:knelt
know:knew lay:laid lead:led leave:left lend:lent let:let light:lit lose:lost make:made mean:meant
meet:met mislead:misled mistake:mistook misunderstand:misunderstood outgrow:outgrew
overcome:overcame overhear:overheard oversleep:overslept overtake:overtook pay:paid put:put
quit:quit read:read rebuild:rebuilt repay:repaid rewrite:rewrote ride:rode ring:rang rise:rose
run:ran say:said see:saw seek:sought sell:sold send:sent set:set shake:shook shed:shed shine:shone
shoot:shot shrink:shrank shut:shut sing:sang sink:sank sit:sat sleep:slept slide:slid speak:spoke
spend:spent spin:spun spit:spat split:split spread:spread spring:sprang stand:stood steal:stole
stick:stuck sting:stung stink:stank strike:struck strive:strove swear:swore sweep:swept swim:swam
swing:swung take:took teach:taught tear:tore tell:told think:thought throw:threw tread:trod
undergo:underwent understand:understood undertake:undertook undo:undid upset:upset wake:woke
wear:wore weave:wove weep:wept win:won wind:wound withdraw:withdrew withstand:withstood
wring:wrung write:wrote admit:admitted commit:committed control:controlled occur:occurred
omit:omitted permit:permitted prefer:preferred refer:referred regret:regretted submit:submitted
transfer:transferred
`;
