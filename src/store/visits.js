export { tryAddress } from "@/src/store/longWork";
