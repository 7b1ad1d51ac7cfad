<resources>
  <color name="launch_background">#131922</color>
  <color name="accent">#00E592</color>
</resources>
