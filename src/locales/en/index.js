import about from "./about.json";
import connection from "./connection.json";
import control from "./control.json";
import editor from "./editor.json";
import inventory from "./inventory.json";
import list from "./list.json";

export default {
  ...connection,
  ...control,
  ...list,
  ...editor,
  ...inventory,
  ...about,
};
