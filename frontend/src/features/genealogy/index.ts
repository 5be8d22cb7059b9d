export { GenealogyTree } from './components/GenealogyTree';
export { InbreedingNotice } from './components/InbreedingNotice';
export { InbreedingTile } from './components/InbreedingTile';
