export { default } from "@/src/hooks/work/useCancellable";
