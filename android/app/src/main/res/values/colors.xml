<resources>
  <color name="accent">#5C7AEA</color>
  <color name="page">#1A1A2E</color>
</resources>
