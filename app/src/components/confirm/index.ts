export { Checkout } from './components/Checkout';
export { ChooseAnother } from './components/ChooseAnother';
