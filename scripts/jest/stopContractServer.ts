// Jest takes its global teardown from a module's default export.
export {stopContractServer as default} from './startContractServer';
