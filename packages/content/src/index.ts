export { loadCatalogue, readCatalogueSource } from './loadCatalogue';
