export default `
faképnél hagy|vphr|to walk out on {valakit}
torkig van|vphr|to be fed up {valakivel/valamivel}
szomjan hal|vphr|to die of thirst
`;
